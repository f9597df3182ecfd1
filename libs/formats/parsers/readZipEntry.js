import { assertByteLength, ImportError } from './importError';

// The size in a zip header can be false, so the limit applies to the bytes as they are inflated.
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
  return entry ? inflateEntry(entry) : null;
}
