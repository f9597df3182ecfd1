import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

export const FRAME_ROW_PADDING = { left: SPACING.lg, right: SPACING.xs };

/** Clips color rows to a rounded rectangle with an inner hairline. */
export default function PreviewFrame({ style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, style]} {...props}>
      {children}
      <View style={[styles.hairline, { borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.strip },
  hairline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderRadius: RADIUS.strip,
    pointerEvents: 'none'
  }
});
