import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

export const importFiles = {
  /** Resolves to `{ name, size, readBytes }`, or to null when the user cancels. */
  async pickFile() {
    // No `type` filter: neither platform has a MIME type for .ase, .swatches or .gpl.
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  }
};
