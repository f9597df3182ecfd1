import { useAppNavigation } from './useAppNavigation';
import { useCanvasStore } from './useStores';
import { useWindowLayout } from './useWindowLayout';

/**
 * Returns `leaveEditor(savedPalette)` for an editor that opened with `palette`. An update returns
 * to the screen that opened the editor. A new palette goes on the canvas.
 */
export function useLeaveEditor(palette) {
  const { goBack, openPalette } = useAppNavigation();
  const { isSplit } = useWindowLayout();
  const selectPalette = useCanvasStore((state) => state.selectPalette);

  return function leaveEditor(savedPalette) {
    if (savedPalette.id === palette.id) {
      goBack();
    } else if (isSplit && palette.kind === 'curated') {
      // The screen beside the canvas stays open, since it can hold a draft.
      selectPalette(savedPalette.id);
      goBack();
    } else {
      openPalette(savedPalette.id);
    }
  };
}
