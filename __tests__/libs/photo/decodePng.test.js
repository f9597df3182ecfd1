import { deflateSync } from 'node:zlib';
import { decodePng } from '../../../libs/photo/decodePng';
import { DISPLAY_P3_CHUNKS, encodePng } from '../../support/images';

const P3_RED = [234, 51, 35, 255];
const SRGB_RED = [255, 0, 0, 255];

/** Returns an iCCP chunk whose profile has one tag: a red primary with the given X. */
function createProfileChunks(redX) {
  const profile = Buffer.alloc(164);
  profile.writeUInt32BE(1, 128);
  profile.write('rXYZ', 132);
  profile.writeUInt32BE(144, 136);
  profile.writeUInt32BE(20, 140);
  profile.write('XYZ ', 144);
  profile.writeInt32BE(Math.round(redX * 0x10000), 152);
  return { iCCP: Buffer.concat([Buffer.from('ICC Profile\0\0'), deflateSync(profile)]) };
}

function decodePixel(data, options) {
  return [...decodePng(encodePng({ data, width: 1, height: 1 }, options)).data];
}

test('returns the size and the RGBA pixels', () => {
  const image = { data: Uint8Array.of(1, 2, 3, 4, 5, 6, 7, 8), width: 1, height: 2 };

  expect(decodePng(encodePng(image))).toEqual(image);
});

test('reduces 16-bit channels to 8 bits', () => {
  expect(decodePixel([0x1e1e, 0x3a3a, 0x5f5f, 0xffff], { bitDepth: 16 })).toEqual([
    30, 58, 95, 255
  ]);
});

test.each([
  ['a Display P3 cICP chunk', DISPLAY_P3_CHUNKS, SRGB_RED],
  ['a Display P3 profile', createProfileChunks(0.51512), SRGB_RED],
  ['an sRGB cICP chunk', { cICP: [1, 13, 0, 1] }, P3_RED],
  ['an sRGB profile', createProfileChunks(0.43607), P3_RED],
  ['no color space', {}, P3_RED]
])('returns sRGB for a file with %s', (_, chunks, expected) => {
  expect(decodePixel(P3_RED, { chunks })).toEqual(expected);
});

test('converts 16-bit Display P3', () => {
  const data = P3_RED.map((channel) => channel * 257);

  expect(decodePixel(data, { bitDepth: 16, chunks: DISPLAY_P3_CHUNKS })).toEqual(SRGB_RED);
});
