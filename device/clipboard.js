import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  async readText() {
    const text = await Clipboard.getString();
    // On Android, the library returns 'null' for a clip without text, such as an image.
    return text === 'null' ? '' : text;
  },
  writeText: async (text) => Clipboard.setString(text)
};
