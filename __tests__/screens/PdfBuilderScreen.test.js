import { act, fireEvent, screen } from '@testing-library/react-native';
import { createDraft } from '../support/drafts';
import { openExportSheet, renderExportSheet, waitForSharedFile } from '../support/exportSheet';
import { readPdfPages } from '../support/readPdf';
import {
  TABLET_SIZE,
  advanceTimers,
  flushUpdates,
  pressButton,
  pressByRole,
  pressTab,
  restartApp
} from '../support/renderApp';

async function renderPdfBuilder(names = ['Client A', 'Client B', 'Client C']) {
  const app = await renderExportSheet({ palettes: names.map((name) => createDraft({ name })) });
  await pressButton('PDF');
  return app;
}

async function searchPalettes(query) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Search palettes' }), query);
  await flushUpdates();
}

async function readSharedPages(exportFiles) {
  return readPdfPages((await waitForSharedFile(exportFiles)).content);
}

async function readSharedTitles(exportFiles) {
  return (await readSharedPages(exportFiles)).map((page) => page.lines[0]);
}

test('acceptance 8: a PDF of 3 palettes on A4 has 3 pages of 595 by 842 points', async () => {
  const { exportFiles } = await renderPdfBuilder();
  await pressByRole('checkbox', 'Client B');
  await pressByRole('checkbox', 'Client C');
  await pressTab('A4');

  await pressButton('Generate and share');

  const pageSize = { width: 595, height: 842 };
  expect(await readSharedPages(exportFiles)).toMatchObject([pageSize, pageSize, pageSize]);
});

test('a PDF of one palette is named after it', async () => {
  const { exportFiles } = await renderPdfBuilder();

  await pressButton('Generate and share');

  expect(await waitForSharedFile(exportFiles)).toMatchObject({
    fileName: 'Client A.pdf',
    mimeType: 'application/pdf',
    uti: 'com.adobe.pdf'
  });
});

test('pages follow the order of selection', async () => {
  const { exportFiles } = await renderPdfBuilder();
  await pressByRole('checkbox', 'Client C');
  await pressByRole('checkbox', 'Client B');

  await pressButton('Generate and share');

  expect(await readSharedTitles(exportFiles)).toEqual(['Client A', 'Client C', 'Client B']);
});

test('a Japanese name is captured as an image', async () => {
  const { exportFiles } = await renderPdfBuilder(['日本の春']);

  await pressButton('Generate and share');

  expect(await readSharedTitles(exportFiles)).toEqual(['日本の春']);
  expect(exportFiles.captureView).toHaveBeenCalledTimes(1);
});

test('the page size is remembered after a restart', async () => {
  const { services } = await renderPdfBuilder();
  await pressTab('A4');

  await restartApp(services);
  await openExportSheet('Client A');
  await pressButton('PDF');

  expect(screen.getByRole('tab', { name: 'A4' })).toBeSelected();
});

describe('selection', () => {
  test('a search narrows the list and keeps the selection', async () => {
    await renderPdfBuilder();

    await searchPalettes('client b');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Client B');
    expect(screen.getByText('1 page')).toBeOnTheScreen();
  });

  test('a search without a match leads back to all palettes', async () => {
    await renderPdfBuilder();
    await searchPalettes('no such palette');

    await pressButton('Show all palettes');

    expect(screen.getByRole('checkbox', { name: 'Client A' })).toBeChecked();
  });

  test('Selected lists only the selected palettes', async () => {
    await renderPdfBuilder();

    await pressButton('Selected');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName('Client A');
  });

  test.each([
    ['checkbox', 'Client A'],
    ['button', 'Clear selection']
  ])('emptying it with the %s %s disables Generate', async (role, name) => {
    await renderPdfBuilder();

    await pressByRole(role, name);

    expect(screen.getByRole('button', { name: 'Generate and share' })).toBeDisabled();
  });

  test('stops at 200 palettes', async () => {
    await renderPdfBuilder();

    await pressButton('Select 200');

    expect(screen.getByText('200 pages')).toBeOnTheScreen();
    expect(await screen.findByText('A PDF holds up to 200 palettes')).toBeOnTheScreen();
  });

  test('gains the palette that the canvas exports in split view', async () => {
    const { container, palettes } = await renderExportSheet({
      palettes: [createDraft({ name: 'Client A' }), createDraft({ name: 'Client B' })],
      windowSize: TABLET_SIZE
    });
    await pressButton('PDF');
    act(() => container.canvasStore.getState().selectPalette(palettes[1].id));
    await pressButton('Export');

    await pressButton('PDF');

    expect(screen.getByText('2 pages')).toBeOnTheScreen();
  });

  test('drops a palette that is deleted', async () => {
    const { container, palettes } = await renderPdfBuilder();

    await act(() => container.paletteStore.getState().deletePalette(palettes[0].id));

    expect(screen.getByText('No pages')).toBeOnTheScreen();
  });
});

describe('while generating', () => {
  test('the progress bar counts the pages', async () => {
    const { exportFiles } = await renderPdfBuilder();
    exportFiles.writeFile.mockReturnValueOnce(new Promise(() => {}));
    await pressByRole('checkbox', 'Client B');

    await pressButton('Generate and share');

    expect(await screen.findByText('Page 2 of 2')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 2, max: 2 });
  });

  test('Cancel shares nothing and keeps the selection', async () => {
    const { exportFiles } = await renderPdfBuilder();
    await pressButton('Generate and share');

    await pressButton('Cancel');

    await advanceTimers(1000);
    expect(exportFiles.writeFile).not.toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Generate and share' })).toBeEnabled();
  });

  test('a new export right after Cancel shares one file', async () => {
    const { exportFiles } = await renderPdfBuilder();
    await pressButton('Generate and share');
    await pressButton('Cancel');

    await pressButton('Generate and share');

    await advanceTimers(1000);
    expect(exportFiles.sharedFiles).toHaveLength(1);
  });

  test('Retry shares the PDF after a failure', async () => {
    const { exportFiles } = await renderPdfBuilder();
    exportFiles.readPdfFont.mockRejectedValueOnce(new Error('Unreadable asset'));
    await pressButton('Generate and share');

    await pressButton('Retry');

    expect(await readSharedTitles(exportFiles)).toEqual(['Client A']);
  });
});
