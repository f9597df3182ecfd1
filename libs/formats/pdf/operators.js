// Content stream operators (ISO 32000-1, annex A), as text. pdf-lib's drawing methods create an
// object for each operand and compress each page, which is too slow for 200 pages without a JIT.
import { convertHexToRgb } from '../../color/hex';

// The distance of a Bézier control point from the corner, for a quarter circle of radius 1.
const CORNER_CONTROL_OFFSET = 0.4477;

function round(value) {
  return Math.round(value * 10000) / 10000;
}

function formatColor(hex) {
  const { r, g, b } = convertHexToRgb(hex);
  return `${round(r / 255)} ${round(g / 255)} ${round(b / 255)}`;
}

/** Moves the origin to the top left corner, with y pointing down, as the other functions expect. */
export function flipPage(pageHeight) {
  return `1 0 0 -1 0 ${pageHeight} cm\n`;
}

export function createRectanglePath({ x, y, width, height }) {
  return `${x} ${y} ${width} ${height} re`;
}

export function createRoundedPath({ x: left, y: top, width, height }, radius) {
  const right = left + width;
  const bottom = top + height;
  const offset = radius * CORNER_CONTROL_OFFSET;
  const segments = [
    ['m', left + radius, top],
    ['l', right - radius, top],
    ['c', right - offset, top, right, top + offset, right, top + radius],
    ['l', right, bottom - radius],
    ['c', right, bottom - offset, right - offset, bottom, right - radius, bottom],
    ['l', left + radius, bottom],
    ['c', left + offset, bottom, left, bottom - offset, left, bottom - radius],
    ['l', left, top + radius],
    ['c', left, top + offset, left + offset, top, left + radius, top]
  ];
  return segments
    .flatMap(([operator, ...operands]) => [...operands.map(round), operator])
    .join(' ');
}

export function fillPath(path, hex) {
  return `${formatColor(hex)} rg ${path} f\n`;
}

export function strokePath(path, hex, lineWidth) {
  return `${formatColor(hex)} RG ${lineWidth} w ${path} s\n`;
}

export function clipContent(path, content) {
  return `q ${path} W n\n${content}Q\n`;
}

/** `stateName` is a key of the page's ExtGState resources. */
export function applyGraphicsState(stateName, content) {
  return `q /${stateName} gs\n${content}Q\n`;
}

/** Draws `content` with its origin at `x`, `y`, scaled and rotated clockwise. */
export function transformContent({ x, y, scale, degrees }, content) {
  const angle = (degrees * Math.PI) / 180;
  const cosine = round(Math.cos(angle) * scale);
  const sine = round(Math.sin(angle) * scale);
  return `q ${cosine} ${sine} ${-sine} ${cosine} ${x} ${y} cm\n${content}Q\n`;
}

export function showText(text, { font, fontSize, color, x, baseline }) {
  const style = `${formatColor(color)} rg /${font.name} ${round(fontSize)} Tf`;
  const position = `1 0 0 -1 ${round(x)} ${round(baseline)} Tm`;
  return `BT ${style} ${position} <${font.encodeText(text)}> Tj ET\n`;
}

/** Hides the text in `content`. Selection and search read `encodedText`, a PDF string, instead. */
export function substituteText(encodedText, content) {
  return `q 3 Tr /Span << /ActualText ${encodedText} >> BDC\n${content}EMC Q\n`;
}

/** `imageName` is a key of the page's XObject resources. */
export function showImage(imageName, { x, y, width, height }) {
  return `q ${width} 0 0 ${-height} ${x} ${y + height} cm /${imageName} Do Q\n`;
}
