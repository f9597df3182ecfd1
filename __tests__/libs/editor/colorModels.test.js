import {
  COLOR_MODELS,
  createSelection,
  getCoordinates,
  listGradientStops,
  setChannels
} from '../../../libs/editor/colorModels';
import { assertProperty, hexArbitrary } from '../../support/colorProperties';

test.each(Object.keys(COLOR_MODELS))('a hex survives a round trip through %s', (model) => {
  assertProperty(hexArbitrary, (hex) => {
    expect(setChannels(createSelection(hex), model, {}).hex).toBe(hex);
  });
});

test.each([
  ['hsl', 'l', 1],
  ['hsl', 's', 0],
  ['hsv', 'v', 0],
  ['oklch', 'l', 1],
  ['oklch', 'l', 0],
  ['oklch', 'c', 0]
])('moving %s channel %s to %d and back restores the color', (model, key, limit) => {
  const selection = createSelection('#85A99B');
  const initialValue = getCoordinates(selection, model)[key];

  const achromatic = setChannels(selection, model, { [key]: limit });

  expect(setChannels(achromatic, model, { [key]: initialValue }).hex).toBe('#85A99B');
});

test('the OKLCH lightness track runs from black to white', () => {
  const [lightness] = COLOR_MODELS.oklch.channels;

  const stops = listGradientStops('oklch', { l: 0.5, c: 0.1, h: 200 }, lightness);

  expect([stops[0], stops.at(-1)]).toEqual(['#000000', '#FFFFFF']);
});
