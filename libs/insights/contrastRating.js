// WCAG 2.2 success criteria 1.4.3 (level AA) and 1.4.6 (level AAA).
import { getContrastRatio } from '../color/contrast';
import { listIndexPairs } from './listIndexPairs';

export const MIN_RATIOS = { aaLarge: 3, aa: 4.5, aaa: 7 };

/** Returns `{ ratio, level }`, where `level` is the strictest key of MIN_RATIOS met, or 'fail'. */
export function rateContrast(textHex, backgroundHex) {
  const ratio = getContrastRatio(textHex, backgroundHex);
  const level = ['aaa', 'aa', 'aaLarge'].find((key) => ratio >= MIN_RATIOS[key]) ?? 'fail';
  return { ratio, level };
}

/** Rounds down, because 4.499 shown as 4.5 would look like a pass. */
export function formatRatio(ratio, decimalCount = 1) {
  const scale = 10 ** decimalCount;
  return (Math.floor(ratio * scale) / scale).toFixed(decimalCount);
}

/** Counts each unordered pair once, since swapping text and background keeps the ratio. */
export function countPassingPairs(hexes) {
  const ratios = listIndexPairs(hexes.length).map(([first, second]) =>
    getContrastRatio(hexes[first], hexes[second])
  );
  return {
    passingCount: ratios.filter((ratio) => ratio >= MIN_RATIOS.aa).length,
    pairCount: ratios.length
  };
}
