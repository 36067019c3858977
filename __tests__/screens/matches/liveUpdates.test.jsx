import {screen, userEvent} from '@testing-library/react-native';
import {buildPage, fakeApi, fakeSocket} from '../../support';
import {buildMatch, buildMessage} from '../../support/matchingFixtures';
import {renderApp} from '../../support/renderApp';

test('a message updates the badge of the Matches tab', async () => {
  fakeApi.mockRoute('GET /matches/unread-count', {count: 1});
  await renderApp();
  await screen.findByRole('tab', {name: /Matches.*1/});
  fakeApi.mockRoute('GET /matches/unread-count', {count: 2});

  await fakeSocket.emitServerEvent('message', buildMessage(1));

  expect(await screen.findByRole('tab', {name: /Matches.*2/})).toBeVisible();
});

test('a block removes the match from the list', async () => {
  fakeApi.mockRoute('GET /matches', buildPage([buildMatch()]));
  await renderApp();
  await userEvent.press(await screen.findByRole('tab', {name: 'Matches'}));
  await screen.findByText('Tom');
  fakeApi.mockRoute('GET /matches', buildPage());

  await fakeSocket.emitServerEvent('blocked', {matchId: 'match-1'});

  expect(
    await screen.findByText('Matches appear after your next event.'),
  ).toBeVisible();
});
