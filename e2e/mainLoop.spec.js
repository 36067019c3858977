import {openEventCard} from './support/booking';
import {getScanResult} from './support/checkIn';
import {fillEventForm, openHostTab} from './support/hosting';
import {getMessage, sendMessage, togglePick} from './support/matching';
import {fillProfileForm} from './support/profileForm';
import {finishPayment, presentCode} from './support/standIns';
import {expect, test} from './support/test';

const EVENT_TITLE = 'Canalside Mixer';
const MAYA = {
  email: 'maya@example.com',
  firstName: 'Maya',
  gender: 'woman',
  interestedInLabel: 'Men',
};
const TOM = {
  email: 'tom@example.com',
  firstName: 'Tom',
  gender: 'man',
  interestedInLabel: 'Women',
};

async function draftAndPublishEvent(staffApp) {
  await staffApp.pressButton('New event');
  await fillEventForm(staffApp, {Title: EVENT_TITLE, Price: '£15.50'});
  await staffApp.pressButton('Save draft');
  await expect(staffApp.getButton('Discard draft')).toBeVisible();
  await staffApp.pressButton('Publish');
  await expect(staffApp.page.getByText('Event published')).toBeVisible();
}

async function signUp(app, {email, ...profile}) {
  await app.page.goto('/');
  await app.signInWithCode(email);
  await fillProfileForm(app, profile);
  await app.pressButton('Save and see events');
}

/** Return the booking code that the ticket shows. */
async function buyTicket(app) {
  await openEventCard(app, {title: EVENT_TITLE});
  await app.pressButton('Buy ticket');
  await app.pressButton('Pay £15.50');
  await finishPayment(app.page, 'success');
  const codeText = await app.page
    .getByText(/^[A-Z\d]{4} [A-Z\d]{4}$/)
    .innerText();
  return codeText.replace(' ', '');
}

async function scanTicket(staffApp, code, {firstName}) {
  await presentCode(staffApp.page, code);
  await expect(getScanResult(staffApp.page, 'Checked in')).toContainText(
    firstName,
  );
}

async function submitPick(app, {firstName}) {
  await app.pressButton('Make your picks');
  await togglePick(app, firstName);
  await app.pressButton('Submit 1 pick');
  await app.pressButton('Done');
}

async function closeRound(staffApp) {
  await staffApp.pressButton('Close round');
  await expect(staffApp.page.getByText('2 of 2')).toBeVisible();
  await staffApp.pressButton('Close round now');
  await staffApp.pressButton('Close and match');
  await expect(
    staffApp.page.getByLabel('Match: 1', {exact: true}),
  ).toBeVisible();
}

async function openNewMatch(app, {firstName}) {
  await app.pressButton('See my matches');
  await app.pressButton(`Say hello to ${firstName}`);
}

test('an event goes from a draft to a live chat between two newcomers', async ({
  app: mayaApp,
  otherApp: tomApp,
  staffApp,
  server,
}) => {
  test.slow();

  /** The three phones are in the background while the time passes. */
  async function advanceClockTo(instant) {
    const apps = [mayaApp, tomApp, staffApp];
    await Promise.all(apps.map(app => app.setVisibility('hidden')));
    await server.advanceClockTo(instant);
    await Promise.all(apps.map(app => app.setVisibility('visible')));
  }

  await openHostTab(staffApp);
  await draftAndPublishEvent(staffApp);

  await signUp(mayaApp, MAYA);
  const mayaCode = await buyTicket(mayaApp);
  await signUp(tomApp, TOM);
  const tomCode = await buyTicket(tomApp);

  const [event] = (await server.sendRequestAs(MAYA.email, 'GET /events')).items;
  await advanceClockTo(event.startsAt);
  await staffApp.pressButton('Check people in');
  await scanTicket(staffApp, mayaCode, MAYA);
  await scanTicket(staffApp, tomCode, TOM);
  await staffApp.pressButton('Back');

  await advanceClockTo(event.endsAt);
  await submitPick(mayaApp, TOM);
  await submitPick(tomApp, MAYA);
  await closeRound(staffApp);

  await openNewMatch(mayaApp, TOM);
  await openNewMatch(tomApp, MAYA);
  await sendMessage(mayaApp, 'Coffee on Saturday?');
  await expect(getMessage(tomApp, 'Coffee on Saturday?')).toBeVisible();
  await sendMessage(tomApp, 'Saturday at 11 it is');
  await expect(getMessage(mayaApp, 'Saturday at 11 it is')).toBeVisible();
});
