import {screen} from '@testing-library/react-native';
import {Share} from 'react-native';
import EventDashboardScreen from '../../../src/screens/host/dashboard/EventDashboardScreen';
import {
  buildErrorResponse,
  chooseDate,
  fakeApi,
  getCurrentRoute,
  pressButton,
  renderScreen,
} from '../../support';
import {
  buildDraftEvent,
  buildPayments,
  buildStaffEvent,
} from '../../support/hostFixtures';
import {defineQueryStateTests} from '../../support/queryStateTests';

const EVENT_PATH = '/staff/events/:eventId';

function renderDashboard() {
  return renderScreen(<EventDashboardScreen />, {params: {eventId: 'event-1'}});
}

async function renderWithEvent(event = buildStaffEvent()) {
  fakeApi.mockRoute(`GET ${EVENT_PATH}`, event);
  await renderDashboard();
  await screen.findByText(event.title);
}

function mockCancellationPreview(
  response = {refundCount: 23, refundPence: 50600, currency: 'GBP'},
) {
  fakeApi.mockRoute(`GET ${EVENT_PATH}/cancellation-preview`, response);
}

defineQueryStateTests({
  route: `GET ${EVENT_PATH}`,
  response: buildStaffEvent(),
  expectedText: '11 of 12 · 1 held',
  render: renderDashboard,
});

test('shows the seat counts', async () => {
  await renderWithEvent();

  for (const label of ['Sold: 23', 'Held: 1', 'Waiting: 5', 'Checked in: 17']) {
    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  }
});

test.each([
  ['revenuePence', 'Taken: £22.00'],
  ['refundedPence', 'Refunded: −£22.00'],
  ['disputedPence', 'Disputed: −£22.00'],
  ['forfeitedPence', 'Of which forfeited: £22.00'],
])('shows %s as "%s"', async (name, expectedLabel) => {
  await renderWithEvent(
    buildStaffEvent({payments: buildPayments({[name]: 2200})}),
  );

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test.each([
  [/^Bookings/, 'EventBookings'],
  [/^Check-in/, 'CheckIn'],
  [/^Guest list/, 'Roster'],
  [/^Table rotation/, 'Rotation'],
  [/^Feedback/, 'FeedbackSummary'],
  ['Close round', 'CloseRound'],
  ['Edit event', 'EventEditor'],
])('links %s to %s', async (buttonName, expectedRouteName) => {
  await renderWithEvent(
    buildStaffEvent({phase: 'picks_open', pairingFormat: 'everyone'}),
  );

  await pressButton(buttonName);

  expect(getCurrentRoute()).toEqual({
    name: expectedRouteName,
    params: {eventId: 'event-1'},
  });
});

test('shares the link to the public page', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderWithEvent();

  await pressButton('Share event');

  expect(share.mock.calls[0][0].message).toContain('/share/events/event-1');
});

test('offers no change to a cancelled event', async () => {
  await renderWithEvent(
    buildStaffEvent({status: 'cancelled', phase: 'cancelled'}),
  );

  expect(
    screen.queryByRole('button', {name: /Edit|Cancel|Share|draft/}),
  ).toBeNull();
});

test('returns an event without bookings to draft', async () => {
  fakeApi.mockRoute(`POST ${EVENT_PATH}/unpublish`, buildDraftEvent());
  await renderWithEvent(buildStaffEvent({hasBookings: false}));

  await pressButton('Return to draft');
  await pressButton('Yes, make it a draft');

  expect(await screen.findByText('Returned to draft')).toBeOnTheScreen();
});

test('explains why a draft with a past date cannot be published', async () => {
  fakeApi.mockRoute(
    `POST ${EVENT_PATH}/publish`,
    buildErrorResponse(422, 'validation_failed', {
      fields: {startsAt: 'start_in_past'},
    }),
  );
  await renderWithEvent(buildDraftEvent());

  await pressButton('Publish');

  expect(await screen.findByText(/Its date has passed/)).toBeOnTheScreen();
});

test('closes after discarding a draft', async () => {
  fakeApi.mockRoute(`POST ${EVENT_PATH}/cancel`, {});
  await renderWithEvent(buildDraftEvent());

  await pressButton('Discard draft');
  await pressButton('Discard');

  expect(await screen.findByText('Draft discarded')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('Home');
});

test('duplicates to the chosen date and opens the copy', async () => {
  fakeApi.mockRoute(`POST ${EVENT_PATH}/duplicate`, ({body}) => ({
    id: `copy-${body.date}`,
  }));
  await renderWithEvent();
  await pressButton('Duplicate to a new date');
  await pressButton('New date');
  await chooseDate('2038-04-15');

  await pressButton('Create draft');

  expect(await screen.findByText('Copy saved as a draft')).toBeOnTheScreen();
  expect(getCurrentRoute().params).toEqual({eventId: 'copy-2038-04-15'});
});

describe('cancelling', () => {
  beforeEach(() => renderWithEvent());

  test('shows the refund count and total first', async () => {
    mockCancellationPreview();

    await pressButton('Cancel event');

    expect(await screen.findByLabelText('Refunds: 23')).toBeOnTheScreen();
    expect(screen.getByLabelText('In total: £506')).toBeOnTheScreen();
  });

  test('is disabled when the refunds could not be counted', async () => {
    mockCancellationPreview(buildErrorResponse(500, 'internal_error'));

    await pressButton('Cancel event');

    await screen.findByRole('button', {name: 'Count the refunds again'});
    expect(
      screen.getByRole('button', {name: 'Cancel and refund'}),
    ).toBeDisabled();
  });

  test.each([
    ['a success', {}, 'Event cancelled'],
    [
      'a refusal',
      buildErrorResponse(409, 'event_not_editable'),
      /is over or cancelled/,
    ],
  ])('reports %s', async (_, response, expectedText) => {
    mockCancellationPreview();
    fakeApi.mockRoute(`POST ${EVENT_PATH}/cancel`, response);
    await pressButton('Cancel event');
    await screen.findByLabelText('Refunds: 23');

    await pressButton('Cancel and refund');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});
