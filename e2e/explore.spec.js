import { expect, test } from '@playwright/test';
import { createDraft, TEN_HEXES } from '../__tests__/support/drafts';
import { LAYOUTS } from '../constants/palette';
import {
  dragPointer,
  openApp,
  openLink,
  pressButton,
  pressTab,
  savePalettes,
  updateSettings
} from './support/preview';

const FIRST_LAUNCH = { settings: { hasSeenGestureHint: false } };

test('finds a palette and copies a hex', async ({ page }) => {
  await openApp(page, FIRST_LAUNCH);
  await page.getByRole('searchbox').fill('fig and honey');
  await pressButton(page, /^Fig and Honey, Warm/);

  await pressButton(page, /#E9B44C/);

  await expect(page.getByText('Copied #E9B44C')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('#E9B44C');
});

test('a vertical swipe settles on the next palette', async ({ page }) => {
  await openApp(page, FIRST_LAUNCH);
  await pressTab(page, 'Palette');

  await dragPointer(page, { x: 200, y: 650 }, { x: 200, y: 250 });

  await expect(page.getByRole('button', { name: 'Fig and Honey, insights' })).toBeVisible();
  await expect(page.getByRole('button', { name: /#F7EBD4/ })).toBeInViewport({ ratio: 0.99 });
});

test('a horizontal swipe changes stripes to the grid', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Palette');

  await dragPointer(page, { x: 340, y: 400 }, { x: 60, y: 400 });

  await expect(page.getByRole('button', { name: /#1E3A5F/ })).toHaveCSS('width', '195px');
});

test('a long press opens the editor and copies nothing', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Palette');
  await page.evaluate(() => navigator.clipboard.writeText('unchanged'));

  await page.getByRole('button', { name: /#3F7C85/ }).click({ delay: 1200 });

  await expect(page.getByRole('button', { name: 'Save' })).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('unchanged');
});

test('widening the window puts the canvas beside Browse', async ({ page }) => {
  await openApp(page);

  await page.setViewportSize({ width: 1180, height: 820 });

  await expect(page.getByRole('button', { name: /#3F7C85/ })).toBeInViewport();
  await expect(page.getByRole('searchbox')).toBeInViewport();
});

/** Runs in the page. Returns the readouts that are truncated, or outside `top` to `bottom`. */
function findObscuredReadouts(elements, { top, bottom }) {
  return elements
    .filter((element) => {
      const box = element.getBoundingClientRect();
      return element.scrollWidth > element.clientWidth || box.top < top || box.bottom > bottom;
    })
    .map((element) => element.textContent);
}

for (const viewport of [
  { width: 320, height: 568 },
  { width: 568, height: 320 }
]) {
  test(`ten readouts stay clear of the bars at ${viewport.width}x${viewport.height}`, async ({
    page
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    const [palette] = await savePalettes(page, [createDraft({ hexes: TEN_HEXES })]);
    await openLink(page, `fandeck://palette/${palette.id}`);
    const topBar = await page.getByRole('button', { name: 'Ambient' }).locator('..').boundingBox();
    const tabBar = await page.getByRole('tablist').boundingBox();
    const bounds = { top: topBar.y + topBar.height, bottom: tabBar.y };
    const readouts = page.getByRole('button', { name: /RGB/ }).getByText(/^(#\w{6}|\d+ \d+ \d+)$/);

    for (const defaultLayout of LAYOUTS) {
      await updateSettings(page, { defaultLayout });

      await expect(readouts).toHaveCount(20);
      expect(await readouts.evaluateAll(findObscuredReadouts, bounds), defaultLayout).toEqual([]);
    }
  });
}
