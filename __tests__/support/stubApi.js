import axios, { AxiosError } from 'axios';

export const EMPTY_PAGE = {
  palettes: [],
  likes: [],
  photos: [],
  cursor: '2027-01-09T10:00:00.000000Z',
  hasMore: false
};

export function respondWithError(status, code, headers = {}) {
  return () => ({ status, headers, data: { error: { code, message: code } } });
}

export function failOffline() {
  throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
}

export function failWithTimeout() {
  throw new AxiosError('Timeout exceeded', AxiosError.ETIMEDOUT);
}

/**
 * Replaces the transport of axios clients created later, for states that a real server cannot
 * produce on demand. Returns the handlers by route; each is a mock that returns a response.
 */
export function stubApi() {
  const createHandler = () => jest.fn(() => ({ status: 204 }));
  const handlers = {
    '/auth/request-code': createHandler(),
    '/auth/verify': jest.fn((config) => {
      const { email } = JSON.parse(config.data);
      return { status: 200, data: { token: 'token', user: { id: `id of ${email}`, email } } };
    }),
    '/auth/session': createHandler(),
    '/account': createHandler(),
    '/sync/push': createHandler(),
    '/sync/pull': jest.fn(() => ({ status: 200, data: EMPTY_PAGE }))
  };

  axios.defaults.adapter = async (config) => {
    const response = { headers: {}, ...(await handlers[config.url](config)) };
    if (config.validateStatus(response.status)) return response;
    throw new AxiosError(`Status ${response.status}`, undefined, config, null, response);
  };
  return handlers;
}
