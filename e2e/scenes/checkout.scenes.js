import {
  LONGEST_EVENT_TEXT,
  getInstantInHours,
  openPaymentSheet,
  openTicket,
  openUnsavedBooking,
} from '../support/booking';
import {scene} from '../support/scenes';
import {finishPayment} from '../support/standIns';

function openCheckout(app, eventColumns) {
  return openTicket(app, {eventColumns, bookingMethod: 'create_held_booking'});
}

scene('held', async ({app, capture}) => {
  await openCheckout(app);
  await capture(app.getButton('Pay £22.00'));
});

for (const [outcome, text] of [
  ['timeout', 'Confirming your payment'],
  ['decline', 'Your card was declined'],
  ['cancel', 'Payment cancelled'],
]) {
  scene(`payment ${outcome}`, async ({app, page, capture}) => {
    await openPaymentSheet(app);
    await finishPayment(page, outcome);
    await capture(page.getByText(text));
  });
}

scene('processor outage', async ({app, page, capture}) => {
  await openCheckout(app);
  await app.failRequests('POST /payments/intents', {
    status: 503,
    code: 'payment_unavailable',
  });
  await app.pressButton('Pay £22.00');
  await capture(page.getByRole('alert'));
});

scene('hold expired', async ({app, page, server, capture}) => {
  await openCheckout(app);
  await app.getButton('Pay £22.00').waitFor();
  await app.setVisibility('hidden');
  await server.advanceClock({minutes: 11});
  await app.setVisibility('visible');
  await capture(page.getByText('We hold a seat for 10 minutes'));
});

scene('offer', async ({app, capture}) => {
  await openTicket(app, {bookingMethod: 'create_offer'});
  await capture(app.getButton('Accept and pay £22.00'));
});

scene('offer turn down', async ({app, capture}) => {
  await openTicket(app, {bookingMethod: 'create_offer'});
  await app.pressButton('Turn down this seat');
  await capture(app.getButton('Turn it down'));
});

scene('longest text', async ({app, page, capture}) => {
  await openCheckout(app, {
    ...LONGEST_EVENT_TEXT,
    startsAt: getInstantInHours(30),
  });
  await capture(page.getByText('Total'));
});

scene('offline', async ({app, page, capture}) => {
  await openCheckout(app);
  await app.goOffline();
  await app.pressButton('Pay £22.00');
  await capture(page.getByRole('alert'));
});

scene('first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /bookings/:bookingId');
  await openUnsavedBooking(app, 'Checkout');
  await capture(page.getByRole('heading', {name: 'Checkout'}));
});

scene('failure', async ({app, capture}) => {
  await app.failRequests('GET /bookings/:bookingId');
  await openUnsavedBooking(app, 'Checkout');
  await capture(app.getButton('Try again'));
});

for (const outcome of ['success', 'cancel']) {
  scene(`return page ${outcome}`, async ({page, server, capture}) => {
    await page.goto(`${server.apiUrl}/payments/return?outcome=${outcome}`);
    await capture(page.getByRole('heading'));
  });
}
