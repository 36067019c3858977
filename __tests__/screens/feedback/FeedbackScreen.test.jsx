import {screen, userEvent} from '@testing-library/react-native';
import FeedbackScreen from '../../../src/screens/feedback/FeedbackScreen';
import {
  buildErrorResponse,
  buildEvent,
  fakeApi,
  pressButton,
  renderScreen,
} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const FETCH_ROUTE = 'GET /events/:eventId/feedback';
const SAVE_ROUTE = 'PUT /events/:eventId/feedback';

function buildFeedback(overrides) {
  return {event: buildEvent(), rating: null, comment: null, ...overrides};
}

function renderFeedback() {
  return renderScreen(<FeedbackScreen />, {params: {eventId: 'event-1'}});
}

async function enterFeedback(comment) {
  await userEvent.press(await screen.findByRole('radio', {name: '4 stars'}));
  await userEvent.paste(screen.getByLabelText('Anything to add?'), comment);
}

beforeEach(() => {
  fakeApi.mockRoute(FETCH_ROUTE, buildFeedback());
  fakeApi.mockRoute(SAVE_ROUTE, ({body}) => buildFeedback(body));
});

defineQueryStateTests({
  route: FETCH_ROUTE,
  response: buildFeedback(),
  expectedText: 'How was your night?',
  render: renderFeedback,
  isRefreshable: false,
});

test('sends the rating and the comment', async () => {
  await renderFeedback();
  await enterFeedback('Lovely hosts. ');

  await pressButton('Send feedback');

  expect(await screen.findByText('Thanks for your feedback')).toBeOnTheScreen();
  expect(fakeApi.getRequests(SAVE_ROUTE)[0].body).toEqual({
    rating: 4,
    comment: 'Lovely hosts.',
  });
});

test('requires a rating', async () => {
  await renderFeedback();

  await pressButton('Send feedback');

  expect(await screen.findByText('Choose a rating')).toBeOnTheScreen();
});

test('rejects a comment over 1000 characters', async () => {
  await renderFeedback();

  await enterFeedback('x'.repeat(1001));

  expect(
    await screen.findByText('Use up to 1000 characters'),
  ).toBeOnTheScreen();
});

test('starts from the saved feedback', async () => {
  fakeApi.mockRoute(
    FETCH_ROUTE,
    buildFeedback({rating: 2, comment: 'Too loud.'}),
  );

  await renderFeedback();

  expect(await screen.findByRole('radio', {name: '2 stars'})).toBeChecked();
  expect(screen.getByDisplayValue('Too loud.')).toBeOnTheScreen();
});

test('keeps the comment when saving fails', async () => {
  fakeApi.mockRoute(SAVE_ROUTE, buildErrorResponse(500, 'internal_error'));
  await renderFeedback();
  await enterFeedback('Lovely hosts.');

  await pressButton('Send feedback');

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Lovely hosts.')).toBeOnTheScreen();
});

test.each([
  [403, 'feedback_not_allowed', "You weren't checked in"],
  [409, 'feedback_not_open', 'Not just yet'],
])('explains the %i refusal %s', async (status, code, expectedTitle) => {
  fakeApi.mockRoute(FETCH_ROUTE, buildErrorResponse(status, code));

  await renderFeedback();

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});
