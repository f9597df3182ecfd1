import { Text } from 'react-native';
import { LINE_SPACING } from '../../libs/formats/fitText';

/** Text in an exported image, which follows neither the theme nor the system's text size. */
export default function ImageText({ fontFamily, fontSize, color, style, ...props }) {
  const fontStyle = { fontFamily, fontSize, lineHeight: fontSize * LINE_SPACING, color };
  return <Text allowFontScaling={false} style={[fontStyle, style]} {...props} />;
}
