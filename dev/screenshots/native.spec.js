import { test } from '@playwright/test';
import { createDraft, LONGEST_NAME, TEN_HEXES } from '../../__tests__/support/drafts';
import { openApp, pressButton, pressTab, savePalettes } from '../../e2e/support/preview';
import { openWidgetsScreen } from '../../e2e/support/widgets';
import { saveScreenshot } from './saveScreenshot';

const chooseLayout = (page, name) => page.getByRole('radio', { name }).click();

test('widget sizes', async ({ page }) => {
  await openApp(page);
  await openWidgetsScreen(page);
  for (const [size, layout] of Object.entries({
    Large: 'Grid',
    Medium: 'Bars',
    Small: 'Stripes'
  })) {
    await chooseLayout(page, layout);
    await pressTab(page, size);
    await saveScreenshot(page, `widgets-${size.toLowerCase()}`);
  }
  await pressButton(page, 'Liked');
  await saveScreenshot(page, 'widgets-empty');
  await page.getByText('tap Edit Widget').last().scrollIntoViewIfNeeded();
  await saveScreenshot(page, 'widgets-instructions');
});

test('widget with ten colors and the longest name', async ({ page }) => {
  await openApp(page, {
    settings: { widgetDefaults: { sourceId: 'mine', layout: 'grid', size: 'large' } }
  });
  await savePalettes(page, [createDraft({ name: LONGEST_NAME, hexes: TEN_HEXES })]);
  await openWidgetsScreen(page);
  for (const layout of ['Stripes', 'Grid', 'Circles', 'Bars']) {
    await chooseLayout(page, layout);
    await saveScreenshot(page, `widgets-ten-${layout.toLowerCase()}`);
  }
});
