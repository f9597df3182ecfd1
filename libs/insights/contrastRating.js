// WCAG 2.2 success criteria 1.4.3 (level AA) and 1.4.6 (level AAA).
import { getContrastRatio } from '../color/contrast';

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
