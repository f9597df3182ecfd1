import { PDFName } from 'pdf-lib/cjs';
import { createCachedFont } from './cachedFont';

const GRAPHICS_STATES = {
  multiply: { BM: 'Multiply' },
  screen: { BM: 'Screen' },
  hairline: { CA: 0.12 }
};

/**
 * Registers the resource dictionary that all pages share.
 * `renderText(textImage)` resolves to a JPEG, as bytes or base64.
 */
export function createResources(pdfDocument, pdfFonts, renderText) {
  const { context } = pdfDocument;
  const images = context.obj({});
  const imageNamesByKey = new Map();
  const fonts = {};
  const fontRefs = {};
  for (const [name, pdfFont] of Object.entries(pdfFonts)) {
    fonts[name] = createCachedFont(name, pdfFont);
    fontRefs[name] = pdfFont.ref;
  }
  const ref = context.register(
    context.obj({ Font: fontRefs, ExtGState: GRAPHICS_STATES, XObject: images })
  );

  /** Returns the label's own font, else the text font, else null when both lack a glyph. */
  function findFont({ text, fontName }) {
    if (fonts[fontName].hasGlyphs(text)) return fonts[fontName];
    return fonts.text.hasGlyphs(text) ? fonts.text : null;
  }

  /** Renders and embeds each distinct `textImage` once. Resolves to its resource name. */
  async function addTextImage(textImage) {
    const key = JSON.stringify(textImage);
    if (!imageNamesByKey.has(key)) {
      const image = await pdfDocument.embedJpg(await renderText(textImage));
      const imageName = `image${imageNamesByKey.size}`;
      images.set(PDFName.of(imageName), image.ref);
      imageNamesByKey.set(key, imageName);
    }
    return imageNamesByKey.get(key);
  }

  return { ref, fonts, findFont, addTextImage };
}
