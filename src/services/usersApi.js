import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']['UserResponse']} User */
/** @typedef {import('./apiTypes').components['schemas']['ProfileUpdate']} ProfileUpdate */

/** @returns {Promise<User>} */
export async function fetchCurrentUser() {
  const response = await httpClient.get('/me');
  return response.data;
}

/**
 * @param {ProfileUpdate} profile
 * @returns {Promise<User>}
 */
export async function saveProfile(profile) {
  const response = await httpClient.put('/me/profile', profile);
  return response.data;
}
