import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { assertMatchesContract } from './assertMatchesContract.js';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Creates a supertest client that validates every response against openapi.yaml. */
export function createApiClient(url, token) {
  function sendRequest(method, path) {
    const request = supertest(url)[method](path).expect(assertMatchesContract);
    return token ? request.auth(token, { type: 'bearer' }) : request;
  }

  async function pullPage(since) {
    const response = await sendRequest('get', '/sync/pull').query({ since }).expect(200);
    return response.body;
  }

  return {
    sendRequest,
    pullPage,
    getHealth: () => sendRequest('get', '/health'),
    requestCode: (email) => sendRequest('post', '/auth/request-code').send({ email }),
    verifyCode: (email, code) => sendRequest('post', '/auth/verify').send({ email, code }),
    deleteSession: () => sendRequest('delete', '/auth/session'),
    deleteAccount: () => sendRequest('delete', '/account'),
    pushChanges: (changes) =>
      sendRequest('post', '/sync/push').send({ palettes: [], likes: [], photos: [], ...changes }),
    pullChanges: () => sendRequest('get', '/sync/pull'),
    uploadPhoto: (id, bytes) => sendRequest('put', `/photos/${id}`).type('jpeg').send(bytes),
    downloadPhoto: (id) => sendRequest('get', `/photos/${id}`)
  };
}

/** Requests a sign-in code for `email` and reads it from `inbox`. */
export async function receiveCode({ url, inbox }, email) {
  await createApiClient(url).requestCode(email).expect(204);
  return inbox.findLatestMessage(email).code;
}

/** Resolves to an authenticated API client that also has the session's `token` and `user`. */
export async function signIn({ url, inbox }, email = createEmail()) {
  const code = await receiveCode({ url, inbox }, email);
  const { body: session } = await createApiClient(url).verifyCode(email, code).expect(200);
  return { ...createApiClient(url, session.token), ...session };
}

/** Returns the status and the error fields of `response` as one object. */
export function getError(response) {
  return { status: response.status, ...response.body.error };
}

/** Sends `request` now; supertest otherwise sends a request only when it is awaited. */
export function startRequest(request) {
  return Promise.resolve(request);
}
