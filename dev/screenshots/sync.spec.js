import { test } from '@playwright/test';
import { createUniqueEmail } from '../../__tests__/support/devServerControls';
import { createDraft } from '../../__tests__/support/drafts';
import { API_URL } from '../../e2e/support/config';
import { pressButton, pressTab, savePalettes } from '../../e2e/support/preview';
import {
  completeSignInForm,
  devServer,
  getCodeField,
  openAppWithServer,
  openSignIn,
  signIn,
  submitEmail
} from '../../e2e/support/signIn';
import { saveScreenshot } from './saveScreenshot';

const PAGE_TITLES = {
  'help-gestures': 'Gestures',
  'help-making': 'Making palettes',
  'help-exchange': 'Export and import',
  'help-widgets': 'Widgets and shortcuts',
  privacy: 'Privacy'
};

const abortRequest = (route) => route.abort();
const ignoreRequest = () => {};
const limitRequest = (route) =>
  route.fulfill({
    status: 429,
    headers: { 'Retry-After': '600', 'Access-Control-Expose-Headers': 'Retry-After' }
  });

/** Handles the next API requests of `page` with `handler`, or sends them to the server again. */
async function routeApi(page, handler) {
  await page.unroute(`${API_URL}/**`);
  if (handler) await page.route(`${API_URL}/**`, handler);
}

async function saveWhenShown(page, text, name) {
  await page.getByText(text).waitFor();
  await saveScreenshot(page, name);
}

test.slow();
test.beforeEach(({ page }) => openAppWithServer(page));

test('guide pages', async ({ page }) => {
  await pressTab(page, 'Guide');
  await saveWhenShown(page, 'Not signed in', 'guide-signed-out');
  await page.evaluate(() => window.fandeck.syncStore.setState({ isConfigured: false }));
  await saveScreenshot(page, 'guide-not-configured');

  for (const [name, title] of Object.entries(PAGE_TITLES)) {
    await pressButton(page, title);
    await saveScreenshot(page, name);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'Credits');
  await saveScreenshot(page, 'credits');
  await pressButton(page, 'ISC');
  await saveScreenshot(page, 'credits-license');
});

test('sign-in states', async ({ page }) => {
  const email = createUniqueEmail();
  await openSignIn(page);
  await saveScreenshot(page, 'sign-in');
  await submitEmail(page, 'you@example');
  await saveWhenShown(page, 'Enter an email address', 'sign-in-invalid-email');

  for (const [handler, text, name] of [
    [abortRequest, 'Can’t reach the server', 'sign-in-offline'],
    [ignoreRequest, 'took too long', 'sign-in-timed-out'],
    [limitRequest, 'Too many tries', 'sign-in-rate-limited'],
    [null, 'We sent a code', 'sign-in-code']
  ]) {
    await routeApi(page, handler);
    await submitEmail(page, email);
    await saveWhenShown(page, text, name);
  }

  const code = await devServer.readCode(email);
  await getCodeField(page).fill(code.slice(0, 5));
  await pressButton(page, 'Continue');
  await saveWhenShown(page, 'Enter all six digits', 'sign-in-code-incomplete');
  await getCodeField(page).fill(code === '000000' ? '000001' : '000000');
  await saveWhenShown(page, 'isn’t right', 'sign-in-code-wrong');
  await devServer.expireCode(email);
  await getCodeField(page).fill(code);
  await saveWhenShown(page, 'has expired', 'sign-in-code-expired');
});

test('sync states', async ({ page }) => {
  await signIn(page, createUniqueEmail());
  await saveScreenshot(page, 'guide');

  await routeApi(page, ignoreRequest);
  await savePalettes(page, [createDraft(), createDraft(), createDraft()]);
  await pressButton(page, 'Sync now');
  await saveWhenShown(page, 'Syncing…', 'guide-syncing');
  await saveWhenShown(page, 'Sync error', 'guide-error');
  await routeApi(page, abortRequest);
  await saveWhenShown(page, 'Offline – 3 changes waiting', 'guide-offline');

  await pressButton(page, 'Delete account');
  await saveScreenshot(page, 'guide-delete-account');
  await pressButton(page, 'Delete my account');
  await saveWhenShown(page, 'Can’t reach the server', 'guide-delete-account-failed');
  await pressButton(page, 'Cancel');

  await page.getByRole('button', { name: 'Sync now' }).scrollIntoViewIfNeeded();
  await routeApi(page, (route) => route.fulfill({ status: 401 }));
  await page.evaluate(() => window.fandeck.syncStore.getState().syncNow());
  await saveWhenShown(page, 'You were signed out', 'guide-session-expired');

  await routeApi(page, null);
  await completeSignInForm(page, createUniqueEmail());
  await saveWhenShown(page, '3 changes never synced', 'sign-in-other-account');
  await pressButton(page, 'Remove from this device');
  await saveScreenshot(page, 'sign-in-other-account-remove');
});
