import {onlineManager} from '@tanstack/react-query';
import {
  httpClient,
  setSessionToken,
  setUnauthenticatedHandler,
} from '../../src/services/httpClient';
import {getServerTime} from '../../src/services/serverClock';
import {getErrorMessage} from '../../src/utils/errorMessages';
import {buildErrorResponse, fakeApi, NETWORK_FAILURE} from '../support/fakeApi';

function getRequestError(response) {
  fakeApi.mockRoute('GET /me', response);
  return httpClient.get('/me').catch(error => error);
}

test("an error carries the server's code and fields", async () => {
  const error = await getRequestError(
    buildErrorResponse(422, 'validation_failed', {fields: {city: 'required'}}),
  );

  expect(error).toMatchObject({
    name: 'ApiError',
    status: 422,
    code: 'validation_failed',
    fields: {city: 'required'},
  });
});

test('an unknown code is shown as a general message', async () => {
  const error = await getRequestError(buildErrorResponse(409, 'new_rule'));

  expect(getErrorMessage(error)).toBe(
    'Something went wrong. Please try again.',
  );
});

test.each([
  ['no response', NETWORK_FAILURE],
  ["a proxy's 502", buildErrorResponse(502, undefined)],
])('%s means offline', async (description, response) => {
  const error = await getRequestError(response);

  expect(error.code).toBe('offline');
  expect(onlineManager.isOnline()).toBe(false);
});

test("the server's own 503 means online", async () => {
  onlineManager.setOnline(false);

  await getRequestError(buildErrorResponse(503, 'mail_unavailable'));

  expect(onlineManager.isOnline()).toBe(true);
});

test('a 401 for an earlier token does not end the current session', async () => {
  const handleUnauthenticated = jest.fn();
  setUnauthenticatedHandler(handleUnauthenticated);
  setSessionToken('first-token');

  await getRequestError(() => {
    setSessionToken('second-token');
    return buildErrorResponse(401, 'unauthenticated');
  });

  expect(handleUnauthenticated).not.toHaveBeenCalled();
});

test("the clock follows a response's X-Server-Time", async () => {
  const serverTime = Date.UTC(2038, 1, 11);

  await getRequestError(
    buildErrorResponse(404, 'not_found', {
      headers: {'x-server-time': String(serverTime)},
    }),
  );

  expect(Math.abs(getServerTime() - serverTime)).toBeLessThan(60_000);
});
