import {readFileSync} from 'node:fs';
import {resolveNotificationRoute} from '../../src/navigation/notificationTargets';
import {describeNotification} from '../../src/utils/notificationContent';
import {buildNotification} from '../support/notificationFixtures';

const openApi = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const SERVER_KINDS = openApi.components.schemas.NotificationKind.enum;
const REFUND = {amountPence: 1550, refundPence: 1550, currency: 'GBP'};
const TICKET_ROUTE = {name: 'Ticket', params: {bookingId: 'booking-1'}};
const EVENT_PARAMS = {eventId: 'event-1'};

test.each(SERVER_KINDS)('the app knows the kind %s', kind => {
  const notification = buildNotification({kind, payload: REFUND});

  expect(describeNotification(notification).title).not.toBe(
    'News from Wellmet',
  );
  expect(resolveNotificationRoute(notification).name).not.toBe('Inbox');
});

test.each([
  ['reminder_24h', {}, 'Twelve Dates is Thu 7:30\u00a0pm, at The Glasshouse.'],
  ['round_result', {matchCount: 1}, 'You have a new match from Twelve Dates.'],
  [
    'round_result',
    {matchCount: 3},
    'You have 3 new matches from Twelve Dates.',
  ],
  [
    'ticket_refunded',
    {amountPence: 0},
    'Your ticket for Twelve Dates is cancelled.',
  ],
  [
    'event_cancelled',
    REFUND,
    "Sorry, Twelve Dates isn't going ahead. £15.50 is on its way back to your card.",
  ],
  ['future_kind', {}, 'Update the app to read this.'],
])('describes %s with %j', (kind, payload, expectedBody) => {
  const {body} = describeNotification(buildNotification({kind, payload}));

  expect(body).toBe(expectedBody);
});

test.each([
  ['reminder_2h', {}, TICKET_ROUTE],
  ['event_cancelled', {}, TICKET_ROUTE],
  [
    'event_cancelled',
    {bookingId: null},
    {name: 'EventDetail', params: EVENT_PARAMS},
  ],
  ['waitlist_offer', {}, {name: 'EventDetail', params: EVENT_PARAMS}],
  ['picks_open', {}, {name: 'Picks', params: EVENT_PARAMS}],
  ['feedback_request', {}, {name: 'Feedback', params: EVENT_PARAMS}],
  [
    'round_result',
    {matchCount: 1},
    {name: 'Home', params: {screen: 'Matches'}},
  ],
  ['round_result', {matchCount: 0}, {name: 'Home', params: {screen: 'Events'}}],
])('resolves the route of %s with %j', (kind, payload, expectedRoute) => {
  const route = resolveNotificationRoute(buildNotification({kind, payload}));

  expect(route).toEqual(expectedRoute);
});
