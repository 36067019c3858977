import {fetchAllPages} from './fetchAllPages';
import {httpClient} from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']['CandidateResponse']} Candidate */
/** @typedef {import('./apiTypes').components['schemas']['MatchingRoundResponse']} MatchingRound */
/** @typedef {import('./apiTypes').components['schemas']['PicksResponse']} Picks */

/** @returns {Promise<Candidate[]>} */
export async function fetchCandidates(eventId) {
  const {items} = await fetchAllPages(`/events/${eventId}/candidates`);
  return items;
}

/** @returns {Promise<Picks>} */
export async function fetchPicks(eventId) {
  const response = await httpClient.get(`/events/${eventId}/picks`);
  return response.data;
}

/** @returns {Promise<Picks>} */
export async function submitPicks(eventId, userIds) {
  const response = await httpClient.put(`/events/${eventId}/picks`, {userIds});
  return response.data;
}

/** @returns {Promise<Picks>} */
export async function updateOptOut(eventId, isOptedOut) {
  const response = await httpClient.put(`/events/${eventId}/picks/opt-out`, {
    isOptedOut,
  });
  return response.data;
}

/** @returns {Promise<MatchingRound>} */
export async function fetchMatchingRound(eventId) {
  const response = await httpClient.get(
    `/staff/events/${eventId}/matching-round`,
  );
  return response.data;
}

/** @returns {Promise<MatchingRound>} */
export async function closeMatchingRound(eventId) {
  const response = await httpClient.post(
    `/staff/events/${eventId}/close-round`,
  );
  return response.data;
}
