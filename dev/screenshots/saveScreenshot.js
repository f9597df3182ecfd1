import path from 'node:path';
import { test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 450;

/** Writes screenshots/<project>/<name>.png once sheets and fades have settled. */
export async function saveScreenshot(page, name) {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`)
  });
}
