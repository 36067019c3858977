import moment from 'moment';
import {fillProfileForm} from './support/profileForm';
import {expect, test} from './support/test';

test('acceptance check 1: a profile with a birth date 17 years ago is refused', async ({
  app,
  page,
}) => {
  const birthDate = moment().subtract(17, 'years').format('YYYY-MM-DD');
  await page.goto('/');
  await app.signInWithCode('maya@example.com');
  await fillProfileForm(app, {birthDate});

  await app.pressButton('Save and see events');

  await expect(page.getByText('18+ only')).toBeInViewport();
  await expect(app.getTab('Events')).toBeHidden();
});

test('a new user completes a profile and reaches Events', async ({
  app,
  page,
}) => {
  await page.goto('/');
  await app.signInWithCode('maya@example.com');
  await fillProfileForm(app);

  await app.pressButton('Save and see events');

  await expect(app.getTab('Events')).toBeVisible();
});

test('the session survives a restart', async ({app, page, server}) => {
  const user = await server.callFactory('create_attendee');
  await page.goto('/');
  await app.signInWithCode(user.email);
  await app.getTab('Events').waitFor();

  await page.reload();

  await expect(app.getTab('Events')).toBeVisible();
});

test('a launch shows a role that was granted while the app was closed', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const staffUser = await server.callFactory('create_staff');
  await app.signIn(user.email);
  await app.waitUntilSaved(user.email);
  await page.goto('about:blank');
  await server.sendRequestAs(staffUser.email, `PATCH /staff/users/${user.id}`, {
    role: 'staff',
  });

  await page.goto('/');

  await expect(app.getTab('Host')).toBeVisible();
});

test('a revoked token returns the open app to Welcome', async ({
  app,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  const token = await app.signIn(user.email);

  await server.sendRequest('POST /auth/sign-out', {token});

  await expect(app.getButton('Send me a code')).toBeVisible();
});

test('a second user on the same phone finds nothing of the first', async ({
  app,
  page,
  server,
}) => {
  const firstUser = await server.callFactory('create_attendee', {
    firstName: 'Philippa',
  });
  const secondUser = await server.callFactory('create_attendee');
  await app.signIn(firstUser.email);
  await app.waitUntilSaved('Philippa');
  await app.signOut();

  await app.signInWithCode(secondUser.email);
  await app.openTab('Account');
  await app.waitUntilSaved(secondUser.id);

  await expect(page.getByText('Philippa')).toHaveCount(0);
  expect(await app.getSavedData()).not.toContain(firstUser.id);
});

test('an edited profile is saved on the server', async ({
  app,
  page,
  server,
}) => {
  const user = await server.callFactory('create_attendee');
  await app.signIn(user.email);
  await app.openScreen('EditProfile');
  await page.getByLabel('Home city').fill(' Whitby ');

  await app.pressButton('Save changes');
  await page.getByText('Profile saved').waitFor();

  const savedUser = await server.sendRequestAs(user.email, 'GET /me');
  expect(savedUser.city).toBe('Whitby');
});
