import { pressButton } from './preview';

export async function pasteColors(page, text) {
  await page.evaluate((value) => navigator.clipboard.writeText(value), text);
  await pressButton(page, 'Paste colors');
}

export async function openFile(page, name, content) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, 'Open a file');
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles({
    name,
    mimeType: 'application/octet-stream',
    buffer: Buffer.from(content)
  });
}
