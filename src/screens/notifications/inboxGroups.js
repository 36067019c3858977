import {
  formatDayMonth,
  formatTime,
  formatWeekdayTime,
  toZonedMoment,
} from '../../utils/dateTime';

const AGE_GROUPS = [
  {title: 'Today', maxAgeDays: 0, formatInstant: formatTime},
  {title: 'Yesterday', maxAgeDays: 1, formatInstant: formatTime},
  {title: 'This week', maxAgeDays: 6, formatInstant: formatWeekdayTime},
  {title: 'Earlier', maxAgeDays: Infinity, formatInstant: formatDayMonth},
];

function findAgeGroup(instant, nowMs) {
  const today = toZonedMoment(nowMs).startOf('day');
  const ageDays = today.diff(toZonedMoment(instant).startOf('day'), 'days');
  return AGE_GROUPS.find(({maxAgeDays}) => ageDays <= maxAgeDays);
}

/** Returns the list rows of `notifications` (newest first), grouped by the phone's calendar. */
export function buildInboxRows(notifications, nowMs) {
  const groups = notifications.map(({createdAt}) =>
    findAgeGroup(createdAt, nowMs),
  );
  return notifications.map((notification, index) => {
    const group = groups[index];
    return {
      id: notification.id,
      notification,
      timeLabel: group.formatInstant(notification.createdAt),
      groupTitle: group.title,
      isFirstInGroup: group !== groups[index - 1],
      isLastInGroup: group !== groups[index + 1],
    };
  });
}
