import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/**
 * A rounded, gapless strip of `hexes` with an inner hairline.
 * `renderSwatch(hex, index)` may return content for a swatch.
 */
export default function ColorStrip({
  hexes,
  height = 84,
  radius = RADIUS.strip,
  isVertical = false,
  renderSwatch,
  style
}) {
  const { colors } = useTheme();
  const flexDirection = isVertical ? 'column' : 'row';
  // Each swatch extends one point under the next, so that no seam shows between them.
  const overlapStyle = isVertical ? styles.verticalOverlap : styles.horizontalOverlap;
  return (
    <View style={[styles.strip, { flexDirection, height, borderRadius: radius }, style]}>
      {hexes.map((hex, index) => (
        <View key={index} style={[styles.swatch, overlapStyle, { backgroundColor: hex }]}>
          {renderSwatch?.(hex, index)}
        </View>
      ))}
      <View style={[styles.hairline, { borderRadius: radius, borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { overflow: 'hidden' },
  swatch: { flex: 1 },
  horizontalOverlap: { marginRight: -1 },
  verticalOverlap: { marginBottom: -1 },
  hairline: { position: 'absolute', inset: 0, borderWidth: 1, pointerEvents: 'none' }
});
