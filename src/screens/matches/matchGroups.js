export function isUnopenedMatch(match) {
  return match.isNew && match.state === 'open';
}

function getActivityTime(match) {
  return Date.parse(match.lastMessage?.createdAt ?? match.createdAt);
}

function compareMatches(first, second) {
  return (
    Number(isUnopenedMatch(second)) - Number(isUnopenedMatch(first)) ||
    getActivityTime(second) - getActivityTime(first)
  );
}

/**
 * Return `{id, title, matches}` for each event, in order of first appearance. Within an
 * event, unopened matches come first and the rest follow by their latest message.
 */
export function groupMatchesByEvent(matches) {
  const eventsById = new Map(matches.map(({event}) => [event.id, event]));
  return [...eventsById.values()].map(({id, title}) => ({
    id,
    title,
    matches: matches
      .filter(match => match.event.id === id)
      .sort(compareMatches),
  }));
}
