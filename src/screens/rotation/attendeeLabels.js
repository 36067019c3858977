export function formatBadge({badgeNumber}) {
  return badgeNumber ? `Badge ${badgeNumber}` : 'No badge';
}

export function describeAttendee(attendee) {
  return `${attendee.firstName}, ${formatBadge(attendee).toLowerCase()}`;
}
