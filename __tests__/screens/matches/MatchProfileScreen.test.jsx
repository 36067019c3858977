import {screen} from '@testing-library/react-native';
import MatchProfileScreen from '../../../src/screens/matches/MatchProfileScreen';
import {
  buildErrorResponse,
  fakeApi,
  getCurrentRoute,
  NETWORK_FAILURE,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../../support';
import {buildMatch} from '../../support/matchingFixtures';

function renderProfile(response) {
  fakeApi.mockRoute('GET /matches/match-1', response);
  return renderScreen(<MatchProfileScreen />, {params: {matchId: 'match-1'}});
}

test('shows a skeleton on first load', async () => {
  await renderProfile(PENDING_RESPONSE);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeOnTheScreen();
});

test('shows the bio and every photo', async () => {
  await renderProfile(buildMatch());

  expect(await screen.findByText('Keen cook.')).toBeVisible();
  expect(screen.getAllByLabelText(/^Tom, photo/)).toHaveLength(2);
});

test('leads to the chat', async () => {
  await renderProfile(buildMatch());

  await pressButton('Message Tom');

  expect(getCurrentRoute()).toEqual({
    name: 'Chat',
    params: {matchId: 'match-1'},
  });
});

test.each([
  ["That didn't load", buildErrorResponse(500, 'internal_error')],
  ["You're offline", NETWORK_FAILURE],
  ['This match is no longer available', buildErrorResponse(404, 'not_found')],
])(
  'shows "%s" when the match cannot be loaded',
  async (expectedText, response) => {
    await renderProfile(response);

    expect(await screen.findByText(expectedText)).toBeVisible();
  },
);
