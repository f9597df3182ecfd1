import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { usePane } from '../../hooks/useWindowLayout';
import FanIllustration from '../common/FanIllustration';
import Text from '../common/Text';

// In a shorter pane, the field and its button need the space above the keyboard.
const MIN_ILLUSTRATED_PANE_HEIGHT = 800;

export default function StepIntro({ title, message }) {
  const hasIllustration = usePane().height >= MIN_ILLUSTRATED_PANE_HEIGHT;
  return (
    <View style={styles.intro}>
      {hasIllustration && <FanIllustration hexes={FIXED_COLORS.brandFan} size={56} />}
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      <Text variant="small" color="textSecondary" style={styles.text}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: SPACING.sm },
  text: { alignSelf: 'stretch', textAlign: 'center' }
});
