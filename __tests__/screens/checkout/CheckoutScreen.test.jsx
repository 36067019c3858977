import {screen, userEvent, waitFor} from '@testing-library/react-native';
import CheckoutScreen from '../../../src/screens/checkout/CheckoutScreen';
import {ApiError} from '../../../src/services/ApiError';
import {setServerTime} from '../../../src/services/serverClock';
import {
  buildErrorResponse,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  renderScreen,
} from '../../support';
import {buildBooking, buildHeldBooking} from '../../support/bookingFixtures';

const CREATE_HOLD = 'POST /events/event-1/bookings';
const RELEASE_HOLD = 'POST /bookings/booking-1/release-hold';
const PARAMS = {bookingId: 'booking-1'};

function buildReleasedBooking(cancellationReason, overrides) {
  return buildHeldBooking({
    status: 'cancelled',
    cancellationReason,
    ...overrides,
  });
}

function mockBooking(response) {
  fakeApi.mockRoute('GET /bookings/:bookingId', response);
}

/** Makes `route` return `booking`, as does every later fetch. */
function mockBookingChange(route, booking) {
  fakeApi.mockRoute(route, () => {
    mockBooking(booking);
    return booking;
  });
}

async function renderCheckout(booking = buildHeldBooking()) {
  mockBooking(booking);
  const {adapters} = await renderScreen(<CheckoutScreen />, {params: PARAMS});
  await screen.findByText('Total');
  return adapters.paymentProvider;
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

async function openPaymentSheet(booking) {
  const paymentProvider = await renderCheckout(booking);
  await pressButton(/pay £22.00/i);
  await waitFor(() => expect(paymentProvider.confirm).toHaveBeenCalled());
  return paymentProvider;
}

function advancePastHoldExpiry() {
  setServerTime(Date.parse(getInstantInHours(1)));
}

test('shows a skeleton during the first load', async () => {
  await renderScreen(<CheckoutScreen />, {params: PARAMS});

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('shows a failure when the booking does not load', async () => {
  mockBooking(buildErrorResponse(503, 'service_unavailable'));

  await renderScreen(<CheckoutScreen />, {params: PARAMS});

  expect(await screen.findByText("That didn't load")).toBeVisible();
});

test('counts down the hold', async () => {
  await renderCheckout();

  expect(screen.getByRole('timer')).toHaveTextContent(/^(10:00|9:\d\d)$/);
});

test('shows the offline banner', async () => {
  await renderCheckout();

  goOffline();

  expect(screen.getByText("You're offline")).toBeVisible();
});

test('warns before payment that a ticket inside 48 hours cannot be cancelled', async () => {
  await renderCheckout(
    buildHeldBooking({cancellableUntil: getInstantInHours(-1)}),
  );

  expect(screen.getByText("This ticket can't be cancelled")).toBeVisible();
});

test('a submitted payment stays on Checkout until the server confirms it', async () => {
  const paymentProvider = await openPaymentSheet();

  await paymentProvider.finishPayment('submitted');

  expect(await screen.findByText('Confirming your payment')).toBeVisible();
});

test('a slow payment opens the ticket when it settles', async () => {
  const paymentProvider = await openPaymentSheet();
  await paymentProvider.finishPayment('submitted');

  mockBooking(buildBooking());

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: 'Ticket',
      params: {...PARAMS, isNew: true},
    }),
  );
});

test('closing the sheet releases the hold', async () => {
  mockBookingChange(RELEASE_HOLD, buildReleasedBooking('hold_released'));
  const paymentProvider = await openPaymentSheet();

  await paymentProvider.finishPayment('cancelled');

  expect(await screen.findByText('Payment cancelled')).toBeVisible();
});

test('closing the sheet after paying opens the ticket', async () => {
  mockBookingChange(RELEASE_HOLD, buildBooking());
  const paymentProvider = await openPaymentSheet();

  await paymentProvider.finishPayment('cancelled');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Ticket'));
});

