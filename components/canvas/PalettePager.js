import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useCanvasActions } from '../../hooks/useCanvasActions';
import { usePagerGesture } from '../../hooks/usePagerGesture';
import { useCanvasPalette } from '../../hooks/usePalette';
import { useCanvasStore, useSettingsStore } from '../../hooks/useStores';
import { useSwatchActions } from '../../hooks/useSwatchActions';
import { usePane } from '../../hooks/useWindowLayout';
import CrossFade from '../common/CrossFade';
import TapGuard from '../common/TapGuard';
import PaletteCanvas from './PaletteCanvas';

// Both neighbors are mounted, so a swipe reveals a page that is already drawn.
const PAGE_OFFSETS = [-1, 0, 1];

function Page({ pageNumber, offset, position, ...canvasProps }) {
  const { width, height } = usePane();
  const palette = useCanvasPalette(offset);
  const layout = useSettingsStore((state) => state.defaultLayout);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (pageNumber - position.get()) * height }]
  }));

  return (
    <Animated.View aria-hidden={offset !== 0} style={[StyleSheet.absoluteFill, animatedStyle]}>
      <CrossFade
        value={layout}
        renderValue={(value) => (
          <PaletteCanvas
            palette={palette}
            layout={value}
            width={width}
            height={height}
            {...canvasProps}
          />
        )}
      />
    </Animated.View>
  );
}

export default function PalettePager({ insets }) {
  const pageHeight = usePane().height;
  const pageNumber = useCanvasStore((state) => state.pageNumber);
  const canvasActions = useCanvasActions();
  const swatchActions = useSwatchActions(canvasActions);
  const { gesture, position } = usePagerGesture({ pageNumber, pageHeight, ...canvasActions });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.pager}>
        {PAGE_OFFSETS.map((offset) => (
          <Page
            key={pageNumber + offset}
            pageNumber={pageNumber + offset}
            offset={offset}
            position={position}
            insets={insets}
            swatchActions={swatchActions}
          />
        ))}
        <TapGuard />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' }
});
