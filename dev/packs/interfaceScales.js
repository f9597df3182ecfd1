import materialColors from 'material-colors';
import tailwindColors from 'tailwindcss/colors';

// Omits Tailwind's step 950 and Material's accent steps.
const STEPS = [50, 100, 200, 300, 400, 500, 600, 700, 800, 900];
// Deprecated duplicates of other scales. Reading one logs a warning.
const TAILWIND_ALIASES = ['lightBlue', 'warmGray', 'trueGray', 'coolGray', 'blueGray'];

/** Converts a key such as `blueGrey` to `Blue Gray`. */
function formatHueName(hueKey) {
  const words = hueKey[0].toUpperCase() + hueKey.slice(1).replace(/[A-Z]/g, ' $&');
  return words.replace('Grey', 'Gray');
}

function listScales(systemName, scalesByHue, excludedKeys = []) {
  const hueKeys = Object.keys(scalesByHue)
    .filter((hueKey) => !excludedKeys.includes(hueKey))
    .filter((hueKey) => STEPS.every((step) => scalesByHue[hueKey][step]));
  // Rotating the list to start at red moves Tailwind's five grays to the end.
  const redIndex = hueKeys.indexOf('red');

  return [...hueKeys.slice(redIndex), ...hueKeys.slice(0, redIndex)].map((hueKey) => ({
    key: `${systemName}/${hueKey}`,
    name: `${systemName} ${formatHueName(hueKey)}`,
    colors: STEPS.map((step) => scalesByHue[hueKey][step]),
    colorNames: STEPS.map((step) => `${formatHueName(hueKey)} ${step}`)
  }));
}

export function listInterfacePalettes() {
  return [
    ...listScales('Tailwind', tailwindColors, TAILWIND_ALIASES),
    ...listScales('Material', materialColors)
  ];
}
