import { truncateName } from '../palette/names';

// Reserved by file systems, or rejected by java.net.URI, which parses file URIs on Android.
const SEPARATORS = /[/\\:|]+/g;
const UNSAFE_CHARACTERS = /[*?"<>[\]{}^`#%]/g;
// Bidirectional controls can make a file name display a false extension.
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
// A leading dot hides a file, and Windows drops a trailing one.
const OUTER_PUNCTUATION = /^[-. ]+|[-. ]+$/g;
const DEFAULT_BASE_NAME = 'Palette';

/** Returns a file name that is valid on iOS, Android, macOS and Windows: `Red-Blue.ase`. */
export function createFileName(name, extension) {
  const safeName = name
    .replace(SEPARATORS, '-')
    .replace(UNSAFE_CHARACTERS, '')
    .replace(BIDI_CONTROLS, '');
  const baseName = truncateName(safeName).replace(OUTER_PUNCTUATION, '');
  return `${baseName || DEFAULT_BASE_NAME}.${extension}`;
}
