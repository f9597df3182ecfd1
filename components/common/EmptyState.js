import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePane } from '../../hooks/useWindowLayout';
import Button from './Button';
import FanIllustration from './FanIllustration';
import Text from './Text';

const MIN_REGULAR_PANE_HEIGHT = 640;

/** `action` holds Button props. `children` follow the button. */
export default function EmptyState({ title, message, action, style, children }) {
  const isCompact = usePane().height < MIN_REGULAR_PANE_HEIGHT;
  return (
    <View style={[styles.container, !isCompact && styles.regular, style]}>
      <FanIllustration size={isCompact ? 52 : 88} />
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.text}>
          {title}
        </Text>
        {message && (
          <Text variant="small" color="textSecondary" style={styles.text}>
            {message}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.sm
  },
  regular: { gap: SPACING.xl },
  texts: { gap: SPACING.sm, maxWidth: 360 },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.sm, minWidth: 140 }
});
