/**
 * Returns one integer per pixel of RGBA `data`, laid out as 0xAABBGGRR (phones are little-endian).
 * Without a JIT compiler, one array read and three shifts cost far less than four reads.
 */
export function packPixels(data) {
  return new Int32Array(new Uint8Array(data).buffer);
}
