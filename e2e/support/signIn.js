import { createDevServerControls } from '../../__tests__/support/devServerControls';
import { API_URL } from './config';
import { openApp, pressButton, pressTab } from './preview';

export const devServer = createDevServerControls(API_URL);

/** Opens the app with the test server as its sync server. */
export async function openAppWithServer(page) {
  await page.addInitScript((apiUrl) => {
    window.fandeckApiUrl = apiUrl;
  }, API_URL);
  await openApp(page);
}

export async function openSignIn(page) {
  await pressTab(page, 'Guide');
  await pressButton(page, 'Sign in');
}

export async function submitEmail(page, email) {
  await devServer.resetRateLimits();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Send code');
}

export function getCodeField(page) {
  return page.getByRole('textbox', { name: 'Six-digit code' });
}

/** Goes through both steps of the form, with the code from the dev server's inbox. */
export async function completeSignInForm(page, email) {
  await openSignIn(page);
  await submitEmail(page, email);
  await getCodeField(page).waitFor();
  await getCodeField(page).fill(await devServer.readCode(email));
}

/** Signs in and waits on the Guide for the first sync. */
export async function signIn(page, email) {
  await completeSignInForm(page, email);
  await page.getByText(/^Synced /).waitFor();
}
