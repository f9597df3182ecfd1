import { isNoContent } from './client';

/** @param {import('./schema').components['schemas']['Email']} email */
export async function requestCode(sendRequest, email) {
  await sendRequest({
    method: 'POST',
    url: '/auth/request-code',
    data: { email },
    validateStatus: isNoContent
  });
}

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export function verifyCode(sendRequest, email, code) {
  return sendRequest({ method: 'POST', url: '/auth/verify', data: { email, code } });
}

export async function revokeSession(sendRequest) {
  await sendRequest({ method: 'DELETE', url: '/auth/session' });
}
