import {LONGEST_EVENT_TEXT, createBookingData} from '../support/booking';
import {scene} from '../support/scenes';

async function openEvents(app, eventColumns) {
  const {user} = await createBookingData(app.server, {eventColumns});
  await app.signIn(user.email);
}

scene('list', async ({app, page, server, capture}) => {
  await server.loadSeed();
  await app.signIn('ticket@wellmet.test');
  await capture(page.getByRole('button', {name: /seats? left/}));
});

scene('filter sheet', async ({app, page, capture}) => {
  await openEvents(app);
  await app.pressButton('Age group');
  await capture(page.getByRole('radio', {name: 'Any age'}));
});

scene('no results', async ({app, page, capture}) => {
  await openEvents(app);
  await page.getByRole('searchbox').fill('Whitby');
  await app.pressButton('Event type');
  await page.getByRole('radio', {name: 'Speed dating'}).click();
  await capture(app.getButton('Clear'));
});

scene('longest text', async ({app, page, capture}) => {
  await openEvents(app, {...LONGEST_EVENT_TEXT, type: 'party'});
  await capture(page.getByText('5,000 seats left'));
});

scene('offline', async ({app, page, capture}) => {
  await openEvents(app, {
    title: 'Canal Loop 5k',
    type: 'run_club',
    capacity: 3,
  });
  await page.getByText('Canal Loop 5k').waitFor();
  await app.goOffline();
  await capture(page.getByText('Offline – showing saved events'));
});

scene('offline unsaved filter', async ({app, page, capture}) => {
  await openEvents(app);
  await app.goOffline();
  await page.getByRole('searchbox').fill('York');
  await capture(page.getByText('Nothing is saved for these filters'));
});

scene('empty', async ({app, page, capture}) => {
  await openEvents(app, {status: 'draft'});
  await capture(page.getByText('Nothing announced yet'));
});

scene('first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /events');
  await openEvents(app);
  await capture(page.getByRole('progressbar', {name: 'Loading'}));
});

scene('failure', async ({app, capture}) => {
  await app.failRequests('GET /events');
  await openEvents(app);
  await capture(app.getButton('Try again'));
});
