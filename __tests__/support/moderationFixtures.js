import {buildEvent} from './fixtures';

export function buildPhoto(id) {
  return {id, url: `https://api.wellmet.example/photos/${id}`};
}

export function buildMember(overrides) {
  return {
    id: 'member-1',
    email: 'tom@example.com',
    firstName: 'Tom',
    thumbnailUrl: null,
    role: 'attendee',
    earlyAccess: false,
    suspendedAt: null,
    isDeleted: false,
    age: 31,
    city: 'Leeds',
    bio: 'Parkrun regular.',
    photos: [buildPhoto('photo-1')],
    createdAt: '2026-11-02T12:00:00Z',
    attendedEventCount: 3,
    upcomingTicketCount: 0,
    reports: [],
    ...overrides,
  };
}

export function buildReport(overrides) {
  return {
    id: 'report-1',
    reason: 'harassment',
    note: 'He asked where I work',
    reporter: buildMember({
      id: 'member-2',
      firstName: 'Zara',
      email: 'zara@example.com',
    }),
    reported: buildMember(),
    event: buildEvent(),
    hasThread: false,
    createdAt: '2027-01-08T12:00:00Z',
    resolution: null,
    resolvedAt: null,
    resolvedBy: null,
    otherReports: [],
    ...overrides,
  };
}

export function buildResolvedReport(overrides) {
  return buildReport({
    resolution: 'dismissed',
    resolvedAt: '2027-01-09T12:00:00Z',
    resolvedBy: buildMember({id: 'staff-1', firstName: 'Hannah'}),
    ...overrides,
  });
}
