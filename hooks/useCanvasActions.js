import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { LAYOUTS } from '../constants/palette';
import { ROUTES } from '../constants/routes';
import { wrapAround } from '../libs/math';
import { getPaletteIdAtOffset } from '../stores/canvasStore';
import { useAppNavigation } from './useAppNavigation';
import { useContainer } from './useContainer';
import { useUpdateSettings } from './useUpdateSettings';

/** Returns what the canvas gestures do. The functions are stable, so paging keeps its gesture. */
export function useCanvasActions() {
  const { t } = useTranslation();
  const { canvasStore, paletteStore, settingsStore } = useContainer();
  const { openScreen } = useAppNavigation();
  const updateSettings = useUpdateSettings();

  return useMemo(() => {
    const getCurrentPalette = () =>
      paletteStore.getState().palettesById.get(getPaletteIdAtOffset(canvasStore.getState(), 0));
    return {
      movePage(offset) {
        canvasStore.getState().movePage(offset);
        AccessibilityInfo.announceForAccessibility(getCurrentPalette().name);
      },
      cycleLayout(offset) {
        const index = LAYOUTS.indexOf(settingsStore.getState().defaultLayout);
        const defaultLayout = LAYOUTS[wrapAround(index + offset, LAYOUTS.length)];
        updateSettings({ defaultLayout });
        AccessibilityInfo.announceForAccessibility(t(`common.layouts.${defaultLayout}`));
      },
      openEditor() {
        impactAsync(ImpactFeedbackStyle.Medium);
        openScreen(ROUTES.editor, { palette: getCurrentPalette() });
      }
    };
  }, [canvasStore, paletteStore, settingsStore, openScreen, updateSettings, t]);
}
