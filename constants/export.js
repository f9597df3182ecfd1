const BINARY_TYPE = { mimeType: 'application/octet-stream', uti: 'public.data' };

/**
 * Swatch files have no registered type, so apps recognize them by extension. With
 * `application/zip`, a receiving app could rename or unpack a Procreate file.
 */
export const FILE_TYPES = {
  ase: { extension: 'ase', ...BINARY_TYPE },
  procreate: { extension: 'swatches', ...BINARY_TYPE },
  png: { extension: 'png', mimeType: 'image/png', uti: 'public.png' },
  pdf: { extension: 'pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  text: { extension: 'txt', mimeType: 'text/plain', uti: 'public.plain-text' },
  css: { extension: 'css', mimeType: 'text/css', uti: 'public.css' },
  tokens: { extension: 'tokens.json', mimeType: 'application/json', uti: 'public.json' },
  svg: { extension: 'svg', mimeType: 'image/svg+xml', uti: 'public.svg-image' }
};

/** In points. pdf-lib's own A4 constant is fractional. */
export const PDF_PAGE_SIZES = {
  letter: { width: 612, height: 792 },
  a4: { width: 595, height: 842 }
};
export const MAX_PDF_PAGE_COUNT = 200;

/** The 4:5 portrait format of social feeds. */
export const POSTER_PIXEL_SIZE = { width: 1440, height: 1800 };

/** Signs PDF pages and posters. */
export const WORDMARK = 'Fandeck';
