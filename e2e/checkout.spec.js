import {
  approvePayment,
  createBookingData,
  getEarlyWindow,
  getVisibleText,
  openEventCard,
  openPaymentSheet,
  startProcessorOutage,
} from './support/booking';
import {finishPayment} from './support/standIns';
import {expect, test} from './support/test';

function getQrCode(page) {
  return page.getByRole('img', {name: 'Ticket QR code'});
}

test('acceptance check 4: without early access, the button gives the public date and is disabled', async ({
  app,
  server,
}) => {
  const {event, user} = await createBookingData(server, {
    eventColumns: getEarlyWindow(),
  });
  const [, day, month] = new Date(event.publicSaleFrom)
    .toUTCString()
    .split(' ');
  await app.signIn(user.email);

  await openEventCard(app, event);

  await expect(
    app.getButton(`Opens to all on ${Number(day)} ${month}`),
  ).toBeDisabled();
});

test('acceptance check 5: an early-access purchase gives a paid ticket and takes one seat', async ({
  app,
  page,
  server,
}) => {
  const {event, user} = await createBookingData(server, {
    eventColumns: getEarlyWindow(),
    userColumns: {earlyAccess: true},
  });
  await app.signIn(user.email);
  await openEventCard(app, event);
  await expect(page.getByText('24 of 24 seats left')).toBeVisible();

  await app.pressButton('Early access – Buy');
  await app.pressButton('Pay £22.00');
  await finishPayment(page, 'success');

  await expect(getQrCode(page)).toBeVisible();
  const bookings = await server.sendRequestAs(user.email, 'GET /bookings');
  expect(bookings.items).toMatchObject([{status: 'paid'}]);
  await app.pressButton('Back');
  await expect(page.getByText('23 of 24 seats left')).toBeVisible();
});

test('acceptance check 6: cancelling the payment sheet cancels the booking and releases the seat', async ({
  app,
  page,
  server,
}) => {
  const {user, bookingId} = await openPaymentSheet(app);

  await finishPayment(page, 'cancel');

  await expect(page.getByText('Payment cancelled')).toBeVisible();
  const booking = await server.sendRequestAs(
    user.email,
    `GET /bookings/${bookingId}`,
  );
  expect(booking.status).toBe('cancelled');
  await app.pressButton('Back');
  await expect(page.getByText('24 of 24 seats left')).toBeVisible();
});

test('acceptance check 7: of two simultaneous buyers of one seat, one is offered the waitlist', async ({
  app,
  otherApp,
  server,
}) => {
  const event = await server.callFactory('create_event', {capacity: 1});
  const buyerApps = [app, otherApp];
  for (const buyerApp of buyerApps) {
    const user = await server.callFactory('create_attendee');
    await buyerApp.signIn(user.email);
    await openEventCard(buyerApp, event);
    await buyerApp.page.waitForLoadState('networkidle');
  }

  await Promise.all(
    buyerApps.map(buyerApp => buyerApp.pressButton('Buy ticket')),
  );

  const outcomes = await Promise.all(
    buyerApps.map(({page}) =>
      getVisibleText(
        page,
        /^(Your seat is held for|Sold out – Join waitlist)$/,
      ).textContent(),
    ),
  );
  expect(outcomes.sort()).toEqual([
    'Sold out – Join waitlist',
    'Your seat is held for',
  ]);
});

test('a second card succeeds after a decline', async ({app, page}) => {
  await openPaymentSheet(app);
  await finishPayment(page, 'decline');
  await expect(page.getByText('Your card was declined')).toBeVisible();

  await app.pressButton('Try again');
  await app.pressButton('Pay £22.00');
  await finishPayment(page, 'success');

  await expect(getQrCode(page)).toBeVisible();
});

test('a slow payment settles by itself', async ({app, page, server}) => {
  const {paymentRef} = await openPaymentSheet(app);
  await finishPayment(page, 'timeout');
  await expect(page.getByText('Confirming your payment')).toBeVisible();

  await approvePayment(server, paymentRef);

  await expect(getQrCode(page)).toBeVisible();
});

test('a payment that arrives after the hold expired issues the ticket', async ({
  app,
  page,
  server,
}) => {
  const {paymentRef} = await openPaymentSheet(app);
  await finishPayment(page, 'timeout');
  await page.getByText('Confirming your payment').waitFor();
  // Otherwise the server would expire the processor's session with the hold.
  await startProcessorOutage(server);
  await server.advanceClock({minutes: 11});
  await page.getByText('If your payment still goes through').waitFor();

  await approvePayment(server, paymentRef);

  await expect(getQrCode(page)).toBeVisible();
});

test('closing the sheet after paying keeps the ticket', async ({
  app,
  page,
  server,
}) => {
  const {paymentRef} = await openPaymentSheet(app);
  // Otherwise a poll would close the sheet first.
  await app.stallRequests('GET /bookings/:bookingId');
  await approvePayment(server, paymentRef);

  await finishPayment(page, 'cancel');

  await expect(getQrCode(page)).toBeVisible();
});

test('a restart during checkout resumes the hold', async ({app, page}) => {
  await openPaymentSheet(app);

  await page.reload();

  await expect(page.getByText('Your seat is held for')).toBeVisible();
});

test('a restart shows the ticket that was paid while the app was closed', async ({
  app,
  page,
  server,
}) => {
  const {paymentRef} = await openPaymentSheet(app);
  await page.goto('about:blank');
  await approvePayment(server, paymentRef);

  await page.goto('/');

  await expect(getQrCode(page)).toBeVisible();
});

test('a free event gives a ticket with no payment', async ({
  app,
  page,
  server,
}) => {
  const {event, user} = await createBookingData(server, {
    eventColumns: {pricePence: 0},
  });
  await app.signIn(user.email);
  await openEventCard(app, event);

  await app.pressButton('Buy ticket');

  await expect(getQrCode(page)).toBeVisible();
});
