import { randomUUID } from 'node:crypto';

import { createRepositories } from '../../storage/createRepositories';
import { createDatabase } from '../../storage/database';
import { createFakeDatabase } from './fakes/database';

export const START_TIME = '2027-01-09T10:00:00.000Z';

/** Real repositories over an empty database. Their time is `clock.now`, which only tests change. */
export function createTestRepositories() {
  const clock = { now: Date.parse(START_TIME) };
  const database = createDatabase(createFakeDatabase());
  return { clock, database, ...createRepositories({ database, getNow: () => clock.now }) };
}

/** A palette in the format of the API, which `savePalettes` also accepts. */
export function buildPaletteRecord(overrides) {
  return {
    id: randomUUID(),
    name: 'Harbor',
    colors: [
      { hex: '#1E3A5F', name: 'Navy' },
      { hex: '#3F7C85', name: null }
    ],
    kind: 'manual',
    packId: null,
    mood: 'cool',
    harmony: null,
    baseColor: null,
    photoId: null,
    samplePoints: [],
    createdAt: START_TIME,
    updatedAt: START_TIME,
    deleted: false,
    ...overrides
  };
}
