import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import App from '../../App';
import { createContainer } from '../../createContainer';
import { createFakeClipboard } from './fakes/clipboard';
import { createFakeCrashReporter } from './fakes/crashReporter';
import { createFakeDatabase, sqlJsPromise } from './fakes/database';
import { createFakeExportFiles } from './fakes/exportFiles';
import { createFakeHinge } from './fakes/hinge';
import { createFakeImportFiles } from './fakes/importFiles';
import { createFakeLinks } from '../../dev/preview/standIns/createFakeLinks';
import { createFakePhotoFiles } from './fakes/photoFiles';
import { createFakeSearchIndex } from './fakes/searchIndex';
import { createFakeSecureStorage } from './fakes/secureStorage';
import { createFakeWidget } from './fakes/widget';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1180, height: 820 };
const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

export function createFakeServices({ initialUrl = null } = {}) {
  return {
    apiUrl: null,
    clipboard: createFakeClipboard(),
    crashReporter: createFakeCrashReporter(),
    exportFiles: createFakeExportFiles(),
    hinge: createFakeHinge(),
    importFiles: createFakeImportFiles(),
    links: createFakeLinks(initialUrl),
    openDatabase: createFakeDatabase(),
    photoFiles: createFakePhotoFiles(),
    searchIndex: createFakeSearchIndex(),
    secureStorage: createFakeSecureStorage(),
    widget: createFakeWidget()
  };
}

function createMetrics(windowSize) {
  return { frame: { x: 0, y: 0, ...windowSize }, insets: INSETS };
}

/** Applies the state updates of every promise that does not wait for a timer or the network. */
export function flushUpdates() {
  return act(async () => {});
}

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/**
 * Renders the whole app on fake services, after saving the drafts in `palettes`.
 * Resolves to `{ container, services, palettes }`, where `palettes` are the stored ones.
 */
export async function renderApp({
  services: overrides,
  palettes = [],
  initialUrl,
  windowSize = PHONE_SIZE
} = {}) {
  const services = { ...createFakeServices({ initialUrl }), ...overrides };
  const container = createContainer(services);
  await sqlJsPromise;
  const storedPalettes =
    palettes.length > 0 ? await container.paletteStore.getState().savePalettes(palettes) : [];
  render(
    <SafeAreaProvider testID="window" initialMetrics={createMetrics(windowSize)}>
      <App container={container} />
    </SafeAreaProvider>
  );
  await flushUpdates();
  return { container, services, palettes: storedPalettes };
}

/** Unmounts the app and starts it again on the same stored data. */
export function restartApp(services) {
  screen.unmount();
  return renderApp({ services });
}

export async function resizeWindow(windowSize) {
  fireEvent(screen.getByTestId('window'), 'insetsChange', {
    nativeEvent: createMetrics(windowSize)
  });
  await flushUpdates();
}

export async function pressByRole(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushUpdates();
}

export function pressButton(name) {
  return pressByRole('button', name);
}

export function pressTab(name) {
  return pressByRole('tab', name);
}

/** Presses twice, with no render between the presses. */
export async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
