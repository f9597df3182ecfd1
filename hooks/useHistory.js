import { useState } from 'react';
import {
  commitPreview,
  createHistory,
  previewState,
  pushState,
  redoStep,
  replaceState,
  undoStep
} from '../libs/editor/history';

/**
 * State with undo and redo. `push` and `replace` take a function of the present state, and
 * `preview` takes a function of the state from before the first uncommitted preview.
 * `previousState`, when it differs from the initial state, is the first undo step.
 */
export function useHistory(createInitialState, previousState) {
  const [history, setHistory] = useState(() => {
    const initialState = createInitialState();
    return pushState(createHistory(previousState ?? initialState), initialState);
  });

  function applyUpdate(transition, update) {
    setHistory((current) => transition(current, update(current.present)));
  }

  return {
    present: history.present,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
    push: (update) => applyUpdate(pushState, update),
    preview: (update) =>
      setHistory((current) => previewState(current, update(current.checkpoint ?? current.present))),
    replace: (update) => applyUpdate(replaceState, update),
    commit: () => setHistory(commitPreview),
    undo: () => setHistory(undoStep),
    redo: () => setHistory(redoStep),
    reset: () => setHistory(createHistory(createInitialState()))
  };
}
