import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { getPhotoPath, isInsideDirectories } from '../libs/photo/filePaths';

// A `localUri` is relative to the documents directory, whose absolute path changes on iOS updates.
function getFile(localUri) {
  return new File(Paths.document, localUri);
}

export const photoFiles = {
  async readBytes(localUri) {
    return getFile(localUri).bytes();
  },

  async writeBytes(photoId, bytes) {
    const localUri = getPhotoPath(photoId);
    const file = getFile(localUri);
    file.create({ intermediates: true, overwrite: true });
    file.write(bytes);
    return localUri;
  },

  async deleteFile(localUri) {
    const file = getFile(localUri);
    if (file.exists) file.delete();
  },

  /** Returns the absolute URI of a stored photo, or null when its file does not exist. */
  async resolveUri(localUri) {
    const file = getFile(localUri);
    return file.exists ? file.uri : null;
  },

  /** Returns an image manipulator context for a URI or a rendered image. */
  manipulateImage(source) {
    return ImageManipulator.manipulate(source);
  },

  /** Reads a file that the image manipulator saved. */
  async readCachedBytes(uri) {
    return new File(uri).bytes();
  },

  isInAppContainer(uri) {
    const containers = [Paths.document, Paths.cache, ...Object.values(Paths.appleSharedContainers)];
    const containerUris = containers.map((directory) => directory.uri);
    return isInsideDirectories(uri, containerUris);
  }
};
