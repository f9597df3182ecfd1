import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync
} from 'expo-image-picker';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showErrorToast } from './toast';
import { useIsAppActive } from './useIsAppActive';

// At quality 1 the picker copies the original file, with its transparency and color profile.
const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 1 };

/**
 * `pickPhoto()` opens the system picker and passes the chosen file's URI to `onPick`. The first
 * denial of photo access sets `isDenied` instead. Later calls open the picker regardless, because it
 * runs outside the app and needs no permission to return one photo.
 */
export function usePhotoLibrary(onPick) {
  const { t } = useTranslation();
  const isAppActive = useIsAppActive();
  const [isDenied, setIsDenied] = useState(false);
  const wasDeniedRef = useRef(false);
  const isPickingRef = useRef(false);

  useEffect(() => {
    if (!isAppActive || !wasDeniedRef.current) return;
    getMediaLibraryPermissionsAsync()
      .then(({ granted }) => granted && setIsDenied(false))
      .catch(console.warn);
  }, [isAppActive]);

  async function openPicker() {
    if (!wasDeniedRef.current && !(await requestMediaLibraryPermissionsAsync()).granted) {
      wasDeniedRef.current = true;
      setIsDenied(true);
      return;
    }
    setIsDenied(false);
    const { canceled, assets } = await launchImageLibraryAsync(PICKER_OPTIONS);
    if (!canceled) onPick(assets[0].uri);
  }

  async function pickPhoto() {
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      await openPicker();
    } catch {
      showErrorToast(t('photo.errors.unreadable'));
    } finally {
      isPickingRef.current = false;
    }
  }

  return { isDenied, pickPhoto, dismissDenial: () => setIsDenied(false) };
}
