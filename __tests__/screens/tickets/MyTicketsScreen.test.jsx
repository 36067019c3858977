import {screen, userEvent} from '@testing-library/react-native';
import MyTicketsScreen from '../../../src/screens/tickets/MyTicketsScreen';
import * as ticketRows from '../../../src/screens/tickets/ticketRows';
import {setServerTime} from '../../../src/services/serverClock';
import {MINUTE_MS} from '../../../src/utils/duration';
import {
  buildErrorResponse,
  buildEvent,
  buildPage,
  fakeApi,
  getCurrentRoute,
  goOffline,
  renderScreen,
} from '../../support';
import {
  buildAttendedBooking,
  buildBooking,
  buildHeldBooking,
  buildWaitlistEntry,
} from '../../support/bookingFixtures';

async function renderTickets(bookings, waitlistEntries = []) {
  fakeApi.mockRoute('GET /bookings', buildPage(bookings));
  fakeApi.mockRoute('GET /waitlist', buildPage(waitlistEntries));
  await renderScreen(<MyTicketsScreen />);
  await screen.findByRole('tab', {name: 'Past'});
}

function buildRowFields(title, day) {
  return {
    id: title,
    event: buildEvent({
      id: title,
      title,
      startsAt: `2038-02-0${day}T19:30:00Z`,
    }),
  };
}

function openPastTickets() {
  return userEvent.press(screen.getByRole('tab', {name: 'Past'}));
}

test('shows a skeleton during the first load', async () => {
  await renderScreen(<MyTicketsScreen />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('offers Try again when the tickets fail to load', async () => {
  fakeApi.mockRoute(
    'GET /bookings',
    buildErrorResponse(503, 'service_unavailable'),
  );

  await renderScreen(<MyTicketsScreen />);

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('shows the empty state without bookings', async () => {
  await renderTickets([]);

  expect(screen.getByText('Nothing booked')).toBeVisible();
});

test('lists holds first, then tickets and waitlist entries by date', async () => {
  await renderTickets(
    [
      buildBooking(buildRowFields('Row late', 3)),
      buildBooking(buildRowFields('Row early', 1)),
      buildHeldBooking(buildRowFields('Row held', 4)),
    ],
    [buildWaitlistEntry(buildRowFields('Row waiting', 2))],
  );

  const titles = screen.getAllByText(/^Row/).map(({props}) => props.children);
  expect(titles).toEqual(['Row held', 'Row early', 'Row waiting', 'Row late']);
});

test('loads every page of bookings', async () => {
  fakeApi.mockRoute('GET /bookings', ({query}) =>
    query.cursor
      ? buildPage([buildBooking(buildRowFields('Second page', 1))])
      : buildPage([buildBooking()], 'cursor-2'),
  );

  await renderScreen(<MyTicketsScreen />);

  expect(await screen.findByText('Second page')).toBeVisible();
});

test('shows the waitlist position', async () => {
  await renderTickets([], [buildWaitlistEntry()]);

  expect(await screen.findByText('Waitlist · 2nd in line')).toBeVisible();
});

test.each([
  ['Paid', 'Ticket', buildBooking()],
  ['Booked', 'Ticket', buildBooking({amountPence: 0})],
  [/^Seat held/, 'Checkout', buildHeldBooking()],
  [/^Seat offered/, 'Checkout', buildHeldBooking({isOffer: true})],
])('a row marked %s opens %s', async (chipText, name, booking) => {
  await renderTickets([booking]);

  await userEvent.press(screen.getByText(chipText));

  expect(getCurrentRoute()).toEqual({name, params: {bookingId: 'booking-1'}});
});

test.each([
  ['Attended', buildAttendedBooking(72)],
  [
    'Refund on its way',
    buildBooking({status: 'cancelled', refundStatus: 'pending'}),
  ],
  ['Refunded', buildBooking({status: 'refunded', refundStatus: 'succeeded'})],
])('Past lists a ticket marked %s', async (chipText, booking) => {
  await renderTickets([booking]);

  await openPastTickets();

  expect(screen.getByText(chipText)).toBeVisible();
});

test('Past omits a hold that ended without a charge', async () => {
  await renderTickets([buildHeldBooking({status: 'cancelled'})]);

  await openPastTickets();

  expect(screen.getByText('No past tickets')).toBeVisible();
});

test('the picks card opens Picks', async () => {
  await renderTickets([buildAttendedBooking(5)]);

  await userEvent.press(screen.getByRole('button', {name: 'Make your picks'}));

  expect(getCurrentRoute()).toEqual({
    name: 'Picks',
    params: {eventId: 'event-1'},
  });
});

test.each([
  ['before the event ends', buildAttendedBooking(-1)],
  ['after the deadline', buildAttendedBooking(25)],
  [
    'after staff close the round',
    buildAttendedBooking(5, {matchingClosedAt: new Date().toISOString()}),
  ],
])('there is no picks card %s', async (description, booking) => {
  await renderTickets([booking]);

  expect(screen.queryByText('Make your picks')).toBeNull();
});

test('shows the saved tickets under a banner while offline', async () => {
  await renderTickets([buildBooking()]);

  goOffline();

  expect(screen.getByText('Offline – showing saved tickets')).toBeVisible();
  expect(screen.getByText('Paid')).toBeVisible();
});

test("a tick of a hold's countdown does not render the list", async () => {
  const getUpcomingRows = jest.spyOn(ticketRows, 'getUpcomingRows');
  await renderTickets([buildHeldBooking()]);
  setServerTime(Date.now() + MINUTE_MS);
  await screen.findByText(/^Seat held · 8:/);
  const renderCount = getUpcomingRows.mock.calls.length;

  setServerTime(Date.now() + 5 * MINUTE_MS);
  await screen.findByText(/^Seat held · 4:/);

  expect(renderCount).toBeGreaterThan(0);
  expect(getUpcomingRows).toHaveBeenCalledTimes(renderCount);
});
