import {readFile} from 'node:fs/promises';
import {createChat, createFutureTickets} from './support/moderation';
import {expect, test} from './support/test';

async function openDeletion(app, user) {
  await app.signIn(user.email);
  await app.openTab('Account');
  await app.pressButton('Delete account');
}

async function confirmDeletion(app) {
  await app.pressButton('Delete my account');
  await app.pressButton('Delete for good');
  await app.getButton('Send me a code').waitFor();
}

test("deletion first lists what happens to the user's tickets and chats", async ({
  app,
  page,
  server,
}) => {
  const {user} = await createChat(server);
  await createFutureTickets(server, user);

  await openDeletion(app, user);

  await expect(page.getByText('You get £22 back')).toBeVisible();
  await expect(page.getByText('You lose £5')).toBeVisible();
  await expect(page.getByText('Tom', {exact: true})).toBeVisible();
});

test('a deleted address signs up again as a new user', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  await openDeletion(app, user);

  await confirmDeletion(app);
  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await app.signInWithCode(user.email);

  await expect(page.getByLabel('First name')).toHaveValue('');
});

test("deletion removes the chat from a match's open app", async ({
  app,
  otherApp,
  server,
}) => {
  const {user, otherUser} = await createChat(server);
  await otherApp.signIn(otherUser.email);
  await otherApp.openTab('Matches');
  await otherApp.page.getByRole('button', {name: /^Maya/}).waitFor();
  await openDeletion(app, user);

  await confirmDeletion(app);

  await expect(
    otherApp.page.getByText('Matches appear after your next event.'),
  ).toBeVisible();
});

test('the data export downloads as a file', async ({app, page, server}) => {
  const {user} = await createChat(server);
  await app.signIn(user.email);
  await app.openTab('Account');
  await app.pressButton('Download my data');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    app.pressButton('Download'),
  ]);

  const data = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(data.account.email).toBe(user.email);
});

test('the privacy notice opens before signing in', async ({page}) => {
  await page.goto('/');

  await page.getByRole('link', {name: 'Privacy notice'}).click();

  await expect(
    page.getByRole('heading', {name: 'What we store'}),
  ).toBeVisible();
});
