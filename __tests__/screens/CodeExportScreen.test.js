import { act, screen } from '@testing-library/react-native';
import { renderExportSheet, waitForSharedFile } from '../support/exportSheet';
import { pressButton } from '../support/renderApp';

async function renderCodeExport(formatTitle) {
  const app = await renderExportSheet();
  await pressButton('Code');
  await pressButton(formatTitle);
  return app;
}

test('previews the chosen format', async () => {
  await renderCodeExport('Tailwind');
  expect(screen.getByText(/--color-harbor-at-dusk-deep-navy: #1E3A5F;/)).toBeOnTheScreen();
});

test('Copy puts the code on the clipboard', async () => {
  const { services } = await renderCodeExport('Hex list');

  await pressButton('Copy');

  expect(await services.clipboard.readText()).toBe('#1E3A5F\n#F3E3C3');
  expect(await screen.findByText('Copied the hex list')).toBeOnTheScreen();
});

test.each([
  ['Hex list', 'txt', 'text/plain', 'public.plain-text'],
  ['CSS', 'css', 'text/css', 'public.css'],
  ['Design tokens', 'tokens.json', 'application/json', 'public.json'],
  ['SVG', 'svg', 'image/svg+xml', 'public.svg-image']
])('Share sends %s as a .%s file', async (formatTitle, extension, mimeType, uti) => {
  const { exportFiles } = await renderCodeExport(formatTitle);

  await pressButton('Share');

  expect(await waitForSharedFile(exportFiles)).toMatchObject({
    fileName: `Harbor at Dusk.${extension}`,
    content: expect.stringContaining('#1E3A5F'),
    mimeType,
    uti
  });
});

test('Share sends the link as text', async () => {
  const { exportFiles } = await renderCodeExport('Link');

  await pressButton('Share');

  const [text] = exportFiles.shareText.mock.lastCall;
  expect(text).toBe('fandeck://import?name=Harbor+at+Dusk&colors=1E3A5F-F3E3C3');
});

test('Retry shares the code after a failure', async () => {
  const { exportFiles } = await renderCodeExport('CSS');
  exportFiles.shareFile.mockRejectedValueOnce(new Error('No activity'));
  await pressButton('Share');

  await pressButton('Retry');

  expect(await waitForSharedFile(exportFiles)).toMatchObject({ fileName: 'Harbor at Dusk.css' });
});

test('says so when the palette is deleted', async () => {
  const { container, palettes } = await renderCodeExport('CSS');

  await act(() => container.paletteStore.getState().deletePalette(palettes[0].id));

  expect(screen.getByRole('heading', { name: 'This palette is gone' })).toBeOnTheScreen();
});
