import { expect, test } from '@playwright/test';
import { createDraft } from '../__tests__/support/drafts';
import { dragPointer, openApp, pressButton, pressTab, savePalettes } from './support/preview';

const [SAGE, NAVY, APRICOT] = ['#85A99B', '#1E3A5F', '#F2A65A'];

function getRows(page) {
  return page.getByRole('button', { name: /^Edit color/ });
}

function getHexField(page) {
  return page.getByRole('textbox', { name: 'Hex or RGB color' });
}

/** Returns the point at `widthFraction` of the element's center line, once it has stopped moving. */
async function getPoint(locator, widthFraction = 0.5) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * widthFraction, y: y + height / 2 };
}

async function openWheel(page) {
  await getRows(page).first().click();
  const wheel = page.getByRole('slider', { name: 'Color wheel' });
  await wheel.hover();
  await expect(wheel.getByRole('progressbar')).toBeHidden();
  return wheel;
}

test.beforeEach(async ({ page }) => {
  await openApp(page);
  await savePalettes(page, [createDraft({ name: 'Shore', hexes: [SAGE, NAVY, APRICOT] })]);
  await pressButton(page, 'More actions for Shore');
  await pressButton(page, 'Edit');
});

test('dragging a color reorders it', async ({ page }) => {
  const rows = getRows(page);

  await dragPointer(page, await getPoint(rows.first()), await getPoint(rows.last()));

  await expect(rows).toContainText([NAVY, APRICOT, SAGE]);
});

test('dragging a handle reorders its color', async ({ page }) => {
  const handles = page.getByTestId('drag-handle');

  await dragPointer(page, await getPoint(handles.last()), await getPoint(handles.nth(1)));

  await expect(getRows(page)).toContainText([SAGE, APRICOT, NAVY]);
});

test('opening the picker and each of its tabs changes nothing', async ({ page }) => {
  await openWheel(page);

  for (const tabName of ['HSL', 'OKLCH', 'Wheel']) await pressTab(page, tabName);
  await pressButton(page, 'Done');

  await expect(getRows(page).first()).toContainText(SAGE);
  await expect(page.getByRole('button', { name: 'Undo' })).toBeDisabled();
});

test('dragging lightness to white and back keeps the hue', async ({ page }) => {
  await getRows(page).first().click();
  await pressTab(page, 'HSL');
  const slider = page.getByRole('slider', { name: 'Lightness' });
  const [middle, end] = [await getPoint(slider), await getPoint(slider, 0.99)];
  await dragPointer(page, middle, end);
  await expect(getHexField(page)).toHaveValue('#FFFFFF');

  await dragPointer(page, end, middle);

  // The hue and saturation of SAGE at 50% lightness.
  await expect(getHexField(page)).toHaveValue('#699684');
});

test('dragging on the wheel changes the hue and keeps the brightness', async ({ page }) => {
  const wheel = await openWheel(page);

  await dragPointer(page, await getPoint(wheel), await getPoint(wheel, 0.85));

  // A red whose highest channel equals that of SAGE.
  await expect(getHexField(page)).toHaveValue(/^#A9[12].[12].$/);
});

test('Save works while the picker is open', async ({ page }) => {
  await getRows(page).first().click();
  await getHexField(page).fill('#123456');

  await page.getByText('Save', { exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Save palette' })).toBeVisible();
});
