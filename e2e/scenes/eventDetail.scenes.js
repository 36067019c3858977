import {
  LONGEST_EVENT_TEXT,
  createBookingData,
  getEarlyWindow,
  getEveningInDays,
  getVisibleText,
} from '../support/booking';
import {scene} from '../support/scenes';

const DISCO = {
  title: 'The Anti-Valentine Disco',
  type: 'party',
  description:
    "Two floors, one mirror ball and a room where everyone is single. Our hosts make the first introductions, so it's easy to come on your own.",
  venueName: 'The Wool Exchange',
  venueAddress: '14 Canal Wharf',
  pricePence: 1500,
};

async function openEventDetail(app, eventColumns, userColumns) {
  const {event, user} = await createBookingData(app.server, {
    eventColumns,
    userColumns,
  });
  await app.server.callFactory('create_paid_booking', {eventId: event.id});
  await app.signIn(user.email);
  await app.openScreen('EventDetail', {eventId: event.id});
}

async function joinWaitlist(app) {
  await openEventDetail(app, {
    title: 'Quiz for One, Table for Six',
    type: 'other',
    capacity: 1,
  });
  await app.pressButton('Sold out – Join waitlist');
}

scene('early access', async ({app, capture}) => {
  await openEventDetail(
    app,
    {...DISCO, ...getEarlyWindow()},
    {earlyAccess: true},
  );
  await capture(app.getButton('Early access – Buy'));
});

scene('early window without access', async ({app, page, capture}) => {
  await openEventDetail(app, {...DISCO, ...getEarlyWindow()});
  await capture(page.getByRole('button', {name: /^Opens to all/}));
});

scene('balanced seats', async ({app, page, capture}) => {
  await openEventDetail(app, {
    seatQuotas: {woman: 12, man: 12},
    pairingFormat: 'women_meet_men',
  });
  await capture(page.getByText('Women meet men'));
});

scene('choice of side', async ({app, page, capture}) => {
  await openEventDetail(
    app,
    {pairingFormat: 'women_meet_men'},
    {gender: 'non_binary'},
  );
  await app.pressButton('Buy ticket');
  await page.getByRole('radio').first().click();
  await capture(app.getButton('Continue'));
});

scene('sold out', async ({app, capture}) => {
  await openEventDetail(app, {
    title: 'Canal Loop 5k',
    type: 'run_club',
    capacity: 1,
    pricePence: 0,
  });
  await capture(app.getButton('Sold out – Join waitlist'));
});

scene('on the waitlist', async ({app, page, capture}) => {
  await joinWaitlist(app);
  await capture(page.getByText("You're 1st in line"));
});

scene('leave the waitlist', async ({app, capture}) => {
  await joinWaitlist(app);
  await app.pressButton('Leave waitlist');
  await capture(app.getButton('Keep my place'));
});

scene('outside the age band', async ({app, capture}) => {
  await openEventDetail(app, {ageMin: 50, ageMax: 99});
  await capture(app.getButton('Not in your age group'));
});

scene('not on sale', async ({app, page, capture}) => {
  await openEventDetail(app, {
    ...DISCO,
    earlyAccessFrom: getEveningInDays(2),
    publicSaleFrom: getEveningInDays(3),
  });
  await capture(page.getByText('Not on sale yet'));
});

scene('cancelled', async ({app, capture}) => {
  await openEventDetail(app, {status: 'cancelled'});
  await capture(app.getButton('Event cancelled'));
});

scene('longest text', async ({app, page, capture}) => {
  await openEventDetail(app, LONGEST_EVENT_TEXT);
  await capture(page.getByText(LONGEST_EVENT_TEXT.venueName));
});

scene('offline', async ({app, page, capture}) => {
  await openEventDetail(app, DISCO);
  await app.getButton('Buy ticket').waitFor();
  await app.goOffline();
  await app.pressButton('Buy ticket');
  await capture(page.getByRole('alert'));
});

scene('first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /events');
  await app.stallRequests('GET /events/:eventId');
  await openEventDetail(app);
  await capture(getVisibleText(page, /^Event$/));
});

scene('failure', async ({app, capture}) => {
  await app.stallRequests('GET /events');
  await app.failRequests('GET /events/:eventId');
  await openEventDetail(app);
  await capture(app.getButton('Try again'));
});
