import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Chip} from '../../components';
import {useHasPassed} from '../../hooks/useCountdown';
import {useIsOffline} from '../../hooks/useIsOffline';
import {
  selectConflicts,
  selectUnsentScanCount,
} from '../../store/scanQueueSlice';
import {spacing} from '../../theme';
import {formatDate} from '../../utils/dateTime';

export default function CheckInStatusChips({eventId, rosterQuery}) {
  const roster = rosterQuery.data;
  const isOffline = useIsOffline();
  const hasOpened = useHasPassed(roster?.checkInOpensAt);
  const unsentCount = useSelector(state =>
    selectUnsentScanCount(state, eventId),
  );
  const conflicts = useSelector(state => selectConflicts(state, eventId));

  return (
    <View aria-live="polite" style={styles.row}>
      {isOffline && (
        <Chip
          icon="cloud-offline-outline"
          tone="accent"
          label={roster ? 'Offline' : 'Offline – no guest list saved'}
        />
      )}
      {!isOffline && !roster && rosterQuery.isError && (
        <Chip
          icon="refresh"
          tone="error"
          label="Guest list didn't load. Retrying…"
        />
      )}
      {unsentCount > 0 && (
        <Chip
          icon="time-outline"
          tone="surface"
          label={`${unsentCount} waiting to send`}
        />
      )}
      {conflicts.length > 0 && (
        <Chip
          icon="flag"
          tone="error"
          label={`${conflicts.length} flagged on the guest list`}
        />
      )}
      {roster && !hasOpened && (
        <Chip
          icon="calendar-outline"
          tone="surface"
          label={`Check-in opens ${formatDate(
            roster.checkInOpensAt,
            roster.timeZone,
          )}`}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
    marginTop: 'auto',
    padding: spacing.md,
    pointerEvents: 'none',
  },
});
