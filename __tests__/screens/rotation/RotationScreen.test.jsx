import {screen, userEvent, waitFor} from '@testing-library/react-native';
import {Vibration} from 'react-native';
import {useRotationSync} from '../../../src/hooks/useRotation';
import RotationScreen from '../../../src/screens/rotation/RotationScreen';
import {setServerTime} from '../../../src/services/serverClock';
import {
  buildErrorResponse,
  fakeApi,
  getCurrentRoute,
  getInstantInHours,
  goOffline,
  goOnline,
  PENDING_RESPONSE,
  pressButton,
  renderScreen,
} from '../../support';
import {buildPlan, buildRotation} from '../../support/rotationFixtures';

const PLAN_ROUTE = 'PUT /staff/events/event-1/rotation';
const PROGRESS_ROUTE = `${PLAN_ROUTE}/progress`;
const UNSENT_ROUND_STATE = {
  rotationProgress: {'event-1': {roundNumber: 1, endsAt: getInstantInHours(1)}},
};

function SyncedRotationScreen(props) {
  useRotationSync();
  return <RotationScreen {...props} />;
}

function renderRotation(response = buildRotation(), state) {
  fakeApi.mockRoute('GET /staff/events/event-1/rotation', response);
  return renderScreen(<SyncedRotationScreen />, {
    params: {eventId: 'event-1'},
    state,
  });
}

function renderStartedRound(
  currentRoundNumber,
  roundEndsAt = getInstantInHours(1),
) {
  return renderRotation(
    buildRotation({plan: buildPlan({currentRoundNumber, roundEndsAt})}),
  );
}

beforeEach(() => Vibration.vibrate.mockClear());

describe('before a plan exists', () => {
  test('shows a skeleton on first load', async () => {
    await renderRotation(PENDING_RESPONSE);

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
  });

  test('offers a retry after a failure', async () => {
    await renderRotation(buildErrorResponse(500, 'internal_error'));

    expect(
      await screen.findByRole('button', {name: 'Try again'}),
    ).toBeVisible();
  });

  test('leads to check-in when nobody has arrived', async () => {
    await renderRotation(buildRotation({attendees: [], plan: null}));

    await pressButton('Check people in');

    expect(getCurrentRoute().name).toBe('CheckIn');
  });

  test('plans with the chosen rounds, minutes and attendees', async () => {
    await renderRotation(buildRotation({plan: null}));
    await pressButton('Plan the rotation');
    await pressButton('Fewer rounds');
    await pressButton('More minutes');
    await userEvent.press(screen.getByRole('switch', {name: 'Dev'}));

    await pressButton('Plan rounds');

    expect(fakeApi.getRequests(PLAN_ROUTE)[0].body).toEqual({
      roundCount: 11,
      roundMinutes: 6,
      excludedBookingIds: ['booking-dev'],
    });
  });

  test('explains a refused plan', async () => {
    fakeApi.mockRoute(PLAN_ROUTE, buildErrorResponse(409, 'no_pairings'));
    await renderRotation(buildRotation({plan: null}));
    await pressButton('Plan the rotation');

    await pressButton('Plan rounds');

    expect(await screen.findByText(/aren't two guests/)).toBeOnTheScreen();
  });
});

describe('with a plan', () => {
  test("shows the first round's tables and byes", async () => {
    await renderRotation();

    expect(
      await screen.findByLabelText('Table 1: Maya, badge 3, with Tom, badge 1'),
    ).toBeVisible();
    expect(screen.getByText('Dev, badge 2')).toBeVisible();
  });

  test('pages to a later round', async () => {
    await renderRotation();

    await pressButton('Next round');

    expect(screen.getByLabelText(/with Dev/)).toBeVisible();
  });

  test('suggests replanning when the plan is outdated', async () => {
    await renderRotation(buildRotation({plan: buildPlan({isOutdated: true})}));

    expect(await screen.findByText('The guest list has changed')).toBeVisible();
  });

  test('the timer is right after the phone has slept', async () => {
    const endsAt = getInstantInHours(1);
    await renderStartedRound(1, endsAt);
    await screen.findByRole('timer');

    setServerTime(Date.parse(endsAt) - 110_000);

    expect(await screen.findByText(/^1:\d\d$/)).toBeVisible();
  });

  test('vibrates once when the round ends', async () => {
    const endsAt = getInstantInHours(1);
    await renderStartedRound(1, endsAt);
    await screen.findByRole('timer');

    setServerTime(Date.parse(endsAt));

    await waitFor(() => expect(Vibration.vibrate).toHaveBeenCalledTimes(1));
  });

  test("shows the next round's tables once the time is up", async () => {
    await renderStartedRound(1, getInstantInHours(-1));

    expect(await screen.findByLabelText(/with Dev/)).toBeVisible();
  });

  test('asks before ending a round early', async () => {
    await renderStartedRound(1);

    await pressButton('Start round 2');

    expect(await screen.findByText('End this round early?')).toBeOnTheScreen();
    expect(fakeApi.getRequests(PROGRESS_ROUTE)).toEqual([]);
  });

  test('has no start button after the last round', async () => {
    await renderStartedRound(2, getInstantInHours(-1));

    await screen.findByText('That was the last round');

    expect(screen.queryByRole('button', {name: /Start round/})).toBeNull();
  });
});

describe('offline', () => {
  test('starts a round', async () => {
    await renderRotation();
    goOffline();

    await pressButton('Start round 1');

    expect(screen.getByText('Round 1 of 2')).toBeVisible();
  });

  test('reports a started round when the connection returns', async () => {
    goOffline();
    await renderRotation(buildRotation(), UNSENT_ROUND_STATE);

    goOnline();

    await waitFor(() =>
      expect(fakeApi.getRequests(PROGRESS_ROUTE)).toHaveLength(1),
    );
  });

  test('does not replan while a started round is unreported', async () => {
    fakeApi.mockRoute(
      PROGRESS_ROUTE,
      buildErrorResponse(503, 'service_unavailable'),
    );
    await renderRotation(buildRotation(), UNSENT_ROUND_STATE);
    await pressButton('Replan');

    await pressButton('Replan from round 2');

    expect(await screen.findByText(/very busy/)).toBeOnTheScreen();
    expect(fakeApi.getRequests(PLAN_ROUTE)).toEqual([]);
  });

  test('drops a started round that the server refuses', async () => {
    fakeApi.mockRoute(
      PROGRESS_ROUTE,
      buildErrorResponse(409, 'rotation_changed'),
    );

    await renderRotation(buildRotation(), UNSENT_ROUND_STATE);

    expect(await screen.findByText('2 rounds ready to go')).toBeVisible();
  });
});
