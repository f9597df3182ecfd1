import { useState } from 'react';
import { ROUTES } from '../constants/routes';
import { useAppNavigation } from './useAppNavigation';
import { useContainer } from './useContainer';

/** A single color needs no review, unless there is a notice to show about it. */
function isOneExactColor(groups = []) {
  if (groups.length !== 1) return false;
  const [{ colors, skippedValues }] = groups;
  return colors.length === 1 && !colors[0].isApproximate && !skippedValues;
}

/** Returns `{ pasteColors, openFile, isReading }`. Each action opens the screen for its result. */
export function useImport() {
  const { importer } = useContainer();
  const { openScreen } = useAppNavigation();
  const [isReading, setIsReading] = useState(false);

  async function showResult(readSource) {
    setIsReading(true);
    const result = await readSource();
    setIsReading(false);
    if (!result) return;
    if (isOneExactColor(result.groups)) {
      openScreen(ROUTES.editor, { palette: { ...result.groups[0], kind: 'manual' } });
    } else {
      openScreen(ROUTES.importReview, result);
    }
  }

  return {
    pasteColors: () => showResult(importer.readClipboard),
    openFile: () => showResult(importer.readPickedFile),
    isReading
  };
}
