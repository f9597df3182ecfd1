import { getLabelColor } from '../../color/contrast';
import { listSluggedColors } from './slugs';

const SWATCH_WIDTH = 120;
const SWATCH_HEIGHT = 160;
const LABEL_INSET = 14;
const XML_ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };
const INVALID_XML_CHARACTERS = /[\u0000-\u001F\uFFFE\uFFFF]/g;

function escapeXmlText(text) {
  return text
    .replace(INVALID_XML_CHARACTERS, '')
    .replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
}

/** Design tools name each layer after its `id`. */
function formatSwatch({ hex, slug }, index) {
  const x = index * SWATCH_WIDTH;
  const labelPosition = `x="${x + LABEL_INSET}" y="${SWATCH_HEIGHT - LABEL_INSET}"`;
  return [
    `  <g id="${slug}">`,
    `    <rect fill="${hex}" x="${x}" width="${SWATCH_WIDTH}" height="${SWATCH_HEIGHT}"/>`,
    `    <text fill="${getLabelColor(hex)}" ${labelPosition}>${hex}</text>`,
    '  </g>'
  ];
}

export function encodeSvg(palette) {
  const width = palette.colors.length * SWATCH_WIDTH;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg"',
    `  width="${width}" height="${SWATCH_HEIGHT}" viewBox="0 0 ${width} ${SWATCH_HEIGHT}"`,
    '  font-family="Inter, sans-serif" font-size="14" font-weight="600">',
    `  <title>${escapeXmlText(palette.name)}</title>`,
    ...listSluggedColors(palette).flatMap(formatSwatch),
    '</svg>'
  ].join('\n');
}
