import { createGrayImageWithRedArea, encodePng } from '../../__tests__/support/images';
import { pressButton, pressTab } from './preview';

export async function openPhotoMode(page) {
  await pressTab(page, 'Create');
  await pressTab(page, 'Photo');
}

/** Picks a file with the content `buffer` from the library. */
export async function choosePhoto(page, buffer, mimeType = 'image/png') {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose from library');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({ name: 'photo', mimeType, buffer });
}

export function getSamplePoints(page) {
  return page.getByRole('slider', { name: /^Sample point/ });
}

/** Returns the page coordinates of a point given in 0..1 fractions of `locator`. */
export async function getPagePoint(locator, { x, y } = { x: 0.5, y: 0.5 }) {
  const box = await locator.boundingBox();
  return { x: box.x + box.width * x, y: box.y + box.height * y };
}

export async function savePhotoPalette(page, name) {
  await pressButton(page, 'Save');
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(name);
  await pressButton(sheet, 'Save');
  await sheet.waitFor({ state: 'detached' });
}

/** Saves a photo palette named `name` through the Create screen. */
export async function createPhotoPalette(page, name) {
  await openPhotoMode(page);
  await choosePhoto(page, encodePng(createGrayImageWithRedArea(4)));
  await savePhotoPalette(page, name);
}
