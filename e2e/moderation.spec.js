import {getEarlyWindow} from './support/booking';
import {signInAsStaff} from './support/hosting';
import {
  chooseResolution,
  createChatReport,
  openHostSection,
} from './support/moderation';
import {expect, test} from './support/test';

async function openReport(app) {
  await signInAsStaff(app);
  await openHostSection(app, 'Reports, 1');
  await app.pressButton('Tom, Harassment');
}

async function openMember(app, search) {
  await signInAsStaff(app);
  await openHostSection(app, 'Members');
  await app.page.getByRole('searchbox', {name: 'Search members'}).fill(search);
  await app.page.getByRole('button', {name: /^Maya,/}).click();
}

test('staff read a reported chat and dismiss the report', async ({
  app,
  page,
  server,
}) => {
  await createChatReport(server);
  await openReport(app);
  await expect(page.getByText(/I could wait outside/)).toBeVisible();

  await chooseResolution(app, 'Dismiss report');
  await app.pressButton('Dismiss report');
  await expect(page.getByText('Dismissed', {exact: true})).toBeVisible();
  await app.pressButton('Back');

  await expect(page.getByText('No open reports')).toBeVisible();
});

test('a suspension signs the reported user out of their open app', async ({
  app,
  otherApp,
  server,
}) => {
  const {reported} = await createChatReport(server);
  await otherApp.signIn(reported.email);
  await openReport(app);

  await chooseResolution(app, 'Suspend account');
  await app.pressButton('Suspend');

  await expect(otherApp.getButton('Send me a code')).toBeVisible();
});

test('a user whose only photo is removed is asked for another', async ({
  app,
  otherApp,
  server,
}) => {
  const {reported} = await createChatReport(server);
  await otherApp.signIn(reported.email);
  await openReport(app);

  await chooseResolution(app, 'Remove a photo');
  await app.pressButton('Remove');

  await expect(otherApp.getButton('Add photo')).toBeVisible();
});

test('granted early access lets a member buy in the early window', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  const member = await server.callFactory('create_attendee');
  const event = await server.callFactory('create_event', getEarlyWindow());
  await openMember(app, 'may');

  await page.getByRole('switch', {name: 'Early access'}).click();
  await expect(page.getByText('Early access given')).toBeVisible();
  await otherApp.signIn(member.email);
  await otherApp.openScreen('EventDetail', {eventId: event.id});

  await expect(otherApp.getButton('Early access – Buy')).toBeEnabled();
});

test('a member who is made staff gets the Host tab', async ({
  app,
  otherApp,
  page,
  server,
}) => {
  const member = await server.callFactory('create_attendee');
  await openMember(app, member.email.toUpperCase());

  await page.getByRole('switch', {name: 'Staff'}).click();
  await app.pressButton('Make staff');
  await expect(page.getByRole('switch', {name: 'Staff'})).toBeChecked();
  await otherApp.signIn(member.email);

  await expect(otherApp.getTab('Host')).toBeVisible();
});
