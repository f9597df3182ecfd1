import { test } from '@playwright/test';

const LOAD_TIMEOUT_MS = 90000;

/** Saves `drafts` as user palettes and returns the stored palettes. */
export function savePalettes(page, drafts) {
  return page.evaluate(
    (items) => window.fandeck.paletteStore.getState().savePalettes(items),
    drafts
  );
}

export function updateSettings(page, changes) {
  return page.evaluate(
    (values) => window.fandeck.settingsStore.getState().updateSettings(values),
    changes
  );
}

/** Delivers a `fandeck://` link to the running app. */
export function openLink(page, url) {
  return page.evaluate((value) => window.fandeck.services.links.emitUrl(value), url);
}

export async function loadPreview(page) {
  const { hinge } = test.info().project.use;
  // Disconnects Fast Refresh, so that saving a file does not reload a running test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(hinge ? `/preview.html?hinge=${hinge}` : '/preview.html');
}

/** Opens the preview on Browse, with the gesture hint dismissed unless `settings` says otherwise. */
export async function openApp(page, { settings } = {}) {
  await loadPreview(page);
  await page.getByRole('tab', { name: 'Browse' }).waitFor({ timeout: LOAD_TIMEOUT_MS });
  await updateSettings(page, { hasSeenGestureHint: true, ...settings });
}

export function pressTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function pressButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Drags the pointer between two `{ x, y }` points. */
export async function dragPointer(page, from, to) {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 12 });
  await page.mouse.up();
}
