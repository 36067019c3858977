import {httpClient} from './httpClient';

const UPLOAD_TIMEOUT_MS = 60_000;

/**
 * @param {{file: object, purpose: 'profile' | 'cover'}} upload `file` comes from the photo picker
 * @returns {Promise<{id: string, url: string}>}
 */
export async function uploadPhoto({file, purpose}) {
  const formData = new FormData();
  formData.append('file', file);
  const response = await httpClient.postForm('/photos', formData, {
    params: {purpose},
    timeout: UPLOAD_TIMEOUT_MS,
  });
  return response.data;
}
