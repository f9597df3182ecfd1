import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Text from '../common/Text';

// Larger than any label, which is centered in it.
const LABEL_FRAME = { width: 80, height: 20 };

function HexLabel({ hex, color, label }) {
  const frame = {
    left: label.x - LABEL_FRAME.width / 2,
    top: label.y - LABEL_FRAME.height / 2,
    transform: [{ rotate: `${label.rotation}deg` }]
  };
  return (
    <View style={[styles.label, frame]}>
      <Text
        variant="smallHex"
        color={color}
        allowFontScaling={false}
        style={{ fontSize: label.fontSize }}
      >
        {hex}
      </Text>
    </View>
  );
}

/** Draws a snapshot `palette` in the snapshot's `shapes`, at the reference size. */
export default function WidgetSwatches({ palette, shapes }) {
  const { colors } = useTheme();
  const circleStyle = [styles.circle, { borderColor: colors.border }];
  return shapes.map(({ type, x, y, width, height, label }, index) => {
    const hex = palette.colors[index];
    const swatchStyle = { left: x, top: y, width, height, backgroundColor: hex };
    return (
      <View key={index} style={StyleSheet.absoluteFill}>
        <View style={[styles.swatch, swatchStyle, type === 'circle' && circleStyle]} />
        {label && <HexLabel hex={hex} color={palette.labelColors[index]} label={label} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  swatch: { position: 'absolute' },
  circle: { borderWidth: 1, borderRadius: RADIUS.capsule },
  label: { position: 'absolute', alignItems: 'center', justifyContent: 'center', ...LABEL_FRAME }
});
