import { StyleSheet, View } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** A capsule of icon buttons, as tall as a Button. */
export default function ToolGroup({ children }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.group, { backgroundColor: colors.controlBackground }]}>{children}</View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: (SIZES.button - SIZES.touchTarget) / 2,
    borderRadius: RADIUS.capsule
  }
});
