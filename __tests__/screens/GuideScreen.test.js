import { act, screen } from '@testing-library/react-native';
import { buildPaletteRecord } from '../support/createTestRepositories';
import { advanceTimers, pressButton, pressTab, renderApp } from '../support/renderApp';
import {
  EMPTY_PAGE,
  failOffline,
  failWithTimeout,
  respondWithError,
  stubApi
} from '../support/stubApi';

const remotePage = { ...EMPTY_PAGE, palettes: [buildPaletteRecord({ name: 'From the tablet' })] };
let api, container;

async function openGuide(apiUrl = 'http://localhost') {
  api = stubApi();
  ({ container } = await renderApp({ services: { apiUrl } }));
  await pressTab('Guide');
}

async function savePaletteAndWait() {
  await act(() => container.paletteStore.getState().savePalette(buildPaletteRecord()));
  await advanceTimers(1000);
}

test('a build without a server address says that sync is not set up', async () => {
  await openGuide(null);

  expect(screen.getByText('Sync is not set up')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});

test.each([
  ['Gestures', 'Press and hold to edit'],
  ['Making palettes', 'Take colors from a photo'],
  ['Export and import', 'Copy it as code'],
  ['Widgets and shortcuts', 'Set up a widget'],
  ['Privacy', 'What a crash report sends'],
  ['Credits', 'Bricolage Grotesque']
])('the row %s opens a page with "%s"', async (rowName, text) => {
  await openGuide();

  await pressButton(rowName);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test('Credits opens the text of a license', async () => {
  await openGuide();
  await pressButton('Credits');

  await pressButton('OFL-1.1');

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

describe('signed in', () => {
  beforeEach(async () => {
    await openGuide();
    await act(() => container.syncStore.getState().signIn('ada@example.com', '123456'));
  });

  test('the status line counts the time since the last sync', async () => {
    await advanceTimers(130_000);

    expect(screen.getByText('Synced 2 min ago')).toBeOnTheScreen();
  });

  test.each([
    ['is slow', 'Syncing…', () => new Promise(() => {})],
    ['is unreachable', 'Offline – 1 changes waiting', failOffline],
    ['times out', 'Sync error', failWithTimeout],
    ['refuses', 'Sync error', respondWithError(503, 'database_unavailable')],
    ['answers 401', 'You were signed out', respondWithError(401, 'unauthorized')]
  ])('a save while the server %s shows "%s"', async (_, statusLine, handler) => {
    api['/sync/push'].mockImplementation(handler);

    await savePaletteAndWait();

    expect(screen.getByText(statusLine)).toBeOnTheScreen();
  });

  test('Sync now brings a remote palette to Browse', async () => {
    api['/sync/pull'].mockReturnValueOnce({ status: 200, data: remotePage });

    await pressButton('Sync now');

    await pressTab('Browse');
    expect(screen.getByText('From the tablet')).toBeOnTheScreen();
  });

  test('a full account is reported', async () => {
    api['/sync/push'].mockImplementation(respondWithError(403, 'quota_exceeded'));

    await savePaletteAndWait();

    expect(screen.getByText(/Your account is full/)).toBeOnTheScreen();
  });

  test('a full account still receives remote palettes', async () => {
    api['/sync/push'].mockImplementation(respondWithError(403, 'quota_exceeded'));
    api['/sync/pull'].mockReturnValueOnce({ status: 200, data: remotePage });

    await savePaletteAndWait();

    expect(container.paletteStore.getState().userPalettes).toHaveLength(2);
  });

  test('Sign out revokes the token and shows the signed-out card', async () => {
    await pressButton('Sign out');

    expect(api['/auth/session']).toHaveBeenCalledTimes(1);
    expect(screen.getByText('Not signed in')).toBeOnTheScreen();
  });

  test('canceling Delete account sends no request', async () => {
    await pressButton('Delete account');

    await pressButton('Cancel');

    expect(api['/account']).not.toHaveBeenCalled();
  });

  test('confirming Delete account deletes it and signs out', async () => {
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(api['/account']).toHaveBeenCalledTimes(1);
    expect(await screen.findByText('Not signed in')).toBeOnTheScreen();
  });

  test('a failed deletion is reported and keeps the session', async () => {
    api['/account'].mockImplementation(failOffline);
    await pressButton('Delete account');

    await pressButton('Delete my account');

    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the server/);
    expect(container.syncStore.getState().user).not.toBeNull();
  });
});
