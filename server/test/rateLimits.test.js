import { expect, test } from 'vitest';
import { createEmail, getError, receiveCode } from './support/apiClient.js';
import { createArray } from './support/records.js';
import { startTestServer } from './support/testServer.js';

const server = await startTestServer();
const proxiedServer = await startTestServer({ proxyCount: 1 });
const { anonymous, database } = server;
const EMAIL = 'user@example.com';

function verifyFromIp(targetServer, ip) {
  return targetServer.anonymous.verifyCode(createEmail(), '000000').set('X-Forwarded-For', ip);
}

test.each([
  [5, 'code requests for one email', () => anonymous.requestCode(EMAIL)],
  [30, 'code requests from one IP address', () => anonymous.requestCode(createEmail())],
  [15, 'verifications for one email', () => anonymous.verifyCode(EMAIL, '000000')],
  [90, 'verifications from one IP address', () => anonymous.verifyCode(createEmail(), '000000')]
])('allows %i %s', async (limit, description, sendRequest) => {
  const responses = await Promise.all(createArray(limit + 1, sendRequest));

  const rejections = responses.filter((response) => response.status === 429);
  expect(rejections.map(getError)).toMatchObject([{ code: 'rate_limited' }]);
});

test('a 429 has Retry-After in seconds', async () => {
  await Promise.all(createArray(5, () => anonymous.requestCode(EMAIL)));

  const response = await anonymous.requestCode(EMAIL).expect(429);

  expect(Number(response.get('Retry-After'))).toBeGreaterThan(3000);
  expect(Number(response.get('Retry-After'))).toBeLessThanOrEqual(3600);
});

test('all spellings of an email share one limit', async () => {
  await Promise.all(createArray(5, () => anonymous.requestCode(EMAIL)));

  await anonymous.requestCode(' User@Example.com').expect(429);
});

test('a limit resets when its window ends', async () => {
  await Promise.all(createArray(6, () => anonymous.requestCode(EMAIL)));
  await database.query('UPDATE rate_limits SET expire = expire - 3600 * 1000');

  await anonymous.requestCode(EMAIL).expect(204);
});

test('counter keys hold only hashes of the email and the IP address', async () => {
  await receiveCode(server, EMAIL);

  const { rows } = await database.query('SELECT key FROM rate_limits ORDER BY key');

  expect(rows).toEqual([
    { key: expect.stringMatching(/^request-code:email:[0-9a-f]{64}$/) },
    { key: expect.stringMatching(/^request-code:ip:[0-9a-f]{64}$/) }
  ]);
});

test('X-Forwarded-For is ignored by default', async () => {
  await Promise.all(createArray(90, () => verifyFromIp(server, '192.0.2.1')));

  await verifyFromIp(server, '192.0.2.2').expect(429);
});

test.each([
  ['192.0.2.1', '192.0.2.2', 400],
  ['192.0.2.1', '::ffff:192.0.2.1', 429],
  ['2001:db8:0:1::1', '2001:db8:0:1::2', 429],
  ['2001:db8:0:1::1', '2001:db8:0:2::1', 400]
])('behind a proxy, after %s reaches its limit, %s gets %i', async (firstIp, secondIp, status) => {
  await Promise.all(createArray(90, () => verifyFromIp(proxiedServer, firstIp)));

  await verifyFromIp(proxiedServer, secondIp).expect(status);
});
