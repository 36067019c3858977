function getLocalDay(message) {
  return new Date(message.createdAt).toDateString();
}

export function isFirstOfDay({message, olderMessage}) {
  return !olderMessage || getLocalDay(message) !== getLocalDay(olderMessage);
}

/**
 * Return `{key, message, olderMessage, isOwn, isPending}` for each message, newest first.
 * A message keeps its key when it changes from pending to stored.
 */
export function buildMessageRows({messages, pendingMessages, otherUserId}) {
  const storedRows = messages.map(message => {
    const isOwn = message.senderId !== otherUserId;
    const key = (isOwn && message.clientMessageId) || message.id;
    return {key, message, isOwn, isPending: false};
  });
  // A message can be stored although its acknowledgement was lost.
  const storedKeys = new Set(storedRows.map(row => row.key));
  const pendingRows = pendingMessages
    .filter(message => !storedKeys.has(message.clientMessageId))
    .map(message => ({
      key: message.clientMessageId,
      message,
      isOwn: true,
      isPending: true,
    }))
    .reverse();

  const rows = [...pendingRows, ...storedRows];
  return rows.map((row, index) => ({
    ...row,
    olderMessage: rows[index + 1]?.message,
  }));
}
