import { useEffect, useState } from 'react';
import { cacheSearchKeys } from '../libs/palette/searchKeys';

// One batch fits in a frame.
const BATCH_SIZE = 250;

/**
 * Returns a function to call when the user is about to search. From then on, the search keys of
 * `palettes` are cached in batches. Start-up therefore does no color math.
 */
export function useSearchKeyPrefetch(palettes) {
  const [isEnabled, setIsEnabled] = useState(false);

  useEffect(() => {
    if (!isEnabled) return undefined;
    let timer = setTimeout(() => cacheBatch(0));

    function cacheBatch(startIndex) {
      const endIndex = startIndex + BATCH_SIZE;
      cacheSearchKeys(palettes.slice(startIndex, endIndex));
      if (endIndex < palettes.length) timer = setTimeout(() => cacheBatch(endIndex));
    }

    return () => clearTimeout(timer);
  }, [isEnabled, palettes]);

  return () => setIsEnabled(true);
}
