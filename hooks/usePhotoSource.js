import { useEffect, useState } from 'react';
import { useContainer } from './useContainer';
import { useSyncStore } from './useStores';

/** Returns a photo's `{ uri, width, height }`. It is null while loading and without a local file. */
export function usePhotoSource(photoId) {
  const { photos } = useContainer();
  // A synced palette arrives before its photo, so a missing file is looked up after each sync.
  const lastSuccessAt = useSyncStore((state) => state.lastSuccessAt);
  const [result, setResult] = useState({ photoId: null, source: null });
  const source = result.photoId === photoId ? result.source : null;

  useEffect(() => {
    if (!photoId || source) return undefined;
    let isCurrent = true;
    photos
      .getPhotoSource(photoId)
      .then((foundSource) => isCurrent && setResult({ photoId, source: foundSource }))
      .catch(console.warn);
    return () => {
      isCurrent = false;
    };
  }, [photos, photoId, source, lastSuccessAt]);

  return source;
}
