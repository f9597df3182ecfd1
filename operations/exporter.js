import { FILE_TYPES } from '../constants/export';
import { encodeAse } from '../libs/formats/ase';
import { CODE_FORMATS } from '../libs/formats/code/codeFormats';
import { createFileName } from '../libs/formats/fileName';

/** `step` is the part of the export that failed: 'create', 'write' or 'share'. */
class ExportError extends Error {
  constructor(step, cause) {
    super(`Export failed at step "${step}"`, { cause });
    this.name = 'ExportError';
    this.step = step;
  }
}

async function runStep(step, callback) {
  try {
    return await callback();
  } catch (error) {
    throw new ExportError(step, error);
  }
}

/**
 * Each method creates a file and opens the share sheet, or rejects with an ExportError. Its last
 * parameter is `{ anchorView, signal }`: the view that the iPad popover points at, and an
 * AbortSignal that stops the export before the share sheet opens.
 *
 * The encoders that need jszip, pdf-lib and fontkit are required on first use, not at start-up.
 */
export function createExporter({ services: { exportFiles } }) {
  async function shareFile(
    { name, suffix, fileType, encoding, createContent },
    { anchorView, signal }
  ) {
    const content = await runStep('create', createContent);
    if (signal.aborted) return;
    const { extension, mimeType, uti } = fileType;
    const fileName = createFileName(name, extension, suffix);
    const uri = await runStep('write', () =>
      exportFiles.writeFile({ fileName, content, encoding })
    );
    await runStep('share', () => exportFiles.shareFile(uri, { mimeType, uti, anchorView }));
  }

  function shareAse(palette, shareOptions) {
    const createContent = () => encodeAse(palette);
    return shareFile({ name: palette.name, fileType: FILE_TYPES.ase, createContent }, shareOptions);
  }

  function shareProcreate(palette, encodeOptions, shareOptions) {
    function createContent() {
      const { encodeProcreate } = require('../libs/formats/procreate');
      return encodeProcreate(palette, encodeOptions);
    }
    const fileType = FILE_TYPES.procreate;
    return shareFile({ name: palette.name, fileType, createContent }, shareOptions);
  }

  /** `formatId` is a key of CODE_FORMATS. */
  function shareCode(palette, formatId, shareOptions) {
    const { encode, fileType } = CODE_FORMATS[formatId];
    if (!fileType) {
      return runStep('share', () => exportFiles.shareText(encode(palette), shareOptions));
    }
    const createContent = () => `${encode(palette)}\n`;
    return shareFile({ name: palette.name, fileType, createContent }, shareOptions);
  }

  /** `captureImage()` resolves to a base64 PNG. */
  function sharePng({ name, suffix }, captureImage, shareOptions) {
    const file = { name, suffix, fileType: FILE_TYPES.png, encoding: 'base64' };
    return shareFile({ ...file, createContent: captureImage }, shareOptions);
  }

  /** `pages` and `encodeOptions` are those of encodePdf. The file is named after the title. */
  function sharePdf(pages, encodeOptions, shareOptions) {
    async function createContent() {
      const fontFiles = {
        title: await exportFiles.readPdfFont('title'),
        text: await exportFiles.readPdfFont('text'),
        mono: await exportFiles.readPdfFont('mono')
      };
      const { encodePdf } = require('../libs/formats/pdf/encodePdf');
      return encodePdf(pages, { ...encodeOptions, fontFiles, signal: shareOptions.signal });
    }
    const name = encodeOptions.title;
    return shareFile({ name, fileType: FILE_TYPES.pdf, createContent }, shareOptions);
  }

  return { shareAse, shareProcreate, shareCode, sharePng, sharePdf };
}
