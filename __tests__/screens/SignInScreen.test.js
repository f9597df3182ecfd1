import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildPaletteRecord } from '../support/createTestRepositories';
import {
  advanceTimers,
  flushUpdates,
  pressButton,
  pressTab,
  renderApp
} from '../support/renderApp';
import { failOffline, failWithTimeout, respondWithError, stubApi } from '../support/stubApi';

let api, container, services;

beforeEach(async () => {
  api = stubApi();
  ({ container, services } = await renderApp({ services: { apiUrl: 'http://localhost' } }));
  await pressTab('Guide');
});

async function submitEmail(email = 'ada@example.com') {
  await pressButton('Sign in');
  fireEvent.changeText(screen.getByLabelText('Email'), email);
  await pressButton('Send code');
}

async function typeCode(code = '123456') {
  fireEvent.changeText(screen.getByLabelText('Six-digit code'), code);
  await flushUpdates();
}

function getLastBody(route) {
  return JSON.parse(api[route].mock.lastCall[0].data);
}

describe('the email step', () => {
  test('trims the email and converts it to lower case', async () => {
    await submitEmail(' Ada@Example.com ');

    expect(getLastBody('/auth/request-code')).toEqual({ email: 'ada@example.com' });
  });

  test('reports an incomplete email without a request', async () => {
    await submitEmail('ada@example');

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(api['/auth/request-code']).not.toHaveBeenCalled();
  });

  test.each([
    [/Can’t reach the server/, failOffline],
    [/took too long/, failWithTimeout],
    [/Try again in 10 minutes/, respondWithError(429, 'rate_limited', { 'retry-after': '541' })],
    [/email couldn’t be sent/, respondWithError(503, 'mail_unavailable')]
  ])('a failed request shows %s and keeps the email', async (message, handler) => {
    api['/auth/request-code'].mockImplementation(handler);

    await submitEmail();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
  });
});

describe('the code step', () => {
  beforeEach(() => submitEmail());

  test('the sixth digit signs in and returns to the Guide', async () => {
    await typeCode();

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test('Paste reads the code out of the copied text', async () => {
    await services.clipboard.writeText('Your code is 654 321.');

    await pressButton('Paste');

    expect(getLastBody('/auth/verify').code).toBe('654321');
  });

  test('submitting during a verification sends no second request', async () => {
    api['/auth/verify'].mockReturnValue(new Promise(() => {}));
    await typeCode();

    fireEvent(screen.getByLabelText('Six-digit code'), 'submitEditing');
    await flushUpdates();

    expect(api['/auth/verify']).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['code_invalid', /isn’t right/],
    ['code_expired', /has expired/],
    ['too_many_attempts', /Too many wrong codes/]
  ])('%s shows %s and empties the field', async (errorCode, message) => {
    api['/auth/verify'].mockImplementation(respondWithError(400, errorCode));

    await typeCode();

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
  });

  test('Continue retries the same code after a connection failure', async () => {
    api['/auth/verify'].mockImplementationOnce(failOffline);
    await typeCode();

    await pressButton('Continue');

    expect(await screen.findByText('Synced just now')).toBeOnTheScreen();
  });

  test('a countdown replaces the resend button', async () => {
    await advanceTimers(10_000);

    expect(screen.getByText('Send a new code in 20 s')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
  });

  test('a new code can be sent after the countdown', async () => {
    await advanceTimers(30_000);

    await pressButton('Send a new code');

    expect(api['/auth/request-code']).toHaveBeenCalledTimes(2);
  });

  test('Back returns to the typed email', async () => {
    await pressButton('Back');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('ada@example.com');
  });
});

describe('a different email', () => {
  const listUserPalettes = () => container.paletteStore.getState().userPalettes;

  beforeEach(async () => {
    await act(async () => {
      await container.syncStore.getState().signIn('old@example.com', '123456');
      await container.syncStore.getState().signOut();
      await container.paletteStore.getState().savePalette(buildPaletteRecord());
    });
    api['/auth/session'].mockClear();
    await submitEmail('new@example.com');
    await typeCode();
  });

  test('gets a prompt that counts the changes that never synced', () => {
    expect(screen.getByText(/^1 change never synced to old@example.com/)).toBeOnTheScreen();
  });

  test('Add pushes the palettes and keeps the new token', async () => {
    await pressButton('Add to the new account');

    expect(getLastBody('/sync/push').palettes).toHaveLength(1);
    expect(api['/auth/session']).not.toHaveBeenCalled();
  });

  test('Remove, once confirmed, empties the device and pushes nothing', async () => {
    await pressButton('Remove from this device');

    await pressButton('Remove and sign in');

    expect(listUserPalettes()).toEqual([]);
    expect(api['/sync/push']).not.toHaveBeenCalled();
  });

  test('Cancel after a failed Add revokes the new token', async () => {
    jest.spyOn(services.secureStorage, 'setItem').mockRejectedValue(new Error('Locked'));
    await pressButton('Add to the new account');

    await pressButton('Cancel');

    expect(api['/auth/session']).toHaveBeenCalledTimes(1);
  });

  test('Cancel revokes the new token and keeps the palettes', async () => {
    await pressButton('Cancel');

    expect(api['/auth/session']).toHaveBeenCalledTimes(1);
    expect(listUserPalettes()).toHaveLength(1);
  });
});
