import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { getEditorHexes, getUserPalettes, renderEditor, typeColor } from '../support/editor';
import { pressButton } from '../support/renderApp';

function pressBack() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('Back leaves an unchanged editor without asking', async () => {
  await renderEditor();

  await pressBack();

  expect(screen.getByRole('heading', { name: 'Browse' })).toBeOnTheScreen();
});

test('Back asks before it discards changes', async () => {
  await renderEditor();
  await pressButton('Add color');

  await pressBack();

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('confirming the question leaves the editor and saves nothing', async () => {
  const { container, palettes } = await renderEditor();
  await pressButton('Add color');
  await pressBack();

  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Browse' })).toBeOnTheScreen();
  expect(getUserPalettes(container)).toEqual(palettes);
});

test('Back closes only the picker and keeps its color', async () => {
  await renderEditor();
  await pressButton(/^Edit color 1,/);
  typeColor('#FF0000');

  await pressBack();

  expect(getEditorHexes()[0]).toBe('#FF0000');
});
