import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, ScrollView, StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePaneShape } from '../../hooks/usePaneShape';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';

/** Photo mode without a photo. With an `errorCode`, it says why the last one did not open. */
export default function PhotoPrompt({ errorCode, onOpenLibrary, onOpenCamera }) {
  const { t } = useTranslation();
  const { isLandscape } = usePaneShape();
  const title = t(errorCode ? `photo.errorTitles.${errorCode}` : 'photo.empty.title');
  const message = t(errorCode ? `photo.errors.${errorCode}` : 'photo.empty.message');

  useEffect(() => {
    if (errorCode) AccessibilityInfo.announceForAccessibility(message);
  }, [errorCode, message]);

  return (
    <View style={[styles.prompt, isLandscape && styles.landscapePrompt]}>
      <Card style={styles.card}>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <EmptyState title={title} message={message} />
        </ScrollView>
      </Card>
      <View style={[styles.buttons, isLandscape && styles.landscapeButtons]}>
        <Button
          icon="images-outline"
          title={t('photo.chooseFromLibrary')}
          onPress={onOpenLibrary}
        />
        <Button
          variant="secondary"
          icon="camera-outline"
          title={t('photo.openCamera')}
          onPress={onOpenCamera}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { flex: 1, gap: SPACING.md },
  landscapePrompt: { flexDirection: 'row' },
  card: { flex: 1.8, padding: 0 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  buttons: { gap: SPACING.sm },
  landscapeButtons: { flex: 1, justifyContent: 'center' }
});
