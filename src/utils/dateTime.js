// The 10-year build is 60 KB; the full time zone data is 729 KB.
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import {NO_BREAK_SPACE} from './text';

const WALL_CLOCK_FORMAT = 'YYYY-MM-DDTHH:mm';
const TIME_FORMAT = `h:mm${NO_BREAK_SPACE}a`;

/** Returns `instant` in the IANA `timeZone`, or in the device's zone when that is omitted. */
export function toZonedMoment(instant, timeZone) {
  return timeZone ? moment(instant).tz(timeZone) : moment(instant);
}

/** Returns the local time in `timeZone` as 'YYYY-MM-DDTHH:mm'. */
export function toWallClock(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format(WALL_CLOCK_FORMAT);
}

/** Inverse of toWallClock. Returns an ISO 8601 string in UTC. */
export function toInstant(wallClock, timeZone) {
  return moment.tz(wallClock, WALL_CLOCK_FORMAT, timeZone).toISOString();
}

export function getTimeZoneNames() {
  return moment.tz.names();
}

export function formatTime(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format(TIME_FORMAT);
}

export function formatDate(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('ddd D MMM');
}

export function formatLongDate(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('dddd D MMMM');
}

export function formatDayMonth(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('D MMM');
}

export function formatFullDate(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format('D MMMM YYYY');
}

export function formatDateTime(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format(`ddd D MMM, ${TIME_FORMAT}`);
}

export function formatWeekdayTime(instant, timeZone) {
  return toZonedMoment(instant, timeZone).format(`ddd ${TIME_FORMAT}`);
}

/** Names the end's date when the range lasts a day or more. */
export function formatTimeRange(startsAt, endsAt, timeZone) {
  const isMultiDay = moment(endsAt).diff(startsAt, 'hours') >= 24;
  const formatEnd = isMultiDay ? formatDateTime : formatTime;
  return `${formatTime(startsAt, timeZone)} – ${formatEnd(endsAt, timeZone)}`;
}

/** Formats a zoneless 'HH:mm' value. */
export function formatTimeOfDay(time) {
  return formatTime(moment.utc(time, 'HH:mm'));
}
