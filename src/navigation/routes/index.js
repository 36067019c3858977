import {accountRoutes} from './accountRoutes';
import {bookingRoutes} from './bookingRoutes';
import {checkInRoutes} from './checkInRoutes';
import {hostRoutes} from './hostRoutes';
import {matchingRoutes} from './matchingRoutes';
import {notificationRoutes} from './notificationRoutes';
import {rotationRoutes} from './rotationRoutes';

/**
 * @typedef {object} RouteDefinition
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {'public' | 'signed_in' | 'staff'} [access] defaults to 'signed_in'
 * @property {object} [options] native-stack screen options
 */

const FEATURE_ROUTES = [
  ...accountRoutes,
  ...bookingRoutes,
  ...checkInRoutes,
  ...hostRoutes,
  ...matchingRoutes,
  ...notificationRoutes,
  ...rotationRoutes,
];

/** @returns {RouteDefinition[]} */
export function getRoutesByAccess(access) {
  return FEATURE_ROUTES.filter(
    route => (route.access ?? 'signed_in') === access,
  );
}
