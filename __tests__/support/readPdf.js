import { PDFDocument, PDFHexString, PDFName, ParseSpeeds, decodePDFRawStream } from 'pdf-lib/cjs';

const TEXT_PATTERN = /\/ActualText <(\w+)>[^]*?EMC|\/(\w+) [\d.]+ Tf [^<]*<(\w*)> Tj/g;

function readStream(stream) {
  return Buffer.from(decodePDFRawStream(stream).decode()).toString('latin1');
}

/** Maps glyph ids back to text through the font's ToUnicode table, as a PDF viewer does. */
function createGlyphDecoder(font) {
  const entries = readStream(font.lookup(PDFName.of('ToUnicode'))).matchAll(/<(\w{4})> <(\w{4})>/g);
  const characters = new Map(
    [...entries].map(([, glyphId, code]) => [glyphId, String.fromCharCode(parseInt(code, 16))])
  );
  return (glyphIds) => glyphIds.replace(/\w{4}/g, (glyphId) => characters.get(glyphId));
}

/** Resolves to `{ width, height, content, lines }` for each page. `lines` is its selectable text. */
export async function readPdfPages(bytes) {
  const pages = (await PDFDocument.load(bytes, { parseSpeed: ParseSpeeds.Fastest })).getPages();
  const fonts = pages[0].node.Resources().lookup(PDFName.Font);
  const decoders = Object.fromEntries(
    fonts.keys().map((key) => [key.decodeText(), createGlyphDecoder(fonts.lookup(key))])
  );
  return pages.map((page) => {
    const content = readStream(page.node.Contents().lookup(0));
    const lines = [...content.matchAll(TEXT_PATTERN)].map(([, actualText, fontName, glyphIds]) =>
      actualText ? PDFHexString.of(actualText).decodeText() : decoders[fontName](glyphIds)
    );
    return { ...page.getSize(), content, lines };
  });
}
