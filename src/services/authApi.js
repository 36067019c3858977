import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']['UserResponse']} User */

const SIGN_OUT_TIMEOUT_MS = 4000;

/** @param {string} email */
export async function requestSignInCode(email) {
  await httpClient.post('/auth/request', {email});
}

/**
 * @param {{email: string, code: string}} credentials
 * @returns {Promise<{token: string, user: User}>}
 */
export async function verifySignInCode(credentials) {
  const response = await httpClient.post('/auth/verify', credentials);
  return response.data;
}

export async function revokeSession() {
  await httpClient.post('/auth/sign-out', undefined, {
    timeout: SIGN_OUT_TIMEOUT_MS,
  });
}
