import {scene} from '../support/scenes';
import {denyPermissions} from '../support/standIns';

// Each entry is a kind, an event title and an age in hours.
const TYPICAL_ENTRIES = [
  ['new_message', 'Sunday Social 5k', 0.1],
  ['waitlist_offer', 'The Anti-Valentine Disco', 0.4],
  ['round_result', 'Sunday Social 5k', 24],
  ['feedback_request', 'Sunday Social 5k', 50],
  ['picks_open', 'Sunday Social 5k', 52],
  ['reminder_2h', 'Sunday Social 5k', 56],
  ['new_event', 'Board Games and Bao', 100],
  ['event_changed', 'Twelve Dates, One Night', 200],
  ['ticket_confirmed', 'Twelve Dates, One Night', 240],
  ['event_cancelled', 'Rooftop Mixer', 300],
];

async function openInbox(app, entries = []) {
  const user = await app.server.callFactory('create_attendee');
  for (const [kind, title, ageHours] of entries) {
    const event = await app.server.callFactory('create_event', {title});
    await app.server.callFactory('create_sample_notification', {
      userId: user.id,
      eventId: event.id,
      kind,
      ageHours,
      isRead: ageHours > 1,
    });
  }
  await app.signIn(user.email);
  await app.openScreen('Inbox');
}

async function openTab(app, tabName) {
  const user = await app.server.callFactory('create_attendee');
  await app.signIn(user.email);
  await app.openTab(tabName);
}

scene('inbox', async ({app, page, capture}) => {
  await openInbox(app, TYPICAL_ENTRIES);
  await capture(page.getByText('New message from'));
});

scene('inbox earlier', async ({app, page, capture}) => {
  await openInbox(app, TYPICAL_ENTRIES);
  await capture(page.getByRole('button', {name: 'Event cancelled'}));
});

scene('inbox longest text', async ({app, page, capture}) => {
  const title =
    'The Extraordinarily Long Midsummer Masquerade for Northumberland Bibliophiles';
  await openInbox(app, [
    ['charge_refunded', title, 0],
    ['event_changed', title, 2],
  ]);
  await capture(page.getByText("We're refunding your payment"));
});

scene('inbox empty', async ({app, capture}) => {
  await openInbox(app);
  await capture(app.getButton('Find an event'));
});

scene('inbox first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /notifications');
  await openInbox(app);
  await capture(page.getByRole('heading', {name: 'Notifications'}));
});

scene('inbox failure', async ({app, capture}) => {
  await app.failRequests('GET /notifications');
  await openInbox(app);
  await capture(app.getButton('Try again'));
});

scene('inbox offline', async ({app, page, capture}) => {
  await openInbox(app, TYPICAL_ENTRIES.slice(0, 3));
  await page.getByText('New message from').waitFor();
  await app.goOffline();
  await capture(page.getByText("You're offline"));
});

scene('matches denied', async ({app, page, capture}) => {
  await denyPermissions(page, ['notifications']);
  await openTab(app, 'Matches');
  await capture(app.getButton('Open Settings'));
});

scene('toggles not yet allowed', async ({app, page, capture}) => {
  await openTab(app, 'Account');
  await capture(page.getByRole('switch'));
});

scene('toggles first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /me/notification-prefs');
  await openTab(app, 'Account');
  await app.pressButton('Turn on notifications');
  await capture(page.getByRole('progressbar'));
});

scene('toggles failure', async ({app, capture}) => {
  await app.failRequests('GET /me/notification-prefs');
  await openTab(app, 'Account');
  await app.pressButton('Turn on notifications');
  await capture(app.getButton('Try again'));
});

scene('banner', async ({app, capture}) => {
  await openTab(app, 'Account');
  await app.pressButton('Turn on notifications');
  await app.openTab('Events');
  await app.server.callFactory('create_event', {
    publishedAt: new Date().toISOString(),
  });
  await app.server.runJobs();
  await capture(app.getButton('Notification: New event in Leeds'));
});
