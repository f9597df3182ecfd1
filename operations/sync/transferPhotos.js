import { FAILURE_KINDS, getFailureKind } from '../../network/ApiError';
import { downloadPhoto, uploadPhoto } from '../../network/photos';

/** Failures of one file, after which the other photos can still succeed. */
const PER_PHOTO_FAILURES = [
  FAILURE_KINDS.invalidPhoto,
  FAILURE_KINDS.quotaExceeded,
  FAILURE_KINDS.storage,
  FAILURE_KINDS.tooLarge
];

async function uploadFile({ sendRequest, photoRepository, photoFiles }, photo) {
  if ((await photoFiles.resolveUri(photo.localUri)) === null) {
    // The file no longer exists, so no retry can succeed.
    await photoRepository.clearLocalUri(photo.id);
    return;
  }
  await photoRepository.setUploadState(photo.id, 'uploading');
  try {
    await uploadPhoto(sendRequest, photo.id, await photoFiles.readBytes(photo.localUri));
  } catch (error) {
    await photoRepository.setUploadState(photo.id, 'failed');
    throw error;
  }
  await photoRepository.setUploadState(photo.id, 'uploaded');
}

async function downloadFile({ sendRequest, photoRepository, photoFiles }, photo) {
  const bytes = await downloadPhoto(sendRequest, photo.id);
  const localUri = await photoFiles.writeBytes(photo.id, bytes);
  await photoRepository.setLocalUri(photo.id, localUri);
}

/** Resolves to the errors of PER_PHOTO_FAILURES, and rejects on the first error of another kind. */
async function transferEach(context, photos, transferFile) {
  const errors = [];
  for (const photo of photos) {
    try {
      await transferFile(context, photo);
    } catch (error) {
      const kind = getFailureKind(error);
      // Another device deleted the palette after this run's pull. The next pull reports that.
      if (kind === FAILURE_KINDS.notFound) continue;
      if (!PER_PHOTO_FAILURES.includes(kind)) throw error;
      errors.push(error);
      if (kind === FAILURE_KINDS.quotaExceeded) break;
    }
  }
  return errors;
}

/** Uploads the files that the server lacks, then downloads the files that the device lacks. */
export async function transferPhotos(context) {
  const { photoRepository } = context;
  const uploads = await photoRepository.listPhotosToUpload();
  const uploadErrors = await transferEach(context, uploads, uploadFile);
  const downloads = await photoRepository.listPhotosToDownload();
  const downloadErrors = await transferEach(context, downloads, downloadFile);

  const [firstError] = [...uploadErrors, ...downloadErrors];
  if (firstError) throw firstError;
}
