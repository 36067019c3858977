import {StyleSheet} from 'react-native';
import {Chip} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {colors, spacing} from '../../theme';
import {formatDate, toZonedMoment} from '../../utils/dateTime';

function getMidnightAfter(instant, dayCount) {
  return toZonedMoment(instant).startOf('day').add(dayCount, 'days').valueOf();
}

/** The label changes at midnight, also in a chat that was left open. */
export default function DayChip({instant}) {
  const isBeforeToday = useHasPassed(getMidnightAfter(instant, 1));
  const isBeforeYesterday = useHasPassed(getMidnightAfter(instant, 2));
  const recentLabel = isBeforeToday ? 'Yesterday' : 'Today';
  return (
    <Chip
      label={isBeforeYesterday ? formatDate(instant) : recentLabel}
      style={styles.chip}
    />
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'center',
    marginVertical: spacing.sm,
    backgroundColor: colors.divider,
  },
});
