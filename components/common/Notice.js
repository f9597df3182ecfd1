import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Button from './Button';
import Icon from './Icon';
import Text from './Text';

const TONES = {
  info: { icon: 'information-circle', color: 'textSecondary', background: 'controlBackground' },
  success: { icon: 'checkmark-circle', color: 'success', background: 'successSoft' },
  warning: { icon: 'warning', color: 'warning', background: 'warningSoft' },
  error: { icon: 'alert-circle', color: 'danger', background: 'accentSoft' }
};

/** An inline message. An error is announced to screen readers. `action` holds Button props. */
export default function Notice({ message, tone = 'info', action, style }) {
  const { colors } = useTheme();
  const { icon, color, background } = TONES[tone];
  const isError = tone === 'error';

  useEffect(() => {
    if (isError) AccessibilityInfo.announceForAccessibility(message);
  }, [isError, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={20} color={color} />
      <Text role={isError ? 'alert' : undefined} variant="small" style={styles.message}>
        {message}
      </Text>
      {action && <Button isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.tile
  },
  message: { flex: 1 }
});
