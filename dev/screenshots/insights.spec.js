import { test } from '@playwright/test';
import { createDraft, LONGEST_NAME, TEN_HEXES } from '../../__tests__/support/drafts';
import { openInsights } from '../../e2e/support/insights';
import { openApp, pressButton, pressTab } from '../../e2e/support/preview';
import { saveScreenshot } from './saveScreenshot';

const REPAIR_BUTTON = 'Make colors easier to tell apart';
const DRAFTS = {
  5: createDraft({
    name: 'Harbor at Dusk',
    hexes: ['#1E3A5F', '#3F7C85', '#F3E3C3', '#F2A65A', '#D1495B']
  }),
  2: createDraft({ name: 'Brick and Moss', hexes: ['#C8553D', '#6A8D3B'] }),
  10: createDraft({ name: LONGEST_NAME, hexes: TEN_HEXES })
};

test('insights', async ({ page }) => {
  test.slow();
  await openApp(page);
  for (const [colorCount, draft] of Object.entries(DRAFTS)) {
    await openInsights(page, draft);
    await saveScreenshot(page, `insights-${colorCount}-colors`);
    await pressTab(page, 'Preview');
    await saveScreenshot(page, `insights-${colorCount}-preview`);
    await pressTab(page, 'Check');
    await saveScreenshot(page, `insights-${colorCount}-check`);
  }

  await page
    .getByRole('button', { name: /fails$/ })
    .first()
    .click();
  await saveScreenshot(page, 'insights-contrast-fix');
  await pressButton(page, 'Close');
  await page.getByRole('button', { name: REPAIR_BUTTON }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'insights-color-vision');
  await pressButton(page, REPAIR_BUTTON);
  await saveScreenshot(page, 'insights-repair');
  await pressButton(page, 'Close');
  await pressTab(page, 'Colors');
  await page.getByRole('radio', { name: 'Bars' }).scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'insights-shades');
});
