import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Text from './Text';
import Touchable from './Touchable';

/**
 * A row for a Card or a Sheet. It starts with `icon` or the element `leading`, and ends with
 * `trailingIcon` or the element `trailing`. Without `onPress` it is static text.
 */
export default function ListRow({
  title,
  label = title,
  subtitle,
  color = 'text',
  icon,
  leading,
  badge,
  trailingIcon,
  trailing,
  onPress,
  style,
  ...props
}) {
  const content = (
    <>
      {icon ? <IconTile icon={icon} color={color} /> : leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="label" color={color} style={styles.title}>
            {title}
          </Text>
          {badge}
        </View>
        {subtitle && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {trailingIcon ? <Icon name={trailingIcon} size={18} color="textSecondary" /> : trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable
      label={label}
      accessibilityHint={subtitle}
      onPress={onPress}
      style={[styles.row, style]}
      {...props}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: SPACING.sm
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 }
});
