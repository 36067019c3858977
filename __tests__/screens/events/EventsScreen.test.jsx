import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {FlatList, RefreshControl} from 'react-native';
import EventsScreen from '../../../src/screens/events/EventsScreen';
import {
  buildErrorResponse,
  buildEvent,
  buildPage,
  fakeApi,
  getCurrentRoute,
  goOffline,
  goOnline,
  renderScreen,
} from '../../support';

const SPEED_DATING = buildEvent();
const RUN_CLUB = buildEvent({
  id: 'event-2',
  title: 'Canal Loop 5k',
  type: 'run_club',
});

async function renderEventList(page = buildPage([SPEED_DATING])) {
  fakeApi.mockRoute('GET /events', page);
  await renderScreen(<EventsScreen />);
  await screen.findByText(page.items[0].title);
}

async function chooseFilter(filterName, optionName) {
  await userEvent.press(screen.getByRole('button', {name: filterName}));
  await userEvent.press(screen.getByRole('radio', {name: optionName}));
}

function getRequestedFilters() {
  return fakeApi.getRequests('GET /events').map(request => request.query);
}

function scrollToEnd() {
  fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
}

test('shows a skeleton during the first load', async () => {
  await renderScreen(<EventsScreen />);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('a card states the title, type, time, city, ages, price, seats and sale state', async () => {
  await renderEventList();

  expect(
    screen.getByLabelText(
      'Twelve Dates, One Night, Speed dating, Thu 11 Feb, 7:30 pm, Leeds, Ages 25–35, £22, 18 seats left, On sale',
    ),
  ).toBeVisible();
});

test('a card warns when few seats are left', async () => {
  await renderEventList(buildPage([buildEvent({seatsLeft: 1})]));

  expect(screen.getByText('Only 1 seat left')).toBeVisible();
});

test('a card marks an event that the viewer has booked', async () => {
  await renderEventList(buildPage([buildEvent({viewerAction: 'view_ticket'})]));

  expect(screen.getByText("You're going")).toBeVisible();
});

test('pressing a card opens the event', async () => {
  await renderEventList();

  await userEvent.press(screen.getByText(SPEED_DATING.title));

  expect(getCurrentRoute()).toEqual({
    name: 'EventDetail',
    params: {eventId: 'event-1'},
  });
});

test('sends the age group and type filters', async () => {
  await renderEventList();

  await chooseFilter('Age group', '25–35');
  await chooseFilter('Event type', 'Run club');

  expect(getRequestedFilters().at(-1)).toEqual({
    ageGroup: '25-35',
    type: 'run_club',
  });
});

test('sends one request, with the trimmed city, for several keystrokes', async () => {
  await renderEventList();
  fakeApi.mockRoute('GET /events', buildPage([RUN_CLUB]));

  for (const text of ['L', 'Lee', 'Leeds ']) {
    fireEvent.changeText(screen.getByLabelText('Search by city'), text);
  }
  await screen.findByText(RUN_CLUB.title);

  expect(getRequestedFilters()).toEqual([{}, {city: 'Leeds'}]);
});

test('an empty list without filters has no Clear button', async () => {
  fakeApi.mockRoute('GET /events', buildPage());

  await renderScreen(<EventsScreen />);

  expect(await screen.findByText('Nothing announced yet')).toBeVisible();
  expect(screen.queryByRole('button', {name: 'Clear'})).toBeNull();
});

test('Clear removes filters that match no event', async () => {
  fakeApi.mockRoute('GET /events', ({query}) =>
    buildPage(Object.keys(query).length > 0 ? [] : [SPEED_DATING]),
  );
  await renderScreen(<EventsScreen />, {
    state: {eventFilters: {city: 'Whitby', ageGroup: '50+', type: 'party'}},
  });
  await screen.findByText('No events match these filters');

  await userEvent.press(screen.getByRole('button', {name: 'Clear'}));

  expect(await screen.findByText(SPEED_DATING.title)).toBeVisible();
});

test('appends the next page at the end of the list', async () => {
  await renderEventList(buildPage([SPEED_DATING], 'cursor-2'));
  fakeApi.mockRoute('GET /events', buildPage([RUN_CLUB]));

  scrollToEnd();

  expect(await screen.findByText(RUN_CLUB.title)).toBeVisible();
  expect(getRequestedFilters().at(-1)).toEqual({cursor: 'cursor-2'});
});

test('keeps the loaded events when the next page fails', async () => {
  await renderEventList(buildPage([SPEED_DATING], 'cursor-2'));
  fakeApi.mockRoute(
    'GET /events',
    buildErrorResponse(503, 'service_unavailable'),
  );

  scrollToEnd();

  expect(
    await screen.findByText("Couldn't load more. Try again"),
  ).toBeVisible();
  expect(screen.getByText(SPEED_DATING.title)).toBeVisible();
});

test('pull to refresh reloads the list', async () => {
  await renderEventList();
  fakeApi.mockRoute('GET /events', buildPage([RUN_CLUB]));

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText(RUN_CLUB.title)).toBeVisible();
});

test('Try again reloads after a failure', async () => {
  fakeApi.mockRoute(
    'GET /events',
    buildErrorResponse(503, 'service_unavailable'),
  );
  await renderScreen(<EventsScreen />);
  const retryButton = await screen.findByRole('button', {name: 'Try again'});
  fakeApi.mockRoute('GET /events', buildPage([RUN_CLUB]));

  await userEvent.press(retryButton);

  expect(await screen.findByText(RUN_CLUB.title)).toBeVisible();
});

test('shows the saved events under a banner while offline', async () => {
  await renderEventList();

  goOffline();

  expect(screen.getByText('Offline – showing saved events')).toBeVisible();
  expect(screen.getByText(SPEED_DATING.title)).toBeVisible();
});

test('says that a filter has no saved result while offline', async () => {
  await renderEventList();
  goOffline();

  await chooseFilter('Event type', 'Run club');

  expect(
    await screen.findByText(/Nothing is saved for these filters/),
  ).toBeVisible();
});

test('loads an unsaved filter when the connection returns', async () => {
  await renderEventList();
  goOffline();
  await chooseFilter('Event type', 'Run club');
  fakeApi.mockRoute('GET /events', buildPage([RUN_CLUB]));

  goOnline();

  expect(await screen.findByText(RUN_CLUB.title)).toBeVisible();
});
