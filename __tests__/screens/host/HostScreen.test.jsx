import {screen, userEvent} from '@testing-library/react-native';
import HostScreen from '../../../src/screens/host/HostScreen';
import {
  buildPage,
  buildStaffUser,
  fakeApi,
  getCurrentRoute,
  goOffline,
  pressButton,
  renderScreen,
} from '../../support';
import {buildDraftEvent, buildStaffEvent} from '../../support/hostFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const todayEvent = buildStaffEvent({phase: 'event_day'});

function renderHostTab() {
  return renderScreen(<HostScreen />, {user: buildStaffUser()});
}

function renderWithEvents(...events) {
  fakeApi.mockRoute('GET /staff/events', buildPage(events));
  return renderHostTab();
}

defineQueryStateTests({
  route: 'GET /staff/events',
  response: buildPage([buildStaffEvent()]),
  expectedText: 'Thu 11 Feb · 23 of 24 sold',
  render: renderHostTab,
});

test('offers to create an event when none is coming up', async () => {
  await renderWithEvents();

  await pressButton('Create an event');

  expect(getCurrentRoute().name).toBe('EventEditor');
});

test("shows the figures and balance of today's event", async () => {
  fakeApi.mockRoute('GET /staff/events/:eventId', todayEvent);

  await renderWithEvents(todayEvent);

  expect(await screen.findByLabelText('Taken: £506')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sold: 23/24')).toBeOnTheScreen();
  expect(screen.getByText('12 of 12 · 5 waiting')).toBeOnTheScreen();
});

test.each([
  ['2038-02-11T19:30:00Z', 'Tonight'],
  ['2038-02-11T09:30:00Z', 'Today'],
])('heads an event at %s with "%s"', async (startsAt, expectedHeading) => {
  await renderWithEvents({...todayEvent, startsAt});

  expect(await screen.findByText(expectedHeading)).toBeOnTheScreen();
});

test('opens check-in while offline and without the figures', async () => {
  await renderWithEvents(todayEvent);
  await screen.findByText('Tonight');
  goOffline();

  await pressButton('Check people in');

  expect(getCurrentRoute()).toEqual({
    name: 'CheckIn',
    params: {eventId: 'event-1'},
  });
});

test('opens the dashboard of a draft', async () => {
  await renderWithEvents(buildDraftEvent({title: 'Canal Loop 5k'}));

  await pressButton('Canal Loop 5k, Thu 11 Feb, Draft');

  expect(getCurrentRoute()).toEqual({
    name: 'EventDashboard',
    params: {eventId: 'event-1'},
  });
});

test('opens the past events', async () => {
  await renderWithEvents();

  await pressButton('Past');

  expect(getCurrentRoute()).toEqual({
    name: 'StaffEventGroup',
    params: {group: 'past'},
  });
});

test('links to the failed refunds when there are any', async () => {
  fakeApi.mockRoute(
    'GET /staff/failed-refunds',
    buildPage([{id: 'refund-1'}, {id: 'refund-2'}]),
  );
  await renderWithEvents();

  await pressButton('2 refunds failed');

  expect(getCurrentRoute().name).toBe('FailedRefunds');
});

test('switches to the member search', async () => {
  await renderWithEvents();

  await userEvent.press(screen.getByRole('tab', {name: 'Members'}));

  expect(screen.getByRole('searchbox')).toBeOnTheScreen();
});
