import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { importFiles } from '../../device/importFiles';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));

function mockPickedFile() {
  const file = { size: 3, bytes: jest.fn(async () => Uint8Array.of(1, 2, 3)) };
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'Brand.ase', uri: 'file:///cache/1.ase' }]
  });
  File.mockImplementation(() => file);
  return file;
}

test('resolves to null when the user cancels', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await importFiles.pickFile()).toBeNull();
});

test('gives the name and the size without reading the file', async () => {
  const file = mockPickedFile();
  expect(await importFiles.pickFile()).toMatchObject({ name: 'Brand.ase', size: 3 });
  expect(file.bytes).not.toHaveBeenCalled();
});

test('reads the bytes on request', async () => {
  mockPickedFile();
  const { readBytes } = await importFiles.pickFile();
  expect(await readBytes()).toEqual(Uint8Array.of(1, 2, 3));
});
