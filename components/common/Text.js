import { Text as NativeText } from 'react-native';
import { TYPOGRAPHY } from '../../constants/theme';
import { useTheme } from '../../hooks/useTheme';

/** `variant` is a key of TYPOGRAPHY. `color` is a theme token name or a color value. */
export default function Text({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[TYPOGRAPHY[variant], { color: colors[color] ?? color }, style]}
      {...props}
    />
  );
}
