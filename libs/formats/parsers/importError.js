import { MAX_IMPORT_BYTE_LENGTH, MAX_IMPORT_COLOR_COUNT } from '../../../constants/import';

/** Input that cannot be imported. `code` selects the user's message and `details` fills it in. */
export class ImportError extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

export function assertByteLength(byteLength) {
  if (byteLength <= MAX_IMPORT_BYTE_LENGTH) return;
  throw new ImportError(
    'tooLarge',
    `Input is too large: byteLength ${byteLength} exceeds ${MAX_IMPORT_BYTE_LENGTH}`
  );
}

export function assertColorCount(colorCount) {
  if (colorCount <= MAX_IMPORT_COLOR_COUNT) return;
  throw new ImportError(
    'tooManyColors',
    `Input has too many colors: colorCount exceeds ${MAX_IMPORT_COLOR_COUNT}`
  );
}
