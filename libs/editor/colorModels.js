// The color models of the picker. A selection is `{ hex, model, coordinates }`: it keeps the
// coordinates that the user set, because a hex has no hue at white, black or gray.
import tinycolor from 'tinycolor2';
import { convertHexToOklch, convertOklchToHex } from '../color/oklch';
import { clamp } from '../math';

const GRADIENT_STOP_COUNT = 19;
// Below this chroma, the hue that a hex converts to is floating-point noise.
const MAX_GRAY_CHROMA = 1e-4;

const HUE = {
  key: 'h',
  name: 'hue',
  maximum: 360,
  step: 5,
  formatValue: (value) => `${Math.round(value)}°`
};

const CHROMA = {
  key: 'c',
  name: 'chroma',
  // Magenta has the highest chroma in sRGB, 0.3225.
  maximum: 0.33,
  step: 0.01,
  formatValue: (value) => value.toFixed(3)
};

function createPercentChannel(key, name) {
  const formatValue = (value) => `${Math.round(value * 100)}%`;
  return { key, name, maximum: 1, step: 0.02, formatValue };
}

function convertWithTinycolor(coordinates) {
  return tinycolor(coordinates).toHexString().toUpperCase();
}

export const COLOR_MODELS = {
  hsv: {
    channels: [
      HUE,
      createPercentChannel('s', 'saturation'),
      createPercentChannel('v', 'brightness')
    ],
    convertFromHex: (hex) => tinycolor(hex).toHsv(),
    convertToHex: convertWithTinycolor
  },
  hsl: {
    channels: [
      HUE,
      createPercentChannel('s', 'saturation'),
      createPercentChannel('l', 'lightness')
    ],
    convertFromHex: (hex) => tinycolor(hex).toHsl(),
    convertToHex: convertWithTinycolor
  },
  oklch: {
    channels: [createPercentChannel('l', 'lightness'), CHROMA, HUE],
    convertFromHex(hex) {
      const oklch = convertHexToOklch(hex);
      return oklch.c < MAX_GRAY_CHROMA ? { l: oklch.l, c: 0, h: 0 } : oklch;
    },
    convertToHex: convertOklchToHex
  }
};

export function createSelection(hex) {
  return { hex, model: null, coordinates: null };
}

export function getCoordinates(selection, model) {
  if (selection.model === model) return selection.coordinates;
  return COLOR_MODELS[model].convertFromHex(selection.hex);
}

/** Returns `selection` with the channels in `patch` changed, in `model`. */
export function setChannels(selection, model, patch) {
  const coordinates = { ...getCoordinates(selection, model), ...patch };
  return { hex: COLOR_MODELS[model].convertToHex(coordinates), model, coordinates };
}

/** Returns `value` one step up (`direction` 1) or down (-1), within the range of `channel`. */
export function stepChannel(channel, value, direction) {
  return clamp(value + direction * channel.step, 0, channel.maximum);
}

/** Returns evenly spaced colors over the range of `channel`, with the other channels fixed. */
export function listGradientStops(model, coordinates, channel) {
  return Array.from({ length: GRADIENT_STOP_COUNT }, (_, index) => {
    const value = (channel.maximum * index) / (GRADIENT_STOP_COUNT - 1);
    return COLOR_MODELS[model].convertToHex({ ...coordinates, [channel.key]: value });
  });
}
