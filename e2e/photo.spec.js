import { expect, test } from '@playwright/test';
import {
  BLUE,
  createGrayImageWithRedArea,
  createStripedImage,
  encodePng,
  GRAY,
  RED
} from '../__tests__/support/images';
import {
  choosePhoto,
  createPhotoPalette,
  getPagePoint,
  getSamplePoints,
  openPhotoMode,
  savePhotoPalette
} from './support/photos';
import { dragPointer, openApp, pressButton } from './support/preview';

const EXIF_MARKER = 'private camera data';

function listPointValues(page) {
  return getSamplePoints(page).evaluateAll((points) => points.map((point) => point.ariaValueText));
}

/** Resolves to a JPEG of `image` with an EXIF segment that holds `orientation` and EXIF_MARKER. */
async function encodeJpeg(page, image, orientation) {
  const dataUrl = await page.evaluate(
    async (pngBytes) => {
      const bitmap = await window.createImageBitmap(new Blob([Uint8Array.from(pngBytes)]));
      const canvas = Object.assign(document.createElement('canvas'), {
        width: bitmap.width,
        height: bitmap.height
      });
      canvas.getContext('2d').drawImage(bitmap, 0, 0);
      return canvas.toDataURL('image/jpeg', 1);
    },
    [...encodePng(image)]
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');

  const tiffHeader = [0x4d, 0x4d, 0, 42, 0, 0, 0, 8];
  const orientationEntry = [0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0];
  const tiff = Buffer.from([...tiffHeader, 0, 1, ...orientationEntry, 0, 0, 0, 0]);
  const exif = Buffer.concat([Buffer.from('Exif\0\0'), tiff, Buffer.from(EXIF_MARKER)]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), segmentHeader, exif, jpeg.subarray(2)]);
}

test.beforeEach(({ page }) => openApp(page));

test('dragging a point re-samples the color under it', async ({ page }) => {
  await openPhotoMode(page);
  await choosePhoto(page, encodePng(createStripedImage([BLUE, GRAY, RED], 300, 600)));
  const point = getSamplePoints(page).first();
  await point.hover();
  const target = await getPagePoint(page.getByLabel('Your photo'), { x: 0.9, y: 0.1 });

  await dragPointer(page, await getPagePoint(point), target);

  await expect(point).toHaveAttribute(
    'aria-valuetext',
    '#DC1E1E, 90% from the left, 10% from the top'
  );
});

for (const [orientation, redPoint] of [
  [2, { x: 0.25, y: 0.25 }],
  [6, { x: 0.75, y: 0.75 }]
]) {
  test(`the red point is on the red area with EXIF orientation ${orientation}`, async ({
    page
  }) => {
    await openPhotoMode(page);

    await choosePhoto(
      page,
      await encodeJpeg(page, createGrayImageWithRedArea(2), orientation),
      'image/jpeg'
    );

    // Colors are sorted by lightness, which puts red between two darker and two lighter grays.
    const point = getSamplePoints(page).nth(2);
    await point.hover();
    const actual = await getPagePoint(point);
    const expected = await getPagePoint(page.getByLabel('Your photo'), redPoint);
    expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(4);
  });
}

test('the stored photo is a JPEG without the metadata of the original', async ({ page }) => {
  await openPhotoMode(page);
  await choosePhoto(page, await encodeJpeg(page, createGrayImageWithRedArea(), 6), 'image/jpeg');

  await savePhotoPalette(page, 'Gray wall');

  const storedBytes = await page.evaluate(async () => {
    const [{ photoId }] = window.fandeck.paletteStore.getState().userPalettes;
    return [...(await window.fandeck.services.photoFiles.readBytes(`photos/${photoId}.jpg`))];
  });
  expect(storedBytes.slice(0, 3)).toEqual([0xff, 0xd8, 0xff]);
  expect(Buffer.from(storedBytes).includes(EXIF_MARKER)).toBe(false);
});

test('a saved palette reopens its photo and points after a restart', async ({ page }) => {
  await createPhotoPalette(page, 'Gray wall');
  await openApp(page);

  await pressButton(page, 'More actions for Gray wall');
  await pressButton(page, 'Open photo');

  await expect(page.getByLabel('Your photo')).toBeVisible();
  expect(await listPointValues(page)).toContainEqual(
    expect.stringMatching(/^#DC1E1E, 75%.* 2[4-6]%/)
  );
});

test('a camera photo opens with five sample points', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await openPhotoMode(page);
  await pressButton(page, 'Open camera');
  await page.waitForFunction(() => document.querySelector('video')?.readyState === 4);

  await pressButton(page, 'Take photo');

  await expect(getSamplePoints(page)).toHaveCount(5);
});
