import {screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {setServerTime} from '../../../src/services/serverClock';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  fakeSocket,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  PENDING_RESPONSE,
  pressButton,
} from '../../support';
import {buildMatch, buildMessage} from '../../support/matchingFixtures';
import {
  MATCH_ROUTE,
  renderChat,
  renderLoadedChat,
  typeMessage,
} from '../../support/renderChat';

function advanceServerClock(hourCount) {
  setServerTime(Date.parse(getInstantInHours(hourCount)));
}

test('shows a skeleton while the history loads', async () => {
  await renderChat({history: PENDING_RESPONSE});

  await screen.findByText('Tom');
  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('offers Try again when the history fails to load', async () => {
  await renderChat({history: buildErrorResponse(500, 'internal_error')});

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('shows the empty state without messages', async () => {
  await renderChat({history: buildPage()});

  expect(await screen.findByText('You picked each other')).toBeVisible();
});

test('shows one offline banner without a network', async () => {
  await renderLoadedChat();

  goOffline();

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('shows the offline banner while only the socket is down', async () => {
  await renderLoadedChat();

  await fakeSocket.dropConnection();

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('opens the profile from the header', async () => {
  await renderLoadedChat();

  await pressButton(/^Tom's profile/);

  expect(getCurrentRoute()).toEqual({
    name: 'MatchProfile',
    params: {matchId: 'match-1'},
  });
});

test('becomes read-only when the server clock reaches the expiry', async () => {
  await renderLoadedChat();

  advanceServerClock(157);

  expect(await screen.findByText('This chat has closed')).toBeVisible();
  expect(screen.queryByLabelText('Message Tom')).toBeNull();
});

test('becomes read-only on the closed event', async () => {
  await renderLoadedChat();
  fakeApi.mockRoute(MATCH_ROUTE, buildMatch({state: 'expired'}));

  await fakeSocket.emitServerEvent('closed', {matchId: 'match-1'});

  expect(await screen.findByText('This chat has closed')).toBeVisible();
});

test('hides the thread on the blocked event', async () => {
  await renderLoadedChat();

  await fakeSocket.emitServerEvent('blocked', {matchId: 'match-1'});

  expect(
    await screen.findByText('This match is no longer available'),
  ).toBeVisible();
  expect(screen.queryByText('Text 1')).toBeNull();
});

test('offers Report in a closed chat', async () => {
  await renderLoadedChat({match: buildMatch({state: 'expired'})});

  await pressButton('Report or block');
  await pressButton('Report Tom');

  expect(
    await screen.findByRole('radio', {name: /Harassment/}),
  ).toBeOnTheScreen();
});

test('returns to Matches after a block in a closed chat', async () => {
  fakeApi.mockRoute('POST /matches/match-1/block');
  await renderLoadedChat({match: buildMatch({state: 'expired'})});

  await pressButton('Report or block');
  await pressButton('Block Tom');
  await pressButton('Block');

  expect(getCurrentRoute()).toEqual({
    name: 'Home',
    params: {screen: 'Matches'},
  });
});

describe('rendering', () => {
  function spyOnListRenders() {
    return jest.spyOn(FlatList.prototype, 'render').mockClear();
  }

  test('a keystroke does not re-render the list', async () => {
    await renderLoadedChat();
    const renderList = spyOnListRenders();

    typeMessage('H');

    expect(screen.getByDisplayValue('H')).toBeVisible();
    expect(renderList).not.toHaveBeenCalled();
  });

  test('a countdown tick does not re-render the list', async () => {
    await renderLoadedChat();
    const renderList = spyOnListRenders();

    advanceServerClock(24);

    await screen.findByText('Chat closes in 5 days');
    expect(renderList).not.toHaveBeenCalled();
  });

  test('a new message does not re-render an earlier one', async () => {
    await renderLoadedChat();
    const previousProps = screen.getByText('Text 1').props;

    await fakeSocket.emitServerEvent('message', buildMessage(2));

    await screen.findByText('Text 2');
    expect(screen.getByText('Text 1').props).toBe(previousProps);
  });
});
