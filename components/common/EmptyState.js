import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import Button from './Button';
import FanIllustration from './FanIllustration';
import Text from './Text';

/** `action` holds Button props. `children` follow the button. */
export default function EmptyState({ title, message, action, style, children }) {
  const { isShort, isLandscape } = usePaneShape();
  const gapStyle = { gap: isShort ? SPACING.md : SPACING.xl };
  return (
    <View style={[styles.container, gapStyle, isLandscape && styles.landscape, style]}>
      <FanIllustration size={isShort && !isLandscape ? 52 : 88} />
      <View style={[styles.body, gapStyle]}>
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
        <View style={[styles.actions, isLandscape && styles.landscapeActions]}>
          {action && <Button style={styles.button} {...action} />}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.sm },
  landscape: { flexDirection: 'row', gap: SPACING.xxl },
  body: { flexShrink: 1, alignItems: 'center', maxWidth: '100%' },
  texts: { gap: SPACING.sm, maxWidth: 360 },
  text: { textAlign: 'center' },
  actions: { gap: SPACING.sm },
  landscapeActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  button: { minWidth: 140 }
});
