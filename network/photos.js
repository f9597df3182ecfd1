// A timeout covers the whole transfer, and a photo is up to 5 MiB.
const PHOTO_TIMEOUT_MS = 120_000;

/** @typedef {import('./schema').components['schemas']['Id']} Id */

/**
 * @param {Id} photoId
 * @param {Uint8Array} bytes A JPEG file.
 */
export async function uploadPhoto(sendRequest, photoId, bytes) {
  await sendRequest({
    method: 'PUT',
    url: `/photos/${photoId}`,
    // Given a view, axios would send the whole buffer behind it.
    data: new Uint8Array(bytes).buffer,
    headers: { 'Content-Type': 'image/jpeg' },
    timeout: PHOTO_TIMEOUT_MS
  });
}

/**
 * @param {Id} photoId
 * @returns {Promise<Uint8Array>} A JPEG file.
 */
export async function downloadPhoto(sendRequest, photoId) {
  const buffer = await sendRequest({
    method: 'GET',
    url: `/photos/${photoId}`,
    responseType: 'arraybuffer',
    timeout: PHOTO_TIMEOUT_MS
  });
  return new Uint8Array(buffer);
}
