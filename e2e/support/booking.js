const HOUR_MS = 60 * 60 * 1000;

export const LONGEST_EVENT_TEXT = {
  title:
    'The Extraordinarily Long Midwinter Masquerade and Moonlight Mingle for Bookworms',
  venueName:
    'The Worshipful Company of Woolmen and Weavers Grand Assembly Rooms and Orangery',
  venueAddress:
    'Unit 14b, The Old Tramshed Courtyard, 221 Upper Canal Wharf Approach, LS11 5PS',
  city: 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch',
  capacity: 5000,
  pricePence: 124950,
};

export function getInstantInHours(hourCount) {
  return new Date(Date.now() + hourCount * HOUR_MS).toISOString();
}

/** Returns 19:30 UTC, `dayCount` days from today. */
export function getEveningInDays(dayCount) {
  return `${getInstantInHours(dayCount * 24).slice(0, 10)}T19:30:00Z`;
}

export function getEarlyWindow() {
  return {
    earlyAccessFrom: getInstantInHours(-24),
    publicSaleFrom: getEveningInDays(2),
  };
}

export function getVisibleText(page, text) {
  return page.getByText(text).filter({visible: true});
}

/** Creates an event and an attendee, and calls the factory's `bookingMethod` for them if given. */
export async function createBookingData(
  server,
  {eventColumns, userColumns, bookingMethod, bookingColumns} = {},
) {
  const event = await server.callFactory('create_event', {
    startsAt: getEveningInDays(7),
    ...eventColumns,
  });
  const user = await server.callFactory('create_attendee', userColumns);
  const booking =
    bookingMethod &&
    (await server.callFactory(bookingMethod, {
      eventId: event.id,
      userId: user.id,
      ...bookingColumns,
    }));
  return {event, user, booking};
}

/** Opens the card of `event` on the current tab. */
export function openEventCard(app, event) {
  return app.page.getByRole('button', {name: event.title}).click();
}

/** Signs in as a new attendee and takes a new event as far as the open payment sheet. */
export async function openPaymentSheet(app, options) {
  const data = await createBookingData(app.server, options);
  await app.signIn(data.user.email);
  await openEventCard(app, data.event);
  await app.pressButton('Buy ticket');
  const intentResponse = app.page.waitForResponse(
    response =>
      response.url().endsWith('/payments/intents') &&
      response.request().method() === 'POST',
  );
  await app.pressButton('Pay £22.00');
  const response = await intentResponse;
  const {paymentRef} = await response.json();
  return {
    ...data,
    paymentRef,
    bookingId: response.request().postDataJSON().bookingId,
  };
}

/** Makes the processor confirm a payment, whatever the app's payment sheet shows. */
export function approvePayment(server, paymentRef) {
  return server.sendRequest(`POST /dev/payments/${paymentRef}/outcome`, {
    body: {outcome: 'success'},
  });
}

/** Signs in as the owner of a new booking, paid by default, and opens it from My tickets. */
export async function openTicket(app, options) {
  const data = await createBookingData(app.server, {
    bookingMethod: 'create_paid_booking',
    ...options,
  });
  await app.signIn(data.user.email);
  await app.openTab('My tickets');
  await app.page.getByRole('tab', {name: 'Upcoming'}).waitFor();
  await openEventCard(app, data.event);
  return data;
}

/** Opens `routeName` for a new booking as a notification does, with no saved copy of it. */
export async function openUnsavedBooking(app, routeName, options) {
  const {user, booking} = await createBookingData(app.server, {
    bookingMethod: 'create_paid_booking',
    ...options,
  });
  await app.stallRequests('GET /bookings');
  await app.signIn(user.email);
  await app.openScreen(routeName, {bookingId: booking.id});
}

/** Makes the processor's API fail, so that refunds and checkout expiries stay queued. */
export function startProcessorOutage(server) {
  return server.sendRequest('POST /dev/payments/faults', {
    body: {errorStatus: 500},
  });
}
