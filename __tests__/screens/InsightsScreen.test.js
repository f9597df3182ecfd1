import { act, screen } from '@testing-library/react-native';
import { isSeparated } from '../../libs/insights/similarPairs';
import { createDraft, TEN_HEXES } from '../support/drafts';
import {
  pressButton,
  pressByRole,
  pressTab,
  renderApp,
  resizeWindow,
  TABLET_SIZE
} from '../support/renderApp';
import { saveWithSuggestedName, getEditorHexes } from '../support/editor';

const REPAIR_BUTTON = 'Make colors easier to tell apart';
const BRICK = { hex: '#C8553D', name: 'Brick' };
const MOSS = { hex: '#6A8D3B', name: 'Moss' };
const ASH = { hex: '#777777', name: 'Ash' };
const PAPER = { hex: '#FFFFFF', name: 'Paper' };

/** Opens Insights for a new user palette, and adds `getStoredHexes` to the result of renderApp. */
async function renderInsights(fields, tab = 'Colors') {
  const app = await renderApp({ palettes: [createDraft(fields)] });
  const [{ id, name }] = app.palettes;
  await act(async () => app.services.links.emitUrl(`fandeck://palette/${id}`));
  await pressButton(`${name}, insights`);
  await pressTab(tab);
  const getStoredHexes = () =>
    app.container.paletteStore
      .getState()
      .palettesById.get(id)
      .colors.map((color) => color.hex);
  return { ...app, getStoredHexes };
}

describe('Colors', () => {
  test('describes a color in plain words', async () => {
    await renderInsights({ hexes: ['#1E3A5F', '#FFFFFF'] });
    expect(screen.getByText('dark muted blue')).toBeOnTheScreen();
  });

  test('copies a value of the selected color', async () => {
    const { services } = await renderInsights({ colors: [BRICK, MOSS] });
    await pressByRole('radio', /^Moss/);
    await pressButton(/^Copy RGB/);
    expect(await services.clipboard.readText()).toBe('rgb(106, 141, 59)');
  });

  test('copies a shade', async () => {
    const { services } = await renderInsights({ colors: [PAPER, ASH] });
    await pressButton(/^Copy shade 950/);
    expect(await services.clipboard.readText()).toBe('#222222');
  });

  test('searches Browse for the color', async () => {
    await renderInsights({ colors: [BRICK, MOSS] });
    await pressButton('Find palettes with this color');
    expect(await screen.findByDisplayValue(BRICK.hex)).toBeOnTheScreen();
  });

  test('opens Generate with the color as its base', async () => {
    await renderInsights({ colors: [BRICK, MOSS] });
    await pressButton('Generate from this color');
    expect(await screen.findByRole('button', { name: /Base color.*#C8553D/ })).toBeOnTheScreen();
  });

  test('opens Photo mode for a photo palette', async () => {
    await renderInsights({ kind: 'photo', photoId: '0b9f6c1e-52d4-4a7b-9c3e-1f2a3b4c5d6e' });
    await pressButton('Open photo');
    expect(await screen.findByRole('tab', { name: 'Photo' })).toBeSelected();
  });

  test('sets the layout', async () => {
    const { container } = await renderInsights();
    await pressByRole('radio', 'Circles');
    expect(container.settingsStore.getState().defaultLayout).toBe('circles');
  });
});

describe('Check', () => {
  test('rates all 90 ordered pairs of ten colors', async () => {
    await renderInsights({ hexes: TEN_HEXES }, 'Check');
    expect(screen.getAllByLabelText(/ on .* to 1, /)).toHaveLength(90);
  });

  test('does not round 4.48 up to a pass', async () => {
    await renderInsights({ colors: [ASH, PAPER] }, 'Check');
    expect(
      screen.getByLabelText('Ash on Paper, 4.4 to 1, passes for large text only')
    ).toBeOnTheScreen();
  });

  test('saves the nearest passing color through the editor', async () => {
    const { getStoredHexes } = await renderInsights({ colors: [ASH, PAPER] }, 'Check');
    await pressButton(/^Ash on Paper/);
    await pressButton('Use #767676 for the text');
    await saveWithSuggestedName();
    expect(getStoredHexes()).toEqual(['#767676', '#FFFFFF']);
  });

  test('names the pair that is similar under deuteranopia and in grayscale', async () => {
    await renderInsights({ colors: [BRICK, PAPER, MOSS] }, 'Check');
    expect(screen.getAllByText('Brick and Moss')).toHaveLength(2);
  });

  test('saves a repaired palette through the editor', async () => {
    const { getStoredHexes } = await renderInsights({ colors: [BRICK, MOSS] }, 'Check');
    await pressButton(REPAIR_BUTTON);
    await pressButton('Open in Edit');
    await saveWithSuggestedName();
    expect(isSeparated(getStoredHexes())).toBe(true);
  });

  test('says so when there is no repair', async () => {
    await renderInsights({ hexes: Array(8).fill('#808080') }, 'Check');
    await pressButton(REPAIR_BUTTON);
    expect(await screen.findByText('These colors are too close')).toBeOnTheScreen();
  });

  test('offers no repair when every pair is distinct', async () => {
    await renderInsights({ colors: [ASH, PAPER] }, 'Check');
    expect(screen.getByText(/^Every pair stays distinct/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(REPAIR_BUTTON)).toBeNull();
  });
});

test('Shuffle gives the three previews another background', async () => {
  await renderInsights({ hexes: ['#000000', '#FFFFFF'] }, 'Preview');
  await pressButton('Shuffle');
  expect(screen.getAllByLabelText(/with black text on white$/)).toHaveLength(3);
});

test('follows the canvas in split view', async () => {
  const { container } = await renderInsights({ colors: [BRICK, MOSS] });
  await resizeWindow(TABLET_SIZE);
  await act(async () => container.canvasStore.getState().selectNextPalette());
  expect(screen.getByRole('heading', { name: 'Harbor at Dusk' })).toBeOnTheScreen();
});

test('says so when the palette is deleted while it is open', async () => {
  const { container, palettes } = await renderInsights();
  await act(() => container.paletteStore.getState().deletePalette(palettes[0].id));
  expect(screen.getByText('This palette is gone')).toBeOnTheScreen();
});

describe('a repair that is open in the editor', () => {
  const SIMILAR_HEXES = ['#C8553D', '#688F3A'];

  async function openRepairInEditor() {
    await renderInsights({ hexes: SIMILAR_HEXES }, 'Check');
    await pressButton('Make colors easier to tell apart');
    await pressButton('Open in Edit');
  }

  test('can be undone', async () => {
    await openRepairInEditor();

    await pressButton('Undo');

    expect(getEditorHexes()).toEqual(SIMILAR_HEXES);
  });

  test('returns to Check when it is saved', async () => {
    await openRepairInEditor();

    await saveWithSuggestedName();

    expect(screen.getByRole('tab', { name: 'Check' })).toBeSelected();
  });
});
