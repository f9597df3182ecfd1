import { StyleSheet, View } from 'react-native';
import RoundedFrame from './RoundedFrame';

/** A rounded, gapless strip of `hexes`. `renderSwatch(hex, index)` may return a swatch's content. */
export default function ColorStrip({
  hexes,
  height = 84,
  radius,
  isVertical = false,
  renderSwatch,
  style
}) {
  const flexDirection = isVertical ? 'column' : 'row';
  // Each swatch extends one point under the next, so that no seam shows between them.
  const overlapStyle = isVertical ? styles.verticalOverlap : styles.horizontalOverlap;
  return (
    <RoundedFrame radius={radius} style={[{ flexDirection, height }, style]}>
      {hexes.map((hex, index) => (
        <View key={index} style={[styles.swatch, overlapStyle, { backgroundColor: hex }]}>
          {renderSwatch?.(hex, index)}
        </View>
      ))}
    </RoundedFrame>
  );
}

const styles = StyleSheet.create({
  swatch: { flex: 1 },
  horizontalOverlap: { marginRight: -1 },
  verticalOverlap: { marginBottom: -1 }
});
