import { PDFHexString } from 'pdf-lib/cjs';
import { FIXED_COLORS } from '../../../constants/theme';
import { LINE_SPACING, estimateTextWidth, fitText } from '../fitText';
import { applyGraphicsState, showImage, showText, substituteText } from './operators';

// From the top of a line to its baseline, in em. It centers capital letters in the line.
const BASELINE_OFFSET = 0.96;

export function drawTextLabel(label, font) {
  const { box, color, align, verticalAlign } = label;
  const { fontSize, lines } = fitText(label, font.measureText);
  const freeHeight = box.height - lines.length * LINE_SPACING * fontSize;
  const top = box.y + (verticalAlign === 'bottom' ? freeHeight : freeHeight / 2);
  let content = '';
  lines.forEach((line, index) => {
    const x = box.x + (align === 'right' ? box.width - font.measureText(line) * fontSize : 0);
    const baseline = top + (index * LINE_SPACING + BASELINE_OFFSET) * fontSize;
    content += showText(line, { font, fontSize, color, x, baseline });
  });
  return content;
}

/**
 * Draws `label` as an image in the system's fonts. The image is a JPEG, which a PDF holds without
 * decoding. JPEG has no alpha channel, so a blend mode removes the black or white background.
 */
export async function drawImageLabel(label, resources) {
  const { text, fontName, color, box, align, verticalAlign } = label;
  const isWhite = color === FIXED_COLORS.white;
  const imageName = await resources.addTextImage({
    text,
    fontName,
    fontSize: fitText(label, estimateTextWidth).fontSize,
    color,
    backgroundColor: isWhite ? FIXED_COLORS.black : FIXED_COLORS.white,
    width: box.width,
    height: box.height,
    align,
    verticalAlign
  });
  // Invisible glyphs over the image give viewers an area to select.
  const placeholder = { ...label, text: 'M'.repeat([...text].length) };
  return (
    applyGraphicsState(isWhite ? 'screen' : 'multiply', showImage(imageName, box)) +
    substituteText(PDFHexString.fromText(text), drawTextLabel(placeholder, resources.fonts.text))
  );
}
