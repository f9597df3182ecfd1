import { FILE_TYPES } from '../../../constants/export';
import { listHexes } from '../../color/hex';
import { createLink } from '../../links';
import { encodeCss, encodeTailwindTheme } from './css';
import { encodeDesignTokens } from './designTokens';
import { encodeSvg } from './svg';

function encodeHexList({ colors }) {
  return listHexes(colors).join('\n');
}

function encodeLink({ name, colors }) {
  return createLink('import', { name, colors: colors.map(({ hex }) => hex.slice(1)).join('-') });
}

/** `encode(palette)` returns text. A format without a `fileType` is shared as text, not a file. */
export const CODE_FORMATS = {
  hex: { encode: encodeHexList, fileType: FILE_TYPES.text },
  css: { encode: encodeCss, fileType: FILE_TYPES.css },
  tailwind: { encode: encodeTailwindTheme, fileType: FILE_TYPES.css },
  tokens: { encode: encodeDesignTokens, fileType: FILE_TYPES.tokens },
  svg: { encode: encodeSvg, fileType: FILE_TYPES.svg },
  link: { encode: encodeLink, fileType: null }
};
