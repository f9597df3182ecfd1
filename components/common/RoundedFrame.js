import { StyleSheet, View } from 'react-native';
import { RADIUS } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** Clips its children to rounded corners. An inner hairline keeps the edge of a page-colored child. */
export default function RoundedFrame({ radius = RADIUS.strip, style, children, ...props }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { borderRadius: radius }, style]} {...props}>
      {children}
      <View style={[styles.hairline, { borderRadius: radius, borderColor: colors.border }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  hairline: { position: 'absolute', inset: 0, borderWidth: 1, pointerEvents: 'none' }
});
