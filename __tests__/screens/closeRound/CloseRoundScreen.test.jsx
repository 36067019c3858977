import {screen} from '@testing-library/react-native';
import CloseRoundScreen from '../../../src/screens/closeRound/CloseRoundScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildStaffUser,
  fakeApi,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../../support';
import {buildMatchingRound} from '../../support/matchingFixtures';

const CLOSE_ROUTE = 'POST /staff/events/event-1/close-round';
const CLOSED_ROUND = buildMatchingRound({
  event: buildEvent({status: 'completed'}),
  state: 'closed',
  matchCount: 4,
  matchedAttendeeCount: 6,
});

function renderRound(response = buildMatchingRound(), state) {
  fakeApi.mockRoute('GET /staff/events/event-1/matching-round', response);
  return renderScreen(<CloseRoundScreen />, {
    params: {eventId: 'event-1'},
    user: buildStaffUser(),
    state,
  });
}

async function closeRound() {
  await pressButton('Close round now');
  await pressButton('Close and match');
}

test('shows a skeleton on first load', async () => {
  await renderRound(PENDING_RESPONSE);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test.each([
  ["That didn't load", buildErrorResponse(500, 'internal_error')],
  ["You're offline", NETWORK_FAILURE],
])(
  'shows "%s" when the round cannot be loaded',
  async (expectedText, response) => {
    await renderRound(response);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('shows how many attendees have submitted', async () => {
  await renderRound();

  expect(await screen.findByText('7 of 12')).toBeVisible();
});

test('disables closing before the event ends', async () => {
  await renderRound(buildMatchingRound({state: 'not_open'}));

  expect(
    await screen.findByRole('button', {name: 'Available after the event'}),
  ).toBeDisabled();
});

test('explains that a cancelled event has no round', async () => {
  await renderRound(
    buildMatchingRound({
      event: buildEvent({status: 'cancelled'}),
      state: 'closed',
    }),
  );

  expect(await screen.findByText("There's no round to close")).toBeVisible();
});

test('states the consequence before closing', async () => {
  await renderRound();

  await pressButton('Close round now');

  expect(
    await screen.findByText(/^5 guests haven't submitted/),
  ).toBeOnTheScreen();
  expect(fakeApi.getRequests(CLOSE_ROUTE)).toEqual([]);
});

test('shows the totals after closing', async () => {
  fakeApi.mockRoute(CLOSE_ROUTE, CLOSED_ROUND);
  await renderRound();

  await closeRound();

  expect(await screen.findByLabelText('Matches: 4')).toBeVisible();
});

test('removes the saved roster after closing', async () => {
  fakeApi.mockRoute(CLOSE_ROUTE, CLOSED_ROUND);
  const {queryClient} = await renderRound();
  queryClient.setQueryData(['roster', 'event-1'], {entries: []});

  await closeRound();

  await screen.findByText('This round is closed');
  expect(queryClient.getQueryData(['roster', 'event-1'])).toBeUndefined();
});

test('shows a failure to close in the dialog', async () => {
  fakeApi.mockRoute(CLOSE_ROUTE, NETWORK_FAILURE);
  await renderRound();

  await closeRound();

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
});

test("warns about this event's unsent scans", async () => {
  const scans = [
    {eventId: 'event-1'},
    {eventId: 'event-1'},
    {eventId: 'event-2'},
  ];

  await renderRound(buildMatchingRound(), {scanQueue: {scans, conflicts: []}});

  expect(await screen.findByText('2 check-ins not sent')).toBeVisible();
});
