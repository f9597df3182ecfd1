// Usage: npm run generate:icons
// Draws the fan as SVG and writes the app's icons to assets/images/ with the system's Chromium.
import { chromium } from '@playwright/test';
import which from 'which';
import { FAN } from '../../constants/fan';
import { FIXED_COLORS } from '../../constants/theme';

const IMAGE_SIZE = 1024;
/** The gap between the blades of the one-color icon, in units of the fan's view box. */
const BLADE_GAP = 3;

const { black, white, brandBackground, brandFan } = FIXED_COLORS;

/** `getBladeAttributes(index)` returns the paint attributes of a blade; index 0 is in front. */
function drawFan(getBladeAttributes, pivotColor) {
  const { x, y, radius } = FAN.pivot;
  const blades = FAN.bladeAngles.map((angle, index) => {
    const transform = `rotate(${angle} ${x} ${y})`;
    return `<path d="${FAN.bladePath}" transform="${transform}" ${getBladeAttributes(index)} />`;
  });
  const pivot = `<circle cx="${x}" cy="${y}" r="${radius}" fill="${pivotColor}" />`;
  return blades.reverse().join('') + pivot;
}

function drawColorFan() {
  return drawFan((index) => `fill="${brandFan[index]}"`, brandBackground);
}

/** Android reads only the alpha channel of a themed icon, so a mask cuts gaps between the blades. */
function drawMonochromeFan() {
  const paint = `fill="${white}" stroke="${black}" stroke-width="${BLADE_GAP * 2}"`;
  const mask = drawFan(() => `${paint} paint-order="stroke"`, black);
  const size = FAN.viewBoxSize;
  return `<mask id="fan">${mask}</mask>
    <rect width="${size}" height="${size}" fill="${white}" mask="url(#fan)" />`;
}

/** Centers `fan` in a square image. `fanScale` is the fan's width as a fraction of the image's. */
function createSvg({ fan, fanScale, background = 'transparent' }) {
  const size = FAN.viewBoxSize / fanScale;
  const origin = (FAN.viewBoxSize - size) / 2;
  const style = `position: fixed; inset: 0; background: ${background}`;
  return `<svg viewBox="${origin} ${origin} ${size} ${size}" style="${style}">${fan}</svg>`;
}

// At 0.42, the fan's corners are inside Android's safe zone, a circle of 66/108 of the image width.
// At 0.48, they are inside the circle of 2/3 to which Android crops a splash icon.
const ICONS = [
  { fileName: 'icon.png', fan: drawColorFan(), fanScale: 0.61, background: brandBackground },
  { fileName: 'adaptive-icon.png', fan: drawColorFan(), fanScale: 0.42 },
  { fileName: 'monochrome-icon.png', fan: drawMonochromeFan(), fanScale: 0.42 },
  { fileName: 'splash-icon.png', fan: drawColorFan(), fanScale: 0.48 }
];

async function renderIcons() {
  const executablePath = process.env.CHROMIUM_PATH ?? which.sync('chromium');
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } });
  for (const icon of ICONS) {
    await page.setContent(createSvg(icon));
    await page.screenshot({ path: `assets/images/${icon.fileName}`, omitBackground: true });
  }
  await browser.close();
}

renderIcons();
