import { MAX_IMPORT_BYTE_LENGTH } from '../../constants/import';
import { createImporter } from '../../operations/importer';
import { createFakeImportFiles } from '../support/fakes/importFiles';
import { createAseFile, createAseGroup } from '../support/importFiles';

function readFile(content, overrides) {
  const importFiles = createFakeImportFiles();
  importFiles.setPickedFile('a.ase', content, overrides);
  return createImporter({ services: { importFiles } }).readPickedFile();
}

test('resolves to null when the user cancels the picker', async () => {
  const importer = createImporter({ services: { importFiles: createFakeImportFiles() } });
  expect(await importer.readPickedFile()).toBeNull();
});

test('rejects a file over 5 MB without reading it', async () => {
  const readBytes = jest.fn();
  const { error } = await readFile('', { size: MAX_IMPORT_BYTE_LENGTH + 1, readBytes });
  expect(error.code).toBe('tooLarge');
  expect(readBytes).not.toHaveBeenCalled();
});

test('reports a failed read as unreadable', async () => {
  const result = await readFile('', { readBytes: () => Promise.reject(new Error('EACCES')) });
  expect(result).toEqual({ source: 'file', fileName: 'a.ase', error: { code: 'unreadable' } });
});

test('reports a file with only empty groups as having no colors', async () => {
  const { error } = await readFile(createAseFile(createAseGroup('Brand', [])));
  expect(error.code).toBe('noColors');
});
