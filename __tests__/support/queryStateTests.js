import {act, screen} from '@testing-library/react-native';
import {RefreshControl} from 'react-native';
import {goOffline, goOnline} from './connectivity';
import {PENDING_RESPONSE, buildErrorResponse, fakeApi} from './fakeApi';
import {pressButton} from './interactions';

/**
 * Define the loading, failure, offline and refresh tests of a screen that shows
 * `expectedText` once `route` has returned `response`.
 */
export function defineQueryStateTests({
  route,
  response,
  expectedText,
  render,
  isRefreshable = true,
}) {
  test('shows a skeleton while loading', async () => {
    fakeApi.mockRoute(route, PENDING_RESPONSE);

    await render();

    expect(
      screen.getByRole('progressbar', {name: 'Loading'}),
    ).toBeOnTheScreen();
  });

  test('loads on "Try again" after a failure', async () => {
    fakeApi.mockRoute(route, buildErrorResponse(500, 'internal_error'));
    await render();
    await screen.findByRole('button', {name: 'Try again'});
    fakeApi.mockRoute(route, response);

    await pressButton('Try again');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  test('says that it is offline, then loads on reconnection', async () => {
    fakeApi.mockRoute(route, response);
    goOffline();
    await render();
    await screen.findByText("You're offline");

    goOnline();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  if (isRefreshable) {
    test('keeps its content while refreshing', async () => {
      fakeApi.mockRoute(route, response);
      await render();
      await screen.findByText(expectedText);
      fakeApi.mockRoute(route, PENDING_RESPONSE);

      await act(async () => {
        screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
      });

      expect(screen.UNSAFE_getByType(RefreshControl).props.refreshing).toBe(
        true,
      );
      expect(screen.getByText(expectedText)).toBeOnTheScreen();
    });
  }
}
