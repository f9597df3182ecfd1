import { create as createAxios } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 10_000;

/**
 * @callback SendRequest
 * @param {import('axios').AxiosRequestConfig} config
 * @returns {Promise<any>} The response body. Rejects with an ApiError.
 */

/** @returns {SendRequest} */
export function createClient(apiUrl) {
  const client = createAxios({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    responseType: 'json',
    transitional: { clarifyTimeoutError: true, silentJSONParsing: false }
  });

  return async function sendRequest(config) {
    try {
      const response = await client.request(config);
      return response.data;
    } catch (error) {
      throw new ApiError(error);
    }
  };
}

/**
 * Adds the bearer `token`, and an optional abort `signal`, to every request of `sendRequest`.
 * @returns {SendRequest}
 */
export function authorizeClient(sendRequest, token, signal) {
  return (config) =>
    sendRequest({
      ...config,
      signal,
      headers: { ...config.headers, Authorization: `Bearer ${token}` }
    });
}

/** For `validateStatus`: a captive portal's 200 page must not pass for a committed write. */
export function isNoContent(status) {
  return status === 204;
}
