/**
 * The loaded part of a chat.
 *
 * @typedef {object} MessageHistory
 * @property {import('../services/chatApi').Message[]} messages newest first
 * @property {?string} olderCursor null once the first message is loaded
 */

/** Return `history` with those of `messages` that it lacks. */
export function mergeMessages(history, messages) {
  const knownSequences = new Set(
    history.messages.map(message => message.sequence),
  );
  const newMessages = messages.filter(
    message => !knownSequences.has(message.sequence),
  );
  if (newMessages.length === 0) {
    return history;
  }
  return {
    ...history,
    messages: [...newMessages, ...history.messages].sort(
      (first, second) => second.sequence - first.sequence,
    ),
  };
}

/** Return the highest sequence that no missed message precedes, or 0 if there is none. */
export function getContiguousSequence({messages, olderCursor}) {
  const sequences = new Set(messages.map(message => message.sequence));
  let sequence = olderCursor ? messages.at(-1).sequence : 0;
  while (sequences.has(sequence + 1)) {
    sequence += 1;
  }
  return sequence;
}
