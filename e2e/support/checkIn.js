const ATTENDEE_PROFILES = [
  {firstName: 'Maya', gender: 'woman', age: 29},
  {firstName: 'Tom', gender: 'man', age: 31},
  {firstName: 'Priya', gender: 'woman', age: 27},
  {firstName: 'Idris', gender: 'man', age: 33},
  {firstName: 'Chloe', gender: 'woman', age: 30},
];

/** Creates an event that starts now, a paid booking for each profile, and a staff account. */
export async function createEventWithTickets(
  server,
  {profiles = ATTENDEE_PROFILES, ...eventFields} = {},
) {
  const staff = await server.callFactory('create_staff');
  const event = await server.callFactory('create_event', {
    startsAt: new Date().toISOString(),
    ...eventFields,
  });
  const bookings = [];
  for (const profile of profiles) {
    const user = await server.callFactory('create_attendee', profile);
    bookings.push(
      await server.callFactory('create_paid_booking', {
        eventId: event.id,
        userId: user.id,
      }),
    );
  }
  return {staff, event, bookings};
}

export async function openCheckIn(app, {staff, event}) {
  await app.signIn(staff.email);
  await app.openScreen('CheckIn', {eventId: event.id});
}

export function checkInOnAnotherPhone(server, {staff, event}, booking) {
  return server.sendRequestAs(
    staff.email,
    `POST /staff/events/${event.id}/check-ins`,
    {code: booking.code},
  );
}

export async function enterCode(app, code) {
  await app.pressButton('Enter code');
  await app.page.getByLabel('Ticket code').fill(code);
  await app.pressButton('Check in');
}

export function getScanResult(page, title) {
  return page
    .getByRole('status')
    .filter({has: page.getByText(title, {exact: true})});
}
