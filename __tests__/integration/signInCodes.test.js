import { createUniqueEmail } from '../support/devServerControls';
import { setUpTestBed } from './support/testBed';

const { addDevice, getServer } = setUpTestBed();
let code, email, requestCode, signIn;

beforeEach(async () => {
  email = createUniqueEmail();
  const phone = await addDevice();
  ({ requestCode, signIn } = phone.getState());
  await getServer().resetRateLimits();
  await requestCode(email);
  code = await getServer().readCode(email);
});

test('a code works once', async () => {
  await signIn(email, code);

  await expect(signIn(email, code)).rejects.toMatchObject({ kind: 'codeInvalid' });
});

test('an expired code is refused', async () => {
  await getServer().expireCode(email);

  await expect(signIn(email, code)).rejects.toMatchObject({ kind: 'codeExpired' });
});

test('the sixth attempt is refused even with the correct code', async () => {
  const wrongCode = code === '000000' ? '000001' : '000000';
  await Promise.allSettled(Array.from({ length: 5 }, () => signIn(email, wrongCode)));

  await expect(signIn(email, code)).rejects.toMatchObject({ kind: 'tooManyAttempts' });
});

test('the sixth code in an hour is refused with the time to wait', async () => {
  await Promise.all(Array.from({ length: 4 }, () => requestCode(email)));

  const error = await requestCode(email).catch((reason) => reason);

  expect(error.kind).toBe('rateLimited');
  expect(error.retryAfterSeconds).toBeGreaterThan(0);
});
