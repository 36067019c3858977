import {createSpeedDatingRoom} from '../support/rotations';
import {scene} from '../support/scenes';

const ROTATION_ROUTE = 'GET /staff/events/:eventId/rotation';

async function openRotation(app, room) {
  await app.signIn(room.staff.email);
  await app.openScreen('Rotation', {eventId: room.event.id});
}

async function createRunningRoom(server, roundNumber = 2, remainingMs) {
  const room = await createSpeedDatingRoom(server);
  await room.planRounds();
  await room.startRound(roundNumber, remainingMs);
  return room;
}

scene('first load', async ({app, page, server, capture}) => {
  await app.stallRequests(ROTATION_ROUTE);
  await openRotation(app, await createSpeedDatingRoom(server));
  await capture(page.getByRole('progressbar'));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests(ROTATION_ROUTE);
  await openRotation(app, await createSpeedDatingRoom(server));
  await capture(app.getButton('Try again'));
});

scene('empty', async ({app, server, capture}) => {
  await openRotation(
    app,
    await createSpeedDatingRoom(server, {womenCount: 0, menCount: 0}),
  );
  await capture(app.getButton('Check people in'));
});

scene('unplanned', async ({app, page, server, capture}) => {
  await openRotation(app, await createSpeedDatingRoom(server));
  await capture(page.getByText('Ready when you are'));
});

scene('settings', async ({app, server, capture}) => {
  await openRotation(app, await createSpeedDatingRoom(server));
  await app.pressButton('Plan the rotation');
  await capture(app.getButton('Plan rounds'));
});

scene('planned', async ({app, server, capture}) => {
  const room = await createSpeedDatingRoom(server);
  await room.planRounds();
  await openRotation(app, room);
  await capture(app.getButton('Start round 1'));
});

scene('running', async ({app, page, server, capture}) => {
  await openRotation(app, await createRunningRoom(server));
  await capture(page.getByRole('timer'));
});

scene('time up, offline', async ({app, page, server, capture}) => {
  await openRotation(app, await createRunningRoom(server, 2, -60_000));
  await page.getByRole('timer').waitFor();
  await app.goOffline();
  await capture(page.getByText('Offline – showing the saved plan'));
});

scene('latecomer', async ({app, page, server, capture}) => {
  const room = await createRunningRoom(server);
  await room.checkInLatecomer();
  await openRotation(app, room);
  await capture(page.getByText('The guest list has changed'));
});

scene('finished, longest text', async ({app, page, server, capture}) => {
  const room = await createSpeedDatingRoom(server, {
    womenCount: 1,
    menCount: 2,
  });
  await room.checkInLatecomer({firstName: 'Wilhelmina-Alexandrina Margery'});
  await room.planRounds();
  await room.startRound(2, -60_000);
  await openRotation(app, room);
  await capture(page.getByText('That was the last round'));
});
