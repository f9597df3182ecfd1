// The design of a page, in points from its top left corner.
// A label is `{ text, fontName, maxFontSize, color, box, align, verticalAlign }`.
import { WORDMARK } from '../../../constants/export';
import { LIGHT_COLORS } from '../../../constants/theme';
import { getColorName } from '../../color/colorName';
import { getLabelColor } from '../../color/contrast';
import { formatRgbReadout } from '../../color/hex';
import { computeShapes } from '../../layout/computeShapes';

const MARGIN = 48;
const TITLE = { y: 36, height: 72 };
const CAPTION = { y: 110, height: 18 };
const STRIP_TOP = 146;
const STRIP_BOTTOM_MARGIN = 76;
const FOOTER_GAP = 18;
const FOOTER_HEIGHT = 16;
const WORDMARK_INDENT = 22;
const SWATCH_PADDING = 26;
const READOUT_WIDTH = 130;
const HEX_HEIGHT = 22;
const RGB_HEIGHT = 13;
const COLOR_NAME_HEIGHT = 44;

const TEXT_STYLES = {
  title: { fontName: 'title', maxFontSize: 40, verticalAlign: 'bottom' },
  caption: { fontName: 'text', maxFontSize: 12 },
  hex: { fontName: 'mono', maxFontSize: 18 },
  rgb: { fontName: 'mono', maxFontSize: 10 },
  colorName: { fontName: 'text', maxFontSize: 14, align: 'right' },
  wordmark: { fontName: 'title', maxFontSize: 12 },
  pageNumber: { fontName: 'mono', maxFontSize: 9, align: 'right' }
};

function createLabel(text, style, color, box) {
  const { fontName, maxFontSize, align = 'left', verticalAlign = 'middle' } = style;
  return { text, fontName, maxFontSize, color, box, align, verticalAlign };
}

function listSwatchLabels(color, swatchBox) {
  const labelColor = getLabelColor(color.hex);
  const x = swatchBox.x + SWATCH_PADDING;
  const centerY = swatchBox.y + swatchBox.height / 2;
  const readoutY = centerY - (HEX_HEIGHT + RGB_HEIGHT) / 2;
  const hexBox = { x, y: readoutY, width: READOUT_WIDTH, height: HEX_HEIGHT };
  const rgbBox = { x, y: readoutY + HEX_HEIGHT, width: READOUT_WIDTH, height: RGB_HEIGHT };
  const nameBox = {
    x: x + READOUT_WIDTH,
    y: centerY - COLOR_NAME_HEIGHT / 2,
    width: swatchBox.width - 2 * SWATCH_PADDING - READOUT_WIDTH,
    height: COLOR_NAME_HEIGHT
  };
  return [
    createLabel(color.hex, TEXT_STYLES.hex, labelColor, hexBox),
    createLabel(`RGB ${formatRgbReadout(color.hex)}`, TEXT_STYLES.rgb, labelColor, rgbBox),
    createLabel(getColorName(color).normalize(), TEXT_STYLES.colorName, labelColor, nameBox)
  ];
}

/** Returns the parts that every page of `pageSize` shares. */
export function computeTemplate(pageSize) {
  const width = pageSize.width - 2 * MARGIN;
  const stripBottom = pageSize.height - STRIP_BOTTOM_MARGIN;
  const footerBox = { x: MARGIN, y: stripBottom + FOOTER_GAP, width, height: FOOTER_HEIGHT };
  const wordmarkBox = { ...footerBox, x: MARGIN + WORDMARK_INDENT };
  return {
    titleBox: { x: MARGIN, width, ...TITLE },
    captionBox: { x: MARGIN, width, ...CAPTION },
    stripBox: { x: MARGIN, y: STRIP_TOP, width, height: stripBottom - STRIP_TOP },
    footerBox,
    wordmark: createLabel(WORDMARK, TEXT_STYLES.wordmark, LIGHT_COLORS.text, wordmarkBox)
  };
}

/** Returns `{ swatches: [{ color, box }], labels }`, with the labels in reading order. */
export function computePageLayout(template, { palette, caption, pageNumberText }) {
  const { titleBox, captionBox, stripBox, footerBox } = template;
  const { text: textColor, textSecondary: secondaryColor } = LIGHT_COLORS;
  const swatches = computeShapes({
    layout: 'stripes',
    colorCount: palette.colors.length,
    width: stripBox.width,
    height: stripBox.height
  }).map(({ x, y, width, height }, index) => ({
    color: palette.colors[index],
    box: { x: stripBox.x + x, y: stripBox.y + y, width, height }
  }));
  const labels = [
    // NFC replaces a letter and its combining accent by the precomposed letter that the fonts have.
    createLabel(palette.name.normalize(), TEXT_STYLES.title, textColor, titleBox),
    createLabel(caption, TEXT_STYLES.caption, secondaryColor, captionBox),
    ...swatches.flatMap(({ color, box }) => listSwatchLabels(color, box)),
    createLabel(pageNumberText, TEXT_STYLES.pageNumber, secondaryColor, footerBox)
  ];
  return { swatches, labels };
}
