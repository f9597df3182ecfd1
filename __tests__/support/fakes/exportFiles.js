import { readFileSync } from 'node:fs';
import path from 'node:path';

const FONT_FILE_NAMES = {
  title: 'pdf-bricolage-grotesque.ttf',
  text: 'pdf-inter.ttf',
  mono: 'pdf-jetbrains-mono.ttf'
};

/** The start-of-image marker and the frame header of a 1 x 1 JPEG: all that pdf-lib reads. */
export const CAPTURED_IMAGE = Buffer.from('ffd8ffc0000b080001000101011100ffd9', 'hex').toString(
  'base64'
);

export function readPdfFont(fontName) {
  const fontPath = path.join(__dirname, '../../../assets/fonts', FONT_FILE_NAMES[fontName]);
  return new Uint8Array(readFileSync(fontPath));
}

/** `sharedFiles` collects `{ fileName, content, encoding, mimeType, uti }`. */
export function createFakeExportFiles() {
  const filesByUri = new Map();
  const sharedFiles = [];
  return {
    sharedFiles,
    readPdfFont: jest.fn(async (fontName) => readPdfFont(fontName)),
    captureView: jest.fn(async () => CAPTURED_IMAGE),
    writeFile: jest.fn(async (file) => {
      const uri = `file:///cache/exports/${file.fileName}`;
      filesByUri.set(uri, file);
      return uri;
    }),
    shareFile: jest.fn(async (uri, { mimeType, uti }) => {
      sharedFiles.push({ ...filesByUri.get(uri), mimeType, uti });
    }),
    shareText: jest.fn(async () => {})
  };
}
