/** Create a speed dating event that starts now, with a host and checked-in attendees. */
export async function createSpeedDatingRoom(
  server,
  {womenCount = 4, menCount = 5, ...eventColumns} = {},
) {
  const staff = await server.callFactory('create_staff');
  const event = await server.callFactory('create_event', {
    startsAt: new Date().toISOString(),
    pairingFormat: 'women_meet_men',
    ...eventColumns,
  });
  const attendees = await server.callFactory('create_participants', {
    eventId: event.id,
    womenCount,
    menCount,
  });
  const route = `PUT /staff/events/${event.id}/rotation`;

  return {
    staff,
    event,
    attendees,
    planRounds: () =>
      server.sendRequestAs(staff.email, route, {
        roundCount: 12,
        roundMinutes: 5,
      }),
    startRound: (roundNumber, remainingMs = 222_000) =>
      server.sendRequestAs(staff.email, `${route}/progress`, {
        roundNumber,
        endsAt: new Date(Date.now() + remainingMs).toISOString(),
      }),
    async checkInLatecomer(profile) {
      const user = await server.callFactory('create_attendee', profile);
      await server.callFactory('create_checked_in_booking', {
        eventId: event.id,
        userId: user.id,
        badgeNumber: attendees.length + 1,
      });
    },
  };
}
