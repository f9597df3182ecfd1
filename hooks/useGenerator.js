import { useState } from 'react';
import {
  createGeneration,
  regenerateRows,
  setBaseColor,
  setHarmony,
  toggleRowLock
} from '../libs/editor/generation';
import { useHistory } from './useHistory';

const DEFAULT_BASE_COLOR = '#E4644B';
const DEFAULT_HARMONY = 'complementary';

/** The state and actions of Generate. Each new `request` object may set the `baseColor`. */
export function useGenerator(request) {
  const history = useHistory(() =>
    createGeneration(request?.baseColor ?? DEFAULT_BASE_COLOR, DEFAULT_HARMONY)
  );
  // The seed is outside the history, so that Regenerate after Undo gives a new result.
  const [nextSeed, setNextSeed] = useState(1);

  const [handledRequest, setHandledRequest] = useState(request);
  if (request !== handledRequest) {
    setHandledRequest(request);
    if (request?.baseColor) {
      history.push((generation) => setBaseColor(generation, request.baseColor));
    }
  }

  return {
    history,
    generation: history.present,
    previewBaseColor: (hex) => history.preview((generation) => setBaseColor(generation, hex)),
    toggleLock: (rowIndex) => history.replace((generation) => toggleRowLock(generation, rowIndex)),
    selectHarmony: (harmony) => history.push((generation) => setHarmony(generation, harmony)),
    regenerateColors() {
      history.push((generation) => regenerateRows(generation, nextSeed));
      setNextSeed(nextSeed + 1);
    }
  };
}
