import {createSpeedDatingRoom} from './support/rotations';
import {expect, test} from './support/test';

test("a host's plan reaches an attendee, whose note appears on the picks grid", async ({
  app,
  otherApp: staffApp,
  page,
  server,
}) => {
  const {staff, event, attendees} = await createSpeedDatingRoom(server, {
    womenCount: 3,
    menCount: 3,
  });
  await app.signIn(attendees[0].email);
  await app.openTab('My tickets');
  await page.getByRole('button', {name: event.title}).click();
  await app.pressButton('Your dates and notes');
  await page.getByText('Your dates are on their way').waitFor();

  await staffApp.signIn(staff.email);
  await staffApp.openTab('Host');
  await staffApp.pressButton('Table rotation');
  await staffApp.pressButton('Plan the rotation');
  await staffApp.pressButton('Plan rounds');
  await staffApp.pressButton('Start round 1');
  await expect(page.getByText(/Round 1 · \d:\d\d left/)).toBeVisible();

  await app.pressButton('Round 1, table 1, Tom, badge 4');
  await page.getByLabel('Private note').fill('Swims in the sea');
  await page.getByRole('switch', {name: 'Provisional yes'}).click();
  await app.waitUntilSaved('Swims in the sea');
  await server.advanceClock({hours: 4});
  await page.reload();
  await app.openTab('My tickets');
  await app.pressButton(/Make your picks/);

  const tile = page.getByRole('checkbox', {name: /^Tom/});
  await expect(tile).toHaveAccessibleName(/Provisional yes.*Swims in the sea/);
  await expect(tile).not.toBeChecked();
});

test('a round started offline survives a restart and reaches the server', async ({
  app,
  page,
  server,
}) => {
  const {staff, event, planRounds} = await createSpeedDatingRoom(server);
  await planRounds();
  await app.signIn(staff.email);
  await app.openScreen('Rotation', {eventId: event.id});
  await app.waitUntilSaved('byeBookingIds');
  await app.goOffline();

  await app.pressButton('Start round 1');
  await app.waitUntilSaved('roundNumber');
  await page.reload();
  await app.openScreen('Rotation', {eventId: event.id});
  await expect(page.getByText('Round 1 of 5')).toBeVisible();
  await app.goOnline();

  await expect
    .poll(() =>
      server.sendRequestAs(
        staff.email,
        `GET /staff/events/${event.id}/rotation`,
      ),
    )
    .toMatchObject({plan: {currentRoundNumber: 1}});
});

test('an offline cold start shows a schedule that was never opened', async ({
  app,
  page,
  server,
}) => {
  const {event, attendees, planRounds} = await createSpeedDatingRoom(server);
  await planRounds();
  await app.signIn(attendees[0].email);
  await app.waitUntilSaved('tableNumber');
  await app.goOffline();

  await page.reload();
  await app.openScreen('Schedule', {eventId: event.id});

  await expect(app.getButton('Round 1, table 1, Tom, badge 5')).toBeVisible();
});
