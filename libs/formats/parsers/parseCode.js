// Style sheets, source code, SVG, HTML and Android resources.
import tinycolor from 'tinycolor2';
import { createGroupBuilder } from './createGroupBuilder';
import { findColorTokens, isHexWord } from './findColorTokens';

const CODE_PATTERNS = [
  /\{\s*["'$@\w-]+\s*:/,
  /^[ \t]*(?:--|[$@])[^\s:]+ *:/m,
  /^[ \t]*(?:background|[a-z-]*color): *[#r].*;$/m,
  /^[ \t]*<[!?a-z].*[>"]$/im,
  /\bColor\(0x/
];
const STATEMENT = /[^;{}]*[;{}]?/g;
const ID_SELECTOR = /(^|[^\s:="'`])(\s*)#/g;
const REFERENCE = /\burl\([^)]*|\bhref=["']#\w+|&#\w+/gi;
const KEYWORD_VALUE = /(:\s*|\b(?:solid|dashed|dotted) )([a-z]+)(?=\s*[;}!])/gi;
// Android writes #AARRGGBB, where CSS writes #RRGGBBAA.
const ANDROID_ARGB_PREFIX = /(<color [^<>]*>\s*)#(?=[a-f\d]{8}\b)/gi;

// Each pattern matches the end of the text before a color.
const NAME_PATTERNS = [
  /(?:--(?:color-)?|[$@])([^\s:;{}$@]+)\s*:\s*$/,
  /([\w-]+)["']?\s*:\s*["'`]$/,
  /\bname="([^"]+)"(?:>\s*| hex=")$/,
  /\bid="([^"]+)"(?:>\s*<rect)? fill="$/,
  /(\w+) = (?:const )?(?:Color\(|["'])$/
];
const NAME_SEARCH_LENGTH = 120;

export function isCode(text) {
  return CODE_PATTERNS.some((pattern) => pattern.test(text));
}

/** Removes the "#" from selectors such as `#facade {`, so that they are not read as colors. */
function removeIdSelectors(text) {
  return text.replace(STATEMENT, (statement) =>
    statement.endsWith('{') ? statement.replace(ID_SELECTOR, '$1$2') : statement
  );
}

function replaceColorKeywords(text) {
  return text.replace(KEYWORD_VALUE, (match, prefix, keyword) =>
    Object.hasOwn(tinycolor.names, keyword.toLowerCase())
      ? prefix + tinycolor(keyword).toHexString()
      : match
  );
}

function findName(textBefore) {
  const nearbyText = textBefore.slice(-NAME_SEARCH_LENGTH);
  return NAME_PATTERNS.map((pattern) => pattern.exec(nearbyText)?.[1]).find(Boolean);
}

/** Every variable becomes a named color. Any other color is read once, however often it is used. */
export function parseCode(text, paletteName) {
  const code = replaceColorKeywords(removeIdSelectors(text.replace(REFERENCE, ''))).replace(
    ANDROID_ARGB_PREFIX,
    (_, tag) => `${tag}0x`
  );
  const builder = createGroupBuilder();
  let previousEnd = 0;

  for (const token of findColorTokens(code)) {
    const isQuoted = /["']/.test(code.charAt(token.start - 1));
    if (token.notation === 'bare' && (!isQuoted || token.text.length !== 6 || isHexWord(token)))
      continue;
    const name = findName(code.slice(previousEnd, token.start));
    builder.addToken(token, { name, isRepeatable: Boolean(name) });
    previousEnd = token.end;
  }
  return builder.buildGroup(paletteName);
}
