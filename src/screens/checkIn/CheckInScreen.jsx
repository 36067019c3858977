import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Button, PatternHeader, Screen, ScrollContent} from '../../components';
import {
  useCheckIn,
  useRoster,
  useThumbnailPrefetch,
} from '../../hooks/useCheckIn';
import {colors, radii, spacing} from '../../theme';
import {countCheckedIn, normalizeBookingCode} from '../../utils/roster';
import CheckInClosedState from './CheckInClosedState';
import CheckInStatusChips from './CheckInStatusChips';
import CodeEntrySheet from './CodeEntrySheet';
import ConflictList from './ConflictList';
import {announceResult} from './scanOutcomes';
import ScanResultCard from './ScanResultCard';
import TicketScanner from './TicketScanner';

export default function CheckInScreen({route, navigation}) {
  const {eventId} = route.params;
  const {bottom} = useSafeAreaInsets();
  const {rosterQuery, entries} = useRoster(eventId);
  const checkIn = useCheckIn(eventId, {onResult: announceResult});
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const [typedCode, setTypedCode] = useState('');
  useThumbnailPrefetch(entries);

  const roster = rosterQuery.data;
  const outcome = checkIn.data?.outcome;
  // The refreshed roster has the time of a check-in made on another phone.
  const scannedEntry =
    outcome === 'already_checked_in'
      ? entries.find(entry => entry.code === checkIn.variables)
      : checkIn.data?.entry;
  const isTypedCodeUnknown =
    checkIn.variables === typedCode &&
    ['unknown_code', 'not_in_saved_roster'].includes(outcome);

  function submitTypedCode(code) {
    setIsEnteringCode(false);
    setTypedCode(code);
    checkIn.mutate(code);
  }

  function openRoster() {
    // The result could be undone there.
    checkIn.reset();
    navigation.navigate('Roster', {eventId});
  }

  if (roster?.isClosed) {
    return (
      <Screen header={<PatternHeader title="Check-in" />}>
        <ScrollContent>
          <ConflictList eventId={eventId} timeZone={roster.timeZone} />
          <CheckInClosedState />
        </ScrollContent>
      </Screen>
    );
  }
  return (
    <View style={styles.screen}>
      <TicketScanner
        title={
          roster
            ? `${countCheckedIn(entries)} of ${entries.length} checked in`
            : 'Check-in'
        }
        isPaused={isEnteringCode}
        onCodePresented={text => checkIn.mutate(normalizeBookingCode(text))}>
        <CheckInStatusChips eventId={eventId} rosterQuery={rosterQuery} />
      </TicketScanner>
      <View
        style={[styles.panel, {paddingBottom: Math.max(bottom, spacing.lg)}]}>
        <ScanResultCard
          key={checkIn.submittedAt}
          isPending={checkIn.isPending}
          outcome={outcome}
          entry={scannedEntry}
          roster={roster}
        />
        <View style={styles.actions}>
          <Button
            label="Enter code"
            icon="keypad-outline"
            variant="secondary"
            onPress={() => setIsEnteringCode(true)}
            style={styles.action}
          />
          <Button
            label="Guest list"
            icon="list-outline"
            variant="secondary"
            onPress={openRoster}
            style={styles.action}
          />
        </View>
      </View>
      <CodeEntrySheet
        isVisible={isEnteringCode}
        initialCode={isTypedCodeUnknown ? typedCode : ''}
        onSubmit={submitTypedCode}
        onClose={() => setIsEnteringCode(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.primaryDark},
  panel: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    padding: spacing.lg,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  actions: {flexDirection: 'row', gap: spacing.sm},
  action: {flex: 1, paddingHorizontal: spacing.sm},
});
