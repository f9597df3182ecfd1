import { useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useContainer } from './useContainer';

/** Registers the screen's draft, so that a link that would discard it asks first. */
export function useDraftGuard(hasUnsavedChanges) {
  const { openDraftStore } = useContainer();
  const routeName = useRoute().name;

  useEffect(() => {
    if (!hasUnsavedChanges) return undefined;
    return openDraftStore.getState().register({ routeName });
  }, [hasUnsavedChanges, openDraftStore, routeName]);
}
