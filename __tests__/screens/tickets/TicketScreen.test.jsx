import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import TicketScreen from '../../../src/screens/tickets/TicketScreen';
import {
  buildErrorResponse,
  buildEvent,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  renderScreen,
} from '../../support';
import {
  buildAttendedBooking,
  buildBooking,
  buildHeldBooking,
} from '../../support/bookingFixtures';

const CANCEL_BOOKING = 'POST /bookings/booking-1/cancel';

function renderTicketScreen() {
  return renderScreen(<TicketScreen />, {params: {bookingId: 'booking-1'}});
}

function mockBooking(response) {
  fakeApi.mockRoute('GET /bookings/booking-1', response);
}

async function renderTicket(booking = buildBooking()) {
  mockBooking(booking);
  await renderTicketScreen();
  await screen.findByText(booking.event.title);
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('shows a skeleton during the first load', async () => {
  await renderTicketScreen();

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('offers Try again when the ticket fails to load', async () => {
  mockBooking(buildErrorResponse(503, 'service_unavailable'));

  await renderTicketScreen();

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('the QR code holds the booking code', async () => {
  await renderTicket();

  expect(screen.UNSAFE_getByType(QRCode).props.value).toBe('K7M2QX9D');
});

test('keeps the QR code while offline', async () => {
  await renderTicket();

  goOffline();

  expect(screen.getByLabelText('Ticket QR code')).toBeVisible();
});

test('an unpaid booking opens Checkout', async () => {
  mockBooking(buildHeldBooking());

  await renderTicketScreen();

  await waitFor(() => expect(getCurrentRoute().name).toBe('Checkout'));
});

test('shows the badge number after check-in', async () => {
  await renderTicket(buildBooking({status: 'checked_in', badgeNumber: 7}));

  expect(screen.getByLabelText('Badge 7')).toBeVisible();
});

test('Add to calendar opens the calendar file', async () => {
  const url = 'https://api.wellmet.example/calendar/booking-1.ics';
  fakeApi.mockRoute('POST /bookings/booking-1/calendar-link', {url});
  await renderTicket();

  await pressButton('Add to calendar');

  await waitFor(() => expect(Linking.openURL).toHaveBeenCalledWith(url));
});

test('Cancel states the refund before it sends a request', async () => {
  await renderTicket();

  await pressButton('Cancel ticket');

  expect(screen.getByText(/We'll refund £22.00/)).toBeOnTheScreen();
  expect(fakeApi.getRequests(CANCEL_BOOKING)).toEqual([]);
});

test('a confirmed cancellation shows the pending refund', async () => {
  await renderTicket();
  fakeApi.mockRoute(
    CANCEL_BOOKING,
    buildBooking({status: 'cancelled', refundStatus: 'pending'}),
  );

  await pressButton('Cancel ticket');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Refund on its way')).toBeVisible();
});

test('a failed cancellation shows its error in the dialog', async () => {
  await renderTicket();
  goOffline();

  await pressButton('Cancel ticket');
  await pressButton('Yes, cancel it');

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
});

test('Cancel explains the 48-hour rule after the deadline', async () => {
  await renderTicket(buildBooking({cancellableUntil: getInstantInHours(-18)}));

  await pressButton('Cancel ticket');

  expect(screen.getByText(/until 48 hours before the event/)).toBeOnTheScreen();
});

test('explains the 48-hour rule when the server refuses', async () => {
  await renderTicket();
  fakeApi.mockRoute(
    CANCEL_BOOKING,
    buildErrorResponse(409, 'cancellation_closed'),
  );

  await pressButton('Cancel ticket');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText("It's too late to cancel")).toBeOnTheScreen();
});

test.each([
  ['Refunded', {status: 'refunded', refundStatus: 'succeeded'}],
  ['Refund delayed', {refundStatus: 'failed'}],
  ['Cancelled', {amountPence: 0}],
  [
    /The organisers cancelled this event/,
    {refundStatus: 'pending', cancellationReason: 'event_cancelled'},
  ],
  [
    /payment arrived after the seat had gone/,
    {refundStatus: 'pending', paidAt: null},
  ],
])('a void ticket shows %s and no QR code', async (expectedText, overrides) => {
  await renderTicket(buildBooking({status: 'cancelled', ...overrides}));

  expect(screen.getByText(expectedText)).toBeVisible();
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
});

test.each([
  [
    'Your dates and notes',
    'Schedule',
    buildBooking({
      status: 'checked_in',
      event: buildEvent({pairingFormat: 'everyone'}),
    }),
  ],
  ['Make your picks', 'Picks', buildAttendedBooking(2)],
  ['Give feedback', 'Feedback', buildAttendedBooking(72)],
  ['Event details', 'EventDetail', buildBooking()],
])('"%s" opens %s', async (buttonName, name, booking) => {
  await renderTicket(booking);

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual({name, params: {eventId: 'event-1'}});
});
