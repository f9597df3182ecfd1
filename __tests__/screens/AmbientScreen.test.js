import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { emitAppState } from '../support/appState';
import { getCanvasPaletteName } from '../support/canvas';
import { advanceTimers, pressButton, pressTab, renderApp } from '../support/renderApp';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

async function startAmbient() {
  await renderApp();
  await pressTab('Palette');
  await pressButton('Ambient');
}

function getAmbientPaletteName() {
  return screen.getByLabelText(/^Exit Ambient/).props.accessibilityLabel.split('showing ')[1];
}

test('keeps the screen awake', async () => {
  await startAmbient();

  expect(useKeepAwake).toHaveBeenCalled();
});

test('has no bars', async () => {
  await startAmbient();

  expect(screen.queryByRole('tab')).toBeNull();
  expect(screen.getAllByRole('button')).toHaveLength(1);
});

test.each([
  [7900, 'Harbor at Dusk'],
  [8000, 'Fig and Honey'],
  [16000, 'Glacier Milk']
])('after %d ms shows %s', async (durationMs, expectedName) => {
  await startAmbient();

  await advanceTimers(durationMs);

  expect(getAmbientPaletteName()).toBe(expectedName);
});

test('pauses in the background', async () => {
  await startAmbient();
  await emitAppState('background');

  await advanceTimers(30000);

  expect(getAmbientPaletteName()).toBe('Harbor at Dusk');
});

test('resumes in the foreground', async () => {
  await startAmbient();
  await emitAppState('background');
  await emitAppState('active');

  await advanceTimers(8000);

  expect(getAmbientPaletteName()).toBe('Fig and Honey');
});

test('a tap exits to the palette that was showing', async () => {
  await startAmbient();
  await advanceTimers(8000);

  await pressButton(/^Exit Ambient/);

  expect(getCanvasPaletteName()).toBe('Fig and Honey');
});
