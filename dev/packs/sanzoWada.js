import sourceColors from 'dictionary-of-colour-combinations';

// Misspellings in the source data, which a search for the correct spelling would not match.
const CORRECTED_WORDS = {
  Antwarp: 'Antwerp',
  Artemesia: 'Artemisia',
  BLue: 'Blue',
  Cerulian: 'Cerulean',
  Pomegranite: 'Pomegranate',
  Sulpher: 'Sulphur'
};

// Matches the suffix of "Eugenia Red | A", "Grayish Lavender - B" and "Deep Violet / Plumbeous".
const VARIANT_SUFFIX = / [|/-] (\w+)$/;

function formatColorName(sourceName) {
  const words = sourceName.replace(VARIANT_SUFFIX, ' ($1)').split(' ');
  return words.map((word) => CORRECTED_WORDS[word] ?? word).join(' ');
}

function createCombination(number) {
  const colors = sourceColors.filter((color) => color.combinations.includes(number));
  const colorNames = colors.map((color) => formatColorName(color.name));
  const connector = colors.length === 2 ? 'and' : 'to';
  return {
    key: String(number),
    name: `Wada ${number}: ${colorNames[0]} ${connector} ${colorNames.at(-1)}`,
    colors: colors.map((color) => color.hex),
    colorNames
  };
}

/** Returns the combinations in the order of their numbers in the book. */
export function listWadaPalettes() {
  const numbers = new Set(sourceColors.flatMap((color) => color.combinations));
  return [...numbers].sort((first, second) => first - second).map(createCombination);
}
