import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/theme';
import { usePagePadding } from '../../hooks/usePagePadding';
import { useTheme } from '../../hooks/useTheme';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import CanvasStatusBar from '../canvas/CanvasStatusBar';
import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import Pane from '../common/Pane';

/** Replaces the camera. `reason` is 'denied' or 'unavailable'; `secondaryAction` is Button props. */
export default function CameraFallback({ reason, secondaryAction, onOpenLibrary, onClose }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { hasHinge, fullPane, listPane } = useWindowLayout();
  const { top, bottom } = useSafeAreaInsets();
  const pagePadding = usePagePadding();
  const libraryAction = {
    icon: 'images-outline',
    title: t('photo.chooseFromLibrary'),
    onPress: onOpenLibrary
  };

  return (
    <View style={[styles.page, { backgroundColor: colors.background }]}>
      <CanvasStatusBar hex={null} />
      <Pane rect={hasHinge ? listPane : fullPane} style={{ paddingTop: top }}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, pagePadding, { paddingBottom: bottom }]}
        >
          <IconButton
            icon="close"
            label={t('photo.camera.close')}
            background="controlBackground"
            onPress={onClose}
            style={styles.closeButton}
          />
          <EmptyState
            title={t(`photo.camera.${reason}.title`)}
            message={t(`photo.camera.${reason}.message`)}
            action={libraryAction}
          >
            <Button variant="secondary" {...secondaryAction} />
          </EmptyState>
        </ScrollView>
      </Pane>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { flexGrow: 1 },
  closeButton: { alignSelf: 'flex-start', marginTop: SPACING.lg }
});
