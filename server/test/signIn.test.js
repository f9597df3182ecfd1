import { describe, expect, test } from 'vitest';
import { createEmail, getError, receiveCode, signIn } from './support/apiClient.js';
import { createArray } from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const { anonymous, database, inbox } = server;
const EMAIL = 'user@example.com';

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function submitWrongCodes(code, attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await anonymous.verifyCode(EMAIL, createWrongCode(code)).expect(400);
  }
}

function ageCodes(interval) {
  return database.query('UPDATE sign_in_codes SET expires_at = expires_at - $1::interval', [
    interval
  ]);
}

describe('POST /auth/request-code', () => {
  test('emails a six-digit code', async () => {
    const email = createEmail();

    await anonymous.requestCode(email).expect(204);

    expect(inbox.findLatestMessage(email).source).toMatch(/Your Fandeck sign-in code is \d{6}\./);
  });

  test('responds identically to known and unknown emails', async () => {
    const { user } = await signIn(server);

    const known = await anonymous.requestCode(user.email);
    const unknown = await anonymous.requestCode(createEmail());

    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  test.each([
    ['  Mixed.Case@Example.COM\n', 'mixed.case@example.com'],
    ["first.o'last+tag@mail.example.com", "first.o'last+tag@mail.example.com"],
    ['user@bücher.example', 'user@bücher.example']
  ])('sends the code for %j to %s', async (input, recipient) => {
    await anonymous.requestCode(input).expect(204);

    expect(inbox.findLatestMessage(recipient).recipients).toEqual([recipient]);
  });

  test.each([
    ['an empty string', ''],
    ['no domain', 'user@'],
    ['no top-level domain', 'user@example'],
    ['two addresses', 'one@example.com,two@example.com'],
    ['a line break', 'one@example.com\r\nBcc: two@example.com'],
    ['NUL', 'us\0er@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
    ['a number', 42]
  ])('rejects an email with %s', async (description, email) => {
    const response = await anonymous.requestCode(email);

    expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_request' });
  });
});

describe('POST /auth/verify', () => {
  test('exchanges the code for a 32-byte token', async () => {
    const code = await receiveCode(server, EMAIL);

    const { body } = await anonymous.verifyCode(EMAIL, code).expect(200);

    expect(Buffer.from(body.token, 'base64url')).toHaveLength(32);
  });

  test('returns the same user for another spelling of the email', async () => {
    const { user } = await signIn(server, EMAIL);
    const code = await receiveCode(server, EMAIL);

    const { body } = await anonymous.verifyCode(' USER@example.com ', code).expect(200);

    expect(body.user).toEqual({ id: user.id, email: EMAIL });
  });

  test('rejects a wrong code', async () => {
    const code = await receiveCode(server, EMAIL);

    const response = await anonymous.verifyCode(EMAIL, createWrongCode(code));

    expect(getError(response)).toMatchObject({ status: 400, code: 'code_invalid' });
  });

  test('rejects the code of another email', async () => {
    const code = await receiveCode(server, EMAIL);

    const response = await anonymous.verifyCode(createEmail(), code);

    expect(getError(response)).toMatchObject({ status: 400, code: 'code_invalid' });
  });

  test('rejects a reused code', async () => {
    const code = await receiveCode(server, EMAIL);
    await anonymous.verifyCode(EMAIL, code).expect(200);

    const response = await anonymous.verifyCode(EMAIL, code);

    expect(getError(response)).toMatchObject({ status: 400, code: 'code_invalid' });
  });

  test('accepts a code once under concurrent requests', async () => {
    const code = await receiveCode(server, EMAIL);

    const responses = await Promise.all(createArray(10, () => anonymous.verifyCode(EMAIL, code)));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });

  test('rejects a code that a newer code replaced', async () => {
    const oldCode = await receiveCode(server, EMAIL);
    await receiveCode(server, EMAIL);

    const response = await anonymous.verifyCode(EMAIL, oldCode);

    expect(getError(response)).toMatchObject({ status: 400, code: 'code_invalid' });
  });

  test('accepts a code after 9 minutes', async () => {
    const code = await receiveCode(server, EMAIL);
    await ageCodes('9 minutes');

    await anonymous.verifyCode(EMAIL, code).expect(200);
  });

  test('rejects a code after 10 minutes', async () => {
    const code = await receiveCode(server, EMAIL);
    await ageCodes('10 minutes');

    const response = await anonymous.verifyCode(EMAIL, code);

    expect(getError(response)).toMatchObject({ status: 400, code: 'code_expired' });
  });

  test('accepts the correct code on the fifth attempt', async () => {
    const code = await receiveCode(server, EMAIL);
    await submitWrongCodes(code, 4);

    await anonymous.verifyCode(EMAIL, code).expect(200);
  });

  test('rejects the correct code on the sixth attempt', async () => {
    const code = await receiveCode(server, EMAIL);
    await submitWrongCodes(code, 5);

    const response = await anonymous.verifyCode(EMAIL, code);

    expect(getError(response)).toMatchObject({ status: 400, code: 'too_many_attempts' });
  });

  test('checks only five of many concurrent attempts', async () => {
    const wrongCode = createWrongCode(await receiveCode(server, EMAIL));

    const responses = await Promise.all(
      createArray(12, () => anonymous.verifyCode(EMAIL, wrongCode))
    );

    expect(responses.filter(({ body }) => body.error.code === 'code_invalid')).toHaveLength(5);
  });

  test('resets the attempt count for a new code', async () => {
    await submitWrongCodes(await receiveCode(server, EMAIL), 5);
    const newCode = await receiveCode(server, EMAIL);

    await anonymous.verifyCode(EMAIL, newCode).expect(200);
  });

  test.each(['12345', '1234567', 'abcdef', 123456])(
    'rejects the malformed code %j',
    async (code) => {
      const response = await anonymous.verifyCode(EMAIL, code);

      expect(getError(response)).toMatchObject({ status: 400, code: 'invalid_request' });
    }
  );
});

test('a pending sign-in stores only hashes of the email and the code', async () => {
  await database.query('DELETE FROM sign_in_codes');

  await receiveCode(server, EMAIL);

  const { rows } = await database.query('SELECT * FROM sign_in_codes');
  const digest = expect.stringMatching(/^[0-9a-f]{64}$/);
  expect(rows).toEqual([
    { email_hash: digest, code_hash: digest, attempt_count: 0, expires_at: expect.any(Date) }
  ]);
});
