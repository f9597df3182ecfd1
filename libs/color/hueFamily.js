/** Hue family to a representative color, in spectral order. */
export const HUE_FAMILY_SWATCHES = {
  red: '#DC2F2F',
  orange: '#F58220',
  yellow: '#F7D02C',
  green: '#3FA34D',
  teal: '#1AA6A0',
  blue: '#2F6FDE',
  purple: '#8446C9',
  pink: '#F27BB2',
  brown: '#7B4B2A',
  white: '#FFFFFF',
  gray: '#8E8E93',
  black: '#111111'
};

function getAchromaticFamily(lightness) {
  if (lightness < 0.27) return 'black';
  return lightness > 0.92 ? 'white' : 'gray';
}

/** Returns the key of HUE_FAMILY_SWATCHES for an OKLCH color. */
export function getHueFamily({ l, c, h }) {
  if (c < 0.028 || l < 0.16) return getAchromaticFamily(l);
  if (h < 8 || h >= 335) {
    if (l >= 0.55) return 'pink';
    return h >= 335 && h < 355 ? 'purple' : 'red';
  }
  if (h < 37) {
    if (l > 0.73) return 'pink';
    return c < 0.075 && h > 20 ? 'brown' : 'red';
  }
  if (h < 80) return l < 0.58 || (c < 0.09 && l < 0.8) ? 'brown' : 'orange';
  if (h < 100) return l < 0.66 ? 'brown' : 'yellow';
  if (h < 114) return l < 0.7 ? 'green' : 'yellow';
  if (h < 172) return 'green';
  if (h < 218) return 'teal';
  if (h < 283) return 'blue';
  return h > 320 && l > 0.68 ? 'pink' : 'purple';
}
