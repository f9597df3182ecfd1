import Clipboard from '@react-native-clipboard/clipboard';

export const clipboard = {
  readText: () => Clipboard.getString(),
  writeText: async (text) => Clipboard.setString(text)
};
