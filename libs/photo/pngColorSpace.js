// Chunk layouts: PNG Specification, Third Edition. Profile layout: ICC.1:2022.
import { inflate } from 'pako';

const SIGNATURE_LENGTH = 8;
const CHUNK_HEADER_LENGTH = 8;
const CHUNK_CRC_LENGTH = 4;
const CICP_DISPLAY_P3_PRIMARIES = 12;

const ICC_HEADER_LENGTH = 128;
const ICC_TAG_ENTRY_LENGTH = 12;
// X of the red primary under D50. It is 0.436 in sRGB and 0.610 in Adobe RGB.
const DISPLAY_P3_RED_X = 0.515;
const RED_X_TOLERANCE = 0.01;

function createDataView(bytes) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

function readSignature(bytes, offset) {
  return String.fromCharCode(...bytes.subarray(offset, offset + 4));
}

function findChunk(pngBytes, type) {
  const view = createDataView(pngBytes);
  let offset = SIGNATURE_LENGTH;
  while (offset + CHUNK_HEADER_LENGTH <= pngBytes.length) {
    const start = offset + CHUNK_HEADER_LENGTH;
    const end = start + view.getUint32(offset);
    if (readSignature(pngBytes, offset + 4) === type) return pngBytes.subarray(start, end);
    offset = end + CHUNK_CRC_LENGTH;
  }
  return null;
}

// Encoders name a profile freely, so only its primaries identify it.
function isDisplayP3Profile(profile) {
  const view = createDataView(profile);
  const tagCount = view.getUint32(ICC_HEADER_LENGTH);
  for (let index = 0; index < tagCount; index += 1) {
    const entryOffset = ICC_HEADER_LENGTH + 4 + index * ICC_TAG_ENTRY_LENGTH;
    if (readSignature(profile, entryOffset) === 'rXYZ') {
      // The tag has an 8-byte header, then X as a 16.16 fixed-point number.
      const redX = view.getInt32(view.getUint32(entryOffset + 4) + 8) / 0x10000;
      return Math.abs(redX - DISPLAY_P3_RED_X) < RED_X_TOLERANCE;
    }
  }
  return false;
}

/** Reads the cICP and iCCP chunks, which the PNG decoder skips. cICP takes precedence. */
export function isDisplayP3Png(pngBytes) {
  const codePoints = findChunk(pngBytes, 'cICP');
  if (codePoints) return codePoints[0] === CICP_DISPLAY_P3_PRIMARIES;

  const profileChunk = findChunk(pngBytes, 'iCCP');
  if (!profileChunk) return false;
  // The profile follows a null-terminated name and a compression method byte.
  return isDisplayP3Profile(inflate(profileChunk.subarray(profileChunk.indexOf(0) + 2)));
}
