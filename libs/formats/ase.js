import { getColorName } from '../color/colorName';
import { convertHexToRgb } from '../color/hex';
import { truncateName } from '../palette/names';
import {
  ASE_BLOCK_TYPES,
  ASE_COLOR_MODELS,
  ASE_COLOR_TYPES,
  ASE_SIGNATURE,
  ASE_VERSION
} from './aseConstants';
import { makeNamesUnique } from './uniqueNames';

// Each of these functions returns an array of bytes, most significant byte first.

function encodeUint16(value) {
  return [value >> 8, value & 0xff];
}

function encodeUint32(value) {
  return [...encodeUint16(value >>> 16), ...encodeUint16(value & 0xffff)];
}

function encodeFloat32(value) {
  const bytes = new Uint8Array(4);
  new DataView(bytes.buffer).setFloat32(0, value);
  return [...bytes];
}

function encodeAscii(text) {
  return text.split('').map((character) => character.charCodeAt(0));
}

/** The length prefix counts UTF-16 code units, the null terminator included. */
function encodeName(name) {
  const codeUnits = `${name}\0`.split('');
  return [
    ...encodeUint16(codeUnits.length),
    ...codeUnits.flatMap((codeUnit) => encodeUint16(codeUnit.charCodeAt(0)))
  ];
}

function encodeBlock(type, body) {
  return [...encodeUint16(type), ...encodeUint32(body.length), ...body];
}

function encodeColorBlock(hex, name) {
  const { r, g, b } = convertHexToRgb(hex);
  return encodeBlock(ASE_BLOCK_TYPES.color, [
    ...encodeName(name),
    ...encodeAscii(ASE_COLOR_MODELS.rgb),
    ...[r, g, b].flatMap((channel) => encodeFloat32(channel / 255)),
    ...encodeUint16(ASE_COLOR_TYPES.normal)
  ]);
}

/** Returns an Adobe Swatch Exchange file with one group, named after the palette. */
export function encodeAse(palette) {
  // Adobe's apps identify a swatch by its name.
  const colorNames = makeNamesUnique(
    palette.colors.map((color) => getColorName(color)),
    (name, number) => truncateName(name, ` ${number}`)
  );
  const blocks = [
    encodeBlock(ASE_BLOCK_TYPES.groupStart, encodeName(palette.name)),
    ...palette.colors.map(({ hex }, index) => encodeColorBlock(hex, colorNames[index])),
    encodeBlock(ASE_BLOCK_TYPES.groupEnd, [])
  ];
  return Uint8Array.from([
    ...encodeAscii(ASE_SIGNATURE),
    ...encodeUint16(ASE_VERSION.major),
    ...encodeUint16(ASE_VERSION.minor),
    ...encodeUint32(blocks.length),
    ...blocks.flat()
  ]);
}
