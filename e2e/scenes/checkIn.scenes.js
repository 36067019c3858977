import {
  checkInOnAnotherPhone,
  createEventWithTickets,
  enterCode,
  getScanResult,
  openCheckIn,
} from '../support/checkIn';
import {scene} from '../support/scenes';
import {denyPermissions, presentCode} from '../support/standIns';

const ROSTER_ROUTE = 'POST /staff/events/:eventId/roster';
const LONGEST_TEXT = {
  title:
    'The Extraordinarily Long Midwinter Speed Dating Evening at the Old Corn Exchange',
  profiles: [{firstName: 'Maximiliana-Wilhelmina Josefin', gender: 'woman'}],
};

async function startCheckIn(app, options) {
  const scenario = await createEventWithTickets(app.server, options);
  await openCheckIn(app, scenario);
  return scenario;
}

async function scanFirstTicket(app, options) {
  const scenario = await startCheckIn(app, options);
  await presentCode(app.page, scenario.bookings[0].code);
  return scenario;
}

async function scanFirstTicketOffline(app) {
  const scenario = await startCheckIn(app);
  await app.page.getByText('0 of 5 checked in').waitFor();
  await app.goOffline();
  await presentCode(app.page, scenario.bookings[0].code);
  await app.page.getByText('1 waiting to send').waitFor();
  return scenario;
}

async function openRoster(app, options) {
  await startCheckIn(app, options);
  await app.pressButton('Guest list');
}

scene('ready', async ({app, page, capture}) => {
  await startCheckIn(app);
  await capture(page.getByText('0 of 5 checked in'));
});

scene('checking', async ({app, page, capture}) => {
  await app.stallRequests('POST /staff/events/:eventId/check-ins');
  await scanFirstTicket(app);
  await capture(page.getByText('Checking ticket…'));
});

scene('checked in', async ({app, page, capture}) => {
  await scanFirstTicket(app, {type: 'party'});
  await capture(getScanResult(page, 'Checked in'));
});

scene('checked in with badge', async ({app, page, capture}) => {
  await scanFirstTicket(app);
  await capture(getScanResult(page, 'Checked in'));
});

scene('checked in longest name', async ({app, page, capture}) => {
  await scanFirstTicket(app, LONGEST_TEXT);
  await capture(getScanResult(page, 'Checked in'));
});

scene('already checked in', async ({app, page, server, capture}) => {
  const scenario = await startCheckIn(app);
  await checkInOnAnotherPhone(server, scenario, scenario.bookings[1]);
  await presentCode(page, scenario.bookings[1].code);
  await capture(page.getByText('Arrived at'));
});

scene('unknown code', async ({app, page, capture}) => {
  await startCheckIn(app);
  await app.pressButton('Turn torch on');
  await presentCode(page, 'OOOO1111');
  await capture(page.getByText('Ticket not recognised'));
});

scene('wrong day', async ({app, page, capture}) => {
  await scanFirstTicket(app, {startsAt: null});
  await capture(page.getByText('Not today'));
});

scene('typed code error', async ({app, page, capture}) => {
  await startCheckIn(app);
  await enterCode(app, 'K7M2');
  await capture(page.getByText('A ticket code has 8'));
});

scene('camera denied', async ({app, page, capture}) => {
  await denyPermissions(page, ['camera']);
  await startCheckIn(app, LONGEST_TEXT);
  await capture(page.getByText('0 of 1 checked in'));
});

scene('offline', async ({app, page, capture}) => {
  await scanFirstTicketOffline(app);
  await capture(page.getByText('1 waiting to send'));
});

scene('closed', async ({app, page, capture}) => {
  await startCheckIn(app, {status: 'completed'});
  await capture(page.getByText('Check-in has closed'));
});

scene('roster', async ({app, page, capture}) => {
  await scanFirstTicket(app);
  await page.getByText('1 of 5 checked in').waitFor();
  await app.pressButton('Guest list');
  await capture(app.getButton('Check in Chloe'));
});

scene('roster first load', async ({app, page, capture}) => {
  await app.stallRequests(ROSTER_ROUTE);
  await openRoster(app);
  await capture(page.getByRole('progressbar', {name: 'Loading'}));
});

scene('roster failure', async ({app, capture}) => {
  await app.failRequests(ROSTER_ROUTE);
  await openRoster(app);
  await capture(app.getButton('Try again'));
});

scene('roster empty', async ({app, page, capture}) => {
  await openRoster(app, {profiles: []});
  await capture(page.getByText('No guests yet'));
});

scene('roster no results', async ({app, page, capture}) => {
  await openRoster(app);
  await page.getByRole('searchbox', {name: 'Search guests'}).fill('Zed');
  await capture(page.getByText('No guest by that name'));
});

scene('roster longest name', async ({app, page, capture}) => {
  await openRoster(app, LONGEST_TEXT);
  await capture(page.getByRole('button', {name: 'Check in Max'}));
});

scene('roster offline', async ({app, page, capture}) => {
  await scanFirstTicketOffline(app);
  await app.pressButton('Guest list');
  await page.getByRole('tab', {name: 'Checked in'}).click();
  await capture(app.getButton('Undo check-in for Maya'));
});

scene('roster undo', async ({app, page, capture}) => {
  await scanFirstTicket(app);
  await app.pressButton('Guest list');
  await page.getByRole('tab', {name: 'Checked in'}).click();
  await app.pressButton('Undo check-in for Maya');
  await capture(app.getButton('Undo check-in'));
});

scene('roster flagged', async ({app, page, server, capture}) => {
  const scenario = await scanFirstTicketOffline(app);
  await checkInOnAnotherPhone(server, scenario, scenario.bookings[0]);
  await app.pressButton('Guest list');
  await app.goOnline();
  await capture(app.getButton('Dismiss the flag for Maya'));
});
