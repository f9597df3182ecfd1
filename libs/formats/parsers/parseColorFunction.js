// Color functions with the syntax and reference ranges of CSS Color Module Level 4.
import tinycolor from 'tinycolor2';
import { convertCmykToHex } from '../../color/cmyk';
import { convertRgbToHex } from '../../color/hex';
import { convertLabToHex } from '../../color/lab';
import { convertOklabToHex } from '../../color/oklab';
import { convertOklchToOklab } from '../../color/oklch';
import { wrapAround } from '../../math';

const ARGUMENT = /^([+-]?(?:\d+(?:\.\d*)?|\.\d+))(%|deg|grad|rad|turn)?$/;

// A parameter lists the factor of each unit that it accepts, and its maximum if it has one.
const CHANNEL = { units: { '%': 2.55 }, maximum: 255 };
const PERCENTAGE = { units: { '%': 1 }, maximum: 100 };
const FRACTION = { units: { '%': 0.01 }, maximum: 1 };
const HUE = { units: { deg: 1, grad: 0.9, rad: 180 / Math.PI, turn: 360 } };
const LAB_AXIS = { units: { '%': 1.25 } };
const OKLAB_AXIS = { units: { '%': 0.004 } };

// The percent signs keep tinycolor from reading a value up to 1 as a fraction.
function convertCylindricalToHex([hue, saturation, third], thirdKey) {
  const color = { h: wrapAround(hue, 360), s: `${saturation}%`, [thirdKey]: `${third}%` };
  return convertRgbToHex(tinycolor(color).toRgb());
}

const RGB = {
  parameters: [CHANNEL, CHANNEL, CHANNEL],
  convertToHex: ([r, g, b]) => convertRgbToHex({ r, g, b })
};
const HSL = {
  parameters: [HUE, PERCENTAGE, PERCENTAGE],
  convertToHex: (values) => convertCylindricalToHex(values, 'l')
};
const HSB = {
  parameters: [HUE, PERCENTAGE, PERCENTAGE],
  convertToHex: (values) => convertCylindricalToHex(values, 'v')
};

const COLOR_FUNCTIONS = {
  rgb: RGB,
  rgba: RGB,
  hsl: HSL,
  hsla: HSL,
  hsb: HSB,
  hsv: HSB,
  lab: {
    parameters: [PERCENTAGE, LAB_AXIS, LAB_AXIS],
    convertToHex: ([l, a, b]) => convertLabToHex({ l, a, b })
  },
  oklab: {
    parameters: [FRACTION, OKLAB_AXIS, OKLAB_AXIS],
    convertToHex: ([l, a, b]) => convertOklabToHex({ l, a, b })
  },
  oklch: {
    parameters: [FRACTION, OKLAB_AXIS, HUE],
    // Clips each channel as browsers do, so that the color matches what the author saw.
    convertToHex: ([l, c, h]) => convertOklabToHex(convertOklchToOklab({ l, c, h }))
  },
  cmyk: {
    parameters: [PERCENTAGE, PERCENTAGE, PERCENTAGE, PERCENTAGE],
    convertToHex: ([c, m, y, k]) =>
      convertCmykToHex({ c: c / 100, m: m / 100, y: y / 100, k: k / 100 })
  }
};

export const COLOR_FUNCTION_NAMES = Object.keys(COLOR_FUNCTIONS);

/** Returns NaN when `text` is absent, has a wrong unit or is out of range. */
function parseArgument(text, { units, maximum }) {
  if (text === 'none') return 0;
  const [, number, unit] = ARGUMENT.exec(text) ?? [];
  const value = Number(number) * (unit ? units[unit] : 1);
  return maximum && (value < 0 || value > maximum) ? NaN : value;
}

/** Returns the hex value of a call such as `rgb` with `30, 58, 95`, or null. Alpha is dropped. */
export function parseColorFunction(functionName, argumentText) {
  const { parameters, convertToHex } = COLOR_FUNCTIONS[functionName];
  const argumentTexts = argumentText.toLowerCase().match(/[^\s,;/°]+/g) ?? [];
  const values = parameters.map((parameter, index) =>
    parseArgument(argumentTexts[index], parameter)
  );
  return values.every(Number.isFinite) ? convertToHex(values) : null;
}
