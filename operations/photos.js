import { DEFAULT_SAMPLE_COUNT } from '../constants/photo';
import { PhotoError } from '../libs/photo/PhotoError';
import { convertSamplesToDraft, extractSamples, restoreSamples } from '../libs/photo/samples';
import { createId } from './createId';
import { decodePhoto } from './decodePhoto';

export function createPhotos({ services: { photoFiles }, photoRepository }) {
  /** Resolves to `{ uri, width, height }`, or to null when this device does not have the file. */
  async function getPhotoSource(photoId) {
    const photo = await photoRepository.getPhoto(photoId);
    const uri = photo?.localUri && (await photoFiles.resolveUri(photo.localUri));
    return uri ? { uri, width: photo.width, height: photo.height } : null;
  }

  /** Resolves to `{ photo, samples }` for the image at `uri`. It stores nothing. */
  async function openPhoto(uri) {
    const photo = { id: createId(), ...(await decodePhoto(photoFiles, uri)) };
    return { photo, samples: extractSamples(photo, DEFAULT_SAMPLE_COUNT) };
  }

  /** Resolves to the `{ photo, samples }` of a saved photo palette. */
  async function reopenPalette(palette) {
    const source = await getPhotoSource(palette.photoId);
    if (!source) throw new PhotoError('missing', `No local file for photoId ${palette.photoId}`);
    const photo = { id: palette.photoId, ...(await decodePhoto(photoFiles, source.uri)) };
    return { photo, samples: restoreSamples(photo, palette) };
  }

  /** Writes the file and the record of an opened photo, unless both exist. */
  async function storePhoto({ id, jpegBytes, width, height }) {
    if (await getPhotoSource(id)) return;
    let localUri = null;
    try {
      localUri = await photoFiles.writeBytes(id, jpegBytes);
      await photoRepository.savePhoto({ id, localUri, width, height });
    } catch (cause) {
      // deleteUnreferencedFiles finds only files that have a record.
      if (localUri) await photoFiles.deleteFile(localUri);
      throw new PhotoError('notStored', `Failed to store photo ${id}`, { cause });
    }
  }

  /** Stores the photo at `uri` and resolves to a palette draft without a name. */
  async function createDraftFromPhoto(uri) {
    const { photo, samples } = await openPhoto(uri);
    await storePhoto(photo);
    return convertSamplesToDraft(samples, photo.id);
  }

  /** Runs at launch, because until then Undo can restore a deleted palette. */
  async function deleteUnreferencedFiles() {
    for (const { id, localUri } of await photoRepository.listUnreferencedPhotos()) {
      await photoFiles.deleteFile(localUri);
      await photoRepository.clearLocalUri(id);
    }
  }

  return {
    getPhotoSource,
    openPhoto,
    reopenPalette,
    storePhoto,
    createDraftFromPhoto,
    deleteUnreferencedFiles
  };
}
