import { getPaletteIdAtOffset } from '../stores/canvasStore';
import { useCanvasStore, usePaletteStore } from './useStores';

/** Returns undefined for an unknown or deleted `id`. */
export function usePalette(id) {
  return usePaletteStore((state) => state.palettesById.get(id));
}

/** Returns the palette `offset` pages from the one on the canvas. */
export function useCanvasPalette(offset = 0) {
  return usePalette(useCanvasStore((state) => getPaletteIdAtOffset(state, offset)));
}
