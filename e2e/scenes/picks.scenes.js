import {
  createRound,
  LONGEST_NAME,
  LONGEST_TITLE,
  saveSlice,
  togglePick,
} from '../support/matching';
import {scene} from '../support/scenes';

const PICKS_ROUTE = 'GET /events/:eventId/picks';

async function signInAtRound(
  {app, server},
  {names = ['Tom', 'Dev', 'Sam', 'Leo', 'Owen'], ...eventFields} = {},
) {
  const {event, users} = await createRound(
    server,
    ['Maya', ...names],
    eventFields,
  );
  await app.signIn(users[0].email);
  return {eventId: event.id};
}

async function openPicks({app, server}, options) {
  await app.openScreen('Picks', await signInAtRound({app, server}, options));
}

scene('grid', async ({app, server, capture}) => {
  await openPicks({app, server});
  await togglePick(app, 'Sam');
  await togglePick(app, 'Dev');
  await capture(app.getButton('Submit 2 picks'));
});

scene(
  'badge numbers, notes and longest text',
  async ({app, server, capture}) => {
    const {eventId} = await signInAtRound(
      {app, server},
      {names: [], title: LONGEST_TITLE},
    );
    const userIds = [];
    for (const firstName of ['Tom', LONGEST_NAME, 'Sam']) {
      const {id: userId} = await server.callFactory('create_attendee', {
        firstName,
        gender: 'man',
      });
      userIds.push(userId);
      await server.callFactory('create_checked_in_booking', {
        eventId,
        userId,
        badgeNumber: userIds.length,
      });
    }
    await saveSlice(app, 'privateNotes', {
      [eventId]: {
        generalNote: 'The one in the blue shirt likes jazz',
        notesByUserId: {
          [userIds[0]]: {
            text: 'Has a greyhound. Made me laugh twice.',
            isProvisionalYes: true,
          },
        },
      },
    });
    await app.openScreen('Picks', {eventId});
    await capture(app.page.getByRole('checkbox', {name: /^Tom/}));
  },
);

scene('submitted', async ({app, server, capture}) => {
  await openPicks({app, server});
  await togglePick(app, 'Dev');
  await app.pressButton('Submit 1 pick');
  await capture(app.getButton('Done'));
});

scene('leaving unsubmitted', async ({app, server, capture}) => {
  await openPicks({app, server});
  await togglePick(app, 'Dev');
  await app.pressButton('Back');
  await capture(app.getButton('Keep picking'));
});

scene('offline', async ({app, page, server, capture}) => {
  await openPicks({app, server});
  await togglePick(app, 'Dev');
  await app.goOffline();
  await app.pressButton('Submit 1 pick');
  await capture(page.getByRole('alert').filter({hasText: 'offline'}));
});

scene('first load', async ({app, page, server, capture}) => {
  await app.stallRequests(PICKS_ROUTE);
  await openPicks({app, server});
  await capture(page.getByText('Your picks'));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests(PICKS_ROUTE);
  await openPicks({app, server});
  await capture(app.getButton('Try again'));
});

scene('empty', async ({app, server, capture}) => {
  await openPicks({app, server}, {names: []});
  await capture(app.getButton('Find an event'));
});

scene('not open', async ({app, page, server, capture}) => {
  await openPicks({app, server}, {startsAt: new Date().toISOString()});
  await capture(page.getByText('Picks open when the event ends'));
});

scene('closed', async ({app, server, capture}) => {
  await openPicks({app, server}, {status: 'completed'});
  await capture(app.getButton('See my matches'));
});

scene('not checked in', async ({app, page, server, capture}) => {
  await app.failRequests(PICKS_ROUTE, {status: 403, code: 'not_checked_in'});
  await openPicks({app, server});
  await capture(page.getByText("You weren't checked in"));
});

scene('opt-out confirmation', async ({app, server, capture}) => {
  await openPicks({app, server});
  await app.pressButton('Leave me out of picks');
  await capture(app.getButton('Leave me out'));
});

scene('opted out', async ({app, server, capture}) => {
  await openPicks({app, server});
  await app.pressButton('Leave me out of picks');
  await app.pressButton('Leave me out');
  await capture(app.getButton('Count me in'));
});
