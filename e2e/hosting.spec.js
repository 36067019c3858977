import {
  createBookingData,
  getVisibleText,
  openEventCard,
} from './support/booking';
import {
  fillEventForm,
  getField,
  openHostTab,
  pickDateOrTime,
  pressRow,
} from './support/hosting';
import {choosePhoto} from './support/standIns';
import {expect, test} from './support/test';

async function openDashboardWithTicket(app, options) {
  const data = await createBookingData(app.server, {
    bookingMethod: 'create_paid_booking',
    ...options,
  });
  await openHostTab(app);
  await pressRow(app, data.event.title);
  return data;
}

async function getMailSubjects(server, user) {
  await server.runJobs();
  return (await server.getMail(user.email)).map(message => message.subject);
}

test('a draft is listed for attendees once it is published', async ({
  app,
  page,
  otherApp,
  server,
}) => {
  const attendee = await server.callFactory('create_attendee');
  await openHostTab(app);
  await app.pressButton('New event');
  await fillEventForm(app, {Price: '15.5'});
  await pickDateOrTime(app, 'Starts', '21:00');
  await pickDateOrTime(app, 'Ends', '01:00');
  await app.pressButton('Save draft');
  await app.getButton('Discard draft').waitFor();
  await otherApp.signIn(attendee.email);
  await expect(otherApp.page.getByText('Nothing announced yet')).toBeVisible();

  await app.pressButton('Publish');
  await page.getByText('Event published').waitFor();

  await otherApp.page.reload();
  await openEventCard(otherApp, {title: 'Canal Loop 5k'});
  await expect(
    getVisibleText(otherApp.page, '9:00 pm – 1:00 am'),
  ).toBeVisible();
  await expect(getVisibleText(otherApp.page, '£15.50')).toBeVisible();
});

test('a cover photo is saved with the event', async ({app, page}) => {
  await openHostTab(app);
  await app.pressButton('New event');
  await choosePhoto(page, app.getButton('Add a cover photo'));
  await fillEventForm(app);

  await app.pressButton('Publish');

  await expect(page.locator('img[src*="/covers/"]').first()).toBeAttached();
});

test('a ticket holder is told of a new venue', async ({app, page, server}) => {
  const {user} = await openDashboardWithTicket(app);
  await app.pressButton('Edit event');

  await getField(app, 'Venue').fill('The Orangery');
  await app.pressButton('Save changes');

  await expect(
    getVisibleText(page, 'The Orangery, Leeds').last(),
  ).toBeVisible();
  await expect
    .poll(() => getMailSubjects(server, user))
    .toEqual(['New venue for Twelve Dates, One Night']);
});

test('an age band that excludes a ticket holder is refused', async ({
  app,
  page,
}) => {
  await openDashboardWithTicket(app, {userColumns: {age: 29}});
  await app.pressButton('Edit event');

  await getField(app, 'Min age').fill('30');
  await app.pressButton('Save changes');

  await expect(page.getByRole('alert').first()).toContainText(
    'A booked guest would be under this age on the day',
  );
});

test('a 7:30 pm event in March is still 7:30 pm when duplicated to April', async ({
  app,
  page,
}) => {
  const nextYear = new Date().getFullYear() + 1;
  await openDashboardWithTicket(app, {
    eventColumns: {startsAt: `${nextYear}-03-18T19:30:00Z`},
  });

  await app.pressButton('Duplicate to a new date');
  await pickDateOrTime(app, 'New date', `${nextYear}-04-15`);
  await app.pressButton('Create draft');

  await expect(
    getVisibleText(page, '15 Apr, 7:30 pm – 10:30 pm'),
  ).toBeVisible();
});

test('cancelling an event refunds the total that it previewed', async ({
  app,
  page,
  server,
}) => {
  const {event} = await openDashboardWithTicket(app);
  await server.callFactory('create_paid_booking', {eventId: event.id});
  await app.pressButton('Cancel event');
  await expect(page.getByLabel('Refunds: 2')).toBeVisible();
  await expect(page.getByLabel('In total: £44')).toBeVisible();

  await app.pressButton('Cancel and refund');
  await page.getByText('Event cancelled').waitFor();
  await server.runJobs();

  await app.pressButton('Back');
  await app.pressButton('Past');
  await pressRow(app, event.title);
  await expect(page.getByLabel('Refunded: −£44.00')).toBeVisible();
});

test('staff find a guest by name and refund that ticket', async ({
  app,
  page,
  server,
}) => {
  const {event, user, booking} = await openDashboardWithTicket(app, {
    userColumns: {firstName: 'Zoë'},
  });
  await server.callFactory('create_paid_booking', {eventId: event.id});
  await pressRow(app, 'Bookings');
  await page.getByRole('searchbox', {name: 'Search bookings'}).fill('zoe');
  await expect(page.getByRole('button', {name: 'Refund ticket'})).toHaveCount(
    1,
  );

  await app.pressButton('Refund ticket for Zoë');
  await app.pressButton('Refund £22.00');
  await page.getByText('Refund started').waitFor();

  expect(
    await server.sendRequestAs(user.email, `GET /bookings/${booking.id}`),
  ).toMatchObject({cancellationReason: 'staff'});
});

test('a failed refund is retried from the notice on the Host tab', async ({
  app,
  page,
  server,
}) => {
  await createBookingData(server, {
    bookingMethod: 'create_cancelled_booking',
    bookingColumns: {refundStatus: 'failed'},
  });
  await openHostTab(app);

  await app.pressButton('1 refund failed');
  await app.pressButton('Retry refund for Maya');

  await expect(page.getByText('No failed refunds')).toBeVisible();
});
