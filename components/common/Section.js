import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import Text from './Text';

export default function Section({ title, footnote, style, children }) {
  return (
    <View style={[styles.section, style]}>
      <Text role="heading" variant="section" color="textSecondary" style={styles.caption}>
        {title}
      </Text>
      {children}
      {footnote && (
        <Text variant="caption" color="textSecondary" style={styles.caption}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.sm },
  caption: { paddingHorizontal: SPACING.xs }
});
