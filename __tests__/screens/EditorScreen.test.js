import { act, fireEvent, screen } from '@testing-library/react-native';
import { TEN_HEXES } from '../support/drafts';
import {
  getEditorHexes,
  getUserPalettes,
  openEditor,
  performAccessibilityAction,
  pickColor,
  pressDone,
  renderEditor,
  saveWithSuggestedName
} from '../support/editor';
import { pressButton, pressTab, renderApp, resizeWindow, TABLET_SIZE } from '../support/renderApp';

const [RED, GREEN, BLUE] = ['#FF0000', '#00FF00', '#0000FF'];

test('acceptance 4: the add control is hidden with ten colors', async () => {
  await renderEditor({ hexes: TEN_HEXES });

  expect(getEditorHexes()).toEqual(TEN_HEXES);
  expect(screen.queryByLabelText('Add color')).toBeNull();
});

test('acceptance 4: delete is disabled when two colors remain', async () => {
  await renderEditor({ hexes: [RED, GREEN, BLUE] });

  await pressButton('Delete color 2');

  expect(getEditorHexes()).toEqual([RED, BLUE]);
  expect(screen.getByLabelText('Delete color 1')).toBeDisabled();
  expect(screen.getByLabelText('Delete color 2')).toBeDisabled();
});

describe('acceptance 5: saving a recolored curated palette', () => {
  async function saveRecoloredPalette() {
    const app = await renderApp();
    await openEditor('Harbor at Dusk');
    await pickColor(/^Edit color 1,/, RED);
    await saveWithSuggestedName();
    return app;
  }

  test('makes a manual copy', async () => {
    const { container } = await saveRecoloredPalette();

    const [copy] = getUserPalettes(container);
    expect(copy).toMatchObject({ name: 'Harbor at Dusk copy', kind: 'manual', packId: null });
    expect(copy.colors[0].hex).toBe(RED);
  });

  test('leaves the curated palette unchanged', async () => {
    await saveRecoloredPalette();

    await pressTab('Browse');
    await openEditor('Harbor at Dusk');

    expect(getEditorHexes()[0]).toBe('#1E3A5F');
  });
});

test('Save warns when a sync has changed the palette since the editor opened', async () => {
  const { container, palettes } = await renderEditor();
  await act(() =>
    container.paletteStore.getState().savePalette({ ...palettes[0], name: 'Renamed' })
  );

  await pressButton('Save');

  expect(screen.getByText(/changed on another device/)).toBeOnTheScreen();
});

test('saving a user palette updates it and keeps its kind', async () => {
  const fields = { kind: 'generated', harmony: 'triadic', baseColor: RED };
  const { container, palettes } = await renderEditor({ hexes: [RED, GREEN], ...fields });
  await pickColor(/^Edit color 2,/, BLUE);

  await saveWithSuggestedName();

  expect(getUserPalettes(container)).toMatchObject([
    { id: palettes[0].id, colors: [{ hex: RED }, { hex: BLUE }], ...fields }
  ]);
});

test('Cancel discards the changes', async () => {
  const { container, palettes } = await renderEditor();
  await pressButton('Add color');

  await pressButton('Cancel');

  expect(screen.queryByLabelText('Add color')).toBeNull();
  expect(getUserPalettes(container)).toEqual(palettes);
});

test('recoloring one of two identical colors leaves the other', async () => {
  await renderEditor({ hexes: [RED, RED] });

  await pickColor(/^Edit color 2,/, BLUE);

  expect(getEditorHexes()).toEqual([RED, BLUE]);
});

test('an accessibility action reorders a color', async () => {
  await renderEditor({ hexes: [RED, GREEN, BLUE] });

  performAccessibilityAction(/^Edit color 1,/, 'moveDown');

  expect(getEditorHexes()).toEqual([GREEN, RED, BLUE]);
});

test('Redo repeats an undone edit', async () => {
  await renderEditor({ hexes: [RED, GREEN, BLUE] });
  await pressButton('Delete color 1');
  await pressButton('Add color');
  await pressButton('Undo');
  await pressButton('Undo');

  await pressButton('Redo');

  expect(getEditorHexes()).toEqual([GREEN, BLUE]);
});

test.each([
  ['palette', /^Rename palette/, 'Palette name', { name: '夕焼け' }],
  ['color', /^Rename color 2,/, 'Color name', { colors: [{ name: null }, { name: '夕焼け' }] }]
])('a renamed %s is saved with its name', async (_, buttonName, fieldLabel, expected) => {
  const { container } = await renderEditor({ hexes: [RED, GREEN] });
  await pressButton(buttonName);
  fireEvent.changeText(screen.getByLabelText(fieldLabel), ' 夕焼け ');
  await pressDone();

  await saveWithSuggestedName();

  expect(getUserPalettes(container)).toMatchObject([expected]);
});

test('the draft survives a change to split view', async () => {
  await renderEditor({ hexes: [RED, GREEN, BLUE] });
  await pressButton('Delete color 1');

  await resizeWindow(TABLET_SIZE);

  expect(getEditorHexes()).toEqual([GREEN, BLUE]);
});
