const HOUR_MS = 60 * 60 * 1000;

/** Return the ISO instant `hourCount` hours from now. Negative values are in the past. */
export function getInstantInHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

export function buildPage(items = [], nextCursor = null) {
  return {items, nextCursor};
}

export function buildUser(overrides) {
  return {
    id: 'user-1',
    email: 'maya@example.com',
    role: 'attendee',
    firstName: 'Maya',
    birthDate: '1997-03-04',
    age: 29,
    gender: 'woman',
    interestedIn: ['man'],
    city: 'Leeds',
    bio: 'Runs for the coffee at the end.',
    photoIds: ['photo-1'],
    photoUrls: ['https://api.wellmet.example/photos/photo-1'],
    thumbnailUrl: 'https://api.wellmet.example/photos/photo-1/thumbnail',
    earlyAccess: false,
    hasMatchingConsent: true,
    isProfileComplete: true,
    createdAt: '2026-11-02T10:00:00Z',
    ...overrides,
  };
}

/** Build a user who has signed in and not yet saved a profile. */
export function buildNewUser(overrides) {
  return buildUser({
    firstName: null,
    birthDate: null,
    age: null,
    gender: null,
    interestedIn: [],
    city: null,
    bio: '',
    photoIds: [],
    photoUrls: [],
    thumbnailUrl: null,
    hasMatchingConsent: false,
    isProfileComplete: false,
    ...overrides,
  });
}

export function buildStaffUser(overrides) {
  return buildUser({role: 'staff', ...overrides});
}

/** Build an event that is on sale, and starts on Thursday 11 February 2038 at 7:30 pm. */
export function buildEvent(overrides) {
  return {
    id: 'event-1',
    title: 'Twelve Dates, One Night',
    type: 'speed_dating',
    description: 'Twelve five-minute dates under one glass roof.',
    venueName: 'The Glasshouse',
    venueAddress: '14 Canal Wharf',
    city: 'Leeds',
    rules: 'Bring photo ID.',
    timeZone: 'Europe/London',
    startsAt: '2038-02-11T19:30:00Z',
    endsAt: '2038-02-11T22:00:00Z',
    ageMin: 25,
    ageMax: 35,
    capacity: 24,
    pricePence: 2200,
    currency: 'GBP',
    earlyAccessFrom: '2026-12-01T09:00:00Z',
    publicSaleFrom: '2026-12-03T09:00:00Z',
    status: 'published',
    matchingClosedAt: null,
    coverUrl: null,
    coverThumbnailUrl: null,
    pairingFormat: null,
    hasSeatQuotas: false,
    seatsLeft: 18,
    saleState: 'on_sale',
    viewerBookingId: null,
    viewerAction: 'buy',
    ...overrides,
  };
}
