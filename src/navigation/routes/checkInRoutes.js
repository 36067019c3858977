import CheckInScreen from '../../screens/checkIn/CheckInScreen';
import RosterScreen from '../../screens/checkIn/RosterScreen';

/** @type {import('./index').RouteDefinition[]} */
export const checkInRoutes = [
  {name: 'CheckIn', component: CheckInScreen, access: 'staff'},
  {name: 'Roster', component: RosterScreen, access: 'staff'},
];
