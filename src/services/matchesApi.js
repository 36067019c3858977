import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']['MatchResponse']} Match */

/** @returns {Promise<{items: Match[], nextCursor: ?string}>} */
export async function fetchMatches(cursor) {
  const response = await httpClient.get('/matches', {params: {cursor}});
  return response.data;
}

/** @returns {Promise<?Match>} null after a block or an account deletion */
export async function fetchMatch(matchId) {
  try {
    const response = await httpClient.get(`/matches/${matchId}`);
    return response.data;
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
}

/** @returns {Promise<number>} */
export async function fetchUnreadMatchCount() {
  const response = await httpClient.get('/matches/unread-count');
  return response.data.count;
}
