import { expect, test } from '@playwright/test';
import { createDraft } from '../__tests__/support/drafts';
import { openApp, pressButton, savePalettes } from './support/preview';
import { openWidgetsScreen } from './support/widgets';

test('acceptance 12: the empty Liked widget leads to a like, and then shows that palette', async ({
  page
}) => {
  await openApp(page);
  await savePalettes(page, [createDraft({ name: 'Client Work' })]);
  await openWidgetsScreen(page);
  await pressButton(page, 'Liked');

  await pressButton(page, 'Like or create a palette to see it here');
  await pressButton(page, 'Like Client Work');
  await openWidgetsScreen(page);
  await pressButton(page, 'Show next palette');

  await expect(page.getByRole('button', { name: 'Open Client Work' })).toBeVisible();
});
