import { PDFName, PDFPageLeaf } from 'pdf-lib/cjs';
import { FAN } from '../../../constants/fan';
import { FIXED_COLORS, RADIUS } from '../../../constants/theme';
import { drawImageLabel, drawTextLabel } from './drawLabel';
import {
  applyGraphicsState,
  clipContent,
  createRectanglePath,
  createRoundedPath,
  fillPath,
  flipPage,
  strokePath,
  transformContent
} from './operators';
import { computePageLayout, computeTemplate } from './pageLayout';

const HAIRLINE_WIDTH = 0.5;
// One blade of the fan in its view box units, relative to the pivot.
const BLADE_PATH = createRoundedPath(
  { x: -FAN.pivot.x, y: -FAN.pivot.y, width: 2 * FAN.pivot.x, height: FAN.viewBoxSize },
  RADIUS.tile
);

function drawFan(box) {
  const scale = box.height / FAN.viewBoxSize;
  const pivot = { x: box.x + FAN.pivot.x * scale, y: box.y + FAN.pivot.y * scale };
  const blades = FAN.bladeAngles.map((degrees, index) => {
    const blade = fillPath(BLADE_PATH, FIXED_COLORS.brandFan[index]);
    return transformContent({ ...pivot, scale, degrees }, blade);
  });
  return blades.reverse().join('');
}

/** Each swatch extends 1 pt beneath the next one, so that antialiasing leaves no seam. */
function drawSwatch({ color, box: { x, y, width, height } }) {
  return fillPath(createRectanglePath({ x, y, width, height: height + 1 }), color.hex);
}

function registerContent({ context }, content) {
  return context.register(context.stream(new TextEncoder().encode(content)));
}

/** `PDFDocument.addPage` would walk all earlier pages for each new one. */
function appendPage({ catalog, context }, entries) {
  const page = PDFPageLeaf.withContextAndParent(context, catalog.get(PDFName.of('Pages')));
  for (const [key, value] of Object.entries(entries)) page.set(PDFName.of(key), context.obj(value));
  catalog.Pages().pushLeafNode(context.register(page));
}

/** Returns `addPage({ palette, caption, pageNumberText })`. */
export function createPageWriter(pdfDocument, pageSize, resources) {
  const template = computeTemplate(pageSize);
  const stripPath = createRoundedPath(template.stripBox, RADIUS.strip);
  const templateContent =
    applyGraphicsState('hairline', strokePath(stripPath, FIXED_COLORS.black, HAIRLINE_WIDTH)) +
    drawFan(template.footerBox) +
    drawTextLabel(template.wordmark, resources.fonts.title);
  const templateRef = registerContent(pdfDocument, templateContent);

  return async function addPage(pageData) {
    const { swatches, labels } = computePageLayout(template, pageData);
    let content = flipPage(pageSize.height);
    content += clipContent(stripPath, swatches.map(drawSwatch).join(''));
    for (const label of labels) {
      const font = resources.findFont(label);
      content += font ? drawTextLabel(label, font) : await drawImageLabel(label, resources);
    }
    appendPage(pdfDocument, {
      MediaBox: [0, 0, pageSize.width, pageSize.height],
      Resources: resources.ref,
      Contents: [registerContent(pdfDocument, content), templateRef]
    });
  };
}
