const FILE_SCHEME = 'file://';
const PHOTO_ID_PATTERN = /^[\w-]+$/;
// URL parsers drop or reinterpret these characters, which can turn a path segment into `..`.
const AMBIGUOUS_CHARACTERS = /[\u0000-\u001F\\?#]/;
const ENCODED_DOT_OR_SEPARATOR = /%(2e|2f|5c|25)/i;

/** Returns the path of a stored photo, relative to the documents directory. */
export function getPhotoPath(photoId) {
  if (!PHOTO_ID_PATTERN.test(photoId)) throw new Error(`photoId is not a file name: ${photoId}`);
  return `photos/${photoId}.jpg`;
}

function splitPath(path) {
  // On iOS, /var is a symbolic link to /private/var, and the system reports both forms.
  return path
    .replace(/^\/private(?=\/var\/)/, '')
    .split('/')
    .filter(Boolean);
}

/** Returns the decoded path of a local file URI, or null for any other value. */
function parseFileUri(uri) {
  if (typeof uri !== 'string' || !uri.startsWith(`${FILE_SCHEME}/`)) return null;
  if (AMBIGUOUS_CHARACTERS.test(uri)) return null;
  try {
    return decodeURIComponent(uri.slice(FILE_SCHEME.length));
  } catch {
    return null;
  }
}

/** Tests whether `uri` is a file below one of `directoryUris`. A path with `..` never is. */
export function isInsideDirectories(uri, directoryUris) {
  const path = parseFileUri(uri);
  if (!path || path.includes('\0') || ENCODED_DOT_OR_SEPARATOR.test(path)) return false;
  const segments = splitPath(path);
  if (segments.some((segment) => segment.trim() === '..')) return false;

  return directoryUris
    .map(parseFileUri)
    .filter(Boolean)
    .map(splitPath)
    .some(
      (directory) =>
        segments.length > directory.length &&
        directory.every((segment, index) => segment === segments[index])
    );
}
