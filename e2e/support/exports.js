import { readFile } from 'node:fs/promises';
import { openLink, pressButton, savePalettes } from './preview';

/** Saves `draft`, shows it on the canvas and opens its export sheet. */
export async function openExportSheet(page, draft) {
  const [palette] = await savePalettes(page, [draft]);
  await openLink(page, `fandeck://palette/${palette.id}`);
  await page.getByRole('dialog', { includeHidden: true }).waitFor({ state: 'detached' });
  await pressButton(page, 'Export');
}

/** Presses a button that shares a file, which the preview downloads. */
export async function downloadExport(page, buttonName) {
  const downloadPromise = page.waitForEvent('download', { timeout: 0 });
  await pressButton(page, buttonName);
  const download = await downloadPromise;
  return { fileName: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

/** Stores `bytes` as a photo and returns the draft of its palette. */
export function createPhotoDraft(page, bytes, mimeType) {
  const uri = `data:${mimeType};base64,${Buffer.from(bytes).toString('base64')}`;
  return page.evaluate((value) => window.fandeck.photos.createDraftFromPhoto(value), uri);
}
