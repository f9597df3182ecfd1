// Starts the phone's entry point with only native modules mocked, so device/ is executed.
import { render, screen } from '@testing-library/react-native';
import { isTaskDefined } from 'expo-task-manager';
import { AppRegistry } from 'react-native';
import { sqlJsPromise } from './support/fakes/database';
import { nativeModules, nativeState } from './support/mockDeviceModules';
import { advanceTimers, pressButton, pressTab } from './support/renderApp';

const mockClipboard = { setString: jest.fn() };
jest.mock('@react-native-clipboard/clipboard', () => mockClipboard);
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: require('./support/fakes/database').createFakeDatabase()
}));
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  initialWindowMetrics: {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 }
  }
}));

let Root;

beforeAll(async () => {
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require('../index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([name]) => name === 'main');
  Root = getRootComponent();
  await sqlJsPromise;
});

test('opens on Browse', async () => {
  render(<Root />);

  expect(await screen.findByText('Harbor at Dusk')).toBeOnTheScreen();
});

test('opens the link that launched the app', async () => {
  nativeState.linkingUrl = 'fandeck://create';

  render(<Root />);

  expect(await screen.findByRole('heading', { name: 'Create' })).toBeOnTheScreen();
});

test('copies a hex to the native clipboard', async () => {
  render(<Root />);
  await pressTab('Palette');

  await pressButton(/#1E3A5F/);

  expect(mockClipboard.setString).toHaveBeenCalledWith('#1E3A5F');
});

test('publishes a snapshot to the native widget', async () => {
  render(<Root />);
  await screen.findByText('Harbor at Dusk');

  await advanceTimers(5000);

  expect(nativeModules.FandeckWidget.publishSnapshot).toHaveBeenCalledWith(
    expect.stringContaining('Harbor at Dusk')
  );
});

test('defines the background task before anything renders', () => {
  expect(isTaskDefined('fandeck-sync')).toBe(true);
});
