import { Asset } from 'expo-asset';
import { captureRef } from 'react-native-view-shot';
import { PDF_FONT_ASSETS } from '../../../constants/pdfFonts';

const filesByName = new Map();

function downloadFile(file) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
}

function decodeBase64(text) {
  return Uint8Array.from(atob(text), (character) => character.charCodeAt(0));
}

/** A download stands in for the share sheet. */
export const exportFiles = {
  async readPdfFont(fontName) {
    const response = await fetch(Asset.fromModule(PDF_FONT_ASSETS[fontName]).uri);
    return new Uint8Array(await response.arrayBuffer());
  },

  async captureView(view, { format, pixelSize }) {
    return captureRef(view, { format, result: 'base64', ...pixelSize });
  },

  async writeFile({ fileName, content, encoding }) {
    const data = encoding === 'base64' ? decodeBase64(content) : content;
    filesByName.set(fileName, new File([data], fileName));
    return fileName;
  },

  async shareFile(uri) {
    downloadFile(filesByName.get(uri));
  },

  async shareText(text) {
    downloadFile(new File([text], 'Shared text.txt'));
  }
};
