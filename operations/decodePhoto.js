import { MIN_ALPHA, SAMPLED_IMAGE_SIZE, STORED_PHOTO_SIZE } from '../constants/photo';
import { decodePng } from '../libs/photo/decodePng';
import { listResizeSteps } from '../libs/photo/geometry';
import { PhotoError } from '../libs/photo/PhotoError';
import { computeWindowAverages } from '../libs/photo/windowAverages';

const JPEG_OPTIONS = { format: 'jpeg', compress: 0.8 };
const PNG_OPTIONS = { format: 'png' };

function hasTransparentPixels({ data }) {
  for (let offset = 3; offset < data.length; offset += 4) {
    if (data[offset] < MIN_ALPHA) return true;
  }
  return false;
}

/**
 * Returns `{ jpegBytes, previewUri, width, height, pixels, windowAverages }` for the image at `uri`.
 * The image manipulator applies the EXIF orientation on load and saves pixels only, so the JPEG is
 * upright and has none of the original's metadata.
 */
export async function decodePhoto(photoFiles, uri) {
  const nativeObjects = [];

  async function renderImage(source, resizeSteps = []) {
    const context = photoFiles.manipulateImage(source);
    nativeObjects.push(context);
    for (const size of resizeSteps) context.resize(size);
    const image = await context.renderAsync();
    nativeObjects.push(image);
    return image;
  }

  try {
    const original = await renderImage(uri);
    const stored = await renderImage(original, listResizeSteps(original, STORED_PHOTO_SIZE));
    const sampled = await renderImage(stored, listResizeSteps(stored, SAMPLED_IMAGE_SIZE));
    const jpeg = await stored.saveAsync(JPEG_OPTIONS);

    // The image manipulator exposes pixels only through a saved file.
    const png = await sampled.saveAsync(PNG_OPTIONS);
    const pixels = decodePng(await photoFiles.readCachedBytes(png.uri));
    // JPEG turns transparent areas black or white, which could hide the subject.
    const preview = hasTransparentPixels(pixels) ? await stored.saveAsync(PNG_OPTIONS) : jpeg;

    return {
      jpegBytes: await photoFiles.readCachedBytes(jpeg.uri),
      previewUri: preview.uri,
      width: jpeg.width,
      height: jpeg.height,
      pixels,
      windowAverages: computeWindowAverages(pixels)
    };
  } catch (cause) {
    throw new PhotoError('unreadable', 'The file at uri is not a decodable image', { cause });
  } finally {
    // A full-size bitmap holds tens of megabytes until it is released.
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}
