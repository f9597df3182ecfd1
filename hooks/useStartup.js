import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/fonts';
import { useContainer } from './useContainer';

/** Loads fonts and data, then starts the container. `status` is 'loading', 'ready' or 'failed'. */
export function useStartup() {
  const container = useContainer();
  const [status, setStatus] = useState('loading');

  useEffect(() => container.linkStore.getState().subscribeToLinks(), [container]);

  useEffect(() => {
    if (status !== 'loading') return;
    // Waits for both, so that the failure screen has its fonts.
    Promise.allSettled([container.load(), loadFonts({ ...FONT_ASSETS, ...Ionicons.font })]).then(
      (results) =>
        setStatus(results.some((result) => result.status === 'rejected') ? 'failed' : 'ready')
    );
  }, [container, status]);

  useEffect(() => (status === 'ready' ? container.start() : undefined), [container, status]);

  return { status, retry: () => setStatus('loading') };
}
