import { expect, test } from '@playwright/test';
import { createDraft } from '../__tests__/support/drafts';
import { readPdfPages } from '../__tests__/support/readPdf';
import { decodePng } from '../libs/photo/decodePng';
import { downloadExport, openExportSheet } from './support/exports';
import { openApp, pressButton, pressTab } from './support/preview';

const SPRING = createDraft({ name: '日本の春', hexes: ['#1E3A5F', '#F2A65A'] });

test.use({ viewport: { width: 393, height: 852 }, deviceScaleFactor: 3 });

test.beforeEach(async ({ page }) => {
  await openApp(page, { settings: { defaultLayout: 'bars' } });
  await openExportSheet(page, SPRING);
});

test('the wallpaper has the pixels of the screen, in the current layout', async ({ page }) => {
  const { bytes } = await downloadExport(page, 'Wallpaper');

  const { width, height, data } = decodePng(bytes);
  const getTopPixel = (column) => [...data.subarray(column * 4, column * 4 + 4)];
  expect([width, height]).toEqual([1179, 2556]);
  expect(getTopPixel(0)).toEqual([30, 58, 95, 255]);
  expect(getTopPixel(width - 1)).toEqual([242, 166, 90, 255]);
});

test('the PDF builder shares a page for each selected palette', async ({ page }) => {
  await pressButton(page, 'PDF');
  await page.getByRole('searchbox', { name: 'Search palettes' }).fill('fig and honey');
  await page.getByRole('checkbox', { name: 'Fig and Honey' }).click();
  await pressTab(page, 'A4');

  const { bytes } = await downloadExport(page, 'Generate and share');

  const pages = await readPdfPages(bytes);
  expect(pages.map(({ lines, width, height }) => [lines[0], width, height])).toEqual([
    ['日本の春', 595, 842],
    ['Fig and Honey', 595, 842]
  ]);
});
