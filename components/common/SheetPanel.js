import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withSpring
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { DURATIONS_MS, RADIUS, SHADOWS, SIZES, SPACING, SPRING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import { usePane } from '../../hooks/useWindowLayout';
import Text from './Text';
import Touchable from './Touchable';

const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 800;
const SHEET_PADDING = 20;

/** The surface of a Sheet. `progress` runs from 0 (closed) to 1 (open). It drags by its header. */
export default function SheetPanel({
  progress,
  title,
  subtitle,
  footer,
  onClose,
  onHeightChange,
  children
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const height = useSharedValue(usePane().height);
  const dragOffset = useSharedValue(0);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(SPACING.sm)
    .onUpdate((event) => dragOffset.set(Math.max(event.translationY, 0)))
    .onEnd((event) => {
      const isDismissed =
        event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY;
      if (isDismissed) scheduleOnRN(onClose);
      dragOffset.set(withDelay(isDismissed ? DURATIONS_MS.sheet : 0, withSpring(0, SPRING)));
    });

  const animatedStyle = useAnimatedStyle(() => {
    const slideOffset = isMotionReduced ? 0 : (1 - progress.get()) * height.get();
    return {
      opacity: isMotionReduced ? progress.get() : 1,
      transform: [{ translateY: slideOffset + dragOffset.get() }]
    };
  });

  function handleLayout({ nativeEvent }) {
    height.set(nativeEvent.layout.height);
    onHeightChange?.(nativeEvent.layout.height);
  }

  const surfaceStyle = {
    marginTop: insets.top + SPACING.sm,
    paddingBottom: Math.max(insets.bottom, SPACING.lg),
    backgroundColor: colors.surface
  };
  return (
    <Animated.View onLayout={handleLayout} style={[styles.panel, surfaceStyle, animatedStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <Touchable
            label={t('common.close')}
            hitSlop={SPACING.md}
            onPress={onClose}
            style={styles.handleTarget}
          >
            <View style={[styles.handle, { backgroundColor: colors.switchTrack }]} />
          </Touchable>
          {title && (
            <View style={styles.titles}>
              <Text role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="small" color="textSecondary" numberOfLines={2}>
                  {subtitle}
                </Text>
              )}
            </View>
          )}
        </View>
      </GestureDetector>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: SHADOWS.floating
  },
  handleTarget: {
    alignSelf: 'center',
    height: 28,
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.sm
  },
  handle: { width: 36, height: 5, borderRadius: RADIUS.capsule },
  titles: { paddingHorizontal: SHEET_PADDING, paddingBottom: SPACING.md },
  scrollView: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SHEET_PADDING },
  footer: { gap: SPACING.sm, paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.lg }
});
