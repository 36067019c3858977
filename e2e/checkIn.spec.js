import {
  checkInOnAnotherPhone,
  createEventWithTickets,
  enterCode,
  getScanResult,
  openCheckIn,
} from './support/checkIn';
import {denyPermissions, presentCode} from './support/standIns';
import {expect, test} from './support/test';

async function openCheckInFromHostTab(app) {
  await app.openTab('Host');
  await app.page.getByRole('button', {name: 'Check people in'}).click();
}

/** Returns a list that receives the status of each check-in response. */
function recordCheckInStatuses(page) {
  const statuses = [];
  page.on('response', response => {
    if (response.url().endsWith('/check-ins')) {
      statuses.push(response.status());
    }
  });
  return statuses;
}

test('acceptance check 8: a second scan of a ticket shows "Already checked in"', async ({
  app,
  page,
  server,
}) => {
  const scenario = await createEventWithTickets(server);
  const [booking] = scenario.bookings;
  const statuses = recordCheckInStatuses(page);
  await app.signIn(scenario.staff.email);
  await openCheckInFromHostTab(app);

  await presentCode(page, booking.code);
  await expect(getScanResult(page, 'Checked in')).toContainText('Maya, 29');
  await presentCode(page, booking.code);

  await expect(getScanResult(page, 'Already checked in')).toContainText(
    /Arrived at \d/,
  );
  expect(statuses).toEqual([200, 409]);
});

test('a typed code works when camera access is denied', async ({
  app,
  page,
  server,
}) => {
  const scenario = await createEventWithTickets(server);
  await denyPermissions(page, ['camera']);
  await openCheckIn(app, scenario);
  await expect(page.getByText('Camera access is off')).toBeVisible();

  await enterCode(app, scenario.bookings[0].code.toLowerCase());

  await expect(getScanResult(page, 'Checked in')).toBeVisible();
});

test('staff find an attendee by name, check them in and undo it', async ({
  app,
  page,
  server,
}) => {
  await openCheckIn(app, await createEventWithTickets(server));
  await app.pressButton('Guest list');
  await page.getByRole('searchbox', {name: 'Search guests'}).fill('pri');

  await app.pressButton('Check in Priya');
  await app.pressButton('Undo check-in for Priya');
  await app.pressButton('Undo check-in');

  await expect(app.getButton('Check in Priya')).toBeVisible();
});

test('offline scans survive a restart and each is checked in once', async ({
  app,
  page,
  server,
}) => {
  const scenario = await createEventWithTickets(server);
  const {staff, event, bookings} = scenario;
  const statuses = recordCheckInStatuses(page);
  await app.signIn(staff.email);
  await openCheckInFromHostTab(app);
  await app.waitUntilSaved(bookings[0].code);

  await app.goOffline();
  await presentCode(page, bookings[0].code);
  await expect(page.getByText('1 waiting to send')).toBeVisible();
  await app.waitUntilSaved('idempotencyKey');
  await page.reload();
  await openCheckInFromHostTab(app);
  await presentCode(page, bookings[0].code);
  await expect(getScanResult(page, 'Already checked in')).toBeVisible();
  await presentCode(page, bookings[1].code);
  await expect(page.getByText('2 waiting to send')).toBeVisible();
  await app.goOnline();

  await expect(page.getByText('waiting to send')).toBeHidden();
  const roster = await server.sendRequestAs(
    staff.email,
    `POST /staff/events/${event.id}/roster`,
  );
  const checkedInEntries = roster.items.filter(entry => entry.checkedInAt);
  expect(checkedInEntries.map(entry => entry.firstName)).toEqual([
    'Maya',
    'Tom',
  ]);
  expect(statuses).toEqual([200, 200]);
});

test('a ticket admitted on two phones is flagged after the sync', async ({
  app,
  page,
  server,
}) => {
  const scenario = await createEventWithTickets(server);
  const [booking] = scenario.bookings;
  await openCheckIn(app, scenario);
  await expect(page.getByText('0 of 5 checked in')).toBeVisible();
  await app.goOffline();
  await presentCode(page, booking.code);
  await expect(page.getByText('1 waiting to send')).toBeVisible();
  await checkInOnAnotherPhone(server, scenario, booking);

  await app.goOnline();

  await expect(page.getByText('1 flagged on the guest list')).toBeVisible();
  await app.pressButton('Guest list');
  await expect(
    page.getByText('also checked in on another phone'),
  ).toBeVisible();
});

test('the saved roster is removed when another phone closes the round', async ({
  app,
  page,
  server,
}) => {
  const scenario = await createEventWithTickets(server);
  const {staff, event, bookings} = scenario;
  await openCheckIn(app, scenario);
  await app.waitUntilSaved(bookings[0].code);
  await server.advanceClock({hours: 4});
  await server.sendRequestAs(
    staff.email,
    `POST /staff/events/${event.id}/close-round`,
  );

  await page.reload();

  await expect.poll(() => app.getSavedData()).not.toContain(bookings[0].code);
});
