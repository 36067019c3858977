import {screen, waitFor} from '@testing-library/react-native';
import {Image} from 'react-native';
import {useCheckInSync} from '../../../src/hooks/useCheckInSync';
import CheckInScreen from '../../../src/screens/checkIn/CheckInScreen';
import {selectUnsentScanCount} from '../../../src/store/scanQueueSlice';
import {
  NETWORK_FAILURE,
  buildErrorResponse,
  fakeApi,
  goOffline,
  goOnline,
  renderScreen,
} from '../../support';
import {
  CHECKED_IN_AT,
  CHECK_IN_ROUTE,
  ROSTER_ROUTE,
  buildQueuedScan,
  buildRoster,
  buildRosterEntry,
  buildScanQueueState,
} from '../../support/checkInFixtures';

const CHECKED_IN_ENTRY = buildRosterEntry({checkedInAt: CHECKED_IN_AT});

function CheckInWithSync(props) {
  useCheckInSync();
  return <CheckInScreen {...props} />;
}

async function renderCheckIn({scans} = {}) {
  fakeApi.mockRoute(ROSTER_ROUTE, buildRoster());
  const {adapters, store} = await renderScreen(<CheckInWithSync />, {
    params: {eventId: 'event-1'},
    state: buildScanQueueState({scans}),
  });
  await screen.findByText(/of 1 checked in/);
  return {qrScanner: adapters.qrScanner, store};
}

test('admits an attendee from the saved roster while offline', async () => {
  const {qrScanner} = await renderCheckIn();
  goOffline();

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Checked in')).toBeVisible();
  expect(screen.getByText('1 of 1 checked in')).toBeVisible();
  expect(screen.getByText('1 waiting to send')).toBeVisible();
});

test('prefetches thumbnails when the roster loads', async () => {
  jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

  await renderCheckIn();

  expect(Image.prefetch.mock.calls).toEqual([[CHECKED_IN_ENTRY.thumbnailUrl]]);
});

test('does not queue a code that is not in the saved roster', async () => {
  const {qrScanner, store} = await renderCheckIn();
  goOffline();

  await qrScanner.presentCode('ZZZZ9999');

  expect(await screen.findByText("Can't check this ticket")).toBeVisible();
  expect(selectUnsentScanCount(store.getState())).toBe(0);
});

test('refuses a second scan of a ticket that is still queued', async () => {
  const {qrScanner} = await renderCheckIn({scans: [buildQueuedScan()]});

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Already checked in')).toBeVisible();
});

test('sends a queued scan with its scan time and idempotency key', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, CHECKED_IN_ENTRY);

  const {store} = await renderCheckIn({scans: [buildQueuedScan()]});

  await waitFor(() => expect(selectUnsentScanCount(store.getState())).toBe(0));
  expect(fakeApi.getRequests(CHECK_IN_ROUTE).map(({body}) => body)).toEqual([
    {code: 'K7M2QX9D', idempotencyKey: 'scan-1', scannedAt: CHECKED_IN_AT},
  ]);
});

test('reuses the idempotency key of a scan whose response was lost', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, () => {
    fakeApi.setReachable(false);
    return NETWORK_FAILURE;
  });
  const {qrScanner} = await renderCheckIn();
  await qrScanner.presentCode('K7M2QX9D');
  await screen.findByText('1 waiting to send');

  fakeApi.mockRoute(CHECK_IN_ROUTE, CHECKED_IN_ENTRY);
  goOnline();

  await waitFor(() =>
    expect(screen.queryByText(/waiting/)).not.toBeOnTheScreen(),
  );
  const [firstRequest, retryRequest] = fakeApi.getRequests(CHECK_IN_ROUTE);
  expect(retryRequest.body.idempotencyKey).toBe(
    firstRequest.body.idempotencyKey,
  );
});

test('keeps a scan queued after a server error', async () => {
  fakeApi.mockRoute(
    CHECK_IN_ROUTE,
    buildErrorResponse(503, 'service_unavailable'),
  );

  await renderCheckIn({scans: [buildQueuedScan()]});

  expect(fakeApi.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
  expect(screen.getByText('1 waiting to send')).toBeVisible();
});

test('flags every queued scan that the server refuses', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, buildErrorResponse(409, 'ticket_refunded'));
  const secondScan = buildQueuedScan({
    idempotencyKey: 'scan-2',
    code: 'BBBB3333',
  });

  await renderCheckIn({scans: [buildQueuedScan(), secondScan]});

  expect(await screen.findByText('2 flagged on the guest list')).toBeVisible();
});
