// Keeps stored photos in the browser's Cache Storage, which survives a reload.
import { ImageManipulator } from 'expo-image-manipulator';
import { getPhotoPath } from '../../../libs/photo/filePaths';

function openCache() {
  return window.caches.open('fandeck-documents');
}

async function findResponse(localUri) {
  const cache = await openCache();
  return cache.match(localUri);
}

async function readResponse(response) {
  return new Uint8Array(await response.arrayBuffer());
}

export const photoFiles = {
  async readBytes(localUri) {
    const response = await findResponse(localUri);
    if (!response) throw new Error(`No file at ${localUri}`);
    return readResponse(response);
  },

  async writeBytes(photoId, bytes) {
    const localUri = getPhotoPath(photoId);
    const cache = await openCache();
    await cache.put(localUri, new Response(bytes, { headers: { 'Content-Type': 'image/jpeg' } }));
    return localUri;
  },

  async deleteFile(localUri) {
    const cache = await openCache();
    await cache.delete(localUri);
  },

  async resolveUri(localUri) {
    const response = await findResponse(localUri);
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  manipulateImage(source) {
    return ImageManipulator.manipulate(source);
  },

  async readCachedBytes(uri) {
    return readResponse(await fetch(uri));
  },

  isInAppContainer(uri) {
    return typeof uri === 'string' && uri.startsWith(`blob:${window.location.origin}/`);
  }
};
