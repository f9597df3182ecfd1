import { useCallback, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { useAppNavigation } from './useAppNavigation';
import { useCanvasStore } from './useStores';
import { useWindowLayout } from './useWindowLayout';

/**
 * Returns a function that shows one of `palettes` on the canvas, which then pages through them.
 * The function is stable when `palettes` changes, so memoized cards do not re-render.
 */
export function useOpenFromList(palettes) {
  const { openCanvas } = useAppNavigation();
  const { isSplit } = useWindowLayout();
  const selectPalette = useCanvasStore((state) => state.selectPalette);
  const palettesRef = useRef(palettes);

  useEffect(() => {
    palettesRef.current = palettes;
  }, [palettes]);

  return useCallback(
    (palette) => {
      Keyboard.dismiss();
      selectPalette(palette.id, palettesRef.current);
      if (!isSplit) openCanvas();
    },
    [selectPalette, isSplit, openCanvas]
  );
}
