import { authorizeClient, createClient } from '../../network/client';
import { uploadPhoto } from '../../network/photos';
import { pullPage, pushBatch } from '../../network/sync';
import { failOffline, failWithTimeout, respondWithError, stubApi } from '../support/stubApi';

const batch = { palettes: [], likes: [], photos: [] };
let api, sendRequest;

beforeEach(() => {
  api = stubApi();
  api['/photos/photo-1'] = jest.fn(() => ({ status: 200 }));
  sendRequest = authorizeClient(createClient('http://localhost'), 'secret-token');
});

test.each([
  ['no response', 'offline', failOffline],
  ['a timeout', 'timeout', failWithTimeout],
  ['a 401 without a body', 'unauthorized', () => ({ status: 401 })],
  ['a 403', 'quotaExceeded', respondWithError(403, 'quota_exceeded')],
  ['a 503', 'server', respondWithError(503, 'database_unavailable')],
  ["a gateway's error page", 'server', () => ({ status: 502, data: '<html>' })],
  ["a captive portal's 200 page", 'server', () => ({ status: 200, data: '<html>' })]
])('a push that gets %s fails with the kind %s', async (_, kind, handler) => {
  api['/sync/push'].mockImplementation(handler);

  await expect(pushBatch(sendRequest, batch)).rejects.toMatchObject({ kind });
});

test('a pull rejects a response that is not JSON', async () => {
  api['/sync/pull'].mockReturnValue({ status: 200, data: '<html>' });

  await expect(pullPage(sendRequest, null)).rejects.toMatchObject({ kind: 'server' });
});

test('a request times out after 10 seconds', async () => {
  await pushBatch(sendRequest, batch);

  expect(api['/sync/push'].mock.lastCall[0].timeout).toBe(10_000);
});

test('a photo upload times out after 120 seconds', async () => {
  await uploadPhoto(sendRequest, 'photo-1', Uint8Array.of(1));

  expect(api['/photos/photo-1'].mock.lastCall[0].timeout).toBe(120_000);
});

test('a photo upload sends only the bytes of its view', async () => {
  await uploadPhoto(sendRequest, 'photo-1', Uint8Array.of(1, 2, 3, 4).subarray(1, 3));

  expect([...new Uint8Array(api['/photos/photo-1'].mock.lastCall[0].data)]).toEqual([2, 3]);
});
