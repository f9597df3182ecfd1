import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import CameraCapture from '../components/photo/CameraCapture';
import CameraFallback from '../components/photo/CameraFallback';
import LibraryDeniedSheet from '../components/photo/LibraryDeniedSheet';
import { ROUTES } from '../constants/routes';
import { showErrorToast } from '../hooks/toast';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { usePhotoLibrary } from '../hooks/usePhotoLibrary';

export default function CameraScreen() {
  const { t } = useTranslation();
  const { openScreen, goBack } = useAppNavigation();
  const access = useCameraAccess();
  const [hasFailed, setHasFailed] = useState(false);
  const openPhoto = (photoUri) => openScreen(ROUTES.create, { mode: 'photo', photoUri });
  const library = usePhotoLibrary(openPhoto);

  async function openSettings() {
    try {
      await Linking.openSettings();
    } catch {
      showErrorToast(t('photo.camera.settingsFailed'));
    }
  }

  const actions = { onOpenLibrary: library.pickPhoto, onClose: goBack };
  const isDenied = access === 'denied';
  return (
    <>
      {isDenied && (
        <CameraFallback
          reason="denied"
          secondaryAction={{ title: t('photo.camera.openSettings'), onPress: openSettings }}
          {...actions}
        />
      )}
      {!isDenied && hasFailed && (
        <CameraFallback
          reason="unavailable"
          secondaryAction={{ title: t('common.retry'), onPress: () => setHasFailed(false) }}
          {...actions}
        />
      )}
      {!isDenied && !hasFailed && (
        <CameraCapture
          hasAccess={access === 'granted'}
          onCapture={openPhoto}
          onError={() => setHasFailed(true)}
          {...actions}
        />
      )}
      <LibraryDeniedSheet library={library} />
    </>
  );
}
