import { ScrollView, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import { listHexes } from '../../libs/color/hex';
import Card from '../common/Card';
import ColorStrip from '../common/ColorStrip';
import Text from '../common/Text';

/** Code scrolls sideways to keep its lines. `isWrapped` suits a single long line, such as a link. */
export default function CodePreview({ palette, code, isWrapped }) {
  const { isShort } = usePaneShape();
  const text = (
    <Text selectable variant="rgb" style={styles.code}>
      {code}
    </Text>
  );
  return (
    <Card style={styles.card}>
      <ColorStrip
        hexes={listHexes(palette.colors)}
        height={isShort ? 16 : 44}
        radius={SPACING.md}
        style={styles.strip}
      />
      {isWrapped ? (
        text
      ) : (
        <ScrollView key={code} horizontal>
          {text}
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  strip: { marginHorizontal: SPACING.md, marginTop: SPACING.md },
  code: { padding: SPACING.lg, lineHeight: 20 }
});
