import FeedbackScreen from '../../screens/feedback/FeedbackScreen';
import FeedbackSummaryScreen from '../../screens/feedback/FeedbackSummaryScreen';
import EventBookingsScreen from '../../screens/host/EventBookingsScreen';
import FailedRefundsScreen from '../../screens/host/FailedRefundsScreen';
import StaffEventGroupScreen from '../../screens/host/StaffEventGroupScreen';
import EventDashboardScreen from '../../screens/host/dashboard/EventDashboardScreen';
import EventEditorScreen from '../../screens/host/editor/EventEditorScreen';

/** @type {import('./index').RouteDefinition[]} */
export const hostRoutes = [
  {name: 'Feedback', component: FeedbackScreen},
  {name: 'StaffEventGroup', component: StaffEventGroupScreen, access: 'staff'},
  {name: 'EventEditor', component: EventEditorScreen, access: 'staff'},
  {name: 'EventDashboard', component: EventDashboardScreen, access: 'staff'},
  {name: 'EventBookings', component: EventBookingsScreen, access: 'staff'},
  {name: 'FailedRefunds', component: FailedRefundsScreen, access: 'staff'},
  {name: 'FeedbackSummary', component: FeedbackSummaryScreen, access: 'staff'},
];
