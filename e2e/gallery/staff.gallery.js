import {getScanResult} from '../support/checkIn';
import {pressRow, SEED_STAFF_EMAIL} from '../support/hosting';
import {createSpeedDatingRoom} from '../support/rotations';
import {presentCode} from '../support/standIns';
import {defineStrip} from './strips';

const TODAY_EVENT_TITLE = 'Six Dates by Candlelight';

async function openHost(app) {
  await app.signIn(SEED_STAFF_EMAIL);
  await app.openTab('Host');
  await app.getButton('Check people in').waitFor();
}

async function openDashboard(app) {
  await openHost(app);
  await pressRow(app, 'Twelve Dates, One Night');
  await app.page.getByRole('heading', {name: 'Guests'}).waitFor();
}

async function openEventEditor(app) {
  await openHost(app);
  await pressRow(app, 'Canal Loop 5k');
  await app.pressButton('Edit event');
  await app.getButton('Add a cover photo').waitFor();
}

async function openFeedbackSummary(app) {
  await openHost(app);
  await app.pressButton('Past');
  await pressRow(app, 'Roundhay Social 5k');
  await pressRow(app, 'Feedback');
  await app.page.getByRole('heading', {name: 'Comments'}).waitFor();
}

async function openCheckIn(app) {
  const {items} = await app.server.sendRequestAs(
    'ticket@wellmet.test',
    'GET /bookings',
  );
  const booking = items.find(({event}) => event.title === TODAY_EVENT_TITLE);
  await openHost(app);
  await app.pressButton('Check people in');
  await presentCode(app.page, booking.code);
  await getScanResult(app.page, 'Checked in').waitFor();
}

async function openRoster(app) {
  await openHost(app);
  await app.pressButton('Check people in');
  await app.pressButton('Guest list');
  await app.getButton('Check in Chloe').waitFor();
}

async function openRotation(app) {
  const room = await createSpeedDatingRoom(app.server);
  await room.planRounds();
  await room.startRound(2);
  await app.signIn(room.staff.email);
  await app.openScreen('Rotation', {eventId: room.event.id});
  await app.getButton('Start round 3').waitFor();
}

async function openReport(app) {
  await openHost(app);
  await app.page.getByRole('tab', {name: 'Reports'}).click();
  await app.page.getByRole('button', {name: 'Harassment'}).click();
  await app.getButton('Resolve report').waitFor();
}

defineStrip('hosting', [
  openHost,
  openEventEditor,
  openDashboard,
  openFeedbackSummary,
]);
defineStrip('event-day', [openCheckIn, openRoster, openRotation, openReport]);
