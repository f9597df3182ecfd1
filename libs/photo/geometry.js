import { clamp } from '../math';

/** Returns the largest rectangle with the aspect ratio of `size` that is centered in `bounds`. */
export function fitRect(size, bounds) {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  const width = size.width * scale;
  const height = size.height * scale;
  return { x: (bounds.width - width) / 2, y: (bounds.height - height) / 2, width, height };
}

/**
 * Returns the sizes through which to shrink an image until its longest side is at most `maxSide`.
 * No step shrinks by more than half, beyond which Android's bilinear filter skips pixels.
 */
export function listResizeSteps({ width, height }, maxSide) {
  const scales = [Math.min(1, maxSide / Math.max(width, height))];
  while (scales[0] < 0.5) scales.unshift(scales[0] * 2);
  return scales.map((scale) => ({
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale))
  }));
}

/**
 * Returns the center of a loupe that is `distance` above `finger` and inside `frameWidth`. Near the
 * top of the frame it rotates around the finger, toward the wider side.
 */
export function getLoupeCenter({ finger, frameWidth, radius, distance }) {
  'worklet';
  const offsetY = Math.min(distance, finger.y - radius);
  const offsetX = Math.sqrt(distance * distance - offsetY * offsetY);
  const x = finger.x < frameWidth / 2 ? finger.x + offsetX : finger.x - offsetX;
  return { x: clamp(x, radius, frameWidth - radius), y: finger.y - offsetY };
}

/** Adds `offset` to `point` and keeps the result on the photo. All values are 0..1 fractions. */
export function offsetPoint(point, offset) {
  'worklet';
  return { x: clamp(point.x + offset.x, 0, 1), y: clamp(point.y + offset.y, 0, 1) };
}

/** Converts a point in 0..1 fractions of `photoRect` to the coordinates of the enclosing frame. */
export function convertPointToFrame(point, photoRect) {
  'worklet';
  return {
    x: photoRect.x + point.x * photoRect.width,
    y: photoRect.y + point.y * photoRect.height
  };
}
