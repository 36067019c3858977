import {
  LONGEST_EVENT_TEXT,
  createBookingData,
  getInstantInHours,
  getVisibleText,
} from '../support/booking';
import {
  openHostTab,
  openSeededHostTab,
  pressRow,
  signInAsStaff,
} from '../support/hosting';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

function createFailedRefund(server, eventColumns) {
  return createBookingData(server, {
    eventColumns,
    bookingMethod: 'create_cancelled_booking',
    bookingColumns: {refundStatus: 'failed'},
  });
}

async function openBookings(app) {
  const {event} = await createFailedRefund(app.server);
  for (const [firstName, method, columns] of [
    ['Amara', 'create_checked_in_booking'],
    ['Chloe', 'create_cancelled_booking'],
    [
      'Wilhelmina-Alexandrina Margery',
      'create_paid_booking',
      {amountPence: 99999},
    ],
    ['Zara', 'create_paid_booking'],
  ]) {
    const user = await app.server.callFactory('create_attendee', {firstName});
    await app.server.callFactory(method, {
      eventId: event.id,
      userId: user.id,
      ...columns,
    });
  }
  await openHostTab(app);
  await pressRow(app, event.title);
  await pressRow(app, 'Bookings');
}

scene('tab', async ({app, page, capture}) => {
  await openSeededHostTab(app);
  await capture(page.getByLabel('Women: seats sold'));
});

scene('tab coming up', async ({app, capture}) => {
  await openSeededHostTab(app);
  await capture(app.page.getByRole('button', {name: 'The Mirror Ball Disco'}));
});

scene('tab empty', async ({app, capture}) => {
  await openHostTab(app);
  await capture(app.getButton('Create an event'));
});

scene('tab longest text and failed refund', async ({app, server, capture}) => {
  await createFailedRefund(server, {
    ...LONGEST_EVENT_TEXT,
    startsAt: getInstantInHours(-1),
  });
  await openHostTab(app);
  await capture(app.getButton('1 refund failed'));
});

defineQueryStateScenes('tab', {
  route: 'GET /staff/events',
  signIn: signInAsStaff,
  open: app => app.openTab('Host'),
});

scene('past events', async ({app, page, capture}) => {
  await openSeededHostTab(app);
  await app.pressButton('Past');
  await capture(getVisibleText(page, 'Board Games and Bao'));
});

scene('drafts empty', async ({app, page, capture}) => {
  await openHostTab(app);
  await app.pressButton('Drafts');
  await capture(page.getByText('No drafts'));
});

defineQueryStateScenes('drafts', {
  route: 'GET /staff/events',
  signIn: signInAsStaff,
  open: app => app.openScreen('StaffEventGroup', {group: 'drafts'}),
});

scene('bookings', async ({app, capture}) => {
  await openBookings(app);
  await capture(app.getButton('Refund ticket for Amara'));
});

scene('bookings refund', async ({app, page, capture}) => {
  await openBookings(app);
  await app.pressButton('Refund ticket for Amara');
  await capture(page.getByRole('dialog'));
});

scene('bookings no result', async ({app, page, capture}) => {
  await openBookings(app);
  await page.getByRole('searchbox', {name: 'Search bookings'}).fill('Tom');
  await capture(page.getByText('No booking matches that'));
});

scene('bookings empty', async ({app, page, server, capture}) => {
  const event = await server.callFactory('create_event');
  await signInAsStaff(app);
  await app.openScreen('EventBookings', {eventId: event.id});
  await capture(page.getByText('No bookings yet'));
});

defineQueryStateScenes('bookings', {
  route: 'GET /staff/events/:eventId/bookings',
  signIn: signInAsStaff,
  open: app => app.openScreen('EventBookings', {eventId: 'event-1'}),
});

scene('failed refunds', async ({app, server, capture}) => {
  await createFailedRefund(server);
  await createFailedRefund(server, LONGEST_EVENT_TEXT);
  await openHostTab(app);
  await app.pressButton('2 refunds failed');
  await capture(app.getButton('Retry refund for Maya'));
});

scene('failed refunds empty', async ({app, page, capture}) => {
  await signInAsStaff(app);
  await app.openScreen('FailedRefunds');
  await capture(page.getByText('No failed refunds'));
});

defineQueryStateScenes('failed refunds', {
  route: 'GET /staff/failed-refunds',
  signIn: signInAsStaff,
  open: app => app.openScreen('FailedRefunds'),
});
