import {
  commitPreview,
  createHistory,
  previewState,
  pushState,
  redoStep,
  replaceState,
  undoStep
} from '../../../libs/editor/history';

const edited = pushState(createHistory('first'), 'second');

test('undo returns to the previous state', () => {
  expect(undoStep(edited).present).toBe('first');
});

test('redo reverses undo', () => {
  expect(redoStep(undoStep(edited))).toEqual(edited);
});

test('a new step discards the redo steps', () => {
  expect(pushState(undoStep(edited), 'third').future).toEqual([]);
});

test.each([
  ['undo', undoStep],
  ['redo', redoStep]
])('%s without a step changes nothing', (_, applyStep) => {
  expect(applyStep(createHistory('first'))).toEqual(createHistory('first'));
});

test('consecutive previews commit as one step', () => {
  const previewed = previewState(previewState(createHistory('first'), 'second'), 'third');

  expect(commitPreview(previewed)).toMatchObject({ past: ['first'], present: 'third' });
});

test('a preview that returns to its initial state keeps the redo steps', () => {
  const undone = undoStep(edited);

  const previewed = previewState(previewState(undone, 'third'), 'first');

  expect(commitPreview(previewed)).toEqual(undone);
});

test('replaceState adds no step', () => {
  expect(replaceState(edited, 'third')).toMatchObject({ past: ['first'], present: 'third' });
});
