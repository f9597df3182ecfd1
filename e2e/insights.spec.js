import { expect, test } from '@playwright/test';
import { createDraft } from '../__tests__/support/drafts';
import { openInsights } from './support/insights';
import { openApp, pressButton, pressTab } from './support/preview';

test('a repaired palette passes the color-vision check', async ({ page }) => {
  await openApp(page);
  await openInsights(page, createDraft({ name: 'Garden', hexes: ['#C8553D', '#6A8D3B'] }));
  await pressTab(page, 'Check');
  await pressButton(page, 'Make colors easier to tell apart');
  await pressButton(page, 'Open in Edit');
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog'), 'Save');

  await expect(page.getByText('Every pair stays distinct')).toBeVisible();
});
