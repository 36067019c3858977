import {
  createBookingData,
  openEventCard,
  openPaymentSheet,
} from './support/booking';
import {createRound, togglePick} from './support/matching';
import {finishPayment} from './support/standIns';
import {expect, test} from './support/test';

const SAVED_EVENTS_BANNER = 'Offline – showing saved events';

const OUTAGES = {
  'no network': {
    startOutage: app => app.goOffline(),
    endOutage: app => app.goOnline(),
  },
  'an unreachable server': {
    startOutage: app => app.blockServer(),
    endOutage: app => app.restoreRequests(),
  },
};

async function signInWithSavedEvent(app) {
  const {event, user} = await createBookingData(app.server);
  await app.signIn(user.email);
  await app.waitUntilSaved(event.title);
  return event;
}

function getOfflineMessage(page) {
  return page.getByText("You're offline").filter({visible: true}).first();
}

for (const [outageName, {startOutage, endOutage}] of Object.entries(OUTAGES)) {
  test.describe(`with ${outageName}`, () => {
    test('a cold start shows the saved events under the banner', async ({
      app,
      page,
    }) => {
      const event = await signInWithSavedEvent(app);
      await startOutage(app);

      await page.reload();

      await expect(page.getByText(SAVED_EVENTS_BANNER)).toBeVisible();
      await expect(page.getByRole('button', {name: event.title})).toBeVisible();
    });

    test('the event list refreshes by itself afterwards', async ({
      app,
      page,
      server,
    }) => {
      await signInWithSavedEvent(app);
      await startOutage(app);
      await page.reload();
      await page.getByText(SAVED_EVENTS_BANNER).waitFor();
      await server.callFactory('create_event', {title: 'Canal Loop 5k'});

      await endOutage(app);

      await expect(page.getByText('Canal Loop 5k')).toBeVisible();
      await expect(page.getByText(SAVED_EVENTS_BANNER)).toBeHidden();
    });

    test('sign-in keeps the address and recovers', async ({app, page}) => {
      await page.goto('/');
      await page.getByLabel('Your e-mail').fill('maya@example.com');
      await startOutage(app);
      await app.pressButton('Send me a code');
      await expect(getOfflineMessage(page)).toBeVisible();

      await endOutage(app);
      await expect(getOfflineMessage(page)).toBeHidden();
      await app.pressButton('Send me a code');

      await expect(page.getByText('Check your inbox')).toBeVisible();
    });

    test('booking is refused and recovers', async ({app, page}) => {
      await openEventCard(app, await signInWithSavedEvent(app));
      await startOutage(app);
      await app.pressButton('Buy ticket');
      await expect(getOfflineMessage(page)).toBeVisible();

      await endOutage(app);
      await expect(getOfflineMessage(page)).toBeHidden();
      await app.pressButton('Buy ticket');

      await expect(app.getButton('Pay £22.00')).toBeVisible();
    });

    test('picks are kept and can be submitted afterwards', async ({
      app,
      page,
      server,
    }) => {
      const {event, users} = await createRound(server, ['Maya', 'Tom']);
      await app.signIn(users[0].email);
      await app.openScreen('Picks', {eventId: event.id});
      await togglePick(app, 'Tom');
      await startOutage(app);
      await app.pressButton('Submit 1 pick');
      await expect(getOfflineMessage(page)).toBeVisible();

      await endOutage(app);
      await expect(getOfflineMessage(page)).toBeHidden();
      await app.pressButton('Submit 1 pick');

      await expect
        .poll(() =>
          server.sendRequestAs(users[0].email, `GET /events/${event.id}/picks`),
        )
        .toMatchObject({userIds: [users[1].id]});
    });
  });
}

test('a ticket bought just before going offline survives two cold starts', async ({
  app,
  page,
}) => {
  const qrCode = page.getByRole('img', {name: 'Ticket QR code'});
  const {event} = await openPaymentSheet(app);
  await finishPayment(page, 'success');
  await app.waitUntilSaved('"status":"paid"');
  await app.goOffline();

  await page.reload();
  await app.waitUntilSaved('"status":"error"');
  await page.reload();
  await app.openTab('My tickets');
  await openEventCard(app, event);

  await expect(qrCode).toBeVisible();
});

test('a filter with no saved result does not claim that no events match', async ({
  app,
  page,
}) => {
  await signInWithSavedEvent(app);
  await app.goOffline();

  await page.getByRole('searchbox').fill('Whitby');

  await expect(
    page.getByText('Nothing is saved for these filters'),
  ).toBeVisible();
  await expect(page.getByText('No events match these filters')).toBeHidden();
});

test('returning to the foreground refreshes the event list', async ({
  app,
  page,
  server,
}) => {
  await signInWithSavedEvent(app);
  await app.setVisibility('hidden');
  await server.callFactory('create_event', {title: 'Canal Loop 5k'});

  await app.setVisibility('visible');

  await expect(page.getByText('Canal Loop 5k')).toBeVisible();
});
