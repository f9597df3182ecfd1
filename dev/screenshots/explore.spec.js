import { test } from '@playwright/test';
import { createDraft, LONGEST_NAME, TEN_HEXES } from '../../__tests__/support/drafts';
import { LAYOUTS } from '../../constants/palette';
import {
  loadPreview,
  openApp,
  openLink,
  pressButton,
  pressTab,
  savePalettes,
  updateSettings
} from '../../e2e/support/preview';
import { saveScreenshot } from './saveScreenshot';

test('browse', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Like Fig and Honey');
  await saveScreenshot(page, 'browse');
  await page.getByRole('searchbox').fill('#2A9D9A');
  await saveScreenshot(page, 'browse-hex-search');
});

test('browse filters', async ({ page }) => {
  await openApp(page);
  const options = {
    Mood: 'Dark',
    Type: 'Photo',
    Colors: '9 colors',
    Contains: 'Teal',
    Pack: 'Warm'
  };
  for (const [filter, option] of Object.entries(options)) {
    await pressButton(page, filter);
    await saveScreenshot(page, `browse-filter-${filter.toLowerCase()}`);
    await pressButton(page, option);
  }
  await saveScreenshot(page, 'browse-no-match');
});

test('browse empty scopes', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'My palettes');
  await saveScreenshot(page, 'browse-empty-mine');
  await pressButton(page, 'Liked');
  await saveScreenshot(page, 'browse-empty-liked');
});

test('card menu', async ({ page }) => {
  await openApp(page);
  await savePalettes(page, [createDraft({ name: LONGEST_NAME, hexes: TEN_HEXES })]);
  await pressButton(page, `More actions for ${LONGEST_NAME}`);
  await saveScreenshot(page, 'browse-menu');
  await pressButton(page, 'Delete');
  await saveScreenshot(page, 'browse-deleted');
});

test('canvas', async ({ page }) => {
  await openApp(page, { settings: { hasSeenGestureHint: false } });
  await pressButton(page, /^Harbor at Dusk, Vibrant/);
  await saveScreenshot(page, 'canvas-hint');
  await pressButton(page, 'Got it');
  for (const layout of LAYOUTS.toReversed()) {
    await updateSettings(page, { defaultLayout: layout });
    await saveScreenshot(page, `canvas-${layout}`);
  }
  await pressButton(page, /#3F7C85/);
  await saveScreenshot(page, 'canvas-copied');
});

for (const hexes of [['#FFFFFF', '#E4644B'], TEN_HEXES]) {
  test(`canvas with ${hexes.length} colors`, async ({ page }) => {
    await openApp(page);
    const [palette] = await savePalettes(page, [createDraft({ name: LONGEST_NAME, hexes })]);
    await openLink(page, `fandeck://palette/${palette.id}`);
    for (const layout of LAYOUTS) {
      await updateSettings(page, { defaultLayout: layout });
      await saveScreenshot(page, `canvas-${hexes.length}-colors-${layout}`);
    }
  });
}

test('ambient', async ({ page }) => {
  await openApp(page);
  await openLink(page, 'fandeck://ambient');
  await saveScreenshot(page, 'ambient');
});

test('library', async ({ page }) => {
  await openApp(page);
  await pressTab(page, 'Library');
  await saveScreenshot(page, 'library');
  await pressButton(page, 'Sanzo Wada pack, new');
  await saveScreenshot(page, 'library-pack');
  await pressButton(page, 'Back');
  await updateSettings(page, { visiblePackIds: ['warm'] });
  await page.getByRole('switch', { name: 'Show Warm in Browse' }).click();
  await saveScreenshot(page, 'library-last-starter-pack');
});

test('links', async ({ page }) => {
  await openApp(page);
  await openLink(page, 'fandeck://palette/unknown-id');
  await saveScreenshot(page, 'link-unknown-palette');
  await openLink(page, 'fandeck://import?name=Harbor&colors=1E3A5F-F3E3C3');
  await page.getByRole('heading', { name: 'Import' }).waitFor();
  await openLink(page, 'fandeck://random');
  await saveScreenshot(page, 'link-discard-draft');
});

test('crash', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => window.fandeck.browseStore.setState({ query: null }));
  await saveScreenshot(page, 'crash');
});

test('startup failure', async ({ page }) => {
  // Without Worker, expo-sqlite cannot open a database.
  await page.addInitScript(() => delete window.Worker);
  await loadPreview(page);
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await saveScreenshot(page, 'startup-failure');
});
