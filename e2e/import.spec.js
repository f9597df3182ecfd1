import { expect, test } from '@playwright/test';
import { createDraft } from '../__tests__/support/drafts';
import { encodeProcreate } from '../libs/formats/procreate';
import { openFile, pasteColors } from './support/import';
import { openApp, pressButton, pressTab } from './support/preview';

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Create');
});

test('pasted hex codes become a palette on the canvas', async ({ page }) => {
  await pasteColors(page, 'For the facade we picked 1e3a5f, #3F7C85 and rgb(243, 227, 195).');
  await expect(page.getByRole('heading', { name: 'Found 3 colors' })).toBeVisible();
  await pressButton(page, 'Save palette');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Imported colors, insights' })).toBeVisible();
});

test('a Procreate file becomes a palette with its name', async ({ page }) => {
  await openFile(page, 'download.swatches', await encodeProcreate(createDraft({ name: 'Tide' })));
  await pressButton(page, 'Save palette');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Tide, insights' })).toBeVisible();
});
