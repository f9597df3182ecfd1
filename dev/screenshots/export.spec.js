import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from '@playwright/test';
import { LONGEST_NAME, TEN_HEXES, createDraft } from '../../__tests__/support/drafts';
import { createPhotoDraft, downloadExport, openExportSheet } from '../../e2e/support/exports';
import { openApp, pressButton, updateSettings } from '../../e2e/support/preview';
import { drawPhoto } from './drawPhoto';
import { saveScreenshot } from './saveScreenshot';

const FILES_DIRECTORY = path.join(__dirname, '../../screenshots/exports');
const HARBOR = createDraft({
  name: 'Harbor at Dusk',
  hexes: ['#1E3A5F', '#3F7C85', '#F3E3C3', '#F2A65A', '#D1495B']
});
const COLOR_NAMES = [
  '藍色',
  'Морская волна',
  LONGEST_NAME,
  'Ελιά',
  '🍋 Lemon',
  '山吹色'.repeat(20)
];
const DRAFTS_BY_LAYOUT = {
  stripes: HARBOR,
  bars: createDraft({ name: 'Весна у Києві', hexes: ['#0B5FA5', '#FFFFFF'] }),
  grid: createDraft({ name: '日本の春 🌸', hexes: TEN_HEXES.slice(3) }),
  circles: createDraft({
    name: LONGEST_NAME,
    colors: TEN_HEXES.map((hex, index) => ({ hex, name: COLOR_NAMES[index] }))
  })
};

/** Makes a method of the `exportFiles` service reject or, with `isPending`, never settle. */
function breakService(page, methodName, { isPending = false } = {}) {
  return page.evaluate(
    (options) => {
      window.fandeck.services.exportFiles[options.methodName] = () =>
        options.isPending ? new Promise(() => {}) : Promise.reject(new Error('Simulated failure'));
    },
    { methodName, isPending }
  );
}

async function openPhotoExportSheet(page, name, photoSize) {
  const draft = await createPhotoDraft(page, await drawPhoto(page, photoSize), 'image/jpeg');
  await openExportSheet(page, { ...draft, name });
}

async function saveExport(page, buttonName) {
  const { fileName, bytes } = await downloadExport(page, buttonName);
  await mkdir(FILES_DIRECTORY, { recursive: true });
  await writeFile(path.join(FILES_DIRECTORY, fileName), bytes);
}

test('export screens', async ({ page }) => {
  await openApp(page);
  await openPhotoExportSheet(page, LONGEST_NAME, { width: 1200, height: 900 });
  await breakService(page, 'writeFile');
  await pressButton(page, 'Adobe Swatch Exchange');
  await saveScreenshot(page, 'export-sheet-failure');
  await breakService(page, 'captureView', { isPending: true });
  await pressButton(page, 'Labeled PNG');
  await saveScreenshot(page, 'export-sheet-busy');

  await openExportSheet(page, HARBOR);
  await saveScreenshot(page, 'export-sheet');
  await pressButton(page, 'Code');
  await saveScreenshot(page, 'export-code');
  await pressButton(page, 'Design tokens');
  await saveScreenshot(page, 'export-code-tokens');
  await pressButton(page, 'Back');

  await pressButton(page, 'Export');
  await pressButton(page, 'PDF');
  await page.getByRole('checkbox').nth(1).click();
  await saveScreenshot(page, 'export-pdf');
  await breakService(page, 'writeFile', { isPending: true });
  await pressButton(page, 'Select 200');
  await pressButton(page, 'Generate and share');
  await saveScreenshot(page, 'export-pdf-progress');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Clear selection');
  await page.getByRole('searchbox').fill('No such palette');
  await saveScreenshot(page, 'export-pdf-no-match');
});

test('exported files', async ({ page }) => {
  test.skip(test.info().project.name !== 'light', 'One set of sample files is enough');
  test.slow();
  await openApp(page);
  await openPhotoExportSheet(page, 'Regatta', { width: 1200, height: 900 });
  await saveExport(page, 'PNG with photo');
  await openPhotoExportSheet(page, 'Evening Sail', { width: 900, height: 1200 });
  await saveExport(page, 'PNG with photo');

  for (const [defaultLayout, draft] of Object.entries(DRAFTS_BY_LAYOUT)) {
    await updateSettings(page, { defaultLayout });
    await openExportSheet(page, draft);
    await saveExport(page, 'Labeled PNG');
    await saveExport(page, 'Wallpaper');
  }

  await pressButton(page, 'PDF');
  await pressButton(page, 'Mine');
  await pressButton(page, 'Select all');
  await saveExport(page, 'Generate and share');
});
