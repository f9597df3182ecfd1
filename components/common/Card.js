import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** `isList` reduces the padding, for ListRow children, which have their own. */
export default function Card({ isList = false, style, ...props }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, isList && styles.list, { backgroundColor: colors.surface }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  list: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs }
});
