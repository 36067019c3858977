import RotationScreen from '../../screens/rotation/RotationScreen';
import ScheduleScreen from '../../screens/schedule/ScheduleScreen';

/** @type {import('./index').RouteDefinition[]} */
export const rotationRoutes = [
  {name: 'Schedule', component: ScheduleScreen},
  {name: 'Rotation', component: RotationScreen, access: 'staff'},
];
