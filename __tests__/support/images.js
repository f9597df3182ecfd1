// Builds RGBA images and PNG files for unit tests, end-to-end tests and the benchmark.
import { crc32, deflateSync } from 'node:zlib';

export const GRAY = [128, 128, 128];
export const RED = [220, 30, 30];
export const BLUE = [30, 58, 95];
export const TRANSPARENT = [0, 0, 0, 0];

const PNG_SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const RGBA_COLOR_TYPE = 6;

/** `getPixel(column, row)` returns `[r, g, b]` or `[r, g, b, alpha]`. */
export function createImage(width, height, getPixel) {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let index = 0; index < width * height; index += 1) {
    data.set(getPixel(index % width, Math.floor(index / width)), index * 4);
  }
  return { data, width, height };
}

/** Returns an image of equally wide vertical stripes. */
export function createStripedImage(pixels, width = 120, height = 80) {
  return createImage(
    width,
    height,
    (column) => pixels[Math.floor((column * pixels.length) / width)]
  );
}

/** Returns a gray gradient with a red square, 0.3% of its area, at x 0.75 and y 0.25. */
export function createGrayImageWithRedArea(scale = 1) {
  return createImage(128 * scale, 96 * scale, (column, row) => {
    const x = (column + 0.5) / scale;
    const y = (row + 0.5) / scale;
    const level = 40 + x * 1.4;
    return Math.abs(x - 96) < 3 && Math.abs(y - 24) < 3 ? RED : [level, level, level];
  });
}

function encodeChunk([type, content]) {
  const chunk = Buffer.alloc(content.length + 12);
  chunk.writeUInt32BE(content.length);
  chunk.write(type, 4);
  chunk.set(content, 8);
  chunk.writeUInt32BE(crc32(chunk.subarray(4, -4)), chunk.length - 4);
  return chunk;
}

/** `data` holds channels of `bitDepth` bits. `chunks` maps extra chunk types to their content. */
export function encodePng({ data, width, height }, { bitDepth = 8, chunks = {} } = {}) {
  const header = Buffer.alloc(13);
  header.writeUInt32BE(width, 0);
  header.writeUInt32BE(height, 4);
  header.set([bitDepth, RGBA_COLOR_TYPE], 8);

  const bytes =
    bitDepth === 16 ? Buffer.from(Uint16Array.from(data).buffer).swap16() : Buffer.from(data);
  const rowLength = bytes.length / height;
  // Each scanline starts with its filter type, which stays 0.
  const scanlines = Buffer.alloc(bytes.length + height);
  for (let row = 0; row < height; row += 1) {
    bytes.copy(scanlines, row * (rowLength + 1) + 1, row * rowLength, (row + 1) * rowLength);
  }

  const allChunks = { IHDR: header, ...chunks, IDAT: deflateSync(scanlines), IEND: [] };
  return Buffer.concat([PNG_SIGNATURE, ...Object.entries(allChunks).map(encodeChunk)]);
}

export const DISPLAY_P3_CHUNKS = { cICP: [12, 13, 0, 1] };
