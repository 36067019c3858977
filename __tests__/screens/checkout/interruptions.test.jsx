import AsyncStorage from '@react-native-async-storage/async-storage';
import {act, screen, waitFor} from '@testing-library/react-native';
import {useCheckoutResume} from '../../../src/hooks/useCheckoutResume';
import CheckoutScreen from '../../../src/screens/checkout/CheckoutScreen';
import {MINUTE_MS} from '../../../src/utils/duration';
import {
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../support';
import {buildHeldBooking} from '../../support/bookingFixtures';

const BOOKING_ROUTE = 'GET /bookings/:bookingId';
const PARAMS = {bookingId: 'booking-1'};

async function renderCheckout() {
  fakeApi.mockRoute(BOOKING_ROUTE, buildHeldBooking());
  const result = await renderScreen(<CheckoutScreen />, {params: PARAMS});
  await screen.findByText('Total');
  return result;
}

function CheckoutResume() {
  useCheckoutResume();
  return null;
}

test('opens no payment sheet after the user has gone back', async () => {
  const {adapters, queryClient} = await renderCheckout();
  let resolveIntent;
  adapters.paymentProvider.createIntent.mockReturnValue(
    new Promise(resolve => {
      resolveIntent = resolve;
    }),
  );
  await pressButton('Pay £22.00');
  await pressButton('Back');

  resolveIntent({paymentRef: 'payment-1'});

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(adapters.paymentProvider.confirm).not.toHaveBeenCalled();
});

test('resumes after Android has destroyed the activity', async () => {
  await renderCheckout();
  await screen.unmountAsync();

  await renderScreen(<CheckoutResume />);

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({name: 'Checkout', params: PARAMS}),
  );
});

test('leaves nothing to resume after the user has gone back', async () => {
  await renderCheckout();

  await pressButton('Back');

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('does not poll before a payment has started', async () => {
  await renderCheckout();

  await act(() => jest.advanceTimersByTimeAsync(MINUTE_MS));

  expect(fakeApi.getRequests(BOOKING_ROUTE)).toHaveLength(1);
});
