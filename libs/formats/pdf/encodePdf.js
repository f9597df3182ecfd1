import fontkit from '@pdf-lib/fontkit';
import { PDFDocument, waitForTick } from 'pdf-lib/cjs';
import { MAX_PDF_PAGE_COUNT, PDF_PAGE_SIZES, WORDMARK } from '../../../constants/export';
import { createPageWriter } from './pageWriter';
import { createResources } from './resources';

const PAGES_PER_TICK = 10;

function validateInput(pages, pageSize) {
  if (pages.length < 1 || pages.length > MAX_PDF_PAGE_COUNT) {
    throw new RangeError(
      `pages must have 1 to ${MAX_PDF_PAGE_COUNT} items, received ${pages.length}`
    );
  }
  if (!PDF_PAGE_SIZES[pageSize]) {
    throw new RangeError(`pageSize must be letter or a4, received "${pageSize}"`);
  }
}

/**
 * Resolves to a PDF with one page for each `{ palette, caption }`, or to null once `signal` aborts.
 * It yields to the event loop between fonts and between batches of pages.
 *
 * - `fontFiles`: `{ title, text, mono }`, the bytes of the fonts in assets/fonts.
 * - `renderText(textImage)`: resolves to a JPEG of a name that those fonts have no glyphs for.
 * - `onProgress(pageCount)`: called after each page.
 */
export async function encodePdf(
  pages,
  { title, pageSize, fontFiles, renderText, onProgress, signal }
) {
  validateInput(pages, pageSize);
  const pdfDocument = await PDFDocument.create();
  pdfDocument.setTitle(title);
  pdfDocument.setCreator(WORDMARK);
  pdfDocument.registerFontkit(fontkit);

  const pdfFonts = {};
  for (const [name, bytes] of Object.entries(fontFiles)) {
    pdfFonts[name] = await pdfDocument.embedFont(bytes);
  }

  const resources = createResources(pdfDocument, pdfFonts, renderText);
  const addPage = createPageWriter(pdfDocument, PDF_PAGE_SIZES[pageSize], resources);
  for (const [index, { palette, caption }] of pages.entries()) {
    if (index % PAGES_PER_TICK === 0) await waitForTick();
    if (signal?.aborted) return null;
    await addPage({ palette, caption, pageNumberText: `${index + 1} / ${pages.length}` });
    onProgress?.(index + 1);
  }

  // `save` would compress all fonts without yielding between them.
  for (const pdfFont of Object.values(pdfFonts)) {
    await waitForTick();
    await pdfFont.embed();
  }
  // Object streams would add a compression pass.
  return pdfDocument.save({ useObjectStreams: false });
}
