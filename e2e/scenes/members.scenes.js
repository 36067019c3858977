import {signInAsStaff} from '../support/hosting';
import {
  createChatReport,
  createFutureTickets,
  LONGEST_PROFILE,
  openHostSection,
} from '../support/moderation';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

async function openMembers(app) {
  await signInAsStaff(app);
  await openHostSection(app, 'Members');
}

async function openMember(app, member) {
  await signInAsStaff(app);
  await app.openScreen('MemberDetail', {userId: member.id});
}

async function openReportedMember(app) {
  const {reported} = await createChatReport(app.server);
  await createFutureTickets(app.server, reported);
  await openMember(app, reported);
}

scene('list', async ({app, page, server, capture}) => {
  await createChatReport(server, {profile: {earlyAccess: true}});
  await server.callFactory('create_attendee', LONGEST_PROFILE);
  await server.callFactory('create_user', {email: 'sam@example.com'});
  await openMembers(app);
  await capture(page.getByText('maya@example.com'));
});

scene('list no results', async ({app, page, capture}) => {
  await openMembers(app);
  await page.getByRole('searchbox', {name: 'Search members'}).fill('Xavier');
  await capture(page.getByText('No members found'));
});

scene('detail', async ({app, page, capture}) => {
  await openReportedMember(app);
  await capture(page.getByText('tom@example.com'));
});

scene('detail audit log', async ({app, page, capture}) => {
  await openReportedMember(app);
  await page.getByRole('switch', {name: 'Early access'}).click();
  await capture(page.getByText('Early access given'));
});

scene('detail make staff', async ({app, page, capture}) => {
  await openReportedMember(app);
  await page.getByRole('switch', {name: 'Staff'}).click();
  await capture(page.getByRole('dialog'));
});

scene('detail suspended longest text', async ({app, page, server, capture}) => {
  const member = await server.callFactory('create_attendee', {
    ...LONGEST_PROFILE,
    suspendedAt: new Date().toISOString(),
  });
  await openMember(app, member);
  await capture(page.getByText('Suspended'));
});

scene('detail no profile offline', async ({app, page, server, capture}) => {
  await openMember(app, await server.callFactory('create_user'));
  await page.getByText("Staff haven't changed").waitFor();
  await app.goOffline();
  await capture(page.getByText('No profile yet'));
});

defineQueryStateScenes('list', {
  route: 'GET /staff/users',
  signIn: signInAsStaff,
  open: app => openHostSection(app, 'Members'),
});

defineQueryStateScenes('detail', {
  route: 'GET /staff/users/:userId',
  signIn: signInAsStaff,
  open: app => app.openScreen('MemberDetail', {userId: 'user-1'}),
});
