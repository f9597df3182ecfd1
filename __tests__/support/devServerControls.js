import { randomUUID } from 'node:crypto';

export function createUniqueEmail() {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

/** Calls the /dev routes of the dev server at `serverUrl`. */
export function createDevServerControls(serverUrl) {
  async function sendRequest(method, route, parameters) {
    const url = `${serverUrl}/dev/${route}?${new URLSearchParams(parameters)}`;
    const response = await fetch(url, { method });
    if (!response.ok) throw new Error(`${method} ${url} returned ${response.status}`);
    return response;
  }

  return {
    resetRateLimits: () => sendRequest('DELETE', 'rate-limits'),
    expireCode: (email) => sendRequest('POST', 'expire-code', { email }),
    async readCode(email) {
      const response = await sendRequest('GET', 'inbox', { email });
      return (await response.json()).code;
    }
  };
}
