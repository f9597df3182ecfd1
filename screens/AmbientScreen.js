import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import PaletteCanvas from '../components/canvas/PaletteCanvas';
import CrossFade from '../components/common/CrossFade';
import TapGuard from '../components/common/TapGuard';
import { useAmbientCycle } from '../hooks/useAmbientCycle';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCanvasPalette } from '../hooks/usePalette';
import { useSettingsStore } from '../hooks/useStores';
import { useWindowLayout } from '../hooks/useWindowLayout';

const FADE_DURATION_MS = 1200;

export default function AmbientScreen() {
  const { t } = useTranslation();
  const { goBack } = useAppNavigation();
  const { fullPane, windowInsets } = useWindowLayout();
  const palette = useCanvasPalette();
  const layout = useSettingsStore((state) => state.defaultLayout);
  useAmbientCycle();

  return (
    <Pressable
      role="button"
      aria-label={t('canvas.exitAmbient', { name: palette.name })}
      onPress={goBack}
      style={styles.screen}
    >
      <StatusBar hidden />
      <CrossFade
        value={palette}
        duration={FADE_DURATION_MS}
        renderValue={(value) => (
          <PaletteCanvas
            palette={value}
            layout={layout}
            width={fullPane.width}
            height={fullPane.height}
            insets={windowInsets}
          />
        )}
      />
      <TapGuard />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 }
});
