import {
  createMatch,
  createRound,
  getMatchRow,
  LONGEST_NAME,
  LONGEST_TITLE,
} from '../support/matching';
import {scene} from '../support/scenes';
import {denyPermissions} from '../support/standIns';

const REVEAL_DURATION_MS = 1000;

async function openMatches({app, server}, options) {
  const {user} = await createMatch(server, options);
  await app.signIn(user.email);
  await app.openTab('Matches');
}

async function openProfile({app, server}) {
  const {match, user} = await createMatch(server);
  await app.signIn(user.email);
  await app.openScreen('MatchProfile', {matchId: match.id});
}

scene('picks open', async ({app, server, capture}) => {
  const {users} = await createRound(server, ['Maya']);
  await app.signIn(users[0].email);
  await app.openTab('Matches');
  await capture(app.getButton('Make your picks'));
});

scene('list', async ({app, page, server, capture}) => {
  await server.loadSeed();
  await app.signIn('matched@wellmet.test');
  await app.openTab('Matches');
  await page.waitForTimeout(REVEAL_DURATION_MS);
  await capture(app.getButton('Say hello to Leo'));
});

scene('longest text', async ({app, server, capture}) => {
  await openMatches(
    {app, server},
    {otherName: LONGEST_NAME, eventFields: {title: LONGEST_TITLE}},
  );
  await capture(getMatchRow(app, LONGEST_NAME));
});

scene('empty', async ({app, page, server, capture}) => {
  const user = await server.callFactory('create_attendee');
  await app.signIn(user.email);
  await app.openTab('Matches');
  await capture(page.getByText('Matches appear after your next event.'));
});

scene('notifications denied', async ({app, page, server, capture}) => {
  await openMatches({app, server}, {ageInDays: 8});
  await denyPermissions(page, ['notifications']);
  await page.reload();
  await app.openTab('Matches');
  await capture(page.getByText('Notifications are off'));
});

scene('offline', async ({app, server, capture}) => {
  await openMatches({app, server});
  await getMatchRow(app, 'Tom').waitFor();
  await app.goOffline();
  await capture(app.getButton('Say hello to Tom'));
});

scene('first load', async ({app, page, server, capture}) => {
  await app.stallRequests('GET /matches');
  await openMatches({app, server});
  await capture(page.getByRole('heading', {name: 'Matches'}));
});

scene('failure', async ({app, server, capture}) => {
  await app.failRequests('GET /matches');
  await openMatches({app, server});
  await capture(app.getButton('Try again'));
});

scene('profile', async ({app, server, capture}) => {
  await openProfile({app, server});
  await capture(app.getButton('Message Tom'));
});

scene('profile first load', async ({app, page, server, capture}) => {
  await app.stallRequests('GET /matches/:matchId');
  await openProfile({app, server});
  await capture(page.getByRole('heading', {name: 'Profile'}));
});

scene('match removed', async ({app, server, capture}) => {
  await app.failRequests('GET /matches/:matchId', {
    status: 404,
    code: 'not_found',
  });
  await openProfile({app, server});
  await capture(app.getButton('Back to Matches'));
});
