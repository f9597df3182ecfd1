import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import ColorDot from './ColorDot';
import Icon from './Icon';
import Text from './Text';
import Touchable from './Touchable';

export default function Chip({
  title,
  label = title,
  swatch,
  trailingIcon,
  isSelected = false,
  ...props
}) {
  const { colors } = useTheme();
  const foreground = isSelected ? 'background' : 'text';
  return (
    <Touchable label={label} aria-selected={isSelected} style={styles.target} {...props}>
      <View style={[styles.chip, { backgroundColor: isSelected ? colors.text : colors.surface }]}>
        {swatch && (
          <ColorDot hex={swatch} style={isSelected && { borderColor: colors.background }} />
        )}
        <Text variant="smallLabel" color={foreground}>
          {title}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={15} color={foreground} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minWidth: SIZES.touchTarget, paddingVertical: SPACING.xs },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: SIZES.touchTarget - SPACING.sm,
    paddingHorizontal: 14,
    borderRadius: RADIUS.capsule
  }
});
