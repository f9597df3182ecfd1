import { screen } from '@testing-library/react-native';
import { getHueError } from '../support/colorProperties';
import {
  getEditorHexes,
  getLabeledHexes,
  getUserPalettes,
  pickColor,
  saveWithSuggestedName
} from '../support/editor';
import { pressButton, pressByRole, pressTab, renderApp } from '../support/renderApp';

const FIVE_GRAYS = Array(5).fill(expect.stringMatching(/^#(..)\1\1$/));

function renderCreate() {
  return renderApp({ initialUrl: 'fandeck://create' });
}

function getPreviewHexes() {
  return getLabeledHexes(/^Copy #/);
}

async function generateRedTriad() {
  await pickColor(/^Base color/, '#FF0000');
  await pressByRole('radio', 'Triadic');
}

describe('Generate', () => {
  test('acceptance 3: the triad of #FF0000 shows hues 0°, 120° and 240° from the base', async () => {
    await renderCreate();

    await generateRedTriad();

    const hueOffsets = screen
      .getAllByText(/^\d+°$/)
      .map((text) => parseInt(text.props.children, 10));
    const hueErrors = getPreviewHexes().map((hex, index) =>
      getHueError(hex, '#FF0000', hueOffsets[index])
    );
    expect(hueOffsets).toEqual([0, 0, 0, 120, 240]);
    expect(Math.max(...hueErrors)).toBeLessThan(2);
  });

  test('acceptance 3: saving names the palette "Untitled 1" and opens it', async () => {
    const { container } = await renderCreate();
    await generateRedTriad();
    const colors = getPreviewHexes().map((hex) => ({ hex }));

    await saveWithSuggestedName();

    expect(getUserPalettes(container)).toMatchObject([
      { name: 'Untitled 1', kind: 'generated', harmony: 'triadic', baseColor: '#FF0000', colors }
    ]);
    expect(screen.getByLabelText('Like Untitled 1')).toBeOnTheScreen();
  });

  test('Regenerate changes every row but the base and the locked rows', async () => {
    await renderCreate();
    const initialHexes = getPreviewHexes();
    await pressByRole('switch', `Lock ${initialHexes[3]}`);

    await pressButton('Regenerate');

    const keptHexes = getPreviewHexes().filter((hex, index) => hex === initialHexes[index]);
    expect(keptHexes).toEqual(['#E4644B', initialHexes[3]]);
  });

  test('Undo returns to the previous result', async () => {
    await renderCreate();
    await pressButton('Regenerate');
    const previousHexes = getPreviewHexes();
    await pressButton('Regenerate');

    await pressButton('Undo');

    expect(getPreviewHexes()).toEqual(previousHexes);
  });

  test('a color from insights selects the mode and the base of an open Create tab', async () => {
    await renderCreate();
    await pressTab('Manual');
    await pressTab('Palette');
    await pressButton('Harbor at Dusk, insights');

    await pressButton('Generate from this color');

    expect(screen.getByLabelText('Base color, #1E3A5F')).toBeOnTheScreen();
  });
});

describe('Manual', () => {
  test('starts with five gray slots', async () => {
    await renderCreate();

    await pressTab('Manual');

    expect(getEditorHexes()).toEqual(FIVE_GRAYS);
  });

  test('keeps its draft across modes and tabs', async () => {
    await renderCreate();
    await pressTab('Manual');
    await pickColor(/^Edit color 1,/, '#1E3A5F');

    for (const tabName of ['Generate', 'Library', 'Create', 'Manual']) await pressTab(tabName);

    expect(getEditorHexes()[0]).toBe('#1E3A5F');
  });

  test('saves the edited slots as a manual palette', async () => {
    const { container } = await renderCreate();
    await pressTab('Manual');
    await pickColor(/^Edit color 1,/, '#1E3A5F');
    const colors = getEditorHexes().map((hex) => ({ hex }));

    await saveWithSuggestedName();

    expect(getUserPalettes(container)).toMatchObject([{ kind: 'manual', colors }]);
  });

  test('starts again after a save', async () => {
    await renderCreate();
    await pressTab('Manual');
    await pressButton('Add color');
    await saveWithSuggestedName();

    await pressTab('Create');

    expect(getEditorHexes()).toEqual(FIVE_GRAYS);
  });
});
