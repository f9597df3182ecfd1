import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { FIXED_COLORS, PAGE_MARGIN, SHADOWS, SIZES, SPACING } from '../../constants/theme';
import { useBarInsets } from '../../hooks/useBarInsets';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import ColorDot from './ColorDot';
import FadeIn from './FadeIn';
import Icon from './Icon';
import Pane from './Pane';
import Text from './Text';
import Touchable from './Touchable';

function Toast({ message: { message, swatch, action, isError } }) {
  const { contentInsets } = useBarInsets();

  function handleAction() {
    hideMessage();
    action.onPress();
  }

  return (
    <View style={[styles.container, { paddingBottom: contentInsets.bottom + SPACING.md }]}>
      <FadeIn key={message} style={[styles.toast, !action && styles.passive]}>
        {swatch && <ColorDot hex={swatch} style={styles.swatch} />}
        {isError && <Icon name="alert-circle" size={20} color={FIXED_COLORS.toastAction} />}
        <Text variant="smallLabel" color={FIXED_COLORS.onToast} style={styles.message}>
          {message}
        </Text>
        {action && (
          <Touchable label={action.label} onPress={handleAction} style={styles.action}>
            <Text variant="smallHeadline" color={FIXED_COLORS.toastAction}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </FadeIn>
    </View>
  );
}

export default function ToastHost() {
  const { canvasPane } = useWindowLayout();
  // The library's own animation drops a message that arrives while the previous one is hiding.
  return (
    <Pane rect={canvasPane}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={styles.fill}>
          <FlashMessage position="bottom" animated={false} MessageComponent={Toast} />
        </View>
      </KeyboardAvoidingView>
    </Pane>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, pointerEvents: 'box-none' },
  container: { alignItems: 'center', paddingHorizontal: PAGE_MARGIN, pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: FIXED_COLORS.toastBorder,
    borderRadius: SPACING.xl,
    backgroundColor: FIXED_COLORS.toast,
    boxShadow: SHADOWS.floating
  },
  passive: { pointerEvents: 'none' },
  swatch: { borderWidth: 2, borderColor: FIXED_COLORS.onToast },
  message: { flexShrink: 1, paddingVertical: 10 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget
  }
});
