import { test } from '@playwright/test';
import { LONGEST_NAME, TEN_HEXES } from '../../__tests__/support/drafts';
import { createAseColor, createAseFile, createAseGroup } from '../../__tests__/support/importFiles';
import { openFile, pasteColors } from '../../e2e/support/import';
import { openApp, pressButton, pressTab } from '../../e2e/support/preview';
import { convertHexToRgb } from '../../libs/color/hex';
import { saveScreenshot } from './saveScreenshot';

function createRgbColor(hex) {
  return createAseColor(
    'RGB ',
    Object.values(convertHexToRgb(hex)).map((channel) => channel / 255)
  );
}

const ASE_FILE = createAseFile([
  ...createAseGroup('Print', [
    createAseColor('CMYK', [0.7, 0.4, 0, 0.6]),
    createAseColor('CMYK', [0, 0.3, 0.6, 0])
  ]),
  ...createAseGroup(LONGEST_NAME, [...TEN_HEXES, ...[...TEN_HEXES].reverse()].map(createRgbColor)),
  ...createAseGroup('Logo', [createRgbColor('#D1495B')])
]);

test('import', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Create');
  await pasteColors(
    page,
    'Navy: #1E3A5F\nTeal: 3f7c85\nSand: #F3E3C3\nApricot: #F2A65\nrgb(209, 73, 91)'
  );
  await saveScreenshot(page, 'import-pasted');
  await pressButton(page, 'Back');
  await openFile(page, 'Brand library.ase', ASE_FILE);
  await saveScreenshot(page, 'import-file');
  await pressButton(page, 'Back');
  await openFile(page, 'Brand library.ase', ASE_FILE.subarray(0, 100));
  await saveScreenshot(page, 'import-error');
});
