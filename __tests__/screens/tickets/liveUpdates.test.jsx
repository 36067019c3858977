import {act, screen} from '@testing-library/react-native';
import {useTicketSync} from '../../../src/hooks/useTicketSync';
import TicketScreen from '../../../src/screens/tickets/TicketScreen';
import {MINUTE_MS} from '../../../src/utils/duration';
import {
  buildEvent,
  fakeApi,
  fakeSocket,
  getInstantInHours,
  renderScreen,
} from '../../support';
import {buildBooking} from '../../support/bookingFixtures';

const BOOKING_ROUTE = 'GET /bookings/:bookingId';

function SyncedTicketScreen(screenProps) {
  useTicketSync();
  return <TicketScreen {...screenProps} />;
}

function mockBookingStatus(status) {
  const event = buildEvent({startsAt: getInstantInHours(1)});
  fakeApi.mockRoute(BOOKING_ROUTE, buildBooking({event, status}));
}

async function renderPaidTicket() {
  mockBookingStatus('paid');
  await renderScreen(<SyncedTicketScreen />, {
    params: {bookingId: 'booking-1'},
  });
  await screen.findByRole('img', {name: 'Ticket QR code'});
}

test('shows a check-in that the socket reports', async () => {
  await renderPaidTicket();
  mockBookingStatus('checked_in');

  await fakeSocket.emitServerEvent('check_in', {});

  expect(await screen.findByText('Checked in')).toBeVisible();
});

test('shows a check-in that happened while the socket was down', async () => {
  await renderPaidTicket();
  await fakeSocket.dropConnection();
  mockBookingStatus('checked_in');

  await fakeSocket.restoreConnection();

  expect(await screen.findByText('Checked in')).toBeVisible();
});

test('does not poll while its holder waits to be checked in', async () => {
  await renderPaidTicket();
  const initialRequestCount = fakeApi.getRequests(BOOKING_ROUTE).length;

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(fakeApi.getRequests(BOOKING_ROUTE)).toHaveLength(initialRequestCount);
});
