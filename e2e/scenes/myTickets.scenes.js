import {
  LONGEST_EVENT_TEXT,
  getEveningInDays,
  getInstantInHours,
} from '../support/booking';
import {scene} from '../support/scenes';

const ROWS = [
  [
    'create_checked_in_booking',
    {
      title: 'Sunday Social 5k',
      type: 'run_club',
      startsAt: getInstantInHours(-8.5),
    },
  ],
  ['create_paid_booking', {startsAt: getEveningInDays(5)}],
  [
    'create_paid_booking',
    {
      title: 'The Mirror Ball Disco',
      type: 'party',
      startsAt: getEveningInDays(7),
    },
  ],
  [
    'create_waitlist_entry',
    {
      title: 'Quiz for One, Table for Six',
      type: 'other',
      startsAt: getEveningInDays(11),
      capacity: 1,
    },
  ],
  [
    'create_cancelled_booking',
    {
      title: 'Board Games and Bao',
      type: 'other',
      startsAt: getEveningInDays(9),
    },
  ],
];

/** `rows` holds pairs of a factory method and the columns of its event. */
async function openMyTickets(app, rows = []) {
  const user = await app.server.callFactory('create_attendee');
  for (const [methodName, eventColumns] of rows) {
    const event = await app.server.callFactory('create_event', eventColumns);
    if (methodName === 'create_waitlist_entry') {
      // With a free seat, a job would turn the entry into an offer.
      const otherUser = await app.server.callFactory('create_attendee');
      await app.server.callFactory('create_paid_booking', {
        eventId: event.id,
        userId: otherUser.id,
      });
    }
    await app.server.callFactory(methodName, {
      eventId: event.id,
      userId: user.id,
    });
  }
  await app.signIn(user.email);
  await app.openTab('My tickets');
}

scene('upcoming', async ({app, capture}) => {
  await openMyTickets(app, ROWS);
  await capture(app.getButton('Make your picks'));
});

scene('past', async ({app, page, capture}) => {
  await openMyTickets(app, ROWS);
  await page.getByRole('tab', {name: 'Past'}).click();
  await capture(page.getByText('Attended'));
});

scene('longest text', async ({app, page, capture}) => {
  await openMyTickets(app, [
    ['create_offer', LONGEST_EVENT_TEXT],
    ['create_held_booking', {}],
  ]);
  await capture(page.getByText(/^Seat offered · /));
});

scene('offline', async ({app, page, capture}) => {
  await openMyTickets(app, ROWS.slice(1));
  await page.getByRole('tab', {name: 'Past'}).waitFor();
  await app.goOffline();
  await capture(page.getByText('Offline – showing saved tickets'));
});

scene('empty', async ({app, capture}) => {
  await openMyTickets(app);
  await capture(app.getButton('Find an event'));
});

scene('first load', async ({app, page, capture}) => {
  await app.stallRequests('GET /bookings');
  await openMyTickets(app);
  await capture(page.getByRole('progressbar', {name: 'Loading'}));
});

scene('failure', async ({app, capture}) => {
  await app.failRequests('GET /bookings');
  await openMyTickets(app);
  await capture(app.getButton('Try again'));
});
