import {focusManager} from '@tanstack/react-query';
import {act, fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {setServerTime} from '../../../src/services/serverClock';
import {DAY_MS} from '../../../src/utils/duration';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  fakeSocket,
  PENDING_RESPONSE,
  pressButton,
} from '../../support';
import {buildMessage} from '../../support/matchingFixtures';
import {
  MESSAGES_ROUTE,
  renderChat,
  renderLoadedChat,
} from '../../support/renderChat';

function buildMessagePage(sequences, nextCursor) {
  return buildPage(
    sequences.map(sequence => buildMessage(sequence)),
    nextCursor,
  );
}

/** Return the texts that match `pattern`, newest first. */
function getTexts(pattern) {
  return screen.getAllByText(pattern).map(element => element.props.children);
}

function getReadSequences() {
  return fakeApi
    .getRequests('PUT /matches/match-1/read-position')
    .map(({body}) => body.sequence);
}

test('shows one date pill for each day', async () => {
  const getLocalNoon = day => new Date(2027, 1, day, 12);
  setServerTime(getLocalNoon(13).getTime());
  const messages = [13, 13, 12, 11].map((day, index) =>
    buildMessage(4 - index, {createdAt: getLocalNoon(day).toISOString()}),
  );

  await renderLoadedChat({history: buildPage(messages)});

  expect(getTexts(/^(Today|Yesterday|.* Feb)$/)).toEqual([
    'Today',
    'Yesterday',
    'Thu 11 Feb',
  ]);
});

test('relabels the date pill of a chat that was left open overnight', async () => {
  await renderLoadedChat();

  jest.setSystemTime(Date.now() + DAY_MS);

  expect(await screen.findByText('Yesterday')).toBeVisible();
});

test('announces a received message to a screen reader', async () => {
  await renderLoadedChat();

  await fakeSocket.emitServerEvent('message', buildMessage(2, {text: 'Hi'}));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Tom wrote: Hi',
  );
});

test('loads earlier messages at the top of the list', async () => {
  await renderLoadedChat({
    history: ({query}) =>
      query.cursor ? buildMessagePage([1]) : buildMessagePage([2], 'older'),
  });

  fireEvent(screen.getByLabelText('Messages'), 'endReached');

  await screen.findByText('You met at Twelve Dates, One Night');
  expect(getTexts(/^Text/)).toEqual(['Text 2', 'Text 1']);
});

test('retries a failed page of earlier messages', async () => {
  await renderLoadedChat({history: buildMessagePage([2], 'older')});
  fakeApi.mockRoute(MESSAGES_ROUTE, buildErrorResponse(500, 'internal_error'));
  fireEvent(screen.getByLabelText('Messages'), 'endReached');
  await screen.findByText('Load earlier messages');
  fakeApi.mockRoute(MESSAGES_ROUTE, buildMessagePage([1]));

  await pressButton('Load earlier messages');

  expect(await screen.findByText('Text 1')).toBeVisible();
});

test('shows a message that arrives twice once', async () => {
  await renderLoadedChat();

  await fakeSocket.emitServerEvent('message', buildMessage(2));
  await fakeSocket.emitServerEvent('message', buildMessage(2));

  expect(await screen.findAllByText('Text 2')).toHaveLength(1);
});

test('leaves out a message of another chat', async () => {
  await renderLoadedChat();

  await fakeSocket.emitServerEvent(
    'message',
    buildMessage(3, {matchId: 'match-2'}),
  );
  await fakeSocket.emitServerEvent('message', buildMessage(2));

  await screen.findByText('Text 2');
  expect(screen.queryByText('Text 3')).toBeNull();
});

test('fetches the messages in a sequence gap', async () => {
  await renderLoadedChat();
  fakeApi.mockRoute(MESSAGES_ROUTE, buildMessagePage([2, 3]));

  await fakeSocket.emitServerEvent('message', buildMessage(3));

  await screen.findByText('Text 2');
  expect(getTexts(/^Text/)).toEqual(['Text 3', 'Text 2', 'Text 1']);
});

test('keeps a message that arrives during the first load', async () => {
  await renderChat({history: PENDING_RESPONSE});
  await screen.findByText('Tom');
  fakeApi.mockRoute(MESSAGES_ROUTE, buildMessagePage([2, 1]));

  await fakeSocket.emitServerEvent('message', buildMessage(2));

  expect(await screen.findByText('Text 2')).toBeVisible();
});

test('rejoins after a reconnect and fetches only what it missed', async () => {
  await renderLoadedChat();
  await fakeSocket.dropConnection();
  fakeSocket.mockAck('join', {ok: true, state: 'open', lastSequence: 2});
  fakeApi.mockRoute(MESSAGES_ROUTE, buildMessagePage([2]));

  await fakeSocket.restoreConnection();

  expect(await screen.findByText('Text 2')).toBeVisible();
  expect(fakeApi.getRequests(MESSAGES_ROUTE).at(-1).query.afterSequence).toBe(
    1,
  );
});

test('saves the read position on opening and on each received message', async () => {
  await renderLoadedChat();

  await fakeSocket.emitServerEvent('message', buildMessage(2));

  await screen.findByText('Text 2');
  expect(getReadSequences()).toEqual([1, 2]);
});

test('leaves a message unread while the app is in the background', async () => {
  await renderLoadedChat();
  await act(async () => focusManager.setFocused(false));

  await fakeSocket.emitServerEvent('message', buildMessage(2));

  await screen.findByText('Text 2');
  expect(getReadSequences()).toEqual([1]);
});
