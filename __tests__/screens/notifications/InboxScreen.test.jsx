import {
  act,
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import {FlatList} from 'react-native';
import {buildInboxRows} from '../../../src/screens/notifications/inboxGroups';
import InboxScreen from '../../../src/screens/notifications/InboxScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  renderScreen,
} from '../../support';
import {
  buildMessageNotification,
  buildNotification,
  buildSummary,
} from '../../support/notificationFixtures';

const message = buildMessageNotification();
const oldTicket = buildNotification({
  createdAt: getInstantInHours(-24 * 30),
  readAt: getInstantInHours(-1),
});

function mockInbox(notifications) {
  const displayable = notifications.filter(({readAt}) => !readAt);
  fakeApi.mockRoute('GET /notifications', buildPage(notifications));
  fakeApi.mockRoute('GET /notifications/summary', buildSummary({displayable}));
}

async function renderInbox() {
  mockInbox([message, oldTicket]);
  await renderScreen(<InboxScreen />);
  await screen.findByText('New message from Tom');
}

async function pressButton(name) {
  await userEvent.press(await screen.findByRole('button', {name}));
}

test('shows a skeleton on the first load', async () => {
  await renderScreen(<InboxScreen />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows a heading for each age group', async () => {
  await renderInbox();

  expect(screen.getByRole('heading', {name: 'Today'})).toBeOnTheScreen();
  expect(screen.getByRole('heading', {name: 'Earlier'})).toBeOnTheScreen();
});

test.each([
  ['2027-02-10T00:01', 'Today', '12:01\u00a0am'],
  ['2027-02-09T23:59', 'Yesterday', '11:59\u00a0pm'],
  ['2027-02-04T09:00', 'This week', 'Thu 9:00\u00a0am'],
  ['2027-02-03T23:59', 'Earlier', '3 Feb'],
])('on 10 February, %s is under %s', (createdAt, groupTitle, timeLabel) => {
  const nowMs = Date.parse('2027-02-10T00:05');

  const [row] = buildInboxRows([buildNotification({createdAt})], nowMs);

  expect(row).toMatchObject({groupTitle, timeLabel});
});

test('announces only unread entries as unread', async () => {
  await renderInbox();

  expect(screen.getByRole('button', {name: /^Unread/})).toHaveTextContent(
    /New message from Tom/,
  );
});

test('a press opens the screen of the entry', async () => {
  await renderInbox();

  await pressButton(/New message from Tom/);

  expect(getCurrentRoute()).toEqual({
    name: 'Chat',
    params: {matchId: 'match-1'},
  });
});

test('Mark all as read clears the unread entries', async () => {
  await renderInbox();
  fakeApi.mockRoute('POST /notifications/read-all', () =>
    mockInbox([{...message, readAt: getInstantInHours(0)}]),
  );

  await pressButton('Mark all as read');

  await waitFor(() =>
    expect(screen.queryByLabelText(/^Unread/)).not.toBeOnTheScreen(),
  );
});

test('explains why Mark all as read failed', async () => {
  await renderInbox();
  fakeApi.mockRoute(
    'POST /notifications/read-all',
    buildErrorResponse(500, 'internal_error'),
  );

  await pressButton('Mark all as read');

  expect(await screen.findByText(/went wrong/)).toBeOnTheScreen();
});

test('pull to refresh loads new entries', async () => {
  await renderInbox();
  mockInbox([buildNotification({kind: 'feedback_request'})]);

  const {refreshControl} = screen.UNSAFE_getByType(FlatList).props;
  await act(async () => refreshControl.props.onRefresh());

  expect(await screen.findByText('How was it?')).toBeOnTheScreen();
});

test('loads the next page at the end of the list', async () => {
  fakeApi.mockRoute('GET /notifications', ({query}) =>
    query.cursor
      ? buildPage([oldTicket])
      : {items: [message], nextCursor: 'next'},
  );
  await renderScreen(<InboxScreen />);

  fireEvent(await screen.findByText('New message from Tom'), 'endReached');

  expect(await screen.findByText('Ticket confirmed')).toBeOnTheScreen();
});

test('the empty state leads to Events', async () => {
  mockInbox([]);
  await renderScreen(<InboxScreen />);

  await pressButton('Find an event');

  expect(getCurrentRoute()).toEqual({name: 'Home', params: {screen: 'Events'}});
});

test('Try again recovers from a failure', async () => {
  fakeApi.mockRoute(
    'GET /notifications',
    buildErrorResponse(500, 'internal_error'),
  );
  await renderScreen(<InboxScreen />);
  await screen.findByRole('button', {name: 'Try again'});
  mockInbox([message]);

  await pressButton('Try again');

  expect(await screen.findByText('New message from Tom')).toBeOnTheScreen();
});

test('keeps the loaded entries under the offline banner', async () => {
  await renderInbox();

  goOffline();

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByText('New message from Tom')).toBeOnTheScreen();
});