test('a decline closes the sheet with a message', async () => {
  const paymentProvider = await openPaymentSheet();

  mockBooking(buildReleasedBooking('payment_declined'));

  expect(await screen.findByText('Your card was declined')).toBeVisible();
  expect(paymentProvider.dismiss).toHaveBeenCalled();
});

test('a processor outage leaves Pay enabled', async () => {
  const paymentProvider = await renderCheckout();
  paymentProvider.createIntent.mockRejectedValue(
    new ApiError({code: 'payment_unavailable'}),
  );

  await pressButton('Pay £22.00');

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Your seat is still held/,
  );
  expect(screen.getByRole('button', {name: 'Pay £22.00'})).toBeEnabled();
});

test('an expired hold cannot be paid', async () => {
  await renderCheckout();

  advancePastHoldExpiry();

  expect(await screen.findByText('Time ran out')).toBeVisible();
  expect(screen.queryByText('Pay £22.00')).toBeNull();
});

test('a hold that expires during confirmation explains a late payment', async () => {
  const paymentProvider = await openPaymentSheet();
  mockBooking(buildHeldBooking({paymentStatus: 'pending'}));
  await paymentProvider.finishPayment('submitted');

  advancePastHoldExpiry();

  expect(
    await screen.findByText(/If your payment still goes through/),
  ).toBeVisible();
});

test('an attempt that expired with its hold is not called uncharged', async () => {
  await renderCheckout(
    buildReleasedBooking('hold_expired', {paymentStatus: 'expired'}),
  );

  expect(screen.getByText(/If your payment still goes through/)).toBeVisible();
});

test('Try again starts a new hold', async () => {
  await renderCheckout(buildReleasedBooking('payment_declined'));
  mockBookingChange(CREATE_HOLD, buildHeldBooking({id: 'booking-2'}));

  await pressButton('Try again');

  expect(await screen.findByText('Pay £22.00')).toBeVisible();
});

test('Try again leads back to the event once it has sold out', async () => {
  await renderCheckout(buildReleasedBooking('hold_expired'));
  fakeApi.mockRoute(CREATE_HOLD, buildErrorResponse(409, 'sold_out'));

  await pressButton('Try again');

  expect(await screen.findByText('Back to the event')).toBeVisible();
});

test('a resumed checkout mentions its unfinished payment', async () => {
  await renderCheckout(buildHeldBooking({paymentStatus: 'pending'}));

  expect(screen.getByText('Already paid?')).toBeVisible();
});

describe('a waitlist offer', () => {
  test('stays open after a decline', async () => {
    await openPaymentSheet(buildHeldBooking({isOffer: true}));

    mockBooking(buildHeldBooking({isOffer: true, paymentStatus: 'declined'}));

    await screen.findByText('Your card was declined');
    await waitFor(() =>
      expect(
        screen.getByRole('button', {name: 'Accept and pay £22.00'}),
      ).toBeEnabled(),
    );
  });

  test('keeps the sheet open on the attempt after a decline', async () => {
    const paymentProvider = await renderCheckout(
      buildHeldBooking({isOffer: true, paymentStatus: 'declined'}),
    );
    mockBooking(buildHeldBooking({isOffer: true, paymentStatus: 'pending'}));

    await pressButton('Accept and pay £22.00');

    await waitFor(() => expect(paymentProvider.confirm).toHaveBeenCalled());
    expect(paymentProvider.dismiss).not.toHaveBeenCalled();
  });

  test('is accepted without a payment when it is free', async () => {
    await renderCheckout(buildHeldBooking({isOffer: true, amountPence: 0}));
    mockBookingChange(CREATE_HOLD, buildBooking({amountPence: 0}));

    await pressButton('Accept free seat');

    await waitFor(() => expect(getCurrentRoute().name).toBe('Ticket'));
  });

  test('is turned down after a confirmation', async () => {
    await renderCheckout(buildHeldBooking({isOffer: true}));
    mockBookingChange(
      'POST /bookings/booking-1/cancel',
      buildReleasedBooking('offer_declined', {isOffer: true}),
    );

    await pressButton('Turn down this seat');
    await pressButton('Turn it down');

    expect(await screen.findByText('You turned this seat down')).toBeVisible();
  });
});
