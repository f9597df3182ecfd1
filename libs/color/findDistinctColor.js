import { convertHexToOklab, getDeltaE } from './oklab';
import { convertOklchToHex } from './oklch';

const TARGET_DELTA_E = 9;
const LIGHTNESS_CANDIDATES = Array.from({ length: 39 }, (_, index) => 0.2 + index * 0.02);

/**
 * Returns the hex of `oklch`, with the smallest change of lightness that puts it TARGET_DELTA_E
 * from each of `otherHexes`. If no lightness does, returns the most distant candidate.
 */
export function findDistinctColor(oklch, otherHexes) {
  const otherColors = otherHexes.map(convertHexToOklab);
  const candidates = [oklch.l, ...LIGHTNESS_CANDIDATES].sort(
    (first, second) => Math.abs(first - oklch.l) - Math.abs(second - oklch.l)
  );

  let best = { hex: null, deltaE: -1 };
  for (const l of candidates) {
    const hex = convertOklchToHex({ ...oklch, l });
    const color = convertHexToOklab(hex);
    const deltaE = Math.min(...otherColors.map((other) => getDeltaE(color, other)));
    if (deltaE >= TARGET_DELTA_E) return hex;
    if (deltaE > best.deltaE) best = { hex, deltaE };
  }
  return best.hex;
}
