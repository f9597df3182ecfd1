import { test as baseTest, expect } from '@playwright/test';
import { createUniqueEmail } from '../__tests__/support/devServerControls';
import { createPhotoPalette, getSamplePoints } from './support/photos';
import { pressButton, pressTab } from './support/preview';
import { openAppWithServer, signIn } from './support/signIn';

const test = baseTest.extend({
  /** The app in a second browser context, which shares no storage with `page`. */
  secondPage: async ({ browser }, provide) => {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  }
});

test.slow();

test.beforeEach(async ({ page, secondPage }) => {
  const email = createUniqueEmail();
  for (const devicePage of [page, secondPage]) {
    await openAppWithServer(devicePage);
    await signIn(devicePage, email);
  }
});

async function expectSyncAfterReconnect(page) {
  await pressTab(page, 'Guide');
  await expect(page.getByText('Offline – 1 changes waiting')).toBeVisible();
  await page.context().setOffline(false);
  await expect(page.getByText('Synced just now')).toBeVisible();
}

async function syncAndOpenBrowse(page) {
  await pressButton(page, 'Sync now');
  await pressTab(page, 'Browse');
}

test('acceptance 9: a palette created offline reaches a second device', async ({
  page,
  secondPage
}) => {
  await page.context().setOffline(true);
  await pressTab(page, 'Create');
  await pressButton(page, 'Save');
  await pressButton(page.getByRole('dialog'), 'Save');

  await expectSyncAfterReconnect(page);
  await syncAndOpenBrowse(secondPage);

  await expect(secondPage.getByText('Untitled 1')).toBeInViewport();
});

test('acceptance 9: a photo palette created offline reaches a second device with its photo', async ({
  page,
  secondPage
}) => {
  await page.context().setOffline(true);
  await createPhotoPalette(page, 'Red Door');

  await expectSyncAfterReconnect(page);
  await syncAndOpenBrowse(secondPage);

  await pressButton(secondPage, 'More actions for Red Door');
  await pressButton(secondPage, 'Open photo');
  await expect(secondPage.getByLabel('Your photo')).toBeVisible();
  await expect(getSamplePoints(secondPage)).toHaveCount(5);
});
