import { test } from '@playwright/test';
import { createDraft, LONGEST_NAME, TEN_HEXES } from '../../__tests__/support/drafts';
import { openApp, pressButton, pressTab, savePalettes } from '../../e2e/support/preview';
import { saveScreenshot } from './saveScreenshot';

async function openEditor(page, name) {
  await pressButton(page, `More actions for ${name}`);
  await pressButton(page, 'Edit');
}

test('edit', async ({ page }) => {
  await openApp(page);
  await openEditor(page, 'Harbor at Dusk');
  await saveScreenshot(page, 'edit');
  await pressButton(page, /^Edit color 2,/);
  await saveScreenshot(page, 'edit-picker-wheel');
  await pressTab(page, 'OKLCH');
  await saveScreenshot(page, 'edit-picker-oklch');
  await pressTab(page, 'HSL');
  await page.getByRole('textbox').fill('7c3aed');
  await page.getByRole('textbox').fill('purple');
  await saveScreenshot(page, 'edit-picker-invalid');
  await pressButton(page, 'Done');
  await pressButton(page, 'Save');
  await saveScreenshot(page, 'edit-save');
});

test('edit ten colors', async ({ page }) => {
  await openApp(page);
  await savePalettes(page, [createDraft({ name: LONGEST_NAME, hexes: TEN_HEXES })]);
  await openEditor(page, LONGEST_NAME);
  await saveScreenshot(page, 'edit-ten');
  await pressButton(page, /^Edit color 9,/);
  await saveScreenshot(page, 'edit-ten-picker');
  await pressButton(page, 'Done');
  await pressButton(page, /^Rename color 1,/);
  await page.getByRole('textbox', { name: 'Color name' }).fill(`${LONGEST_NAME}s`);
  await saveScreenshot(page, 'edit-ten-rename');
});

test('create', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Create');
  await page.getByRole('radio', { name: 'Split' }).click();
  await page.getByRole('switch').last().click();
  await saveScreenshot(page, 'create-generate');
  await pressButton(page, /^Base color/);
  await saveScreenshot(page, 'create-generate-picker');
  await page.getByRole('textbox').fill('#FFFFFF');
  await pressButton(page, 'Done');
  await saveScreenshot(page, 'create-generate-white');
  await pressTab(page, 'Manual');
  await saveScreenshot(page, 'create-manual');
  await pressButton(page, /^Edit color 4,/);
  await page.getByRole('textbox').fill('#F6B445');
  await saveScreenshot(page, 'create-manual-picker');
});
