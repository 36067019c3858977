import {screen, userEvent} from '@testing-library/react-native';
import EventBookingsScreen from '../../../src/screens/host/EventBookingsScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  pressButton,
  renderScreen,
} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const LIST_ROUTE = 'GET /staff/events/:eventId/bookings';
const REFUND_ROUTE = 'POST /staff/bookings/:bookingId/refund';

function buildBookingPage(overrides) {
  return buildPage([
    {
      id: 'booking-1',
      code: 'K7M2QX9D',
      firstName: 'Maya',
      thumbnailUrl: null,
      amountPence: 2200,
      currency: 'GBP',
      state: 'booked',
      isRefundable: true,
      ...overrides,
    },
  ]);
}

function renderBookings() {
  return renderScreen(<EventBookingsScreen />, {params: {eventId: 'event-1'}});
}

defineQueryStateTests({
  route: LIST_ROUTE,
  response: buildBookingPage(),
  expectedText: 'K7M2 QX9D · £22',
  render: renderBookings,
});

test('explains an event without bookings', async () => {
  fakeApi.mockRoute(LIST_ROUTE, buildPage());

  await renderBookings();

  expect(await screen.findByText('No bookings yet')).toBeOnTheScreen();
});

test('says when a search finds nothing', async () => {
  fakeApi.mockRoute(LIST_ROUTE, ({query}) =>
    query.search === 'Tom' ? buildPage() : buildBookingPage(),
  );
  await renderBookings();

  await userEvent.paste(screen.getByRole('searchbox'), ' Tom ');

  expect(await screen.findByText('No booking matches that')).toBeOnTheScreen();
});

test('updates the row after a confirmed refund', async () => {
  fakeApi.mockRoute(LIST_ROUTE, buildBookingPage());
  fakeApi.mockRoute(REFUND_ROUTE, {});
  await renderBookings();
  await pressButton('Refund ticket for Maya');
  fakeApi.mockRoute(
    LIST_ROUTE,
    buildBookingPage({state: 'refund_pending', isRefundable: false}),
  );

  await pressButton('Refund £22.00');

  expect(await screen.findByText('Refund on its way')).toBeOnTheScreen();
});

test('shows a refused refund in the dialog', async () => {
  fakeApi.mockRoute(LIST_ROUTE, buildBookingPage());
  fakeApi.mockRoute(REFUND_ROUTE, buildErrorResponse(409, 'not_refundable'));
  await renderBookings();
  await pressButton('Refund ticket for Maya');

  await pressButton('Refund £22.00');

  expect(
    await screen.findByText('This ticket has already been cancelled.'),
  ).toBeOnTheScreen();
});

test('offers to cancel a free ticket rather than refund it', async () => {
  fakeApi.mockRoute(LIST_ROUTE, buildBookingPage({amountPence: 0}));
  await renderBookings();

  await pressButton('Cancel ticket for Maya');

  expect(
    await screen.findByText('Cancel the ticket for Maya?'),
  ).toBeOnTheScreen();
});

test('labels the booking of a deleted account', async () => {
  fakeApi.mockRoute(
    LIST_ROUTE,
    buildBookingPage({
      firstName: null,
      state: 'forfeited',
      isRefundable: false,
    }),
  );

  await renderBookings();

  expect(await screen.findByText('Deleted account')).toBeOnTheScreen();
});
