import { randomBytes, randomUUID } from 'node:crypto';

export const EARLIER_TIME = '2025-03-01T10:00:00.000Z';
export const LATER_TIME = '2025-03-01T10:00:00.001Z';

export function createPalette(overrides) {
  return {
    id: randomUUID(),
    name: 'Harbor',
    colors: [
      { hex: '#1E3A5F', name: 'Navy' },
      { hex: '#3F7C85', name: null },
      { hex: '#A7C4BC', name: null },
      { hex: '#F2E8CF', name: null },
      { hex: '#E07A5F', name: null }
    ],
    kind: 'manual',
    packId: null,
    mood: 'cool',
    harmony: null,
    baseColor: null,
    photoId: null,
    samplePoints: [],
    createdAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    deleted: false,
    ...overrides
  };
}

export function createLike(overrides) {
  return {
    paletteId: randomUUID(),
    likedAt: EARLIER_TIME,
    updatedAt: EARLIER_TIME,
    deleted: false,
    ...overrides
  };
}

export function createPhoto(overrides) {
  return {
    id: randomUUID(),
    remoteKey: null,
    width: 1600,
    height: 1200,
    updatedAt: EARLIER_TIME,
    ...overrides
  };
}

/** Returns the JPEG signature followed by random bytes; the server does not decode photos. */
export function createJpegBytes(byteCount = 1024) {
  return Buffer.concat([Buffer.from([0xff, 0xd8, 0xff]), randomBytes(byteCount - 3)]);
}

export function createArray(length, createItem) {
  return Array.from({ length }, () => createItem());
}
