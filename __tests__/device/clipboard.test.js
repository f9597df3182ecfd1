import Clipboard from '@react-native-clipboard/clipboard';
import { clipboard } from '../../device/clipboard';

jest.mock('@react-native-clipboard/clipboard', () => ({ getString: jest.fn() }));

test.each([
  ['text', '#1E3A5F', '#1E3A5F'],
  ['an image on Android', 'null', '']
])('reads a clip that holds %s', async (_, nativeText, expectedText) => {
  Clipboard.getString.mockResolvedValue(nativeText);

  expect(await clipboard.readText()).toBe(expectedText);
});
