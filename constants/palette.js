export const MIN_COLOR_COUNT = 2;
export const MAX_COLOR_COUNT = 10;
/** Counted in Unicode code points, for palette names and color names. */
export const MAX_NAME_LENGTH = 60;

export const MOODS = ['warm', 'cool', 'vibrant', 'neutral', 'dark'];
export const KINDS = ['curated', 'generated', 'manual', 'photo'];
export const HARMONIES = ['complementary', 'analogous', 'triadic', 'split', 'tetradic', 'mono'];
export const LAYOUTS = ['stripes', 'grid', 'circles', 'bars'];
