import {openEventCard} from '../support/booking';
import {getField} from '../support/hosting';
import {
  getComposer,
  getMessage,
  openChat,
  togglePick,
} from '../support/matching';
import {createSpeedDatingRoom} from '../support/rotations';
import {defineStrip} from './strips';

const MAYA_EMAIL = 'matched@wellmet.test';
const PARTY = {title: 'The Mirror Ball Disco'};

async function openWelcome(app) {
  await app.page.goto('/');
  await app.page.getByLabel('Your e-mail').fill('maya@example.com');
}

async function openProfile(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openScreen('EditProfile');
  await app.getButton('Save changes').waitFor();
}

async function openEvents(app) {
  // After today's event, the list starts with two different event types.
  await app.server.advanceClock({days: 1});
  await app.signIn('early@wellmet.test');
  await app.page.getByRole('button', {name: PARTY.title}).waitFor();
}

async function openEventDetail(app) {
  await openEvents(app);
  await openEventCard(app, PARTY);
  await app.getButton('Early access – Buy').waitFor();
}

async function openCheckout(app) {
  await openEventDetail(app);
  await app.pressButton('Early access – Buy');
  await app.getButton('Pay £15.00').waitFor();
}

async function openMyTickets(app) {
  await app.signIn('ticket@wellmet.test');
  await app.openTab('My tickets');
  await app.page.getByText('2nd in line').waitFor();
}

async function openTicket(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openTab('My tickets');
  await app.page.getByRole('tab', {name: 'Upcoming'}).waitFor();
  await openEventCard(app, PARTY);
  await app.page.getByLabel('Ticket QR code').waitFor();
}

async function openSchedule(app) {
  const room = await createSpeedDatingRoom(app.server, {menCount: 4});
  await room.planRounds();
  await room.startRound(3);
  await app.signIn(room.attendees[0].email);
  await app.openScreen('Schedule', {eventId: room.event.id});
  await app.page.getByRole('button', {name: 'Round 1'}).click();
  await app.page.getByLabel('Private note').fill('Made me laugh twice');
  await app.page.getByRole('switch', {name: 'Provisional yes'}).click();
  await app.pressButton('Done');
  await app.page.getByRole('dialog').waitFor({state: 'hidden'});
}

async function openPicks(app) {
  await app.signIn('picks@wellmet.test');
  await app.openTab('My tickets');
  await app.pressButton('Make your picks');
  await togglePick(app, 'Tom');
  await togglePick(app, 'Leo');
  await app.getButton('Submit 2 picks').waitFor();
}

async function openMatches(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openTab('Matches');
  await app.getButton('Say hello to Leo').waitFor();
}

async function openConversation(app) {
  await app.signIn(MAYA_EMAIL);
  await openChat(app, 'Tom');
  await getMessage(app, 'Saturday at 11 it is').waitFor();
  await getComposer(app).fill('See you by the lake');
}

async function openMatchProfile(app) {
  await openConversation(app);
  await app.page.getByRole('button', {name: "Tom's profile"}).click();
  await app.getButton('Message Tom').waitFor();
}

async function openFeedback(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openTab('My tickets');
  await app.page.getByRole('tab', {name: 'Past'}).click();
  await openEventCard(app, {title: 'Board Games and Bao'});
  await app.pressButton('Give feedback');
  await getField(app, 'Anything to add?').fill(
    'Lovely hosts. The music was a bit loud by the bar.',
  );
  await app.page.getByRole('radio', {name: '4 stars'}).click();
}

async function openAccount(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openTab('Account');
  await app.pressButton('Turn on notifications');
  await app.page.getByRole('switch', {name: 'New events'}).waitFor();
}

async function openInbox(app) {
  await app.signIn(MAYA_EMAIL);
  await app.openScreen('Inbox');
  await app.getButton('Mark all as read').waitFor();
}

async function openReportSheet(app) {
  await openConversation(app);
  await app.pressButton('Report or block');
  await app.page.getByRole('button', {name: 'Report Tom'}).click();
  await app.page.getByRole('radio', {name: 'Something else'}).click();
}

defineStrip('overview', [openEvents, openTicket, openPicks, openMatches]);
defineStrip('booking', [
  openWelcome,
  openEventDetail,
  openCheckout,
  openMyTickets,
]);
defineStrip('matching', [
  openSchedule,
  openConversation,
  openMatchProfile,
  openFeedback,
]);
defineStrip('account', [openProfile, openAccount, openInbox, openReportSheet]);
