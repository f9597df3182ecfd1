import { getHueFamily } from './hueFamily';
import { convertHexToOklch } from './oklch';

function classifyLightness(lightness) {
  if (lightness < 0.45) return 'dark';
  return lightness > 0.8 ? 'light' : null;
}

function classifyChroma(chroma) {
  if (chroma < 0.085) return 'muted';
  return chroma > 0.17 ? 'vivid' : null;
}

function listWordKeys(oklch) {
  const family = getHueFamily(oklch);
  if (family === 'black' || family === 'white') return [family];
  const chromaKey = family === 'gray' ? null : classifyChroma(oklch.c);
  return [classifyLightness(oklch.l), chromaKey, family].filter(Boolean);
}

/** Returns a description in plain words, such as "dark muted blue". */
export function describeColor(hex, translate) {
  return listWordKeys(convertHexToOklch(hex))
    .map((key) => translate(`common.colorWords.${key}`).toLowerCase())
    .join(' ');
}
