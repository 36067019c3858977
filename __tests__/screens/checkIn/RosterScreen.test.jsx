import {screen, userEvent} from '@testing-library/react-native';
import RosterScreen from '../../../src/screens/checkIn/RosterScreen';
import {selectUnsentScanCount} from '../../../src/store/scanQueueSlice';
import {
  PENDING_RESPONSE,
  buildErrorResponse,
  fakeApi,
  goOffline,
  renderScreen,
} from '../../support';
import {
  CHECKED_IN_AT,
  CHECK_IN_ROUTE,
  ROSTER_ROUTE,
  UNDO_ROUTE,
  buildQueuedScan,
  buildRoster,
  buildRosterEntry,
  buildScanQueueState,
} from '../../support/checkInFixtures';

const EXPECTED_ENTRY = buildRosterEntry({badgeNumber: 7});
const ARRIVED_ENTRY = buildRosterEntry({
  bookingId: 'booking-2',
  code: 'BBBB3333',
  firstName: 'Tom',
  age: 31,
  checkedInAt: CHECKED_IN_AT,
});

function renderRoster({
  response = buildRoster([EXPECTED_ENTRY, ARRIVED_ENTRY]),
  ...scanQueue
} = {}) {
  fakeApi.mockRoute(ROSTER_ROUTE, response);
  return renderScreen(<RosterScreen />, {
    params: {eventId: 'event-1'},
    state: buildScanQueueState(scanQueue),
  });
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('shows a skeleton on first load', async () => {
  await renderRoster({response: PENDING_RESPONSE});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('offers a retry after a failure', async () => {
  await renderRoster({response: buildErrorResponse(500, 'internal_error')});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('explains that nothing is saved when first opened offline', async () => {
  goOffline();

  await renderRoster();

  expect(await screen.findByText(/Open check-in once/)).toBeVisible();
});

test.each([
  ['No guests yet', buildRoster([])],
  ["Everyone's here", buildRoster([ARRIVED_ENTRY])],
  ['Check-in has closed', buildRoster([], {isClosed: true})],
])('shows the empty state "%s"', async (expectedTitle, response) => {
  await renderRoster({response});

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('starts with the attendees who are not checked in', async () => {
  await renderRoster();

  expect(await screen.findByText('Maya, 29')).toBeVisible();
  expect(screen.queryByText('Tom, 31')).toBeNull();
});

test('finds a checked-in attendee by name from either tab', async () => {
  await renderRoster();

  await userEvent.type(screen.getByLabelText('Search guests'), 'to');

  expect(await screen.findByText('Arrived 7:32 pm')).toBeVisible();
  expect(screen.queryByText('Maya, 29')).toBeNull();
});

test('shows an empty state for a search without results', async () => {
  await renderRoster();

  await userEvent.type(screen.getByLabelText('Search guests'), 'zed');

  expect(await screen.findByText('No guest by that name')).toBeVisible();
});

test('checks an attendee in', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, () => {
    fakeApi.mockRoute(ROSTER_ROUTE, PENDING_RESPONSE);
    return {...EXPECTED_ENTRY, checkedInAt: CHECKED_IN_AT};
  });
  await renderRoster();

  await pressButton('Check in Maya');

  expect(await screen.findByText('2 of 2 checked in')).toBeVisible();
});

test('undoes a check-in after confirmation', async () => {
  fakeApi.mockRoute(UNDO_ROUTE, () => {
    fakeApi.mockRoute(ROSTER_ROUTE, PENDING_RESPONSE);
    return {...ARRIVED_ENTRY, checkedInAt: null};
  });
  await renderRoster();
  await userEvent.press(await screen.findByRole('tab', {name: 'Checked in'}));

  await pressButton('Undo check-in for Tom');
  await pressButton('Undo check-in');

  expect(await screen.findByText('0 of 2 checked in')).toBeVisible();
});

test('undoes a queued scan while offline', async () => {
  const {store} = await renderRoster({scans: [buildQueuedScan()]});
  await userEvent.press(await screen.findByRole('tab', {name: 'Checked in'}));
  goOffline();

  await pressButton('Undo check-in for Maya');
  await pressButton('Undo check-in');

  expect(selectUnsentScanCount(store.getState())).toBe(0);
});

test('needs a connection to undo a check-in that the server has', async () => {
  await renderRoster();
  await userEvent.press(await screen.findByRole('tab', {name: 'Checked in'}));
  goOffline();

  await pressButton('Undo check-in for Tom');
  await pressButton('Undo check-in');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test.each([
  ['already_checked_in', /also checked in on another phone/],
  ['ticket_refunded', /cancelled or refunded/],
])('explains a scan flagged as %s', async (errorCode, expectedText) => {
  await renderRoster({conflicts: [buildQueuedScan({errorCode})]});

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('dismisses a flag', async () => {
  await renderRoster({conflicts: [buildQueuedScan({errorCode: 'wrong_day'})]});

  await pressButton('Dismiss the flag for Maya');

  expect(screen.queryByText(/Let in offline/)).toBeNull();
});
