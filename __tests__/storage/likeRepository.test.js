import { buildPaletteRecord, createTestRepositories } from '../support/createTestRepositories';

let likeRepository, paletteRepository;

beforeEach(async () => {
  ({ likeRepository, paletteRepository } = createTestRepositories());
  for (const id of ['c', 'a', 'b']) await likeRepository.setLiked(id, true);
});

test('lists likes oldest first, even within one millisecond', async () => {
  expect(await likeRepository.listLikedIds()).toEqual(['c', 'a', 'b']);
});

test('omits a removed like', async () => {
  await likeRepository.setLiked('a', false);

  expect(await likeRepository.listLikedIds()).toEqual(['c', 'b']);
});

test('a like that is removed and added again becomes the most recent', async () => {
  await likeRepository.setLiked('c', false);

  await likeRepository.setLiked('c', true);

  expect(await likeRepository.listLikedIds()).toEqual(['a', 'b', 'c']);
});

test('repeating a like keeps its position', async () => {
  await likeRepository.setLiked('c', true);

  expect(await likeRepository.listLikedIds()).toEqual(['c', 'a', 'b']);
});

test('omits a like whose palette is deleted', async () => {
  await paletteRepository.savePalettes([buildPaletteRecord({ id: 'deleted' })]);
  await paletteRepository.deletePalette('deleted');

  await likeRepository.setLiked('deleted', true);

  expect(await likeRepository.listLikedIds()).not.toContain('deleted');
});
