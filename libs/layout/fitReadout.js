import { SPACING, TYPOGRAPHY } from '../../constants/theme';

// JetBrains Mono advances 0.6 em per character; the remainder absorbs pixel rounding.
const CHARACTER_WIDTH = 0.62;
const HEX_WIDTH = '#RRGGBB'.length * CHARACTER_WIDTH * TYPOGRAPHY.hex.fontSize;
const RGB_WIDTH = '255 255 255'.length * CHARACTER_WIDTH * TYPOGRAPHY.rgb.fontSize;

export const INLINE_READOUT_GAP = SPACING.md;
const STACKED_READOUT_HEIGHT = TYPOGRAPHY.hex.lineHeight + TYPOGRAPHY.rgb.lineHeight;

/**
 * Returns `{ isStacked, scale }` for the largest hex and RGB readout that fits `width` by `height`:
 * on two lines when stacked, else on one.
 */
export function fitReadout({ width, height }) {
  const stackedScale = Math.min(1, width / HEX_WIDTH, height / STACKED_READOUT_HEIGHT);
  const inlineScale = Math.min(
    1,
    width / (HEX_WIDTH + INLINE_READOUT_GAP + RGB_WIDTH),
    height / TYPOGRAPHY.hex.lineHeight
  );
  return { isStacked: stackedScale >= inlineScale, scale: Math.max(stackedScale, inlineScale) };
}
