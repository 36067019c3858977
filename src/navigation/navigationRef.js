import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import {shallowEqual} from 'react-redux';

export const navigationRef = createNavigationContainerRef();

let pendingRoute = null;

function getAvailableRouteNames() {
  const rootState = navigationRef.isReady() && navigationRef.getRootState();
  return rootState ? rootState.routeNames : [];
}

function isCurrentRoute({name, params}) {
  const currentRoute = navigationRef.getCurrentRoute();
  return (
    currentRoute.name === name && shallowEqual(currentRoute.params, params)
  );
}

/** Open the route that `openRoute` deferred, if the signed-in screens now exist. */
export function openPendingRoute() {
  const routeNames = getAvailableRouteNames();
  if (!pendingRoute || !routeNames.includes('Home')) {
    return;
  }
  const route = pendingRoute;
  pendingRoute = null;

  if (route.name === 'Home') {
    navigationRef.dispatch(StackActions.popTo('Home', route.params));
  } else if (routeNames.includes(route.name) && !isCurrentRoute(route)) {
    navigationRef.dispatch(StackActions.push(route.name, route.params));
  }
}

/**
 * Open a screen for a link or a notification tap, on top of the current one. During
 * launch, sign-in and profile setup the route is deferred. A tab is
 * `{name: 'Home', params: {screen: 'Matches'}}`.
 *
 * @param {{name: string, params?: object}} route
 */
export function openRoute(route) {
  pendingRoute = route;
  openPendingRoute();
}
