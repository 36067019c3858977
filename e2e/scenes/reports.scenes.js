import {signInAsStaff} from '../support/hosting';
import {
  chooseResolution,
  createChat,
  createChatReport,
  LONGEST_PROFILE,
  openHostSection,
} from '../support/moderation';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

async function openChatAction(app, name) {
  const {user, match} = await createChat(app.server);
  await app.signIn(user.email);
  await app.openScreen('Chat', {matchId: match.id});
  await app.pressButton('Report or block');
  await app.page.getByRole('dialog').getByRole('button', {name}).click();
}

async function openQueue(app) {
  await signInAsStaff(app);
  await openHostSection(app, 'Reports');
}

async function openReport(app, options) {
  const {report, reported} = await createChatReport(app.server, options);
  await signInAsStaff(app);
  await app.openScreen('ReportDetail', {reportId: report.id});
  return {report, reported};
}

async function openResolution(app, name) {
  await openReport(app);
  await chooseResolution(app, name);
}

scene('chat report sheet', async ({app, page, capture}) => {
  await openChatAction(app, 'Report');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await capture(page.getByRole('radio', {name: 'Harassment'}));
});

scene('chat report sheet offline', async ({app, page, capture}) => {
  await openChatAction(app, 'Report');
  await page.getByRole('radio', {name: 'Harassment'}).click();
  await page.getByLabel('What happened?').fill('He asked where I work.');
  await app.goOffline();
  await app.pressButton('Report and block');
  await page.getByRole('dialog').getByRole('alert').waitFor();
  await capture(app.getButton('Report and block'));
});

scene('chat block dialog', async ({app, page, capture}) => {
  await openChatAction(app, 'Block');
  await capture(page.getByRole('dialog', {name: 'Block Tom?'}));
});

scene('queue', async ({app, page, server, capture}) => {
  await createChatReport(server);
  const reported = await server.callFactory('create_attendee', LONGEST_PROFILE);
  await server.callFactory('create_report', {
    reportedId: reported.id,
    reason: 'offensive',
  });
  await openQueue(app);
  await capture(page.getByText('Harassment'));
});

scene('queue resolved', async ({app, page, capture}) => {
  await openResolution(app, 'Suspend account');
  await app.pressButton('Suspend');
  await app.pressButton('Back');
  await openHostSection(app, 'Reports');
  await app.pressButton('Show resolved');
  await capture(page.getByText('Harassment'));
});

scene('queue empty', async ({app, page, capture}) => {
  await openQueue(app);
  await capture(page.getByText('No open reports'));
});

scene('detail', async ({app, capture}) => {
  await openReport(app);
  await capture(app.getButton('Resolve report'));
});

scene('detail evidence', async ({app, page, capture}) => {
  await openReport(app);
  await capture(page.getByText(/I could wait outside/));
});

scene('detail longest text', async ({app, page, capture}) => {
  const note = 'He followed me to the bus stop. '.repeat(32).slice(0, 1000);
  await openReport(app, {profile: LONGEST_PROFILE, note});
  await capture(page.getByRole('button', {name: LONGEST_PROFILE.firstName}));
});

scene('detail deleted account', async ({app, server, capture}) => {
  const {report, reported} = await createChatReport(server);
  await server.sendRequestAs(reported.email, 'DELETE /me');
  await signInAsStaff(app);
  await app.openScreen('ReportDetail', {reportId: report.id});
  await capture(app.getButton('Resolve report'));
});

scene('detail evidence failure', async ({app, capture}) => {
  await app.failRequests('GET /staff/reports/:reportId/messages');
  await openReport(app);
  await capture(app.getButton('Try again'));
});

scene('resolve menu', async ({app, page, capture}) => {
  await openReport(app);
  await app.pressButton('Resolve report');
  await capture(page.getByRole('dialog'));
});

scene('resolve remove photo', async ({app, capture}) => {
  await openResolution(app, 'Remove a photo');
  await capture(app.getButton('Remove'));
});

scene('resolve choose photo', async ({app, page, server, capture}) => {
  const {report, reported} = await createChatReport(server);
  const photoIds = [...reported.photoIds];
  while (photoIds.length < 4) {
    const photo = await server.callFactory('create_photo', {
      ownerId: reported.id,
    });
    photoIds.push(photo.id);
  }
  await server.sendRequestAs(reported.email, 'PUT /me/profile', {
    ...reported,
    photoIds,
    hasMatchingConsent: true,
  });
  await signInAsStaff(app);
  await app.openScreen('ReportDetail', {reportId: report.id});
  await chooseResolution(app, 'Remove a photo');
  await page.getByRole('radio', {name: 'Photo 2'}).click();
  await capture(app.getButton('Remove'));
});

scene('resolve suspend', async ({app, capture}) => {
  await openResolution(app, 'Suspend account');
  await capture(app.getButton('Suspend'));
});

scene('resolved', async ({app, page, capture}) => {
  await openResolution(app, 'Suspend account');
  await app.pressButton('Suspend');
  await capture(page.getByText(/^By Priya/));
});

defineQueryStateScenes('queue', {
  route: 'GET /staff/reports',
  signIn: signInAsStaff,
  open: app => openHostSection(app, 'Reports'),
});

defineQueryStateScenes('detail', {
  route: 'GET /staff/reports/:reportId',
  signIn: signInAsStaff,
  open: app => app.openScreen('ReportDetail', {reportId: 'report-1'}),
});
