import { useStore } from 'zustand';
import { useContainer } from './useContainer';

export function usePaletteStore(selector) {
  return useStore(useContainer().paletteStore, selector);
}

export function useSettingsStore(selector) {
  return useStore(useContainer().settingsStore, selector);
}

export function useBrowseStore(selector) {
  return useStore(useContainer().browseStore, selector);
}

export function useCanvasStore(selector) {
  return useStore(useContainer().canvasStore, selector);
}

export function useSyncStore(selector) {
  return useStore(useContainer().syncStore, selector);
}
