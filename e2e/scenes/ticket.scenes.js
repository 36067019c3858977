import {
  LONGEST_EVENT_TEXT,
  getInstantInHours,
  getVisibleText,
  openPaymentSheet,
  openTicket,
  openUnsavedBooking,
  startProcessorOutage,
} from '../support/booking';
import {scene} from '../support/scenes';
import {finishPayment} from '../support/standIns';

scene('paid', async ({app, page, capture}) => {
  await openTicket(app);
  await capture(page.getByLabel('Ticket QR code'));
});

scene('just bought', async ({app, page, capture}) => {
  await openPaymentSheet(app, {
    eventColumns: {title: 'Sunday Social 5k', type: 'run_club'},
  });
  await finishPayment(page, 'success');
  await capture(page.getByLabel('Ticket QR code'));
});

scene('checked in', async ({app, page, capture}) => {
  await openTicket(app, {
    eventColumns: {
      startsAt: getInstantInHours(-0.5),
      pairingFormat: 'everyone',
    },
    bookingMethod: 'create_checked_in_booking',
    bookingColumns: {badgeNumber: 7},
  });
  await capture(page.getByLabel('Badge 7'));
});

scene('picks open', async ({app, capture}) => {
  const {booking} = await openTicket(app, {
    eventColumns: {startsAt: getInstantInHours(-1)},
    bookingMethod: 'create_checked_in_booking',
  });
  await app.server.advanceClock({hours: 6});
  await app.page.reload();
  await app.openScreen('Ticket', {bookingId: booking.id});
  await capture(app.getButton('Give feedback'));
});

scene('cancel confirmation', async ({app, capture}) => {
  await openTicket(app);
  await app.pressButton('Cancel ticket');
  await capture(app.getButton('Keep my ticket'));
});

scene('cancel refused', async ({app, capture}) => {
  await openTicket(app, {eventColumns: {startsAt: getInstantInHours(30)}});
  await app.pressButton('Cancel ticket');
  await capture(app.getButton('Got it'));
});

for (const [refundStatus, title] of [
  ['pending', /^Refund on its way$/],
  ['succeeded', /^Refunded$/],
  ['failed', /^Refund delayed$/],
]) {
  scene(`refund ${refundStatus}`, async ({app, page, capture}) => {
    await startProcessorOutage(app.server);
    await openUnsavedBooking(app, 'Ticket', {
      bookingMethod: 'create_cancelled_booking',
      bookingColumns: {refundStatus},
    });
    await capture(getVisibleText(page, title));
  });
}

scene('longest text', async ({app, page, capture}) => {
  await openTicket(app, {eventColumns: LONGEST_EVENT_TEXT});
  await capture(page.getByLabel('Ticket QR code'));
});

scene('offline', async ({app, page, capture}) => {
  await openTicket(app, {
    eventColumns: {title: 'The Mirror Ball Disco', type: 'party'},
  });
  await app.goOffline();
  await capture(page.getByText('Offline – showing your saved ticket'));
});

scene('first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /bookings/:bookingId');
  await openUnsavedBooking(app, 'Ticket');
  await capture(page.getByRole('heading', {name: 'Your ticket'}));
});

scene('failure', async ({app, capture}) => {
  await app.failRequests('GET /bookings/:bookingId');
  await openUnsavedBooking(app, 'Ticket');
  await capture(app.getButton('Try again'));
});
