import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync as loadFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONT_ASSETS } from '../constants/fonts';
import { useContainer } from './useContainer';

function loadApp(container) {
  const fontsPromise = loadFonts({ ...FONT_ASSETS, ...Ionicons.font });
  // The failure screen needs the fonts too.
  return container.load().finally(() => fontsPromise);
}

/** Loads fonts and data, then starts the container. `status` is 'loading', 'ready' or 'failed'. */
export function useStartup() {
  const container = useContainer();
  const [status, setStatus] = useState('loading');

  useEffect(() => container.linkStore.getState().subscribeToLinks(), [container]);

  useEffect(() => {
    if (status !== 'loading') return;
    loadApp(container).then(
      () => setStatus('ready'),
      (error) => {
        console.warn('Start-up failed', error);
        setStatus('failed');
      }
    );
  }, [container, status]);

  useEffect(() => (status === 'ready' ? container.start() : undefined), [container, status]);

  return { status, retry: () => setStatus('loading') };
}
