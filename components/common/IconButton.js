import { StyleSheet } from 'react-native';
import { RADIUS, SIZES } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';
import Icon from './Icon';
import Touchable from './Touchable';

/** `label` is required, since there is no text. `background` is a theme token name. */
export default function IconButton({ icon, size, color, background, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.button, { backgroundColor: colors[background] }, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: SIZES.touchTarget,
    minHeight: SIZES.touchTarget,
    borderRadius: RADIUS.capsule
  }
});
