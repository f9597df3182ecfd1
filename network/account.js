import { isNoContent } from './client';

export async function deleteAccount(sendRequest) {
  await sendRequest({ method: 'DELETE', url: '/account', validateStatus: isNoContent });
}
