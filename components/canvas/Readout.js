import { StyleSheet, View } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { getLabelColor } from '../../libs/color/contrast';
import { formatRgbReadout } from '../../libs/color/hex';
import { fitReadout, INLINE_READOUT_GAP } from '../../libs/layout/fitReadout';
import Text from '../common/Text';

function ScaledText({ variant, scale, ...props }) {
  const { fontSize, lineHeight } = TYPOGRAPHY[variant];
  const sizeStyle = { fontSize: fontSize * scale, lineHeight: lineHeight * scale };
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      numberOfLines={1}
      style={sizeStyle}
      {...props}
    />
  );
}

/** The hex and RGB values of a color, at the largest size that fits `maxWidth` by `maxHeight`. */
export default function Readout({ hex, maxWidth, maxHeight, isCentered = false }) {
  const { isStacked, scale } = fitReadout({ width: maxWidth, height: maxHeight });
  const color = getLabelColor(hex);
  const layoutStyle = isStacked
    ? isCentered && styles.centered
    : [styles.inline, { gap: INLINE_READOUT_GAP * scale }];
  return (
    <View style={layoutStyle}>
      <ScaledText variant="hex" scale={scale} color={color}>
        {hex}
      </ScaledText>
      <ScaledText variant="rgb" scale={scale} color={color}>
        {formatRgbReadout(hex)}
      </ScaledText>
    </View>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center' }
});
