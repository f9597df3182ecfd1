import { screen } from '@testing-library/react-native';
import {
  getEditorHexes,
  performAccessibilityAction,
  pressDone,
  renderEditor,
  typeColor
} from '../support/editor';
import { pressButton, pressTab } from '../support/renderApp';

const SAGE = '#85A99B';

async function renderPicker() {
  const app = await renderEditor({ hexes: [SAGE, '#000000'] });
  await pressButton(/^Edit color 1,/);
  return app;
}

/** Screen readers skip the rows behind the open picker. */
function getRowBehindPicker(hex) {
  return screen.getByLabelText(`Edit color 1, ${hex}`, { includeHiddenElements: true });
}

test('the row changes while the picker is still open', async () => {
  await renderPicker();

  typeColor('rgb(30, 58, 95)');

  expect(getRowBehindPicker('#1E3A5F')).toBeOnTheScreen();
});

test('text that is not a color gets a message and keeps the color', async () => {
  await renderPicker();

  typeColor('#12345G');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter a hex or RGB value, like #1E3A5F.');
  expect(getRowBehindPicker(SAGE)).toBeOnTheScreen();
});

test('Paste takes the color from the clipboard', async () => {
  const { services } = await renderPicker();
  await services.clipboard.writeText(' #abc\n');

  await pressButton('Paste color');

  expect(screen.getByLabelText('Hex or RGB color')).toHaveDisplayValue('#AABBCC');
  expect(getRowBehindPicker('#AABBCC')).toBeOnTheScreen();
});

test('the comparison swatch restores the original color', async () => {
  await renderPicker();
  typeColor('#1E3A5F');

  await pressButton(`Restore ${SAGE}`);

  expect(getRowBehindPicker(SAGE)).toBeOnTheScreen();
});

test.each([
  ['Wheel', 'Color wheel', 'Hue 162°, saturation 21%'],
  ['HSL', 'Lightness', '61%'],
  ['OKLCH', 'Chroma', '0.054']
])('in the %s tab, an accessibility action increments %s', async (tabName, label, expected) => {
  await renderPicker();
  await pressTab(tabName);

  performAccessibilityAction(label, 'increment');

  expect(screen.getByLabelText(label)).toHaveAccessibilityValue({ text: expected });
});

test('one picker session is one undo step', async () => {
  await renderPicker();
  typeColor('#1E3A5F');
  performAccessibilityAction('Brightness', 'increment');
  await pressDone();

  await pressButton('Undo');

  expect(getEditorHexes()[0]).toBe(SAGE);
  expect(screen.getByLabelText('Undo')).toBeDisabled();
});
