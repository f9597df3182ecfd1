import { getHueFamily } from './hueFamily';
import { convertHexToOklch } from './oklch';

function describeLightness(lightness) {
  if (lightness < 0.45) return 'dark';
  return lightness > 0.8 ? 'light' : null;
}

function describeChroma(chroma) {
  if (chroma < 0.085) return 'muted';
  return chroma > 0.17 ? 'vivid' : null;
}

/** Returns a description in plain words, such as "dark muted blue". */
export function describeColor(hex) {
  const oklch = convertHexToOklch(hex);
  const family = getHueFamily(oklch);
  if (family === 'black' || family === 'white') return family;
  const chromaWord = family === 'gray' ? null : describeChroma(oklch.c);
  return [describeLightness(oklch.l), chromaWord, family].filter(Boolean).join(' ');
}
