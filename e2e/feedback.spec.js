import {getField, openHostTab, pressRow} from './support/hosting';
import {expect, test} from './support/test';

test("a guest's feedback reaches staff without their name", async ({
  app,
  page,
  otherApp,
  server,
}) => {
  const event = await server.callFactory('create_ended_event');
  const attendee = await server.callFactory('create_checked_in_attendee', {
    eventId: event.id,
    firstName: 'Imogen',
  });
  await app.signIn(attendee.email);
  await app.openScreen('Feedback', {eventId: event.id});

  await page.getByRole('radio', {name: '4 stars'}).click();
  await getField(app, 'Anything to add?').fill('Lovely hosts.');
  await app.pressButton('Send feedback');
  await page.getByText('Thanks for your feedback').waitFor();

  await openHostTab(otherApp);
  await pressRow(otherApp, event.title);
  await pressRow(otherApp, 'Feedback');
  await expect(otherApp.page.getByLabel('4 stars: 1 guest')).toBeVisible();
  await expect(otherApp.page.getByText('Lovely hosts.')).toBeVisible();
  await expect(otherApp.page.getByText('Imogen')).toHaveCount(0);
});
