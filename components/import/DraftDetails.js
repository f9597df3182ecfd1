import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SIZES, SPACING } from '../../constants/theme';
import { getColorName } from '../../libs/color/colorName';
import { getLabelColor } from '../../libs/color/contrast';
import { formatRgbReadout, listHexes } from '../../libs/color/hex';
import ColorStrip from '../common/ColorStrip';
import Text from '../common/Text';

const MIN_STRIP_HEIGHT = 340;

/** The only palette in a review, with the values and the name of each color. */
export default function DraftDetails({ draft: { colors } }) {
  const { fontScale } = useWindowDimensions();

  function renderSwatch(hex, index) {
    const labelColor = getLabelColor(hex);
    return (
      <View accessible style={styles.row}>
        <View>
          <Text variant="smallHex" color={labelColor}>
            {hex}
          </Text>
          <Text variant="rgb" color={labelColor}>
            {formatRgbReadout(hex)}
          </Text>
        </View>
        <Text variant="smallLabel" color={labelColor} numberOfLines={2} style={styles.name}>
          {getColorName(colors[index])}
        </Text>
      </View>
    );
  }

  return (
    <ColorStrip
      isVertical
      hexes={listHexes(colors)}
      height={Math.max(colors.length * SIZES.button * fontScale, MIN_STRIP_HEIGHT)}
      renderSwatch={renderSwatch}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg
  },
  name: { flex: 1, textAlign: 'right' }
});
