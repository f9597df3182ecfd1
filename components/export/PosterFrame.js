import { StyleSheet, View } from 'react-native';
import { WORDMARK } from '../../constants/export';
import { FIXED_COLORS, FONTS, LIGHT_COLORS } from '../../constants/theme';
import { estimateTextWidth, fitText } from '../../libs/formats/fitText';
import FanIllustration from '../common/FanIllustration';
import ImageText from './ImageText';

/** A poster is designed at this width. Its parts multiply every length by `scale`. */
export const POSTER_DESIGN_WIDTH = 360;
export const POSTER_PADDING = 22;

const TITLE_LIMITS = { box: { width: 260, height: 44 }, maxFontSize: 26 };
// The title font has only Latin letters.
const GREEK_OR_CYRILLIC = /[\u0370-\u04FF]/;

/** Puts `children` above a white band with the palette's `name`, like a paint sample card. */
export default function PosterFrame({ name, scale, children }) {
  const { fontSize } = fitText({ text: name, ...TITLE_LIMITS }, estimateTextWidth);
  const bandStyle = {
    gap: 16 * scale,
    minHeight: 70 * scale,
    paddingHorizontal: POSTER_PADDING * scale,
    paddingVertical: 10 * scale
  };
  return (
    <View style={styles.poster}>
      {children}
      <View style={[styles.band, bandStyle]}>
        <ImageText
          fontFamily={GREEK_OR_CYRILLIC.test(name) ? FONTS.semibold : FONTS.title}
          fontSize={fontSize * scale}
          color={LIGHT_COLORS.text}
          style={styles.title}
        >
          {name}
        </ImageText>
        <View style={[styles.signature, { gap: 3 * scale }]}>
          <FanIllustration hexes={FIXED_COLORS.brandFan} size={20 * scale} />
          <ImageText
            fontFamily={FONTS.title}
            fontSize={8 * scale}
            color={LIGHT_COLORS.textSecondary}
          >
            {WORDMARK}
          </ImageText>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  poster: { flex: 1, backgroundColor: LIGHT_COLORS.surface },
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: LIGHT_COLORS.border,
    backgroundColor: LIGHT_COLORS.surface
  },
  title: { flex: 1 },
  signature: { alignItems: 'center' }
});
