import { getDocumentAsync } from 'expo-document-picker';

export const importFiles = {
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync({ base64: false });
    if (canceled) return null;
    const { file } = assets[0];
    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, size: file.size, readBytes };
  }
};
