import {
  act,
  renderAsync,
  screen,
  userEvent,
} from '@testing-library/react-native';
import {Linking, Modal, Platform} from 'react-native';
import {WebView} from 'react-native-webview';

import {createPaymentProvider} from '../../src/adapters/payment/createPaymentProvider';
import HostedCheckoutSheet from '../../src/adapters/payment/HostedCheckoutSheet';

jest.mock('react-native-webview', () => ({WebView: () => null}));
jest.mock('../../src/services/paymentsApi', () => ({
  createPaymentIntent: async bookingId => ({
    paymentRef: 'payment-1',
    checkoutUrl: `https://processor.example/pay/${bookingId}`,
  }),
}));

const RETURN_URL = 'https://api.wellmet.example/payments/return';

async function openSheet() {
  const provider = createPaymentProvider(HostedCheckoutSheet);
  const onResult = jest.fn();
  await renderAsync(<provider.Sheet />);
  await act(async () => {
    await provider.createIntent('booking-1');
    provider.confirm().then(onResult);
  });
  return {provider, onResult};
}

function getWebViewProps() {
  return screen.UNSAFE_getByType(WebView).props;
}

test("loads the checkout page of the booking's intent", async () => {
  await openSheet();

  expect(getWebViewProps().source.uri).toBe(
    'https://processor.example/pay/booking-1',
  );
});

test.each([
  ['success', 'submitted'],
  ['cancel', 'cancelled'],
])('resolves the return outcome %s as %s', async (outcome, expectedResult) => {
  const {onResult} = await openSheet();

  await act(async () =>
    getWebViewProps().onShouldStartLoadWithRequest({
      url: `${RETURN_URL}?outcome=${outcome}`,
    }),
  );

  expect(onResult).toHaveBeenCalledWith(expectedResult);
});

test('detects a return page that loaded without a request callback', async () => {
  const {onResult} = await openSheet();

  await act(async () =>
    getWebViewProps().onNavigationStateChange({
      url: `${RETURN_URL}?outcome=success`,
    }),
  );

  expect(onResult).toHaveBeenCalledWith('submitted');
});

test('loads a bank page that has the return URL in its query', async () => {
  await openSheet();

  const shouldLoad = getWebViewProps().onShouldStartLoadWithRequest({
    url: `https://bank.example/verify?next=${RETURN_URL}?outcome=success`,
  });

  expect(shouldLoad).toBe(true);
});

test("hands a banking app's link to the operating system", async () => {
  Linking.openURL.mockResolvedValue();
  await openSheet();

  const shouldLoad = getWebViewProps().onShouldStartLoadWithRequest({
    url: 'examplebank://approve',
  });

  expect(shouldLoad).toBe(false);
  expect(Linking.openURL).toHaveBeenCalledWith('examplebank://approve');
});

test('loads the inline frame of a 3-D Secure challenge', async () => {
  await openSheet();

  const shouldLoad = getWebViewProps().onShouldStartLoadWithRequest({
    url: 'about:srcdoc',
  });

  expect(shouldLoad).toBe(true);
});

test('resolves as cancelled when the user closes the sheet', async () => {
  const {onResult} = await openSheet();

  await userEvent.press(screen.getByRole('button', {name: 'Close payment'}));

  expect(onResult).toHaveBeenCalledWith('cancelled');
});

test('closes the sheet when Checkout dismisses it', async () => {
  const {provider, onResult} = await openSheet();

  await act(async () => provider.dismiss());

  expect(onResult).toHaveBeenCalledWith('dismissed');
  expect(screen.queryByText('Secure payment')).toBeNull();
});

test('cancels on Android Back and not on an iOS pull-down', async () => {
  const {onResult} = await openSheet();

  await act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());

  expect(onResult.mock.calls).toEqual(
    Platform.select({android: [['cancelled']], ios: []}),
  );
});

test('resolves as dismissed when Checkout unmounts', async () => {
  const {onResult} = await openSheet();

  await screen.rerenderAsync(<></>);

  expect(onResult).toHaveBeenCalledWith('dismissed');
});

test('forgets the intent when Checkout unmounts', async () => {
  const {provider} = await openSheet();

  await screen.rerenderAsync(<></>);

  await expect(provider.confirm()).rejects.toThrow('before createIntent');
});

test('reloads the page after a load failure', async () => {
  await openSheet();
  await act(async () => getWebViewProps().onError());

  await userEvent.press(screen.getByRole('button', {name: 'Try again'}));

  expect(getWebViewProps().source.uri).toContain('booking-1');
});

test('rejects confirm before createIntent', async () => {
  const provider = createPaymentProvider(HostedCheckoutSheet);

  await expect(provider.confirm()).rejects.toThrow('before createIntent');
});
