import { useEffect } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming
} from 'react-native-reanimated';
import { DURATIONS_MS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Pane from './Pane';
import SheetPanel from './SheetPanel';

// SheetPanel replaces the slide by a fade under Reduce Motion, so the timing always runs.
const TIMING = {
  duration: DURATIONS_MS.sheet,
  easing: Easing.out(Easing.cubic),
  reduceMotion: ReduceMotion.Never
};

/** The modal layer of a Sheet: the backdrop over the window, and the panel above the keyboard. */
export default function SheetOverlay({
  pane,
  isVisible,
  hasBackdrop = true,
  backdropTop = 0,
  title,
  label = title,
  onClose,
  ...panelProps
}) {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    progress.set(withTiming(isVisible ? 1 : 0, TIMING));
  }, [isVisible, progress]);

  function handleBackdropPress() {
    // The second tap of a double tap on the opening button arrives while the sheet is opening.
    if (progress.get() === 1) onClose();
  }

  return (
    <View
      role="dialog"
      aria-label={label}
      aria-modal={isVisible}
      aria-hidden={!isVisible}
      onAccessibilityEscape={onClose}
      // A closing sheet absorbs touches, so the second tap of a double tap does nothing.
      style={[StyleSheet.absoluteFill, isVisible ? styles.open : styles.closing]}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={handleBackdropPress}
        style={[StyleSheet.absoluteFill, { top: backdropTop }]}
      >
        {hasBackdrop && (
          <Animated.View
            style={[styles.fill, { backgroundColor: colors.backdrop }, backdropStyle]}
          />
        )}
      </Pressable>
      <Pane rect={pane}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={pane.y}
          style={styles.panelContainer}
        >
          <SheetPanel progress={progress} title={title} onClose={onClose} {...panelProps} />
        </KeyboardAvoidingView>
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  open: { pointerEvents: 'box-none' },
  closing: { pointerEvents: 'box-only' },
  panelContainer: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' }
});
