import { assertByteLength, ImportError } from './importError';

// Offsets in the records of the zip format (PKWARE APPNOTE 4.3.12 and 4.3.16), which is little-endian.
const END_RECORD = { signature: 0x06054b50, minByteLength: 22, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  minByteLength: 46,
  sizeOffset: 24,
  variableLengthOffsets: [28, 30, 32]
};

/** Returns the total unzipped size that the central directory declares. jszip does not expose it. */
function readDeclaredByteLength(bytes) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const isRecordAt = (offset, { signature, minByteLength }) =>
    offset + minByteLength <= bytes.length && view.getUint32(offset, true) === signature;

  let endOffset = bytes.length - END_RECORD.minByteLength;
  while (endOffset > 0 && !isRecordAt(endOffset, END_RECORD)) endOffset -= 1;

  let offset = view.getUint32(endOffset + END_RECORD.directoryOffset, true);
  let byteLength = 0;
  while (isRecordAt(offset, DIRECTORY_RECORD)) {
    byteLength += view.getUint32(offset + DIRECTORY_RECORD.sizeOffset, true);
    offset += DIRECTORY_RECORD.variableLengthOffsets.reduce(
      (sum, lengthOffset) => sum + view.getUint16(offset + lengthOffset, true),
      DIRECTORY_RECORD.minByteLength
    );
  }
  return byteLength;
}

// The declared size can be false, so the limit also applies to the bytes as they are inflated.
function inflateEntry(entry) {
  return new Promise((resolve, reject) => {
    const decoder = new TextDecoder();
    const stream = entry.internalStream('uint8array');
    let byteLength = 0;
    let text = '';

    stream.on('data', (chunk) => {
      byteLength += chunk.length;
      try {
        assertByteLength(byteLength);
        text += decoder.decode(chunk, { stream: true });
      } catch (error) {
        stream.pause();
        reject(error);
      }
    });
    stream.on('error', (error) => {
      reject(new ImportError('damaged', `Zip entry ${entry.name} is damaged: ${error.message}`));
    });
    stream.on('end', () => resolve(text));
    stream.resume();
  });
}

/** Resolves to the text of the first entry whose path matches `pathPattern`, or to null. */
export async function readZipEntry(bytes, pathPattern) {
  // Required on first use, so that the app does not evaluate jszip at start-up.
  const JSZip = require('jszip');
  const zip = await JSZip.loadAsync(bytes).catch((error) => {
    throw new ImportError('truncated', `Zip file is truncated: ${error.message}`);
  });
  const [entry] = zip.file(pathPattern);
  if (!entry) return null;
  assertByteLength(readDeclaredByteLength(bytes));
  return inflateEntry(entry);
}
