import {screen, userEvent} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import CheckInScreen from '../../../src/screens/checkIn/CheckInScreen';
import {PRESENTATION_GAP_MS} from '../../../src/screens/checkIn/usePresentationFilter';
import {
  PENDING_RESPONSE,
  buildErrorResponse,
  fakeApi,
  getCurrentRoute,
  renderScreen,
} from '../../support';
import {
  CHECKED_IN_AT,
  CHECK_IN_ROUTE,
  ROSTER_ROUTE,
  buildRoster,
  buildRosterEntry,
} from '../../support/checkInFixtures';

const CHECKED_IN_ENTRY = buildRosterEntry({checkedInAt: CHECKED_IN_AT});

async function renderCheckIn(rosterResponse = buildRoster()) {
  fakeApi.mockRoute(ROSTER_ROUTE, rosterResponse);
  const {adapters} = await renderScreen(<CheckInScreen />, {
    params: {eventId: 'event-1'},
  });
  return adapters.qrScanner;
}

function mockAcceptedScan(entry = CHECKED_IN_ENTRY) {
  fakeApi.mockRoute(CHECK_IN_ROUTE, () => {
    fakeApi.mockRoute(ROSTER_ROUTE, buildRoster([entry]));
    return entry;
  });
}

async function submitTypedCode(text) {
  await userEvent.press(screen.getByRole('button', {name: 'Enter code'}));
  await userEvent.paste(await screen.findByLabelText('Ticket code'), text);
  await userEvent.press(screen.getByRole('button', {name: 'Check in'}));
}

test('shows the attendee and the new count after a scan', async () => {
  mockAcceptedScan();
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Checked in')).toBeVisible();
  expect(screen.getByText('Maya, 29')).toBeVisible();
  expect(await screen.findByText('1 of 1 checked in')).toBeVisible();
});

test('an accepted scan does not refetch the roster', async () => {
  mockAcceptedScan();
  const qrScanner = await renderCheckIn();
  await screen.findByText('0 of 1 checked in');
  const initialRequestCount = fakeApi.getRequests(ROSTER_ROUTE).length;

  await qrScanner.presentCode('K7M2QX9D');

  await screen.findByText('1 of 1 checked in');
  expect(fakeApi.getRequests(ROSTER_ROUTE)).toHaveLength(initialRequestCount);
});

test('shows the badge number at speed dating', async () => {
  mockAcceptedScan({...CHECKED_IN_ENTRY, badgeNumber: 14});
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('14')).toBeVisible();
});

test('accepts a scan before the roster has loaded', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, CHECKED_IN_ENTRY);
  const qrScanner = await renderCheckIn(PENDING_RESPONSE);

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Maya, 29')).toBeVisible();
});

test('makes one request for a code that stays in view', async () => {
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('K7M2QX9D');
  await qrScanner.presentCode('K7M2QX9D');
  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Checking ticket…')).toBeVisible();
  expect(fakeApi.getRequests(CHECK_IN_ROUTE)).toHaveLength(1);
});

test('makes another request when a code is presented again', async () => {
  const qrScanner = await renderCheckIn();
  await qrScanner.presentCode('K7M2QX9D');
  const laterTime = Date.now() + PRESENTATION_GAP_MS;
  const clockSpy = jest.spyOn(Date, 'now').mockReturnValue(laterTime);

  await qrScanner.presentCode('K7M2QX9D');
  clockSpy.mockRestore();

  expect(fakeApi.getRequests(CHECK_IN_ROUTE)).toHaveLength(2);
});

test('shows the time of a check-in made on another phone', async () => {
  const qrScanner = await renderCheckIn();
  await screen.findByText('0 of 1 checked in');
  fakeApi.mockRoute(ROSTER_ROUTE, buildRoster([CHECKED_IN_ENTRY]));
  fakeApi.mockRoute(
    CHECK_IN_ROUTE,
    buildErrorResponse(409, 'already_checked_in'),
  );

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText('Already checked in')).toBeVisible();
  expect(await screen.findByText('Arrived at 7:32 pm')).toBeVisible();
});

test.each([
  ['unknown_code', 'Ticket not recognised'],
  ['wrong_event', 'Wrong event'],
  ['ticket_not_paid', 'Not paid'],
  ['ticket_refunded', 'Ticket refunded'],
  ['attendee_suspended', 'Account suspended'],
  ['wrong_day', 'Not today'],
  ['check_in_closed', 'Check-in closed'],
])('explains the refusal %s', async (code, expectedTitle) => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, buildErrorResponse(409, code));
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('K7M2QX9D');

  expect(await screen.findByText(expectedTitle)).toBeVisible();
});

test('does not send a QR code that is not a ticket', async () => {
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('https://venue.example/menu');

  expect(await screen.findByText('Ticket not recognised')).toBeVisible();
  expect(fakeApi.getRequests(CHECK_IN_ROUTE)).toEqual([]);
});

test('vibrates differently for a success and a refusal', async () => {
  const vibrateSpy = jest.spyOn(Vibration, 'vibrate').mockClear();
  mockAcceptedScan();
  const qrScanner = await renderCheckIn();

  await qrScanner.presentCode('K7M2QX9D');
  await screen.findByText('Checked in');
  await qrScanner.presentCode('not a ticket');
  await screen.findByText('Ticket not recognised');

  expect(vibrateSpy.mock.calls).toEqual([
    [expect.any(Number)],
    [expect.any(Array)],
  ]);
});

test('normalises a typed code', async () => {
  mockAcceptedScan();
  await renderCheckIn();

  await submitTypedCode(' k7m2-qx9d ');

  expect(await screen.findByText('Checked in')).toBeVisible();
  expect(fakeApi.getRequests(CHECK_IN_ROUTE)[0].body.code).toBe('K7M2QX9D');
});

test('shows a field error for a typed code of the wrong length', async () => {
  await renderCheckIn();

  await submitTypedCode('K7M2');

  expect(
    await screen.findByText('A ticket code has 8 letters and numbers'),
  ).toBeVisible();
});

test('keeps an unknown typed code for correction', async () => {
  fakeApi.mockRoute(CHECK_IN_ROUTE, buildErrorResponse(404, 'unknown_code'));
  await renderCheckIn();
  await submitTypedCode('K7M2QX9E');
  await screen.findByText('Ticket not recognised');

  await userEvent.press(screen.getByRole('button', {name: 'Enter code'}));

  expect(await screen.findByLabelText('Ticket code')).toHaveDisplayValue(
    'K7M2QX9E',
  );
});

test('names the opening day before the event day', async () => {
  await renderCheckIn(
    buildRoster([], {checkInOpensAt: '2038-02-11T00:00:00Z'}),
  );

  expect(await screen.findByText('Check-in opens Thu 11 Feb')).toBeVisible();
});

test('shows that the roster failed to load', async () => {
  await renderCheckIn(buildErrorResponse(500, 'internal_error'));

  expect(
    await screen.findByText("Guest list didn't load. Retrying…"),
  ).toBeVisible();
});

test('replaces the camera once the round has closed', async () => {
  await renderCheckIn(buildRoster([], {isClosed: true}));

  expect(await screen.findByText('Check-in has closed')).toBeVisible();
  expect(screen.queryByTestId('camera-view')).toBeNull();
});

test('opens the roster', async () => {
  await renderCheckIn();

  await userEvent.press(screen.getByRole('button', {name: 'Guest list'}));

  expect(getCurrentRoute()).toEqual({
    name: 'Roster',
    params: {eventId: 'event-1'},
  });
});
