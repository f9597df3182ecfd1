import {
  buildPaletteRecord,
  createTestRepositories,
  START_TIME
} from '../support/createTestRepositories';

const palette = buildPaletteRecord();
let accountRepository, clock, likeRepository, paletteRepository;

beforeEach(() => {
  ({ accountRepository, clock, likeRepository, paletteRepository } = createTestRepositories());
});

function saveNamedPalettes(names) {
  return paletteRepository.savePalettes(names.map((name) => buildPaletteRecord({ name })));
}

async function listNames() {
  return (await paletteRepository.listPalettes()).map(({ name }) => name);
}

describe('savePalettes', () => {
  test('stores every field', async () => {
    const photoPalette = buildPaletteRecord({
      kind: 'photo',
      harmony: 'mono',
      baseColor: '#1E3A5F',
      photoId: 'photo-1',
      samplePoints: [
        { x: 0.1234567890123456, y: 1 },
        { x: 0, y: 1e-7 }
      ]
    });

    await paletteRepository.savePalettes([photoPalette]);

    expect(await paletteRepository.listPalettes()).toEqual([
      { ...photoPalette, ownerId: null, syncState: 'local' }
    ]);
  });

  test('stores absent fields as null', async () => {
    const draft = { id: palette.id, name: 'Draft', kind: 'manual', colors: [{ hex: '#000000' }] };

    const [stored] = await paletteRepository.savePalettes([draft]);

    expect(stored).toMatchObject({
      colors: [{ hex: '#000000', name: null }],
      photoId: null,
      samplePoints: []
    });
  });

  test.each(["'); DROP TABLE palettes; --", '{"a": [1]}', '007', 'null', '$now', 'Закат 🌅 "\\"'])(
    'keeps the name %s as text',
    async (name) => {
      await saveNamedPalettes([name]);

      expect(await listNames()).toEqual([name]);
    }
  );

  test('lists a batch in input order, above older palettes of the same millisecond', async () => {
    await saveNamedPalettes(['Old']);

    await saveNamedPalettes(['C', 'A', 'B']);

    expect(await listNames()).toEqual(['C', 'A', 'B', 'Old']);
  });

  test('resolves to a batch of 2,500 palettes in input order', async () => {
    const names = Array.from({ length: 2500 }, (_, index) => `Palette ${index}`);

    const stored = await saveNamedPalettes(names);

    expect(stored.map(({ name }) => name)).toEqual(names);
  });

  test('stores nothing of a batch with an invalid palette', async () => {
    await expect(saveNamedPalettes(['Valid', null])).rejects.toThrow('NOT NULL');
    expect(await listNames()).toEqual([]);
  });

  test('updates in place and keeps createdAt', async () => {
    await paletteRepository.savePalettes([palette]);
    clock.now += 5000;

    await paletteRepository.savePalettes([{ ...palette, name: 'Renamed' }]);

    expect(await paletteRepository.listPalettes()).toMatchObject([
      { name: 'Renamed', createdAt: START_TIME, updatedAt: '2027-01-09T10:00:05.000Z' }
    ]);
  });

  test.each([
    ['2027-01-09T10:00:00.000Z', '2027-01-09T10:00:00.001Z'],
    ['2027-12-31T23:59:59.999Z', '2028-01-01T00:00:00.000Z']
  ])(
    'advances a stored updatedAt of %s by 1 ms when the clock is behind',
    async (storedTime, expected) => {
      clock.now = Date.parse(storedTime);
      await paletteRepository.savePalettes([palette]);
      clock.now -= 3_600_000;

      const [stored] = await paletteRepository.savePalettes([
        { ...palette, updatedAt: '2001-01-01T00:00:00.000Z' }
      ]);

      expect(stored.updatedAt).toBe(expected);
    }
  );

  test('marks a palette pending once the database has an owner', async () => {
    await accountRepository.assignOwner({ id: 'user-1', email: 'ada@example.com' });

    const [stored] = await paletteRepository.savePalettes([palette]);

    expect(stored).toMatchObject({ ownerId: 'user-1', syncState: 'pending' });
  });
});

describe('deletePalette and restorePalette', () => {
  beforeEach(() => paletteRepository.savePalettes([palette]));

  test('a deleted palette is not listed', async () => {
    await paletteRepository.deletePalette(palette.id);

    expect(await listNames()).toEqual([]);
  });

  test('a restored palette returns to its position', async () => {
    await saveNamedPalettes(['Newer']);
    const deletion = await paletteRepository.deletePalette(palette.id);

    await paletteRepository.restorePalette(palette.id, deletion);

    expect(await listNames()).toEqual(['Newer', 'Harbor']);
  });

  test.each([
    [true, [palette.id]],
    [false, []]
  ])('a restored palette has its previous like state, %s', async (isLiked, expectedIds) => {
    await likeRepository.setLiked(palette.id, isLiked);
    const deletion = await paletteRepository.deletePalette(palette.id);

    await paletteRepository.restorePalette(palette.id, deletion);

    expect(await likeRepository.listLikedIds()).toEqual(expectedIds);
  });

  test('restoring an unknown id rejects', async () => {
    await expect(paletteRepository.restorePalette('unknown', { wasLiked: true })).rejects.toThrow(
      'not stored'
    );
  });
});
