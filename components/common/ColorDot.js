import { View } from 'react-native';
import { useTheme } from '../../hooks/useTheme';

export default function ColorDot({ hex, size = 18, style }) {
  const { colors } = useTheme();
  const dotStyle = {
    width: size,
    height: size,
    borderRadius: size / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: hex
  };
  return <View style={[dotStyle, style]} />;
}
