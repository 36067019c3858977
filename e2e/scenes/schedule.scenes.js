import {createSpeedDatingRoom} from '../support/rotations';
import {scene} from '../support/scenes';

const SCHEDULE_ROUTE = 'GET /events/:eventId/schedule';

async function openSchedule(app, room) {
  await app.signIn(room.attendees.at(-1).email);
  await app.openScreen('Schedule', {eventId: room.event.id});
}

async function openRunningSchedule(app, roundNumber = 3) {
  const room = await createSpeedDatingRoom(app.server);
  await room.planRounds();
  await room.startRound(roundNumber);
  await openSchedule(app, room);
}

async function writeNote(page, text) {
  await page.getByRole('button', {name: 'Round 2'}).click();
  await page.getByLabel('Private note').fill(text);
  await page.getByRole('switch', {name: 'Provisional yes'}).click();
}

scene('first load', async ({app, page, server, capture}) => {
  await app.stallRequests(SCHEDULE_ROUTE);
  await openSchedule(app, await createSpeedDatingRoom(server));
  await capture(page.getByRole('progressbar'));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests(SCHEDULE_ROUTE);
  await openSchedule(app, await createSpeedDatingRoom(server));
  await capture(app.getButton('Try again'));
});

scene('unplanned', async ({app, page, server, capture}) => {
  await openSchedule(app, await createSpeedDatingRoom(server));
  await capture(page.getByText('Your dates are on their way'));
});

scene('notes only', async ({app, page, server, capture}) => {
  await openSchedule(
    app,
    await createSpeedDatingRoom(server, {
      pairingFormat: null,
      type: 'party',
      title: 'The Anti-Valentine Disco',
    }),
  );
  await capture(page.getByLabel('Your notes'));
});

scene('running', async ({app, page, capture}) => {
  await openRunningSchedule(app);
  await writeNote(page, 'Vet, swims in the sea all year');
  await app.pressButton('Done');
  await capture(page.getByText('Your dates', {exact: true}));
});

scene('note sheet', async ({app, page, capture}) => {
  await openRunningSchedule(app);
  await writeNote(page, 'Vet, swims in the sea all year');
  await capture(app.getButton('Done'));
});

scene('bye, offline', async ({app, page, capture}) => {
  await openRunningSchedule(app, 1);
  await page.getByText('Take a break').waitFor();
  await app.goOffline();
  await capture(page.getByText('Offline – you can still take notes'));
});

scene('longest text', async ({app, page, server, capture}) => {
  const room = await createSpeedDatingRoom(server, {
    womenCount: 1,
    menCount: 2,
    title:
      'Twelve Unhurried Dates by Candlelight in the Glasshouse above the Canal Wharf',
  });
  await room.checkInLatecomer({firstName: 'Wilhelmina-Alexandrina Margery'});
  await room.planRounds();
  await openSchedule(app, room);
  await writeNote(page, 'Talked about sourdough. '.repeat(8));
  await app.pressButton('Done');
  await capture(page.getByText('Your dates', {exact: true}));
});
