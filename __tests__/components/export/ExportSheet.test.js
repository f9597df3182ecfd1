import { act, fireEvent, screen } from '@testing-library/react-native';
import aseUtil from 'ase-util';
import { readSwatchesFile } from 'procreate-swatches';
import { HARBOR } from '../../support/exportPalettes';
import { openExportSheet, renderExportSheet, waitForSharedFile } from '../../support/exportSheet';
import { BLUE, RED, createStripedImage, encodePng } from '../../support/images';
import { advanceTimers, pressButton, pressByRole, renderApp } from '../../support/renderApp';

const HIDDEN = { includeHiddenElements: true };

test('acceptance 7: an ASE export starts with ASEF and holds one entry per color', async () => {
  const { exportFiles } = await renderExportSheet();

  await pressButton('Adobe Swatch Exchange');

  const bytes = Buffer.from((await waitForSharedFile(exportFiles)).content);
  expect(bytes.toString('ascii', 0, 4)).toBe('ASEF');
  expect(aseUtil.read(bytes)[0].entries).toMatchObject([
    { name: 'Deep Navy', color: { hex: '1E3A5F' } },
    { name: 'Sand', color: { hex: 'F3E3C3' } }
  ]);
});

test.each([
  ['Adobe Swatch Exchange', 'Red-Blue.ase', 'application/octet-stream', 'public.data'],
  ['Procreate', 'Red-Blue.swatches', 'application/octet-stream', 'public.data'],
  ['Labeled PNG', 'Red-Blue.png', 'image/png', 'public.png'],
  ['Wallpaper', 'Red-Blue wallpaper.png', 'image/png', 'public.png']
])('%s shares the palette Red/Blue as %s', async (buttonName, fileName, mimeType, uti) => {
  const { exportFiles } = await renderExportSheet({ palettes: [{ ...HARBOR, name: 'Red/Blue' }] });

  await pressButton(buttonName);

  expect(await waitForSharedFile(exportFiles)).toMatchObject({ fileName, mimeType, uti });
});

test('the Procreate option adds a tint and a shade of each color', async () => {
  const { exportFiles } = await renderExportSheet();
  await pressByRole('switch', 'Add tints and shades');

  await pressButton('Procreate');

  const { colors } = await readSwatchesFile((await waitForSharedFile(exportFiles)).content);
  expect(colors.filter(Boolean)).toHaveLength(6);
});

test('the labeled PNG shows the hex, RGB and name of a color', async () => {
  await renderExportSheet();

  await pressButton('Labeled PNG');

  for (const text of ['243 227 195', 'Sand']) {
    expect(screen.getByText(text, HIDDEN)).toBeOnTheScreen();
  }
  // The thumbnail has the other one.
  expect(screen.getAllByText('#F3E3C3', HIDDEN)).toHaveLength(2);
});

test('a second press during an export is ignored', async () => {
  const { exportFiles } = await renderExportSheet();
  await pressButton('Wallpaper');

  await pressButton('Adobe Swatch Exchange');

  await advanceTimers(1000);
  expect(exportFiles.sharedFiles).toMatchObject([{ fileName: 'Harbor at Dusk wallpaper.png' }]);
});

test('closing the sheet cancels the export', async () => {
  const { exportFiles } = await renderExportSheet();
  await advanceTimers(1000);
  await pressButton('Wallpaper');

  await pressButton('Close');

  await advanceTimers(1000);
  expect(exportFiles.sharedFiles).toEqual([]);
});

describe('a failure', () => {
  test.each([
    ['captureView', 'Couldn’t create the wallpaper.'],
    ['writeFile', 'Couldn’t save the wallpaper. Your device may be out of space.'],
    ['shareFile', 'Couldn’t open the share sheet for the wallpaper.']
  ])('of %s says what failed', async (methodName, message) => {
    const { exportFiles } = await renderExportSheet();
    exportFiles[methodName].mockRejectedValueOnce(new Error('Native failure'));

    await pressButton('Wallpaper');

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('goes away when Retry shares the file', async () => {
    const { exportFiles } = await renderExportSheet();
    exportFiles.writeFile.mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Adobe Swatch Exchange');

    await pressButton('Retry');

    expect(await waitForSharedFile(exportFiles)).toMatchObject({ fileName: 'Harbor at Dusk.ase' });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('PNG with photo', () => {
  async function startPhotoExport() {
    const { container, services } = await renderApp();
    const uri = services.photoFiles.addCachedFile(encodePng(createStripedImage([RED, BLUE])));
    await act(async () => {
      const draft = await container.photos.createDraftFromPhoto(uri);
      await container.paletteStore.getState().savePalette({ ...draft, name: 'Flag' });
    });
    await openExportSheet('Flag');
    await pressButton('PNG with photo');
    return services.exportFiles;
  }

  test('is not offered for a palette without a photo', async () => {
    await renderExportSheet();
    expect(screen.queryByRole('button', { name: 'PNG with photo' })).toBeNull();
  });

  test('is disabled while the photo is not on this device', async () => {
    const photoId = '00000000-0000-4000-8000-000000000000';

    await renderExportSheet({ palettes: [{ ...HARBOR, kind: 'photo', photoId }] });

    expect(screen.getByRole('button', { name: 'PNG with photo' })).toBeDisabled();
    expect(screen.getByText('The photo isn’t on this device yet.')).toBeOnTheScreen();
  });

  test('is not captured before the photo has loaded', async () => {
    const exportFiles = await startPhotoExport();

    await advanceTimers(1000);

    expect(exportFiles.captureView).not.toHaveBeenCalled();
  });

  test('is shared once the photo has loaded', async () => {
    const exportFiles = await startPhotoExport();

    fireEvent(screen.getByTestId('poster-photo', HIDDEN), 'load');

    expect(await waitForSharedFile(exportFiles)).toMatchObject({ fileName: 'Flag with photo.png' });
  });

  test('reports a photo that fails to load', async () => {
    await startPhotoExport();

    fireEvent(screen.getByTestId('poster-photo', HIDDEN), 'error');

    expect(await screen.findByText('Couldn’t create the image with the photo.')).toBeOnTheScreen();
  });
});
