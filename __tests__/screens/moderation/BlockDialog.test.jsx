import {screen} from '@testing-library/react-native';
import BlockDialog from '../../../src/screens/moderation/BlockDialog';
import {fakeApi, goOffline, pressButton, renderScreen} from '../../support';

const ROUTE = 'POST /matches/match-1/block';

async function renderDialog() {
  const handlers = {onBlocked: jest.fn(), onClose: jest.fn()};
  await renderScreen(
    <BlockDialog
      isVisible
      person={{firstName: 'Tom'}}
      matchId="match-1"
      {...handlers}
    />,
  );
  return handlers;
}

test('blocks the match on confirmation', async () => {
  fakeApi.mockRoute(ROUTE);
  const {onBlocked} = await renderDialog();

  await pressButton('Block');

  expect(
    await screen.findByText('Tom is blocked', {includeHiddenElements: true}),
  ).toBeOnTheScreen();
  expect(onBlocked).toHaveBeenCalledTimes(1);
});

test('closes without a request on Not now', async () => {
  const {onClose} = await renderDialog();

  await pressButton('Not now');

  expect(onClose).toHaveBeenCalled();
  expect(fakeApi.getRequests(ROUTE)).toEqual([]);
});

test('does not claim a block that failed offline', async () => {
  const {onBlocked} = await renderDialog();
  goOffline();

  await pressButton('Block');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(onBlocked).not.toHaveBeenCalled();
});
