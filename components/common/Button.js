import { ActivityIndicator, StyleSheet } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'controlBackground', foreground: 'text' },
  destructive: { background: 'controlBackground', foreground: 'danger' },
  plain: { background: null, foreground: 'text' }
};

/** While `isBusy`, it shows a spinner and ignores presses. */
export default function Button({
  title,
  label = title,
  icon,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background] },
        style
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={foreground} />}
      <Text variant="headline" color={foreground} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.capsule
  },
  compact: { minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.lg },
  title: { flexShrink: 1, textAlign: 'center' }
});
