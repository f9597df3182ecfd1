import { parsePaletteFile } from '../libs/formats/parsePaletteFile';
import { parsePaletteText } from '../libs/formats/parsePaletteText';
import { assertByteLength, ImportError } from '../libs/formats/parsers/importError';

function createFailure(origin, error) {
  const isParseError = error instanceof ImportError;
  return { ...origin, error: { code: isParseError ? error.code : 'unreadable', ...error.details } };
}

/**
 * Each method gives a result that can be a route parameter: `{ source, fileName? }` with either
 * `groups` or `error: { code, ...details }`. `source` is 'text' or 'file'. Nothing is saved.
 */
export function createImporter({ services }) {
  function readText(text) {
    try {
      return { source: 'text', groups: parsePaletteText(text) };
    } catch (error) {
      return createFailure({ source: 'text' }, error);
    }
  }

  async function readClipboard() {
    try {
      return readText(await services.clipboard.readText());
    } catch (error) {
      return createFailure({ source: 'text' }, error);
    }
  }

  /** Resolves to null when the user cancels the picker. */
  async function readPickedFile() {
    const origin = { source: 'file' };
    try {
      const file = await services.importFiles.pickFile();
      if (!file) return null;
      origin.fileName = file.name;
      assertByteLength(file.size);
      const allGroups = await parsePaletteFile(file.name, await file.readBytes());
      const groups = allGroups.filter((group) => group.colors.length > 0);
      return groups.length > 0 ? { ...origin, groups } : { ...origin, error: { code: 'noColors' } };
    } catch (error) {
      return createFailure(origin, error);
    }
  }

  return { readText, readClipboard, readPickedFile };
}
