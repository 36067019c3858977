import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Share} from 'react-native';
import EventDetailScreen from '../../../src/screens/events/EventDetailScreen';
import {setServerTime} from '../../../src/services/serverClock';
import {
  buildErrorResponse,
  buildEvent,
  buildPage,
  buildUser,
  fakeApi,
  getCurrentRoute,
  goOffline,
  goOnline,
  renderScreen,
} from '../../support';
import {
  buildBooking,
  buildHeldBooking,
  buildWaitlistEntry,
} from '../../support/bookingFixtures';

const CREATE_HOLD = 'POST /events/event-1/bookings';
const SALE_WINDOW = {
  earlyAccessFrom: '2038-02-01T10:00:00Z',
  publicSaleFrom: '2038-02-03T10:00:00Z',
};

function mockEvent(overrides) {
  fakeApi.mockRoute('GET /events/event-1', buildEvent(overrides));
}

function renderDetailScreen(options) {
  return renderScreen(<EventDetailScreen />, {
    params: {eventId: 'event-1'},
    ...options,
  });
}

async function renderEvent(overrides, options) {
  mockEvent(overrides);
  await renderDetailScreen(options);
  await screen.findByText('About this event');
}

function pressButton(name) {
  return userEvent.press(screen.getByRole('button', {name}));
}

test('shows a skeleton during the first load', async () => {
  await renderDetailScreen();

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('offers Try again when the event fails to load', async () => {
  fakeApi.mockRoute(
    'GET /events/event-1',
    buildErrorResponse(503, 'service_unavailable'),
  );

  await renderDetailScreen();

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test('shows the time, venue, capacity, description and rules', async () => {
  await renderEvent();

  for (const text of [
    'Thursday 11 February',
    '7:30 pm – 10:00 pm',
    '14 Canal Wharf, Leeds',
    '18 of 24 seats left',
    buildEvent().description,
    'Bring photo ID.',
  ]) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test("shows the viewer's own seats at an event with quotas", async () => {
  await renderEvent({hasSeatQuotas: true, seatsLeft: 1});

  expect(screen.getByText('1 seat left for you')).toBeVisible();
});

test('states the pairing format', async () => {
  await renderEvent({pairingFormat: 'everyone'});

  expect(screen.getByText('Everyone meets everyone')).toBeVisible();
});

test.each([
  ['cancelled', 'Event cancelled'],
  ['started', 'Sales have closed'],
  ['outside_age_band', 'Not in your age group'],
  ['sale_not_open', 'On sale from 3 Feb'],
  ['await_public_sale', 'Opens to all on 3 Feb'],
])('the action %s is the disabled button "%s"', async (viewerAction, name) => {
  await renderEvent({viewerAction, ...SALE_WINDOW});

  expect(screen.getByRole('button', {name})).toBeDisabled();
});

test('an early-access member sees the earlier opening date', async () => {
  await renderEvent(
    {viewerAction: 'sale_not_open', ...SALE_WINDOW},
    {user: buildUser({earlyAccess: true})},
  );

  expect(screen.getByText('On sale from 1 Feb')).toBeVisible();
});

test('enables Buy when the sale opens', async () => {
  await renderEvent({viewerAction: 'await_public_sale', ...SALE_WINDOW});
  mockEvent(SALE_WINDOW);

  setServerTime(Date.parse(SALE_WINDOW.publicSaleFrom));

  expect(await screen.findByRole('button', {name: 'Buy ticket'})).toBeEnabled();
});

test.each([
  ['buy', 'Buy ticket', 'Checkout'],
  ['buy_early_access', 'Early access – Buy', 'Checkout'],
  ['resume_checkout', 'Finish checkout', 'Checkout'],
  ['accept_offer', 'See your offer', 'Checkout'],
  ['view_ticket', 'View your ticket', 'Ticket'],
  ['complete_profile', 'Finish profile to book', 'EditProfile'],
])(
  'the action %s is the button "%s", which opens %s',
  async (viewerAction, name, routeName) => {
    fakeApi.mockRoute(CREATE_HOLD, buildHeldBooking());
    await renderEvent({viewerAction, viewerBookingId: 'booking-1'});

    await pressButton(name);

    await waitFor(() => expect(getCurrentRoute().name).toBe(routeName));
  },
);

test('a free booking opens its ticket without Checkout', async () => {
  fakeApi.mockRoute(CREATE_HOLD, buildBooking({amountPence: 0}));
  await renderEvent({pricePence: 0});

  await pressButton('Buy ticket');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Ticket'));
});

test('two presses request one hold', async () => {
  await renderEvent();

  await pressButton('Buy ticket');
  await pressButton('Buy ticket');

  expect(fakeApi.getRequests(CREATE_HOLD)).toHaveLength(1);
});

test('offers the waitlist when the last seat is taken first', async () => {
  await renderEvent();
  fakeApi.mockRoute(CREATE_HOLD, buildErrorResponse(409, 'sold_out'));
  mockEvent({viewerAction: 'join_waitlist'});

  await pressButton('Buy ticket');

  expect(await screen.findByText('Sold out – Join waitlist')).toBeVisible();
  expect(screen.getByRole('alert')).toHaveTextContent(
    'Sorry, the last seat has just gone.',
  );
});

test("sends a non-binary attendee's choice of side with the hold", async () => {
  await renderEvent(
    {pairingFormat: 'women_meet_men'},
    {user: buildUser({gender: 'non_binary'})},
  );

  await pressButton('Buy ticket');
  await userEvent.press(
    screen.getByRole('radio', {name: "Join the men's side"}),
  );
  await pressButton('Continue');

  expect(fakeApi.getRequests(CREATE_HOLD).map(({body}) => body)).toEqual([
    {rotationSide: 'men'},
  ]);
});

test('joining the waitlist shows the position', async () => {
  await renderEvent({viewerAction: 'join_waitlist'});
  fakeApi.mockRoute('PUT /events/event-1/waitlist', buildWaitlistEntry());
  fakeApi.mockRoute('GET /waitlist', buildPage([buildWaitlistEntry()]));
  mockEvent({viewerAction: 'on_waitlist'});

  await pressButton('Sold out – Join waitlist');

  expect(await screen.findByText("You're 2nd in line")).toBeVisible();
});

test('leaves the waitlist after a confirmation', async () => {
  await renderEvent({viewerAction: 'on_waitlist'});

  await pressButton('Leave waitlist');
  await pressButton('Leave');

  expect(fakeApi.getRequests('DELETE /events/event-1/waitlist')).toHaveLength(
    1,
  );
});

test('the offline error from Buy clears when the connection returns', async () => {
  await renderEvent();
  goOffline();
  await pressButton('Buy ticket');
  expect(await screen.findByRole('alert')).toHaveTextContent("You're offline");

  goOnline();

  await waitFor(() =>
    expect(screen.queryByRole('alert')).not.toBeOnTheScreen(),
  );
});

test('shares a link to the public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderEvent();

  await pressButton('Share event');

  expect(share.mock.calls[0][0].message).toContain(
    'https://api.wellmet.example/share/events/event-1',
  );
});
