// Adobe Swatch Exchange. Every number in the file is big-endian.
export const ASE_SIGNATURE = 'ASEF';
export const ASE_VERSION = { major: 1, minor: 0 };

export const ASE_BLOCK_TYPES = { groupStart: 0xc001, groupEnd: 0xc002, color: 0x0001 };
export const ASE_COLOR_MODELS = { rgb: 'RGB ', cmyk: 'CMYK', lab: 'LAB ', gray: 'Gray' };
export const ASE_COLOR_TYPES = { global: 0, spot: 1, normal: 2 };
