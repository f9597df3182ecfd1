import { waitFor } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Dimensions, Platform, Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { exportFiles } from '../../device/exportFiles';
import { renderExportSheet } from '../support/exportSheet';
import { createFakeExportFiles } from '../support/fakes/exportFiles';
import { flushUpdates, pressButton } from '../support/renderApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => '') }));

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ width: 393, height: 852, scale: 3 }, [1179, 2556]],
  [{ width: 820, height: 1180, scale: 2 }, [1640, 2360]],
  [{ width: 411.4286, height: 914.2857, scale: 2.625 }, [1080, 2400]]
])('the wallpaper of the screen %j has %j pixels', async (screenSize, expected) => {
  const { scale } = screenSize;
  const screenMetrics = { ...screenSize, fontScale: 1 };
  Dimensions.set({ screen: screenMetrics, window: { ...screenMetrics, height: 600 } });
  const service = { ...createFakeExportFiles(), captureView: exportFiles.captureView };
  await renderExportSheet({ services: { exportFiles: service } });

  await pressButton('Wallpaper');

  await waitFor(() => expect(captureRef).toHaveBeenCalled());
  await flushUpdates();
  const [view, { width, height }] = captureRef.mock.lastCall;
  // view-shot multiplies its size options by the screen scale on iOS only.
  const outputScale = Platform.OS === 'ios' ? scale : 1;
  expect([width * outputScale, height * outputScale]).toEqual(expected);
  expect([view.props.style.width * scale, view.props.style.height * scale]).toEqual(expected);
});

test.each([
  ['bytes', { content: Uint8Array.of(0xc3, 0xa9) }],
  ['text', { content: 'é' }],
  ['base64', { content: 'w6k=', encoding: 'base64' }]
])('writeFile replaces an earlier export with %s', async (_, file) => {
  await exportFiles.writeFile({ fileName: 'Sea.txt', content: 'An earlier, longer export' });

  const uri = await exportFiles.writeFile({ fileName: 'Sea.txt', ...file });

  expect([...(await new File(uri).bytes())]).toEqual([0xc3, 0xa9]);
});

test('readPdfFont reads the local copy of the asset', async () => {
  const file = new File(Paths.cache, 'font.ttf');
  file.write(Uint8Array.of(0, 1, 0, 0));
  jest.spyOn(Asset, 'loadAsync').mockResolvedValueOnce([{ localUri: file.uri }]);

  expect([...(await exportFiles.readPdfFont('text'))]).toEqual([0, 1, 0, 0]);
});

test('shareFile passes the file type and the bounds of the anchor view', async () => {
  const anchor = { x: 20, y: 600, width: 350, height: 58 };
  const anchorView = { getBoundingClientRect: () => anchor };
  const uri = 'file:///cache/exports/Sea.png';

  await exportFiles.shareFile(uri, { mimeType: 'image/png', uti: 'public.png', anchorView });

  expect(shareAsync).toHaveBeenCalledWith(uri, {
    mimeType: 'image/png',
    UTI: 'public.png',
    anchor
  });
});

test('shareText passes the text and the tag of the anchor view', async () => {
  jest.spyOn(Share, 'share').mockResolvedValueOnce({});

  await exportFiles.shareText('fandeck://random', { anchorView: 42 });

  expect(Share.share).toHaveBeenCalledWith({ message: 'fandeck://random' }, { anchor: 42 });
});
