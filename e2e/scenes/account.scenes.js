import {signInAsStaff} from '../support/hosting';
import {
  createChat,
  createFutureTickets,
  LONGEST_PROFILE,
} from '../support/moderation';
import {defineQueryStateScenes} from '../support/queryStateScenes';
import {scene} from '../support/scenes';

async function openAccount(app, profile) {
  const user = await app.server.callFactory('create_attendee', {
    email: 'maya@example.com',
    ...profile,
  });
  await app.signIn(user.email);
  await app.openTab('Account');
}

async function openDeletion(app) {
  const {user} = await createChat(app.server);
  await createFutureTickets(app.server, user);
  await app.signIn(user.email);
  await app.openScreen('DeleteAccount');
}

scene('account', async ({app, page, capture}) => {
  await openAccount(app, {earlyAccess: true});
  await app.pressButton('Turn on notifications');
  await capture(page.getByText('You have early access'));
});

scene('account lower half', async ({app, page, capture}) => {
  await openAccount(app);
  await capture(page.getByText('Wellmet is run by'));
});

scene('account longest text offline', async ({app, page, capture}) => {
  await openAccount(app, LONGEST_PROFILE);
  await page.getByRole('switch').first().waitFor();
  await app.goOffline();
  await capture(page.getByText('No early access yet'));
});

scene('account without a profile', async ({app, server, capture}) => {
  await server.callFactory('create_staff', {email: 'hannah@example.com'});
  await app.signIn('hannah@example.com');
  await app.openTab('Account');
  await capture(app.getButton('Set up your profile'));
});

scene('account sign out', async ({app, page, capture}) => {
  await openAccount(app);
  await app.pressButton('Sign out');
  await capture(page.getByRole('dialog'));
});

scene('account download', async ({app, page, capture}) => {
  await openAccount(app);
  await app.pressButton('Download my data');
  await capture(page.getByRole('dialog'));
});

scene('safety advice', async ({app, page, capture}) => {
  await openAccount(app);
  await app.pressButton('Staying safe');
  await capture(page.getByText('In danger? Call 999'));
});

scene('legal terms', async ({page, capture}) => {
  await page.goto('/');
  await page.getByRole('link', {name: 'Terms'}).click();
  await capture(page.getByRole('heading', {name: 'Terms of use'}));
});

scene('legal public page', async ({page, server, capture}) => {
  await page.goto(`${server.apiUrl}/legal/delete-account`);
  await capture(page.getByRole('heading', {name: 'Deleting your account'}));
});

scene('deletion', async ({app, capture}) => {
  await openDeletion(app);
  await capture(app.getButton('Delete my account'));
});

scene('deletion confirmation failure', async ({app, page, capture}) => {
  await app.failRequests('DELETE /me');
  await openDeletion(app);
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
  await capture(page.getByRole('dialog').getByRole('alert'));
});

scene('deletion last staff', async ({app, capture}) => {
  await signInAsStaff(app);
  await app.openScreen('DeleteAccount');
  await capture(app.getButton('Delete my account'));
});

defineQueryStateScenes('legal', {
  route: 'GET /legal-documents/:documentId',
  signIn: openAccount,
  open: app => app.pressButton('Terms and privacy'),
});

defineQueryStateScenes('deletion', {
  route: 'GET /me/deletion-preview',
  signIn: openAccount,
  open: app => app.pressButton('Delete account'),
});
