import {
  addSample,
  convertSamplesToDraft,
  extractSamples,
  moveSample,
  removeSample,
  restoreSamples
} from '../../../libs/photo/samples';
import { computeWindowAverages } from '../../../libs/photo/windowAverages';
import {
  BLUE,
  createGrayImageWithRedArea,
  createStripedImage,
  TRANSPARENT
} from '../../support/images';

const RED_POINT = { x: 0.75, y: 0.25 };
const NEAR_RED_POINT = { x: expect.closeTo(0.75, 1), y: expect.closeTo(0.25, 1) };

function createPhoto(pixels) {
  return { pixels, windowAverages: computeWindowAverages(pixels) };
}

const photo = createPhoto(createGrayImageWithRedArea());
const samples = extractSamples(photo, 5);

test('moving a sample re-samples only that sample', () => {
  const [moved, ...others] = moveSample(photo, samples, 0, RED_POINT);

  expect(moved).toMatchObject({ hex: '#DC1E1E', point: RED_POINT });
  expect(others).toEqual(samples.slice(1));
});

test('a sample keeps its color over a transparent area', () => {
  const cutout = createPhoto(createStripedImage([TRANSPARENT, BLUE]));
  const cutoutSamples = extractSamples(cutout, 3);

  const [moved] = moveSample(cutout, cutoutSamples, 0, { x: 0.1, y: 0.5 });

  expect(moved.hex).toBe(cutoutSamples[0].hex);
});

test.each([
  [addSample, 6],
  [removeSample, 4]
])('%p extracts again when no sample was moved', (update, sampleCount) => {
  expect(update(photo, samples)).toEqual(extractSamples(photo, sampleCount));
});

test('adding after a move keeps the samples and appends a new color', () => {
  const movedSamples = moveSample(photo, samples, 0, { x: 0.5, y: 0.5 });

  const result = addSample(photo, movedSamples);

  expect(result.slice(0, 5)).toEqual(movedSamples);
  expect(new Set(result.map((sample) => sample.hex)).size).toBe(6);
});

test('removing after a move keeps the moved sample', () => {
  const movedSamples = moveSample(photo, samples, 4, RED_POINT);

  expect(removeSample(photo, movedSamples)).toEqual([...samples.slice(0, 3), movedSamples[4]]);
});

describe('restoreSamples', () => {
  test.each([
    ['a photo', photo],
    ['a flat image', createPhoto(createStripedImage([BLUE]))]
  ])('restores the saved colors and points of %s', (_, savedPhoto) => {
    const draft = convertSamplesToDraft(extractSamples(savedPhoto, 5), 'id');

    expect(convertSamplesToDraft(restoreSamples(savedPhoto, draft), 'id')).toEqual(draft);
  });

  test.each([
    ['has no point', []],
    ['no longer matches its point', [{ x: 0.5, y: 0.5 }]]
  ])('places a color that %s', (_, samplePoints) => {
    const colors = [{ hex: '#E02020', name: 'Signal' }];

    expect(restoreSamples(photo, { colors, samplePoints })).toMatchObject([
      { ...colors[0], point: NEAR_RED_POINT }
    ]);
  });
});
