import { isNoContent } from './client';

/** The most records of one collection that a push may hold. */
export const MAX_PUSH_COUNT = 500;

/** @param {import('./schema').components['schemas']['PushRequest']} batch */
export async function pushBatch(sendRequest, batch) {
  await sendRequest({
    method: 'POST',
    url: '/sync/push',
    data: batch,
    validateStatus: isNoContent
  });
}

/**
 * @param {import('./schema').components['schemas']['Cursor'] | null} since Null on the first pull.
 * @returns {Promise<import('./schema').components['schemas']['PullResponse']>}
 */
export function pullPage(sendRequest, since) {
  return sendRequest({ method: 'GET', url: '/sync/pull', params: { since } });
}
