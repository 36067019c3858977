import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import HeartIndicator from '../../../src/screens/picks/HeartIndicator';
import PicksScreen from '../../../src/screens/picks/PicksScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  getInstantInHours,
  goOffline,
  pressButton,
  renderScreen,
  setFontScale,
} from '../../support';
import {buildCandidate, buildPicks} from '../../support/matchingFixtures';

const CANDIDATES_ROUTE = 'GET /events/event-1/candidates';
const SUBMIT_ROUTE = 'PUT /events/event-1/picks';
const TOM = buildCandidate('Tom', {badgeNumber: 4});
const LEO = buildCandidate('Leo');

function buildSubmission(userIds) {
  return buildPicks({userIds, submittedAt: getInstantInHours(0)});
}

async function renderGrid({
  picks = buildPicks(),
  page = buildPage([TOM, LEO]),
  state,
} = {}) {
  fakeApi.mockRoute('GET /events/event-1/picks', picks);
  fakeApi.mockRoute(CANDIDATES_ROUTE, page);
  fakeApi.mockRoute(SUBMIT_ROUTE, ({body}) => buildSubmission(body.userIds));
  const view = await renderScreen(<PicksScreen />, {
    params: {eventId: 'event-1'},
    state,
  });
  await screen.findByText('Tom');
  return view;
}

function getTile(firstName) {
  return screen.getByRole('checkbox', {name: new RegExp(`^${firstName}`)});
}

function getLastSubmittedIds() {
  return fakeApi.getRequests(SUBMIT_ROUTE).at(-1).body.userIds;
}

test('shows a badge number on its tile', async () => {
  await renderGrid();

  expect(getTile('Tom')).toHaveTextContent(/Badge 4/);
});

test('has one column at 200% text size', async () => {
  setFontScale(2);

  await renderGrid();

  expect(screen.UNSAFE_getByType(FlatList).props.numColumns).toBe(1);
});

test('shows the candidates of every page', async () => {
  await renderGrid({
    page: ({query}) =>
      query.cursor ? buildPage([LEO]) : buildPage([TOM], 'next'),
  });

  expect(getTile('Leo')).toBeVisible();
});

test('submits the toggled candidates', async () => {
  await renderGrid();

  await userEvent.press(getTile('Leo'));
  await pressButton('Submit 1 pick');

  expect(await screen.findByText('Your picks are in')).toBeOnTheScreen();
  expect(getLastSubmittedIds()).toEqual(['leo']);
});

test('submits with no picks', async () => {
  await renderGrid();

  await pressButton('Submit with no picks');

  expect(getLastSubmittedIds()).toEqual([]);
});

test('disables Submit while the picks equal the submission', async () => {
  await renderGrid({picks: buildSubmission(['tom', 'leo'])});

  expect(
    screen.getByRole('button', {name: '2 picks submitted'}),
  ).toBeDisabled();
});

test('removes a pick from an earlier submission', async () => {
  await renderGrid({picks: buildSubmission(['tom', 'leo'])});

  await userEvent.press(getTile('Tom'));
  await pressButton('Submit 1 pick');

  expect(getLastSubmittedIds()).toEqual(['leo']);
});

test('restores a saved draft', async () => {
  await renderGrid({state: {pickDrafts: {'event-1': {leo: true}}}});

  expect(getTile('Leo')).toBeChecked();
});

test('clears the draft once it is submitted', async () => {
  const {store} = await renderGrid({
    state: {pickDrafts: {'event-1': {leo: true}}},
  });

  await pressButton('Submit 1 pick');

  await waitFor(() =>
    expect(store.getState().pickDrafts['event-1']).toEqual({}),
  );
});

test('keeps the draft when submitting fails offline', async () => {
  await renderGrid();
  await userEvent.press(getTile('Tom'));
  goOffline();

  await pressButton('Submit 1 pick');

  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");
  expect(getTile('Tom')).toBeChecked();
});

test('keeps the other picks when a picked candidate has left', async () => {
  await renderGrid({state: {pickDrafts: {'event-1': {tom: true, leo: true}}}});
  fakeApi.mockRoute(CANDIDATES_ROUTE, buildPage([LEO]));
  fakeApi.mockRoute(SUBMIT_ROUTE, buildErrorResponse(422, 'invalid_pick'));

  await pressButton('Submit 2 picks');

  expect(await screen.findByRole('alert')).toHaveTextContent(/no longer here/);
  expect(screen.getByRole('button', {name: 'Submit 1 pick'})).toBeEnabled();
});

test('asks before leaving with unsubmitted changes', async () => {
  await renderGrid();
  await userEvent.press(getTile('Tom'));

  await pressButton('Back');

  expect(
    await screen.findByText('Leave without submitting?'),
  ).toBeOnTheScreen();
});

test('reports a candidate from their tile', async () => {
  await renderGrid();

  await pressButton('Report Tom');
  await userEvent.press(await screen.findByRole('radio', {name: /Harassment/}));
  await pressButton('Report and block');

  expect(fakeApi.getRequests('POST /reports')[0].body).toMatchObject({
    reportedId: 'tom',
    eventId: 'event-1',
  });
});

describe('private notes', () => {
  const state = {
    privateNotes: {
      'event-1': {
        generalNote: 'Blue shirt, likes jazz',
        notesByUserId: {tom: {text: 'Has a dog', isProvisionalYes: true}},
      },
    },
  };

  test('shows the general note above the grid', async () => {
    await renderGrid({state});

    expect(screen.getByText('Blue shirt, likes jazz')).toBeVisible();
  });

  test('shows a note and a provisional yes without picking the candidate', async () => {
    await renderGrid({state});

    expect(getTile('Tom')).toHaveTextContent(/Provisional yes.*Has a dog/);
    expect(getTile('Tom')).not.toBeChecked();
  });
});

describe('with 200 candidates', () => {
  const others = Array.from({length: 199}, (_, index) =>
    buildCandidate(`Attendee${index}`),
  );
  const page = buildPage([TOM, ...others]);

  // Each render of a tile gives its heart a new props object.
  function getHeartProps() {
    return screen.UNSAFE_getAllByType(HeartIndicator).map(heart => heart.props);
  }

  test('mounts only the first tiles', async () => {
    await renderGrid({page});

    expect(screen.getAllByRole('checkbox').length).toBeLessThan(50);
  });

  test('a toggle re-renders one tile', async () => {
    await renderGrid({page});
    const previousProps = getHeartProps();

    await userEvent.press(getTile('Tom'));

    const changedProps = getHeartProps().filter(
      props => !previousProps.includes(props),
    );
    expect(changedProps).toEqual([{isActive: true}]);
  });

  test('a toggle does not re-render the list', async () => {
    await renderGrid({page});
    const renderList = jest.spyOn(FlatList.prototype, 'render');

    await userEvent.press(getTile('Tom'));

    expect(renderList).not.toHaveBeenCalled();
  });
});
