import {screen, userEvent} from '@testing-library/react-native';
import {useScheduleSync} from '../../../src/hooks/useSchedule';
import ScheduleScreen from '../../../src/screens/schedule/ScheduleScreen';
import {
  selectGeneralNote,
  selectPersonNote,
} from '../../../src/store/privateNotesSlice';
import {
  buildErrorResponse,
  buildEvent,
  fakeApi,
  fakeSocket,
  getInstantInHours,
  goOffline,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../../support';
import {buildSchedule} from '../../support/rotationFixtures';

const SCHEDULE_ROUTE = 'GET /events/event-1/schedule';

function SyncedScheduleScreen(props) {
  useScheduleSync();
  return <ScheduleScreen {...props} />;
}

function renderSchedule(response = buildSchedule()) {
  fakeApi.mockRoute(SCHEDULE_ROUTE, response);
  return renderScreen(<SyncedScheduleScreen />, {params: {eventId: 'event-1'}});
}

test('shows a skeleton on first load', async () => {
  await renderSchedule(PENDING_RESPONSE);

  expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
});

test('offers a retry after a failure', async () => {
  await renderSchedule(buildErrorResponse(500, 'internal_error'));

  expect(await screen.findByRole('button', {name: 'Try again'})).toBeVisible();
});

test("shows the running round's table and time left", async () => {
  await renderSchedule(
    buildSchedule({currentRoundNumber: 1, roundEndsAt: getInstantInHours(0.1)}),
  );

  expect(await screen.findByText('Table 4')).toBeVisible();
  expect(screen.getByText(/Round 1 · \d:\d\d left/)).toBeVisible();
});

test('announces a bye once the previous round has ended', async () => {
  await renderSchedule(
    buildSchedule({
      currentRoundNumber: 1,
      roundEndsAt: getInstantInHours(-0.1),
    }),
  );

  expect(await screen.findByText('Take a break')).toBeVisible();
});

test('shows the rounds when the host plans them', async () => {
  await renderSchedule(buildSchedule({rounds: []}));
  await screen.findByText('Your dates are on their way');
  fakeApi.mockRoute(SCHEDULE_ROUTE, buildSchedule());

  await fakeSocket.emitServerEvent('schedule', {});

  expect(
    await screen.findByRole('button', {name: 'Round 1, table 4, Tom, badge 1'}),
  ).toBeVisible();
});

test('stores a note and a provisional yes against a partner', async () => {
  const {store} = await renderSchedule();
  await pressButton(/Round 1/);

  await userEvent.paste(await screen.findByLabelText('Private note'), 'Vet');
  await userEvent.press(screen.getByRole('switch', {name: 'Provisional yes'}));

  expect(selectPersonNote(store.getState(), 'event-1', 'user-tom')).toEqual({
    text: 'Vet',
    isProvisionalYes: true,
  });
});

test('an event without a rotation has only notes', async () => {
  await renderSchedule(buildSchedule({event: buildEvent(), rounds: []}));

  expect(await screen.findByLabelText('Your notes')).toBeVisible();
  expect(screen.queryByText(/Your dates/)).toBeNull();
});

test('stores a note offline with no saved schedule', async () => {
  goOffline();
  const {store} = await renderSchedule();

  await userEvent.paste(screen.getByLabelText('Your notes'), 'Leo, red scarf');

  expect(selectGeneralNote(store.getState(), 'event-1')).toBe('Leo, red scarf');
});
