import {
  createBookingData,
  getInstantInHours,
  getVisibleText,
  openEventCard,
  openTicket,
} from './support/booking';
import {finishPayment} from './support/standIns';
import {expect, test} from './support/test';

async function cancelOpenTicket(app) {
  await app.pressButton('Cancel ticket');
  await app.pressButton('Yes, cancel it');
  await app.page.getByText('You cancelled this ticket').waitFor();
}

test('acceptance check 12: cancelling 30 hours before the start is refused with the 48-hour rule', async ({
  app,
  page,
  server,
}) => {
  const {user, booking} = await openTicket(app, {
    eventColumns: {startsAt: getInstantInHours(30)},
  });

  await app.pressButton('Cancel ticket');

  await expect(page.getByRole('dialog')).toContainText(
    'until 48 hours before the event starts',
  );
  const {status} = await server.sendRequestAs(
    user.email,
    `GET /bookings/${booking.id}`,
  );
  expect(status).toBe('paid');
});

test('a cancelled ticket follows its refund to completion', async ({
  app,
  page,
  server,
}) => {
  await openTicket(app);

  await cancelOpenTicket(app);
  await server.runJobs();

  await expect(page.getByText("We've sent £22.00")).toBeVisible();
});

test('an offline cold start shows the QR code of a ticket that was never opened', async ({
  app,
  page,
  server,
}) => {
  const {event, user, booking} = await createBookingData(server, {
    bookingMethod: 'create_paid_booking',
  });
  await app.signIn(user.email);
  await app.waitUntilSaved(booking.code);
  await app.goOffline();

  await page.reload();
  await app.openTab('My tickets');
  await openEventCard(app, event);

  await expect(page.getByRole('img', {name: 'Ticket QR code'})).toBeVisible();
});

test('waitlist journey: a waiting attendee is offered a cancelled seat and buys it', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  const {event} = await openTicket(otherApp, {eventColumns: {capacity: 1}});
  const waitingUser = await server.callFactory('create_attendee');
  await app.signIn(waitingUser.email);
  await openEventCard(app, event);
  await app.pressButton('Sold out – Join waitlist');
  await expect(page.getByText("You're 1st in line")).toBeVisible();
  await app.pressButton('Back');
  await app.openTab('My tickets');
  await expect(page.getByText('Waitlist · 1st in line')).toBeVisible();

  await cancelOpenTicket(otherApp);
  await server.runJobs();
  await page.getByText(/^Seat offered · /).click();
  await app.pressButton('Accept and pay £22.00');
  await finishPayment(page, 'success');

  await expect(page.getByRole('img', {name: 'Ticket QR code'})).toBeVisible();
});

test('an offer that is turned down passes to the next attendee', async ({
  app,
  page,
  server,
}) => {
  const {event} = await openTicket(app, {
    eventColumns: {capacity: 1},
    bookingMethod: 'create_offer',
  });
  const nextUser = await server.callFactory('create_attendee');
  await server.callFactory('create_waitlist_entry', {
    eventId: event.id,
    userId: nextUser.id,
  });

  await app.pressButton('Turn down this seat');
  await app.pressButton('Turn it down');

  await expect(getVisibleText(page, 'You turned this seat down')).toBeVisible();
  const bookings = await server.sendRequestAs(nextUser.email, 'GET /bookings');
  expect(bookings.items).toMatchObject([{status: 'held', isOffer: true}]);
});
