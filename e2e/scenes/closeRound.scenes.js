import {createRound, LONGEST_TITLE, saveSlice} from '../support/matching';
import {scene} from '../support/scenes';

const ROUND_ROUTE = 'GET /staff/events/:eventId/matching-round';

async function signInAsStaff({app, server}, eventFields) {
  const {event, users} = await createRound(
    server,
    ['Maya', 'Tom', 'Leo'],
    eventFields,
  );
  const staffUser = await server.callFactory('create_staff');
  await app.signIn(staffUser.email);
  return {eventId: event.id, users};
}

async function openRound({app, server}) {
  const {eventId, users} = await signInAsStaff({app, server});
  const [firstId, secondId] = users.map(user => user.id);
  await server.callFactory('create_pick', {
    eventId,
    fromUserId: firstId,
    toUserId: secondId,
  });
  await server.callFactory('create_pick', {
    eventId,
    fromUserId: secondId,
    toUserId: firstId,
  });
  await app.openScreen('CloseRound', {eventId});
}

scene('open', async ({app, server, capture}) => {
  await openRound({app, server});
  await capture(app.getButton('Close round now'));
});

scene('confirmation with unsent scans', async ({app, server, capture}) => {
  const {eventId} = await signInAsStaff({app, server});
  const scan = {
    eventId,
    code: 'K7M2QX9D',
    idempotencyKey: 'scan-1',
    scannedAt: new Date().toISOString(),
  };
  await app.stallRequests('POST /staff/events/:eventId/check-ins');
  await saveSlice(app, 'scanQueue', {scans: [scan], conflicts: []});
  await app.openScreen('CloseRound', {eventId});
  await app.pressButton('Close round now');
  await capture(app.getButton('Close and match'));
});

scene('closed', async ({app, page, server, capture}) => {
  await openRound({app, server});
  await app.pressButton('Close round now');
  await app.pressButton('Close and match');
  await capture(page.getByLabel('Match: 1', {exact: true}));
});

scene('not open with the longest title', async ({app, server, capture}) => {
  const {eventId} = await signInAsStaff(
    {app, server},
    {title: LONGEST_TITLE, startsAt: new Date().toISOString()},
  );
  await app.openScreen('CloseRound', {eventId});
  await capture(app.getButton('Available after the event'));
});

scene('offline', async ({app, server, capture}) => {
  await openRound({app, server});
  await app.getButton('Close round now').waitFor();
  await app.goOffline();
  await capture(app.getButton('Close round now'));
});

scene('first load', async ({app, page, server, capture}) => {
  await app.stallRequests(ROUND_ROUTE);
  await openRound({app, server});
  await capture(page.getByRole('heading', {name: 'Close round'}));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests(ROUND_ROUTE);
  await openRound({app, server});
  await capture(app.getButton('Try again'));
});
