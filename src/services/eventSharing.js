import {Share} from 'react-native';
import {getApiUrl} from '../config/apiUrl';
import {formatDateTime} from '../utils/dateTime';

/** Opens the system share sheet with a link to the event's public page. */
export function shareEvent(event) {
  const url = `${getApiUrl()}/share/events/${event.id}`;
  const startTime = formatDateTime(event.startsAt, event.timeZone);
  // Android ignores the `url` option, so the link is part of the message.
  return Share.share({
    title: event.title,
    message: `${event.title} · ${startTime} · ${event.city}\n${url}`,
  });
}
