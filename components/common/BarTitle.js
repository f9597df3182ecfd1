import { StyleSheet } from 'react-native';
import { usePaneShape } from '../../hooks/usePaneShape';
import Text from './Text';

/** A palette's name in a FloatingBar. In a narrow pane it takes two smaller lines. */
export default function BarTitle({ style, children }) {
  const { isNarrow } = usePaneShape();
  return (
    <Text
      variant={isNarrow ? 'smallHeadline' : 'headline'}
      numberOfLines={isNarrow ? 2 : 1}
      maxFontSizeMultiplier={1.3}
      style={[styles.title, style]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 }
});
