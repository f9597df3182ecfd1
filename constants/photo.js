export const MIN_SAMPLE_COUNT = 3;
export const MAX_SAMPLE_COUNT = 8;
export const DEFAULT_SAMPLE_COUNT = 5;

/** Longest side, in pixels, of a stored photo. */
export const STORED_PHOTO_SIZE = 2048;
/** Longest side, in pixels, of the image that colors are read from. */
export const SAMPLED_IMAGE_SIZE = 128;

/** Pixels with a lower alpha are skipped. */
export const MIN_ALPHA = 128;
/** A sample point averages the 5x5 window around its pixel. */
export const WINDOW_RADIUS = 2;
