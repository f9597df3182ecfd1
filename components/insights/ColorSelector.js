import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { describeColor } from '../../libs/color/describeColor';
import Touchable from '../common/Touchable';

const MAX_COLUMN_COUNT = 6;
const RING_WIDTH = 2;

/** A tile for each color, in two rows when one row would make the tiles too narrow to tap. */
export default function ColorSelector({ colors, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const theme = useTheme();
  const columnCount =
    colors.length > MAX_COLUMN_COUNT ? Math.ceil(colors.length / 2) : colors.length;

  return (
    <View role="radiogroup" aria-label={t('insights.colors.listLabel')} style={styles.grid}>
      {colors.map(({ hex, label }, index) => (
        <Touchable
          key={index}
          role="radio"
          label={t('insights.colors.swatchLabel', {
            name: label,
            description: describeColor(hex, t)
          })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.target, { width: `${Math.floor(1000 / columnCount) / 10}%` }]}
        >
          <View style={[styles.tile, { backgroundColor: hex, borderColor: theme.colors.border }]} />
          {index === selectedIndex && (
            <View style={[styles.ring, { borderColor: theme.colors.text }]} />
          )}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { padding: 2 * RING_WIDTH },
  tile: { height: SIZES.touchTarget, borderWidth: 1, borderRadius: RADIUS.tile },
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: RING_WIDTH,
    borderRadius: RADIUS.tile + 2 * RING_WIDTH
  }
});
