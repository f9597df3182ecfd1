// An immutable undo history: `{ past, present, future, checkpoint }`.
// `checkpoint` holds the state from before an open preview, and is null outside one.
const MAX_UNDO_STEP_COUNT = 100;

function isSameState(first, second) {
  return JSON.stringify(first) === JSON.stringify(second);
}

export function createHistory(present) {
  return { past: [], present, future: [], checkpoint: null };
}

/** Shows `present` without recording it. `commitPreview` makes all previews one undo step. */
export function previewState(history, present) {
  return { ...history, present, checkpoint: history.checkpoint ?? history.present };
}

/** Ends a preview. One that ends in the state where it began leaves no undo step. */
export function commitPreview(history) {
  const { past, present, checkpoint } = history;
  if (checkpoint === null) return history;
  if (isSameState(checkpoint, present)) return { ...history, checkpoint: null };
  return { ...createHistory(present), past: [...past, checkpoint].slice(-MAX_UNDO_STEP_COUNT) };
}

/** Records `present` as one undo step. */
export function pushState(history, present) {
  return commitPreview(previewState(commitPreview(history), present));
}

/** Changes the present state without an undo step. */
export function replaceState(history, present) {
  return { ...history, present };
}

export function undoStep(history) {
  const { past, present, future } = commitPreview(history);
  if (past.length === 0) return history;
  return { ...createHistory(past.at(-1)), past: past.slice(0, -1), future: [present, ...future] };
}

export function redoStep(history) {
  const { past, present, future } = commitPreview(history);
  if (future.length === 0) return history;
  return { ...createHistory(future[0]), past: [...past, present], future: future.slice(1) };
}
