import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PhotoError } from '../libs/photo/PhotoError';
import { convertSamplesToDraft } from '../libs/photo/samples';
import { showErrorToast, showToast } from './toast';
import { useContainer } from './useContainer';
import { usePalette } from './usePalette';

function isPhotoRequest(request) {
  return Boolean(request?.photoUri || request?.paletteId);
}

/**
 * The state of Photo mode. `request` holds the Create route's params. `draft` is null or
 * `{ photo, samples, source, hasChanges }`, where `source` is the palette that was reopened.
 */
export function usePhotoDraft(request) {
  const { t } = useTranslation();
  const { photos, paletteStore } = useContainer();
  const [draft, setDraft] = useState(null);
  const [errorCode, setErrorCode] = useState(null);
  const [pendingRequest, setPendingRequest] = useState(isPhotoRequest(request) ? request : null);
  const storedPalette = usePalette(draft?.source?.id);
  // When the source has been edited since, the draft saves as a new palette and reverts nothing.
  const reopenedPalette =
    storedPalette?.updatedAt === draft?.source?.updatedAt ? storedPalette : undefined;

  const [handledRequest, setHandledRequest] = useState(request);
  if (request !== handledRequest) {
    setHandledRequest(request);
    if (isPhotoRequest(request)) setPendingRequest(request);
  }

  const loadDraft = useEffectEvent(async ({ photoUri, paletteId }) => {
    if (photoUri) return { ...(await photos.openPhoto(photoUri)), hasChanges: true };
    const palette = paletteStore.getState().palettesById.get(paletteId);
    return { ...(await photos.reopenPalette(palette)), source: palette, hasChanges: false };
  });

  const replaceDraft = useEffectEvent((loadedDraft) => {
    setDraft(loadedDraft);
    // A palette is reopened from another screen, where the user cannot see the unsaved draft.
    if (loadedDraft.source && draft?.hasChanges) {
      const action = { label: t('common.undo'), onPress: () => setDraft(draft) };
      showToast({ message: t('photo.draftReplaced'), action });
    }
  });

  // A photo that fails to load leaves an open draft in place.
  const reportLoadError = useEffectEvent((error) => {
    const code = error instanceof PhotoError ? error.code : 'unreadable';
    if (draft) showErrorToast(t(`photo.errors.${code}`));
    else setErrorCode(code);
  });

  useEffect(() => {
    if (!pendingRequest) return undefined;
    let isCurrent = true;
    loadDraft(pendingRequest)
      .then((loadedDraft) => isCurrent && replaceDraft(loadedDraft))
      .catch((error) => isCurrent && reportLoadError(error))
      .finally(() => isCurrent && setPendingRequest(null));
    return () => {
      isCurrent = false;
    };
  }, [pendingRequest]);

  /** `update(photo, samples)` returns the new samples. */
  const updateSamples = useCallback((update) => {
    setDraft((current) => ({
      ...current,
      samples: update(current.photo, current.samples),
      hasChanges: true
    }));
  }, []);

  async function saveDraft(name) {
    await photos.storePhoto(draft.photo);
    const palette = await paletteStore.getState().savePalette({
      ...convertSamplesToDraft(draft.samples, draft.photo.id),
      id: reopenedPalette?.id,
      name
    });
    setDraft(null);
    setErrorCode(null);
    return palette;
  }

  return {
    draft,
    errorCode,
    reopenedPalette,
    isLoading: pendingRequest !== null,
    loadPhoto: (photoUri) => setPendingRequest({ photoUri }),
    updateSamples,
    saveDraft
  };
}
