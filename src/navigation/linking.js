import {Linking} from 'react-native';
import {openRoute} from './navigationRef';

const EVENT_LINK_PATTERN = /^wellmet:\/\/events\/([0-9a-f-]{36})\/?([?#].*)?$/i;

/** Return the route for `url`, or null if it is not a link to an event. */
export function parseLink(url) {
  const eventId = url?.match(EVENT_LINK_PATTERN)?.[1].toLowerCase();
  return eventId ? {name: 'EventDetail', params: {eventId}} : null;
}

function openLink(url) {
  const route = parseLink(url);
  if (route) {
    openRoute(route);
  }
}

/**
 * Open the link that launched the app, and later ones. React Navigation's `linking`
 * option would drop a link that arrives before sign-in.
 *
 * @returns {() => void} a function that unsubscribes
 */
export function subscribeToLinks() {
  Linking.getInitialURL().then(openLink);
  const subscription = Linking.addEventListener('url', ({url}) =>
    openLink(url),
  );
  return () => subscription.remove();
}
