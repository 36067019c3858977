import {navigationRef, openRoute} from './navigationRef';

const PARENT_TAB_BY_SCREEN = {
  Chat: 'Matches',
  Picks: 'Matches',
  Ticket: 'MyTickets',
  Feedback: 'MyTickets',
  EditProfile: 'Account',
  ReportDetail: 'Host',
};

function buildTabRoute(screen) {
  return {name: 'Home', params: {screen}};
}

/** Returns the screen that a tap opens, in the inbox and on the phone alike. */
export function resolveNotificationRoute({kind, payload}) {
  const {bookingId, eventId, matchId, reportId} = payload;
  const ticketRoute = {name: 'Ticket', params: {bookingId}};
  const eventRoute = {name: 'EventDetail', params: {eventId}};

  switch (kind) {
    case 'reminder_24h':
    case 'reminder_2h':
    case 'ticket_confirmed':
    case 'ticket_refunded':
    case 'charge_refunded':
    case 'event_changed':
      return ticketRoute;
    case 'event_cancelled':
      return bookingId ? ticketRoute : eventRoute;
    case 'new_event':
    case 'waitlist_offer':
      return eventRoute;
    case 'picks_open':
      return {name: 'Picks', params: {eventId}};
    case 'round_result':
      return buildTabRoute(payload.matchCount > 0 ? 'Matches' : 'Events');
    case 'new_message':
      return {name: 'Chat', params: {matchId}};
    case 'feedback_request':
      return {name: 'Feedback', params: {eventId}};
    case 'photo_removed':
      return {name: 'EditProfile'};
    case 'new_report':
      return {name: 'ReportDetail', params: {reportId}};
    default:
      return {name: 'Inbox'};
  }
}

/** Back returns to the screen that was open or, if only the tabs were, to the related tab. */
export function openNotificationRoute(notification) {
  const route = resolveNotificationRoute(notification);
  const parentTab = PARENT_TAB_BY_SCREEN[route.name];
  const rootState = navigationRef.isReady() && navigationRef.getRootState();

  if (parentTab && rootState && rootState.routes.at(-1).name === 'Home') {
    openRoute(buildTabRoute(parentTab));
  }
  openRoute(route);
}

/** Returns whether the open screen already shows what the notification says. */
export function isShownByCurrentScreen({kind, payload}) {
  const route = navigationRef.isReady() && navigationRef.getCurrentRoute();
  if (!route) {
    return false;
  }
  if (kind === 'new_message') {
    return route.name === 'Chat' && route.params.matchId === payload.matchId;
  }
  return (
    kind === 'ticket_confirmed' && route.params?.bookingId === payload.bookingId
  );
}
