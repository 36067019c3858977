import {screen} from '@testing-library/react-native';
import FailedRefundsScreen from '../../../src/screens/host/FailedRefundsScreen';
import {
  buildErrorResponse,
  buildPage,
  fakeApi,
  pressButton,
  renderScreen,
} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const LIST_ROUTE = 'GET /staff/failed-refunds';
const RETRY_ROUTE = 'POST /staff/refunds/:refundId/retry';
const refundPage = buildPage([
  {
    id: 'refund-1',
    userId: 'user-2',
    firstName: 'Maya',
    eventTitle: 'Rooftop Mixer',
    amountPence: 2200,
    currency: 'GBP',
    chargeRef: 'pi_1',
    failureReason: 'expired_or_canceled_card',
  },
]);

defineQueryStateTests({
  route: LIST_ROUTE,
  response: refundPage,
  expectedText: 'Their card has expired or been cancelled.',
  render: () => renderScreen(<FailedRefundsScreen />),
});

describe('retrying', () => {
  beforeEach(async () => {
    fakeApi.mockRoute(LIST_ROUTE, refundPage);
    await renderScreen(<FailedRefundsScreen />);
    await screen.findByText('Maya · £22.00');
  });

  test('removes the refund from the list', async () => {
    fakeApi.mockRoute(RETRY_ROUTE, {});
    fakeApi.mockRoute(LIST_ROUTE, buildPage());

    await pressButton('Retry refund for Maya');

    expect(await screen.findByText('No failed refunds')).toBeOnTheScreen();
  });

  test('says when a colleague has already retried it', async () => {
    fakeApi.mockRoute(
      RETRY_ROUTE,
      buildErrorResponse(409, 'refund_not_failed'),
    );

    await pressButton('Retry refund for Maya');

    expect(
      await screen.findByText('This refund has already been sent again.'),
    ).toBeOnTheScreen();
  });
});
