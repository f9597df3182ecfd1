// Arrays of colors, objects that map names to colors, and W3C design tokens.
import { convertRgbToHex } from '../../color/hex';
import { createPaletteSlug } from '../code/slugs';
import { createGroupBuilder } from './createGroupBuilder';
import { findColorTokens, isAmbiguous } from './findColorTokens';
import { parseName } from './importedNames';
import { assertColorCount } from './importError';

const MAX_DEPTH = 32;
const LIST_KEY = /^(?:colou?rs?|swatches|palette)$/i;
const LABEL_KEYS = ['id', 'name', 'title'];

function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns the token that is the whole of `value`, or null. */
function readString(value) {
  if (typeof value !== 'string') return null;
  const [token] = findColorTokens(value);
  return token?.text === value.trim() ? token : null;
}

function isCertainColor(token) {
  return token !== null && (token.notation !== 'bare' || !isAmbiguous(token));
}

function readComponents({ colorSpace, components }) {
  if (colorSpace !== 'srgb' || !Array.isArray(components)) return null;
  const [r, g, b] = components;
  if (![r, g, b].every(Number.isFinite)) return null;
  return { hex: convertRgbToHex({ r: r * 255, g: g * 255, b: b * 255 }) };
}

/** Returns the token of an object that describes one color, such as a design token, or null. */
function readColorObject(object) {
  const value = object.$value ?? object;
  if (!isContainer(value)) return readString(value);
  const token = readString(value.value ?? value.color);
  const isSoleColor =
    token && Object.values(value).map(readString).filter(isCertainColor).length <= 1;
  return readString(value.hex) ?? (isSoleColor ? token : readComponents(value));
}

function getGroupName({ name, title, $description }, key, parentName) {
  // A token group's key is a slug, and Fandeck writes the full name as the description.
  const isDescriptionName =
    typeof $description === 'string' && createPaletteSlug({ name: $description }) === key;
  if (isDescriptionName) return $description;
  const keyName = key === null || LIST_KEY.test(key) ? parentName : key;
  return parseName(name) ?? parseName(title) ?? keyName;
}

/** Returns one group for each array or object in `root` that directly holds colors. */
function collectGroups(root) {
  const groups = [];
  let colorCount = 0;

  function visitContainer(container, groupName, depth) {
    const isArray = Array.isArray(container);
    const isColorList =
      isArray || Object.values(container).some((value) => isCertainColor(readString(value)));
    const builder = createGroupBuilder();
    const children = [];

    for (const key of Object.keys(container)) {
      const value = container[key];
      const token = isContainer(value)
        ? readColorObject(value)
        : isColorList && !LABEL_KEYS.includes(key) && readString(value);
      if (token) {
        colorCount += 1;
        assertColorCount(colorCount);
        builder.addToken(token, { name: value.name ?? (isArray ? null : key), isRepeatable: true });
      } else if (isContainer(value) && depth < MAX_DEPTH) {
        children.push([value, getGroupName(value, isArray ? null : key, groupName)]);
      }
    }
    groups.push(builder.buildGroup(groupName));
    children.forEach(([child, name]) => visitContainer(child, name, depth + 1));
  }

  visitContainer(root, getGroupName(root, null, null), 0);
  return groups.filter((group) => group.colors.length > 0);
}

/** Returns the groups in `text`, or null when it is not a JSON array or object. */
export function parseJson(text) {
  let root;
  try {
    root = JSON.parse(text);
  } catch {
    return null;
  }
  return isContainer(root) ? collectGroups(root) : null;
}
