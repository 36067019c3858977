import {denyPermissions} from './support/standIns';
import {expect, test} from './support/test';

function getBanner(app, title) {
  return app.getButton(`Notification: ${title}`);
}

async function signInWithNotifications(app, user) {
  await app.signIn(user.email);
  await app.openTab('Account');
  await app.pressButton('Turn on notifications');
  await app.waitUntilSaved('seenIds');
}

test('a reminder opens the ticket, and Back goes to My tickets', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const event = await server.callFactory('create_event');
  await server.callFactory('create_paid_booking', {
    eventId: event.id,
    userId: user.id,
  });
  await signInWithNotifications(app, user);

  await server.advanceClock({days: 6, minutes: 1});
  await server.runJobs();
  await getBanner(app, 'Your event is coming up').click();

  await expect(page.getByRole('img', {name: 'Ticket QR code'})).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getTab('My tickets')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the first ticket asks for the permission and registers the installation', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const event = await server.callFactory('create_event');
  const booking = await server.callFactory('create_paid_booking', {
    eventId: event.id,
    userId: user.id,
  });
  await app.signIn(user.email);
  const registration = page.waitForResponse('**/me/push-token');

  await app.openScreen('Ticket', {bookingId: booking.id});

  expect((await registration).status()).toBe(204);
});

test('a cancellation reaches the bell, the inbox and the mailbox', async ({
  app,
  page,
  server,
}) => {
  const title = '<b>Tom & Jerry</b>';
  const user = await server.callFactory('create_attendee');
  const staff = await server.callFactory('create_staff');
  const event = await server.callFactory('create_event', {title});
  await server.callFactory('create_paid_booking', {
    eventId: event.id,
    userId: user.id,
  });
  await app.signIn(user.email);

  await server.sendRequestAs(
    staff.email,
    `POST /staff/events/${event.id}/cancel`,
  );

  await app.pressButton('Notifications, 1 unread');
  await expect(
    page.getByText(`Sorry, ${title} isn't going ahead. £22`),
  ).toBeVisible();
  await expect
    .poll(() => server.getMail(user.email))
    .toMatchObject([{subject: `${title} has been cancelled`}]);
});

test('a message opens its chat, and reading it clears the bell', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const sender = await server.callFactory('create_attendee', {
    firstName: 'Tom',
    gender: 'man',
  });
  const match = await server.callFactory('create_match', {
    userId: user.id,
    otherUserId: sender.id,
  });
  await signInWithNotifications(app, user);
  await otherApp.signIn(sender.email);
  await otherApp.openScreen('Chat', {matchId: match.id});

  await otherApp.page.getByLabel('Message Maya').fill('Coffee on Saturday?');
  await otherApp.pressButton('Send');
  await getBanner(app, 'New message from Tom').click();

  await expect(
    page.getByLabel('They wrote: Coffee on Saturday?'),
  ).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Notifications')).toBeVisible();
});

test('a toggle turned off in Account stops that kind', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const otherUser = await server.callFactory('create_attendee');
  await app.signIn(user.email);
  await app.openTab('Account');
  await page.getByRole('switch', {name: 'New events'}).click();
  await app.waitUntilSaved('"releases":false');

  await server.callFactory('create_event', {
    publishedAt: new Date().toISOString(),
  });
  await server.runJobs();

  await expect
    .poll(() => server.sendRequestAs(otherUser.email, 'GET /notifications'))
    .toMatchObject({items: [{kind: 'new_event'}]});
  const inbox = await server.sendRequestAs(user.email, 'GET /notifications');
  expect(inbox.items).toEqual([]);
});

test('the banner on Matches goes once Settings allows notifications', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  await denyPermissions(page, ['notifications']);
  await app.signIn(user.email);
  await app.openTab('Matches');

  await app.pressButton('Open Settings');
  await page.getByRole('checkbox', {name: 'Notifications'}).check();
  await app.pressButton('Back to Wellmet');

  await expect(page.getByText('Notifications are off')).toBeHidden();
});
