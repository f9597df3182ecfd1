import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform, Share, findNodeHandle } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { PDF_FONT_ASSETS } from '../constants/pdfFonts';

const JPEG_QUALITY = 0.92;

export const exportFiles = {
  /** `fontName` is a key of PDF_FONT_ASSETS. */
  async readPdfFont(fontName) {
    const [asset] = await Asset.loadAsync(PDF_FONT_ASSETS[fontName]);
    return new File(asset.localUri).bytes();
  },

  /**
   * Resolves to a base64 image of `view`, which must already be laid out at `pixelSize`.
   * `format` is 'png' or 'jpg'.
   */
  async captureView(view, { format, pixelSize }) {
    // view-shot takes the size in points on iOS and in pixels on Android.
    const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
    return captureRef(view, {
      format,
      quality: JPEG_QUALITY,
      result: 'base64',
      width: pixelSize.width / pixelsPerUnit,
      height: pixelSize.height / pixelsPerUnit,
      // The default iOS renderer returns a blank image for a large view.
      useRenderInContext: true
    });
  },

  /**
   * Writes bytes, or a string in `encoding`, and resolves to the file's URI. The file stays in the
   * cache directory, because an Android app can read it after the share sheet has closed.
   */
  async writeFile({ fileName, content, encoding = 'utf8' }) {
    const file = new File(Paths.cache, 'exports', fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content, { encoding });
    return file.uri;
  },

  /** On iPad the share sheet is a popover that points at `anchorView`. */
  async shareFile(uri, { mimeType, uti, anchorView }) {
    const { x, y, width, height } = anchorView.getBoundingClientRect();
    await shareAsync(uri, { mimeType, UTI: uti, anchor: { x, y, width, height } });
  },

  async shareText(text, { anchorView }) {
    await Share.share({ message: text }, { anchor: findNodeHandle(anchorView) });
  }
};
