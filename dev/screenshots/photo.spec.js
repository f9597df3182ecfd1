import { expect, test } from '@playwright/test';
import { createDraft } from '../../__tests__/support/drafts';
import { createStripedImage, encodePng, TRANSPARENT } from '../../__tests__/support/images';
import {
  choosePhoto,
  getPagePoint,
  getSamplePoints,
  openPhotoMode
} from '../../e2e/support/photos';
import { openApp, pressButton, savePalettes } from '../../e2e/support/preview';
import { drawPhoto } from './drawPhoto';
import { saveScreenshot } from './saveScreenshot';

test.beforeEach(({ page }) => openApp(page));

test('photo', async ({ page }) => {
  await openPhotoMode(page);
  await saveScreenshot(page, 'photo-empty');
  await choosePhoto(page, await drawPhoto(page, { width: 1200, height: 900 }), 'image/jpeg');
  await getSamplePoints(page).first().waitFor();
  await saveScreenshot(page, 'photo');

  await getSamplePoints(page).nth(3).hover();
  await page.mouse.down();
  const target = await getPagePoint(page.getByLabel('Your photo'), { x: 0.16, y: 0.63 });
  await page.mouse.move(target.x, target.y, { steps: 30 });
  await saveScreenshot(page, 'photo-drag');
  await page.mouse.up();

  await choosePhoto(page, await drawPhoto(page, { width: 900, height: 1200 }), 'image/jpeg');
  await page.waitForFunction(() =>
    [...document.images].some((image) => image.naturalHeight === 1200)
  );
  for (let count = 5; count < 8; count += 1) await pressButton(page, 'More colors');
  await saveScreenshot(page, 'photo-eight-colors');
});

test('photo failures and loading', async ({ page }) => {
  const photoId = '00000000-0000-4000-8000-000000000000';
  await savePalettes(page, [{ ...createDraft({ name: 'Regatta' }), kind: 'photo', photoId }]);
  await pressButton(page, 'More actions for Regatta');
  await pressButton(page.getByRole('dialog'), /photo/i);
  await page.getByText('The photo isn’t here').waitFor();
  await saveScreenshot(page, 'photo-missing');

  await choosePhoto(page, encodePng(createStripedImage([TRANSPARENT])));
  await page.getByText('No colors to pick').waitFor();
  await saveScreenshot(page, 'photo-transparent');

  await choosePhoto(page, Buffer.from('not an image'));
  await page.getByText('Couldn’t open that photo').waitFor();
  await saveScreenshot(page, 'photo-unreadable');

  await page.evaluate(() => {
    window.fandeck.services.photoFiles.readCachedBytes = () => new Promise(() => {});
  });
  await choosePhoto(page, encodePng(createStripedImage([TRANSPARENT])));
  await saveScreenshot(page, 'photo-loading');
});

test('camera', async ({ page, context }) => {
  await openPhotoMode(page);
  await pressButton(page, 'Open camera');
  await page.getByText('Camera access is off').waitFor();
  await saveScreenshot(page, 'camera-denied');

  await pressButton(page, 'Close camera');
  await context.grantPermissions(['camera']);
  await pressButton(page, 'Open camera');
  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  await saveScreenshot(page, 'camera');

  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new Error('The camera is in use'));
  });
  await pressButton(page, 'Switch camera');
  await page.getByText('The camera isn’t available').waitFor();
  await saveScreenshot(page, 'camera-unavailable');
});
