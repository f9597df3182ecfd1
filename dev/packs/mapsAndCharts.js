import colorbrewer from 'colorbrewer';
import { MAX_COLOR_COUNT } from '../../constants/palette';

const TITLES_BY_SCHEME_TYPE = {
  Diverging: {
    Spectral: 'Spectrum',
    RdYlBu: 'Red, Yellow and Blue',
    BrBG: 'Brown and Teal',
    PiYG: 'Pink and Green',
    RdBu: 'Red and Blue',
    PuOr: 'Orange and Purple',
    RdYlGn: 'Red, Yellow and Green',
    PRGn: 'Purple and Green',
    RdGy: 'Red and Gray'
  },
  Qualitative: {
    Set1: 'Bold',
    Set2: 'Soft',
    Set3: 'Light',
    Dark2: 'Deep',
    Paired: 'Light and Dark Pairs',
    Accent: 'Accented',
    Pastel1: 'Clear Pastel',
    Pastel2: 'Soft Pastel'
  },
  Sequential: {
    YlGnBu: 'Yellow, Green and Blue',
    YlOrRd: 'Yellow, Orange and Red',
    BuPu: 'Blue to Purple',
    YlGn: 'Yellow to Green',
    RdPu: 'Red to Purple',
    GnBu: 'Green to Blue',
    YlOrBr: 'Yellow, Orange and Brown',
    PuBuGn: 'Purple, Blue and Green',
    OrRd: 'Orange to Red',
    BuGn: 'Blue to Green',
    PuRd: 'Purple to Red',
    PuBu: 'Purple to Blue',
    Reds: 'Red',
    Oranges: 'Orange',
    Greens: 'Green',
    Blues: 'Blue',
    Purples: 'Purple',
    Greys: 'Gray'
  }
};

function getLargestVariant(schemeId) {
  const variants = Object.values(colorbrewer[schemeId]);
  return variants.findLast((colors) => colors.length <= MAX_COLOR_COUNT);
}

/** Returns each ColorBrewer scheme in its largest variant of at most MAX_COLOR_COUNT classes. */
export function listChartPalettes() {
  return Object.entries(TITLES_BY_SCHEME_TYPE).flatMap(([schemeType, titles]) =>
    Object.entries(titles).map(([schemeId, title]) => ({
      key: schemeId,
      name: `${title} ${schemeType} (${schemeId})`,
      colors: getLargestVariant(schemeId)
    }))
  );
}
