import {registerNotificationHandlers} from '../../src/services/notificationHandlers';
import {createFakeTokenStore} from '../support/fakeAdapters';
import {buildErrorResponse, fakeApi} from '../support/fakeApi';
import {createFakeNotifier} from '../support/fakeNotifier';
import {
  buildMessageNotification,
  buildReminder,
  buildSummary,
} from '../support/notificationFixtures';

const SUMMARY_ROUTE = 'GET /notifications/summary';

function registerHandlers({token}) {
  const notifier = createFakeNotifier();
  const backgroundFetch = {registerTask: jest.fn()};
  const tokenStore = createFakeTokenStore({token});
  registerNotificationHandlers({backgroundFetch, notifier, tokenStore});
  const [task] = backgroundFetch.registerTask.mock.lastCall;

  function runPoll(response) {
    fakeApi.mockRoute(SUMMARY_ROUTE, response);
    return task();
  }
  return {notifier, runPoll};
}

test('polls with the token in the keychain', async () => {
  const {runPoll} = registerHandlers({token: 'stored-token'});

  await runPoll(buildSummary());

  const [request] = fakeApi.getRequests(SUMMARY_ROUTE);
  expect(request.headers.Authorization).toBe('Bearer stored-token');
});

test('displays what has arrived since the last poll', async () => {
  const {notifier, runPoll} = registerHandlers({token: 'stored-token'});
  await runPoll(buildSummary());

  await runPoll(buildSummary({displayable: [buildMessageNotification()]}));

  expect(notifier.displayNotification).toHaveBeenCalledWith(
    expect.objectContaining({title: 'New message from Tom', toggle: 'matches'}),
  );
});

test('makes no request while signed out', async () => {
  const {runPoll} = registerHandlers({token: null});

  await runPoll(buildSummary());

  expect(fakeApi.getRequests(SUMMARY_ROUTE)).toEqual([]);
});

test('cancels the reminders of a revoked session', async () => {
  const {notifier, runPoll} = registerHandlers({token: 'stored-token'});
  await runPoll(buildSummary({scheduled: [buildReminder()]}));

  await runPoll(buildErrorResponse(401, 'unauthenticated'));

  expect(await notifier.getScheduledIds()).toEqual([]);
});
