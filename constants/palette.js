export const MIN_COLOR_COUNT = 2;
export const MAX_COLOR_COUNT = 10;
export const COLOR_COUNTS = Array.from(
  { length: MAX_COLOR_COUNT - MIN_COLOR_COUNT + 1 },
  (_, index) => MIN_COLOR_COUNT + index
);
/** Counted in Unicode code points, for palette names and color names. */
export const MAX_NAME_LENGTH = 60;

export const MOODS = ['warm', 'cool', 'vibrant', 'neutral', 'dark'];
export const KINDS = ['curated', 'generated', 'manual', 'photo'];
export const HARMONIES = ['complementary', 'analogous', 'triadic', 'split', 'tetradic', 'mono'];
export const LAYOUTS = ['stripes', 'grid', 'circles', 'bars'];
export const DEFAULT_LAYOUT = 'stripes';
