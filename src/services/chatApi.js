import {fetchAllPages} from './fetchAllPages';
import {httpClient} from './httpClient';
import {emitWithAck} from './realtimeClient';

/** @typedef {import('./apiTypes').components['schemas']['MessageResponse']} Message */

/** @returns {Promise<{items: Message[], nextCursor: ?string}>} newest first */
export async function fetchMessagePage(matchId, cursor) {
  const response = await httpClient.get(`/matches/${matchId}/messages`, {
    params: {cursor},
  });
  return response.data;
}

/** @returns {Promise<Message[]>} oldest first */
export async function fetchMessagesAfter(matchId, afterSequence) {
  const {items} = await fetchAllPages(`/matches/${matchId}/messages`, {
    afterSequence,
  });
  return items;
}

export async function updateReadPosition(matchId, sequence) {
  await httpClient.put(`/matches/${matchId}/read-position`, {sequence});
}

/** @returns {Promise<{state: 'open' | 'expired', lastSequence: number}>} */
export function joinChat(matchId) {
  return emitWithAck('join', {matchId});
}

/** @returns {Promise<Message>} the same message for every call with one `clientMessageId` */
export async function emitMessage({matchId, text, clientMessageId}) {
  const ack = await emitWithAck('message', {matchId, text, clientMessageId});
  return ack.message;
}
