import {screen} from '@testing-library/react-native';
import PicksScreen from '../../../src/screens/picks/PicksScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  pressButton,
  renderScreen,
} from '../../support';
import {buildCandidate, buildPicks} from '../../support/matchingFixtures';

const PICKS_ROUTE = 'GET /events/event-1/picks';
const CANDIDATES_ROUTE = 'GET /events/event-1/candidates';
const OPT_OUT_ROUTE = 'PUT /events/event-1/picks/opt-out';

function renderPicks() {
  return renderScreen(<PicksScreen />, {params: {eventId: 'event-1'}});
}

beforeEach(() => {
  fakeApi.mockRoute(CANDIDATES_ROUTE, buildPage([buildCandidate('Tom')]));
  fakeApi.mockRoute(OPT_OUT_ROUTE, ({body}) => buildPicks(body));
});

test('shows a skeleton on first load', async () => {
  await renderPicks();

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the time left to pick', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks());

  await renderPicks();

  expect(await screen.findByText('Picks close in 18 h')).toBeVisible();
});

test('loads the grid on Try again after a failure', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildErrorResponse(500, 'internal_error'));
  await renderPicks();
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks());

  await pressButton('Try again');

  expect(await screen.findByText('Tom')).toBeVisible();
});

test('shows the offline state without a connection', async () => {
  goOffline();

  await renderPicks();

  expect(await screen.findByText("You're offline")).toBeVisible();
});

test('explains that picks need a check-in', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildErrorResponse(403, 'not_checked_in'));

  await renderPicks();

  expect(await screen.findByText("You weren't checked in")).toBeVisible();
});

test('shows the empty state when there are no candidates', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks());
  fakeApi.mockRoute(CANDIDATES_ROUTE, buildPage());

  await renderPicks();

  expect(await screen.findByText('Nobody to pick this time')).toBeVisible();
});

test('replaces the not-open state with the grid when the event ends', async () => {
  fakeApi.mockRoute(
    PICKS_ROUTE,
    buildPicks({state: 'not_open', opensAt: getInstantInHours(0)}),
  );
  await renderPicks();
  await screen.findByText('Picks open when the event ends');

  fakeApi.mockRoute(PICKS_ROUTE, buildPicks());

  expect(await screen.findByText('Tom')).toBeVisible();
});

test('leads from a closed round to Matches', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks({state: 'closed'}));
  await renderPicks();

  await pressButton('See my matches');

  expect(getCurrentRoute()).toEqual({
    name: 'Home',
    params: {screen: 'Matches'},
  });
});

test('opts out after a confirmation', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks());
  await renderPicks();

  await pressButton('Leave me out of picks');
  await pressButton('Leave me out');

  expect(await screen.findByText("You're sitting this one out")).toBeVisible();
});

test('shows the grid after an opted-out user rejoins', async () => {
  fakeApi.mockRoute(PICKS_ROUTE, buildPicks({isOptedOut: true}));
  await renderPicks();

  await pressButton('Count me in');

  expect(await screen.findByText('Tom')).toBeVisible();
});
