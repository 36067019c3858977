import {screen} from '@testing-library/react-native';
import {
  fakeApi,
  fakeSocket,
  goOffline,
  goOnline,
  PENDING_RESPONSE,
  pressButton,
} from '../../support';
import {buildMatch, buildMessage} from '../../support/matchingFixtures';
import {
  MATCH_ROUTE,
  renderChat,
  renderLoadedChat,
  sendMessage,
  typeMessage,
} from '../../support/renderChat';

function buildSuccessAck(payload) {
  return {ok: true, message: buildMessage(2, {...payload, senderId: 'user-1'})};
}

function mockRefusal(code) {
  fakeSocket.mockAck('message', {ok: false, code, message: code});
}

beforeEach(() => fakeSocket.mockAck('message', buildSuccessAck));

test('sends the trimmed text and clears the composer', async () => {
  await renderLoadedChat();

  await sendMessage('  Saturday? ');

  expect(fakeSocket.getSentPayloads('message')).toEqual([
    {
      matchId: 'match-1',
      text: 'Saturday?',
      clientMessageId: expect.any(String),
    },
  ]);
  expect(screen.getByLabelText('Message Tom')).toHaveDisplayValue('');
});

test('shows Sending until the acknowledgement', async () => {
  fakeSocket.mockAck('message', PENDING_RESPONSE);
  await renderLoadedChat();

  await sendMessage('Saturday?');

  expect(screen.getByText('Sending…')).toBeVisible();
});

test('shows a message once when its echo precedes its acknowledgement', async () => {
  fakeSocket.mockAck('message', PENDING_RESPONSE);
  await renderLoadedChat();
  await sendMessage('Saturday?');
  const [payload] = fakeSocket.getSentPayloads('message');

  await fakeSocket.emitServerEvent('message', buildSuccessAck(payload).message);

  await screen.findByText(/· Sent$/);
  expect(screen.getAllByText('Saturday?')).toHaveLength(1);
});

test('retries a refused message with the same client id', async () => {
  mockRefusal('rate_limited');
  await renderLoadedChat();
  await sendMessage('Saturday?');
  fakeSocket.mockAck('message', buildSuccessAck);

  await pressButton('Retry');

  await screen.findByText(/· Sent$/);
  const [firstPayload, retryPayload] = fakeSocket.getSentPayloads('message');
  expect(retryPayload).toEqual(firstPayload);
});

test('deletes a refused message', async () => {
  mockRefusal('rate_limited');
  await renderLoadedChat();
  await sendMessage('Saturday?');

  await pressButton('Delete unsent message');

  expect(screen.queryByText('Saturday?')).toBeNull();
});

test('sends a message written offline when the connection returns', async () => {
  await renderLoadedChat();
  goOffline();
  await sendMessage('Saturday?');
  await screen.findByText('Not sent');

  goOnline();

  expect(await screen.findByText(/· Sent$/)).toBeVisible();
});

test('becomes read-only when a send is refused after expiry', async () => {
  mockRefusal('chat_closed');
  await renderLoadedChat();
  fakeApi.mockRoute(MATCH_ROUTE, buildMatch({state: 'expired'}));

  await sendMessage('Saturday?');

  expect(await screen.findByText('This chat has closed')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});

test('restores the saved draft', async () => {
  await renderLoadedChat({
    state: {unsentMessages: {drafts: {'match-1': 'How about'}, queues: {}}},
  });

  expect(screen.getByLabelText('Message Tom')).toHaveDisplayValue('How about');
});

test('disables Send until the history has loaded', async () => {
  await renderChat({history: PENDING_RESPONSE});
  await screen.findByText('Tom');

  typeMessage('Saturday?');

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('allows 1000 code points', async () => {
  await renderLoadedChat();

  typeMessage('😀'.repeat(1000));

  expect(screen.getByRole('button', {name: 'Send'})).toBeEnabled();
});

test.each([
  ['blank', ' \n'],
  ['over 1000 code points', 'a'.repeat(1001)],
])('disables Send for text that is %s', async (description, text) => {
  await renderLoadedChat();

  typeMessage(text);

  expect(screen.getByRole('button', {name: 'Send'})).toBeDisabled();
});

test('does not resend a message whose echo arrived without its acknowledgement', async () => {
  fakeSocket.mockAck('message', PENDING_RESPONSE);
  await renderLoadedChat();
  await sendMessage('Saturday?');
  const [payload] = fakeSocket.getSentPayloads('message');
  await fakeSocket.emitServerEvent('message', buildSuccessAck(payload).message);

  await fakeSocket.dropConnection();
  await fakeSocket.restoreConnection();

  expect(fakeSocket.getSentPayloads('message')).toHaveLength(1);
});

test('keeps no text of a chat that was blocked while the phone was offline', async () => {
  mockRefusal('chat_blocked');
  const {store} = await renderLoadedChat();

  await sendMessage('Saturday?');

  await screen.findByText('This match is no longer available');
  expect(store.getState().unsentMessages).toEqual({drafts: {}, queues: {}});
});
