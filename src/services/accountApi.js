import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['DeletionPreview']>} */
export async function fetchDeletionPreview() {
  const response = await httpClient.get('/me/deletion-preview');
  return response.data;
}

export async function deleteAccount() {
  await httpClient.delete('/me');
}

/** @returns {Promise<string>} A short-lived URL that needs no session token. */
export async function createExportUrl() {
  const response = await httpClient.post('/me/export');
  return response.data.url;
}
