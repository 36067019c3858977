import {screen} from '@testing-library/react-native';
import FeedbackSummaryScreen from '../../../src/screens/feedback/FeedbackSummaryScreen';
import {buildEvent, buildPage, fakeApi, renderScreen} from '../../support';
import {defineQueryStateTests} from '../../support/queryStateTests';

const SUMMARY_ROUTE = 'GET /staff/events/:eventId/feedback';
const COMMENTS_ROUTE = `${SUMMARY_ROUTE}/comments`;
const ROUND_ROUTE = 'GET /staff/events/:eventId/matching-round';

function buildDistribution(counts) {
  return counts.map((count, index) => ({rating: 5 - index, count}));
}

const summary = {
  event: buildEvent(),
  attendeeCount: 8,
  responseCount: 3,
  averageRating: 14 / 3,
  distribution: buildDistribution([2, 1, 0, 0, 0]),
};
const matchingRound = {
  event: buildEvent({status: 'completed'}),
  state: 'closed',
  checkedInCount: 8,
  submittedCount: 7,
  matchCount: 4,
  matchedAttendeeCount: 6,
};

function renderSummary() {
  return renderScreen(<FeedbackSummaryScreen />, {
    params: {eventId: 'event-1'},
  });
}

beforeEach(() => {
  fakeApi.mockRoute(SUMMARY_ROUTE, summary);
  fakeApi.mockRoute(ROUND_ROUTE, matchingRound);
  fakeApi.mockRoute(
    COMMENTS_ROUTE,
    buildPage([{id: 'feedback-1', rating: 5, comment: 'Lovely hosts.'}]),
  );
});

defineQueryStateTests({
  route: SUMMARY_ROUTE,
  response: summary,
  expectedText: 'Lovely hosts.',
  render: renderSummary,
});

test('draws each rating as its share of the responses', async () => {
  await renderSummary();

  expect(
    await screen.findByLabelText('5 stars: 2 guests'),
  ).toHaveAccessibilityValue({now: 67});
});

test('shows the average and the response rate', async () => {
  await renderSummary();

  expect(await screen.findByText('4.7')).toBeOnTheScreen();
  expect(screen.getByText('3 of 8 guests replied · 38%')).toBeOnTheScreen();
});

test('shows the share of attendees with a match', async () => {
  await renderSummary();

  expect(await screen.findByLabelText('Got a match: 75%')).toBeOnTheScreen();
});

test.each(['open', 'closed'])(
  'shows no match figures while the round is %s and matching has not run',
  async state => {
    fakeApi.mockRoute(ROUND_ROUTE, {
      ...matchingRound,
      state,
      matchCount: null,
      matchedAttendeeCount: null,
    });

    await renderSummary();

    expect(await screen.findByLabelText('Got a match: –')).toBeOnTheScreen();
  },
);

test('explains an event without feedback', async () => {
  fakeApi.mockRoute(SUMMARY_ROUTE, {
    ...summary,
    responseCount: 0,
    averageRating: null,
    distribution: buildDistribution([0, 0, 0, 0, 0]),
  });
  fakeApi.mockRoute(COMMENTS_ROUTE, buildPage());

  await renderSummary();

  expect(await screen.findByText('No ratings yet')).toBeOnTheScreen();
  expect(screen.getByText('No comments yet')).toBeOnTheScreen();
});
