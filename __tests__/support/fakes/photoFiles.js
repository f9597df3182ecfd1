import { decodePng } from '../../../libs/photo/decodePng';
import { getPhotoPath, isInsideDirectories } from '../../../libs/photo/filePaths';
import { createImage, encodePng } from '../images';

const DOCUMENTS_URI = 'file:///app/documents/';
const CACHE_URI = 'file:///app/cache/';

function resizeImage(image, { width, height }) {
  return createImage(width, height, (column, row) => {
    const sourceColumn = Math.floor((column * image.width) / width);
    const sourceRow = Math.floor((row * image.height) / height);
    const offset = (sourceRow * image.width + sourceColumn) * 4;
    return image.data.subarray(offset, offset + 4);
  });
}

/** Files are in memory. The image manipulator reads and writes PNG, whatever the format option. */
export function createFakePhotoFiles() {
  const bytesByUri = new Map();
  let cachedFileCount = 0;

  async function readFile(uri) {
    if (!bytesByUri.has(uri)) throw new Error(`No file at ${uri}`);
    return bytesByUri.get(uri);
  }

  function addCachedFile(bytes) {
    cachedFileCount += 1;
    const uri = `${CACHE_URI}image-${cachedFileCount}`;
    bytesByUri.set(uri, bytes);
    return uri;
  }

  function createImageRef(image) {
    const size = { width: image.width, height: image.height };
    const saveAsync = async () => ({ uri: addCachedFile(encodePng(image)), ...size });
    return { ...size, image, saveAsync, release() {} };
  }

  return {
    /** Test-only: adds a file as the picker or the camera would, and returns its URI. */
    addCachedFile,
    readCachedBytes: readFile,
    readBytes: (localUri) => readFile(DOCUMENTS_URI + localUri),
    isInAppContainer: (uri) => isInsideDirectories(uri, [DOCUMENTS_URI, CACHE_URI]),

    async writeBytes(photoId, bytes) {
      const localUri = getPhotoPath(photoId);
      bytesByUri.set(DOCUMENTS_URI + localUri, bytes);
      return localUri;
    },

    async deleteFile(localUri) {
      bytesByUri.delete(DOCUMENTS_URI + localUri);
    },

    async resolveUri(localUri) {
      const uri = DOCUMENTS_URI + localUri;
      return bytesByUri.has(uri) ? uri : null;
    },

    manipulateImage(source) {
      const sizes = [];
      return {
        resize: (size) => sizes.push(size),
        async renderAsync() {
          const image = source.image ?? decodePng(await readFile(source));
          return createImageRef(sizes.reduce(resizeImage, image));
        },
        release() {}
      };
    }
  };
}
