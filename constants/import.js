export const MAX_IMPORT_MEGABYTES = 5;
/** Applies to a file, to the inflated entry of a zip file, and to pasted text. */
export const MAX_IMPORT_BYTE_LENGTH = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_COLOR_COUNT = 5000;
