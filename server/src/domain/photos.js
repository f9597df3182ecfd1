import {
  deleteUnreferencedFiles,
  findFileBytes,
  isPhotoReferenced,
  sumOtherFileSizes,
  upsertFile
} from '../data/photoFiles.js';
import { advancePhotoCursors } from '../data/records.js';
import { ApiError } from '../errors.js';
import { runWithAccountLock } from './accounts.js';
import { MAX_ACCOUNT_PHOTO_BYTES } from './limits.js';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

function hasJpegSignature(bytes) {
  return Buffer.isBuffer(bytes) && bytes.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE);
}

/** Stores `bytes` as the file of `photoId` and resolves to its `remoteKey`. */
export async function storePhotoFile(database, userId, photoId, bytes) {
  if (!hasJpegSignature(bytes)) throw new ApiError('invalid_photo', 'The body is not a JPEG file.');

  return runWithAccountLock(database, userId, async (transaction) => {
    if (!(await isPhotoReferenced(transaction, userId, photoId))) {
      const message = `No non-deleted palette has the photoId ${photoId}.`;
      throw new ApiError('photo_not_referenced', message);
    }
    const usedBytes = await sumOtherFileSizes(transaction, userId, photoId);
    if (usedBytes + bytes.length > MAX_ACCOUNT_PHOTO_BYTES) {
      const message = `An account holds at most ${MAX_ACCOUNT_PHOTO_BYTES / 1e9} GB of photos.`;
      throw new ApiError('quota_exceeded', message);
    }
    await advancePhotoCursors(transaction, userId, [photoId]);
    return upsertFile(transaction, userId, photoId, bytes);
  });
}

export async function loadPhotoFile(database, userId, photoId) {
  const bytes = await findFileBytes(database, userId, photoId);
  if (!bytes) throw new ApiError('not_found', `The photo ${photoId} has no file.`);
  return bytes;
}

/** Erases the files that no non-deleted palette refers to. Requires the account lock. */
export async function eraseUnreferencedPhotoFiles(transaction, userId) {
  const photoIds = await deleteUnreferencedFiles(transaction, userId);
  if (photoIds.length > 0) await advancePhotoCursors(transaction, userId, photoIds);
}
