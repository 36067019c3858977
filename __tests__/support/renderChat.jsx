import {fireEvent, screen} from '@testing-library/react-native';
import {useChatEvents} from '../../src/hooks/useChatEvents';
import ChatScreen from '../../src/screens/chat/ChatScreen';
import {buildPage, fakeApi, pressButton, renderScreen} from '.';
import {buildMatch, buildMessage} from './matchingFixtures';

export const MATCH_ROUTE = 'GET /matches/match-1';
export const MESSAGES_ROUTE = 'GET /matches/match-1/messages';

/** In the app, SessionEffects runs useChatEvents. */
function LiveChatScreen(screenProps) {
  useChatEvents();
  return <ChatScreen {...screenProps} />;
}

/** Render the chat with Tom. `history` is the response of MESSAGES_ROUTE. */
export function renderChat({
  match = buildMatch(),
  history = buildPage([buildMessage(1)]),
  state,
} = {}) {
  fakeApi.mockRoute(MATCH_ROUTE, match);
  fakeApi.mockRoute(MESSAGES_ROUTE, history);
  return renderScreen(<LiveChatScreen />, {
    params: {matchId: 'match-1'},
    state,
  });
}

export async function renderLoadedChat(options) {
  const view = await renderChat(options);
  await screen.findByLabelText('Messages');
  return view;
}

export function typeMessage(text) {
  fireEvent.changeText(screen.getByLabelText('Message Tom'), text);
}

export async function sendMessage(text) {
  typeMessage(text);
  await pressButton('Send');
}
