import {screen} from '@testing-library/react-native';
import MatchesScreen from '../../../src/screens/matches/MatchesScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildPage,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  pressButton,
  renderScreen,
} from '../../support';
import {buildAttendedBooking} from '../../support/bookingFixtures';
import {createFakeNotifier} from '../../support/fakeNotifier';
import {buildMatch, buildMessage} from '../../support/matchingFixtures';

function renderMatches(matches, options) {
  fakeApi.mockRoute('GET /matches', buildPage(matches));
  return renderScreen(<MatchesScreen />, options);
}

test('shows a skeleton on first load', async () => {
  await renderScreen(<MatchesScreen />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the empty state without matches', async () => {
  await renderMatches([]);

  expect(
    await screen.findByText('Matches appear after your next event.'),
  ).toBeVisible();
});

test('links to picks that are open', async () => {
  fakeApi.mockRoute('GET /bookings', buildPage([buildAttendedBooking(5)]));
  await renderMatches([]);

  await pressButton('Make your picks');

  expect(getCurrentRoute()).toEqual({
    name: 'Picks',
    params: {eventId: 'event-1'},
  });
});

test('offers Try again after a failure', async () => {
  fakeApi.mockRoute('GET /matches', buildErrorResponse(500, 'internal_error'));

  await renderScreen(<MatchesScreen />);

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('keeps the matches under the offline banner', async () => {
  await renderMatches([buildMatch()]);
  await screen.findByText('Tom');

  goOffline();

  expect(screen.getByText("You're offline")).toBeVisible();
  expect(screen.getByText('Tom')).toBeVisible();
});

test('shows the banner when notifications are denied', async () => {
  const notifier = createFakeNotifier({permission: 'denied'});

  await renderMatches([], {adapters: {notifier}});

  expect(await screen.findByText('Notifications are off')).toBeVisible();
});

test('groups matches under their events', async () => {
  await renderMatches([
    buildMatch(),
    buildMatch({
      id: 'match-2',
      firstName: 'Dev',
      event: buildEvent({id: 'event-2', title: 'Quiz Night'}),
    }),
    buildMatch({id: 'match-3', firstName: 'Leo'}),
  ]);

  await screen.findByText('Tom');
  const headings = screen
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(headings).toEqual([
    'Matches',
    'Twelve Dates, One Night',
    'Quiz Night',
  ]);
});

test.each([
  [156, '6 days left'],
  [5.5, '5 h left'],
  [-1, 'Closed'],
])(
  'labels a chat that expires in %d hours "%s"',
  async (hourCount, expectedText) => {
    await renderMatches([
      buildMatch({chatExpiresAt: getInstantInHours(hourCount)}),
    ]);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test.each([
  ['tom', 'Text 1'],
  ['user-1', 'You: Text 1'],
])(
  'previews a last message from %s as "%s"',
  async (senderId, expectedText) => {
    await renderMatches([
      buildMatch({lastMessage: buildMessage(1, {senderId})}),
    ]);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);

test('names the unread count on a row', async () => {
  await renderMatches([buildMatch({unreadCount: 2})]);

  expect(
    await screen.findByRole('button', {name: /2 unread messages/}),
  ).toBeVisible();
});

test('opens a chat from its row', async () => {
  await renderMatches([buildMatch()]);

  await pressButton(/^Tom/);

  expect(getCurrentRoute()).toEqual({
    name: 'Chat',
    params: {matchId: 'match-1'},
  });
});

test('opens the chat of a new match from its reveal', async () => {
  await renderMatches([
    buildMatch(),
    buildMatch({id: 'match-2', firstName: 'Leo', isNew: true}),
  ]);

  await pressButton('Say hello to Leo');

  expect(getCurrentRoute()).toEqual({
    name: 'Chat',
    params: {matchId: 'match-2'},
  });
});

test('does not reveal a new match whose chat has closed', async () => {
  await renderMatches([buildMatch({isNew: true, state: 'expired'})]);

  await screen.findByText('Tom');
  expect(screen.queryByText("Well met! It's mutual.")).toBeNull();
});
