import { truncateName } from '../palette/names';

// Reserved by file systems, or rejected by java.net.URI, which parses file URIs on Android.
const SEPARATORS = /[/\\:|]+/g;
const UNSAFE_CHARACTERS = /[*?"<>[\]{}^`#%]/g;
// Bidirectional controls can make a file name display a false extension.
const BIDI_CONTROLS = /[\u202A-\u202E\u2066-\u2069]/g;
// A leading dot hides a file.
const OUTER_PUNCTUATION = /^[-. ]+|[-. ]+$/g;
const DEFAULT_BASE_NAME = 'Palette';

/** Returns a portable file name, such as `Red-Blue.ase`. A long `name` makes room for `suffix`. */
export function createFileName(name, extension, suffix = '') {
  const safeName = name
    .replace(SEPARATORS, '-')
    .replace(UNSAFE_CHARACTERS, '')
    .replace(BIDI_CONTROLS, '')
    .replace(OUTER_PUNCTUATION, '');
  return `${truncateName(safeName || DEFAULT_BASE_NAME, suffix)}.${extension}`;
}
