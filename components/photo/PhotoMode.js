import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDraftGuard } from '../../hooks/useDraftGuard';
import { usePagePadding } from '../../hooks/usePagePadding';
import { usePhotoDraft } from '../../hooks/usePhotoDraft';
import { usePhotoLibrary } from '../../hooks/usePhotoLibrary';
import { useTabBarInset } from '../../hooks/useTabBarInset';
import SavePaletteSheet from '../editor/SavePaletteSheet';
import LibraryDeniedSheet from './LibraryDeniedSheet';
import PhotoEditor from './PhotoEditor';
import PhotoLoading from './PhotoLoading';
import PhotoPrompt from './PhotoPrompt';

/** `request` holds the Create route's params: `photoUri` loads a file, `paletteId` a saved palette. */
export default function PhotoMode({ request }) {
  const { openScreen } = useAppNavigation();
  const pagePadding = usePagePadding();
  const paddingBottom = useTabBarInset();
  const { draft, errorCode, reopenedPalette, isLoading, loadPhoto, updateSamples, saveDraft } =
    usePhotoDraft(request);
  const library = usePhotoLibrary(loadPhoto);
  const [isSaveSheetVisible, setIsSaveSheetVisible] = useState(false);
  useDraftGuard(draft?.hasChanges ?? false);

  const sourceActions = {
    onOpenLibrary: library.pickPhoto,
    onOpenCamera: () => openScreen(ROUTES.camera)
  };
  return (
    <View style={[styles.mode, pagePadding, { paddingBottom }]}>
      {isLoading && <PhotoLoading />}
      {!isLoading && !draft && <PhotoPrompt errorCode={errorCode} {...sourceActions} />}
      {!isLoading && draft && (
        <PhotoEditor
          draft={draft}
          onUpdateSamples={updateSamples}
          onSave={() => setIsSaveSheetVisible(true)}
          {...sourceActions}
        />
      )}
      <LibraryDeniedSheet library={library} />
      <SavePaletteSheet
        isVisible={isSaveSheetVisible}
        initialName={reopenedPalette?.name}
        colors={draft?.samples ?? []}
        onSave={saveDraft}
        onClose={() => setIsSaveSheetVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  mode: { flex: 1, paddingTop: SPACING.xs }
});
