import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePane } from './useWindowLayout';

const MAX_NARROW_WIDTH = 374;
const MAX_SHORT_HEIGHT = 700;
const MAX_LANDSCAPE_HEIGHT = 500;

/** Classifies the enclosing pane. `isLandscape` means too short to stack colors above controls. */
export function usePaneShape() {
  const { width, height } = usePane();
  const insets = useSafeAreaInsets();
  return {
    isNarrow: width <= MAX_NARROW_WIDTH,
    isShort: height - insets.top - insets.bottom <= MAX_SHORT_HEIGHT,
    isLandscape: height <= MAX_LANDSCAPE_HEIGHT && width > height
  };
}
