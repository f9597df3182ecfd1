import { StyleSheet, View } from 'react-native';
import { FIXED_COLORS, SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import FanIllustration from '../common/FanIllustration';
import Text from '../common/Text';

/** It shrinks with the pane, so that the field below it stays above the keyboard. */
export default function StepIntro({ title, message }) {
  const { isShort, isLandscape } = usePaneShape();
  return (
    <View style={styles.intro}>
      {!isShort && <FanIllustration hexes={FIXED_COLORS.brandFan} size={56} />}
      {!isLandscape && (
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
      )}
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
