import {
  LONGEST_EVENT_TEXT,
  createBookingData,
  getEarlyWindow,
} from '../support/booking';
import {openSeededHostTab, pressRow, signInAsStaff} from '../support/hosting';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

async function openSeededDashboard(app, title) {
  await openSeededHostTab(app);
  await pressRow(app, title);
}

async function openDashboardWithSales(app, eventColumns) {
  const {event} = await createBookingData(app.server, {
    eventColumns,
    bookingMethod: 'create_paid_booking',
  });
  const eventId = event.id;
  await app.server.callFactory('create_paid_bookings', {eventId, count: 20});
  for (const refundStatus of ['succeeded', 'failed']) {
    await app.server.callFactory('create_cancelled_booking', {
      eventId,
      refundStatus,
    });
  }
  await signInAsStaff(app);
  await app.openScreen('EventDashboard', {eventId});
}

scene('event day', async ({app, page, capture}) => {
  await openSeededDashboard(app, 'Six Dates by Candlelight');
  await capture(page.getByRole('heading', {name: 'Six Dates'}));
});

scene('draft', async ({app, capture}) => {
  await openSeededDashboard(app, 'Canal Loop 5k');
  await capture(app.getButton('Publish'));
});

scene('picks open', async ({app, page, capture}) => {
  await openSeededDashboard(app, 'Rooftop Mixer');
  await capture(page.getByRole('button', {name: 'Matching round'}));
});

scene('longest text', async ({app, page, capture}) => {
  await openDashboardWithSales(app, {
    ...LONGEST_EVENT_TEXT,
    ...getEarlyWindow(),
  });
  await capture(page.getByLabel('Held: 0'));
});

scene('money', async ({app, capture}) => {
  await openDashboardWithSales(app);
  await capture(app.getButton('Review failed refunds'));
});

scene('cancel', async ({app, page, capture}) => {
  await openDashboardWithSales(app);
  await app.pressButton('Cancel event');
  await capture(page.getByLabel('Refunds: 21'));
});

scene('cancelled', async ({app, page, capture}) => {
  await openDashboardWithSales(app);
  await app.pressButton('Cancel event');
  await app.pressButton('Cancel and refund');
  await capture(page.getByText('Cancelled', {exact: true}));
});

scene('duplicate', async ({app, page, capture}) => {
  await openDashboardWithSales(app);
  await app.pressButton('Duplicate to a new date');
  await capture(page.getByRole('dialog'));
});

scene('public page', async ({page, server, capture}) => {
  const {event} = await createBookingData(server);
  await page.goto(`${server.apiUrl}/share/events/${event.id}`);
  await capture(page.getByRole('heading', {name: event.title}));
});

scene('public page not found', async ({page, server, capture}) => {
  await page.goto(`${server.apiUrl}/share/events/3f2a91`);
  await capture(page.getByRole('heading'));
});

defineQueryStateScenes('dashboard', {
  route: 'GET /staff/events/:eventId',
  signIn: signInAsStaff,
  open: app => app.openScreen('EventDashboard', {eventId: 'event-1'}),
});
