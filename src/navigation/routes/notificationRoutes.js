import InboxScreen from '../../screens/notifications/InboxScreen';

/** @type {import('./index').RouteDefinition[]} */
export const notificationRoutes = [{name: 'Inbox', component: InboxScreen}];
