import { getContrastRatio } from '../color/contrast';
import { MIN_RATIOS } from './contrastRating';
import { findPassingColor } from './findPassingColor';

/**
 * Returns the next `level` that a pair can reach, 'aa' or 'aaa', and its `fixes`: one that changes
 * the text and one that changes the background, as far as they exist.
 */
export function listContrastFixes(textHex, backgroundHex) {
  const ratio = getContrastRatio(textHex, backgroundHex);
  const level = ratio < MIN_RATIOS.aa ? 'aa' : 'aaa';
  if (ratio >= MIN_RATIOS.aaa) return { level, fixes: [] };

  const fixedText = findPassingColor(textHex, backgroundHex, MIN_RATIOS[level]);
  const fixedBackground = findPassingColor(backgroundHex, textHex, MIN_RATIOS[level]);
  const fixes = [
    { part: 'text', hex: fixedText, textHex: fixedText, backgroundHex },
    { part: 'background', hex: fixedBackground, textHex, backgroundHex: fixedBackground }
  ]
    .filter((fix) => fix.hex !== null)
    .map((fix) => ({ ...fix, ratio: getContrastRatio(fix.textHex, fix.backgroundHex) }));
  return { level, fixes };
}
