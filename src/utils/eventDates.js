import {toZonedMoment} from './dateTime';

const EVENING_START_HOUR = 17;

/** Returns the date of `instant` in `timeZone` as 'YYYY-MM-DD'. */
export function toLocalDate(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('YYYY-MM-DD');
}

/** Returns the first date after both the event and `now` that has the event's weekday. */
export function getNextWeeklyDate({startsAt, timeZone}, now) {
  const start = toZonedMoment(startsAt, timeZone);
  const elapsedWeekCount = Math.max(0, -start.diff(now, 'weeks'));
  return toLocalDate(start.add(elapsedWeekCount + 1, 'weeks'), timeZone);
}

export function formatDateWithYear(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('ddd D MMM YYYY');
}

export function isEveningEvent({startsAt, timeZone}) {
  return toZonedMoment(startsAt, timeZone).hour() >= EVENING_START_HOUR;
}
