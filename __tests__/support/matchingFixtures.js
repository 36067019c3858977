import {buildEvent, getInstantInHours} from './fixtures';

export function buildCandidate(firstName, overrides) {
  return {
    id: firstName.toLowerCase(),
    firstName,
    photoUrl: `https://api.wellmet.example/photos/${firstName}/thumbnail`,
    badgeNumber: null,
    ...overrides,
  };
}

function buildRoundSchedule() {
  return {
    event: buildEvent(),
    state: 'open',
    opensAt: getInstantInHours(-5.5),
    closesAt: getInstantInHours(18.5),
  };
}

export function buildPicks(overrides) {
  return {
    ...buildRoundSchedule(),
    userIds: [],
    submittedAt: null,
    isOptedOut: false,
    ...overrides,
  };
}

export function buildMatchingRound(overrides) {
  return {
    ...buildRoundSchedule(),
    checkedInCount: 12,
    submittedCount: 7,
    matchCount: null,
    matchedAttendeeCount: null,
    ...overrides,
  };
}

/** Build an open match, by default with Tom. The other user's id is their name in lower case. */
export function buildMatch({firstName = 'Tom', ...overrides} = {}) {
  return {
    id: 'match-1',
    event: buildEvent(),
    otherUser: {
      id: firstName.toLowerCase(),
      firstName,
      bio: 'Keen cook.',
      photoUrls: [1, 2].map(
        index => `https://api.wellmet.example/photos/${index}/full`,
      ),
      thumbnailUrl: 'https://api.wellmet.example/photos/1/thumbnail',
    },
    state: 'open',
    createdAt: getInstantInHours(-12),
    chatExpiresAt: getInstantInHours(156),
    isNew: false,
    unreadCount: 0,
    lastMessage: null,
    ...overrides,
  };
}

/** Build a message from Tom whose text is "Text <sequence>". */
export function buildMessage(sequence, overrides) {
  return {
    id: `message-${sequence}`,
    matchId: 'match-1',
    senderId: 'tom',
    sequence,
    clientMessageId: null,
    text: `Text ${sequence}`,
    createdAt: getInstantInHours(0),
    ...overrides,
  };
}
