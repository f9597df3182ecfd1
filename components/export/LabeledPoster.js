import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../constants/theme';
import { getColorName } from '../../libs/color/colorName';
import { getLabelColor } from '../../libs/color/contrast';
import { formatRgbReadout } from '../../libs/color/hex';
import { estimateTextWidth, fitText } from '../../libs/formats/fitText';
import ImageText from './ImageText';
import PosterFrame, { POSTER_DESIGN_WIDTH, POSTER_PADDING } from './PosterFrame';

const MAX_STACKED_COLOR_COUNT = 7;
const NAME_LIMITS = { box: { width: 160, height: 30 }, maxFontSize: 12 };

function Stripe({ color, isStacked, scale }) {
  const labelColor = getLabelColor(color.hex);
  const name = getColorName(color);
  const nameFontSize = fitText({ text: name, ...NAME_LIMITS }, estimateTextWidth).fontSize;
  const stripeStyle = {
    gap: 12 * scale,
    paddingHorizontal: POSTER_PADDING * scale,
    backgroundColor: color.hex
  };
  return (
    <View style={[styles.stripe, stripeStyle]}>
      <View style={isStacked ? { gap: scale } : [styles.inlineReadout, { gap: 10 * scale }]}>
        <ImageText
          fontFamily={FONTS.monoSemibold}
          fontSize={(isStacked ? 17 : 14) * scale}
          color={labelColor}
        >
          {color.hex}
        </ImageText>
        <ImageText fontFamily={FONTS.mono} fontSize={9.5 * scale} color={labelColor}>
          {formatRgbReadout(color.hex)}
        </ImageText>
      </View>
      <ImageText
        fontFamily={FONTS.medium}
        fontSize={nameFontSize * scale}
        color={labelColor}
        style={styles.name}
      >
        {name}
      </ImageText>
    </View>
  );
}

export default function LabeledPoster({ palette, width }) {
  const scale = width / POSTER_DESIGN_WIDTH;
  const isStacked = palette.colors.length <= MAX_STACKED_COLOR_COUNT;
  return (
    <PosterFrame name={palette.name} scale={scale}>
      {palette.colors.map((color, index) => (
        <Stripe key={index} color={color} isStacked={isStacked} scale={scale} />
      ))}
    </PosterFrame>
  );
}

const styles = StyleSheet.create({
  // The negative margin leaves no seam between stripes.
  stripe: { flex: 1, flexDirection: 'row', alignItems: 'center', marginBottom: -1 },
  inlineReadout: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, textAlign: 'right' }
});
