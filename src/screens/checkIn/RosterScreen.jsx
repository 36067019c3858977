import {useCallback, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  EmptyState,
  ListSkeleton,
  MutationDialog,
  PagedList,
  PatternHeader,
  ProgressBar,
  Screen,
  SearchPill,
  SegmentedPills,
} from '../../components';
import {useCheckIn, useRoster, useUndoCheckIn} from '../../hooks/useCheckIn';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {countCheckedIn, searchRoster} from '../../utils/roster';
import {
  showErrorToast,
  showInfoToast,
  showSuccessToast,
} from '../../utils/toast';
import CheckInClosedState from './CheckInClosedState';
import ConflictList from './ConflictList';
import RosterRow from './RosterRow';
import {announceResult, describeOutcome} from './scanOutcomes';

const TABS = [
  {value: 'expected', label: 'Still to come'},
  {value: 'arrived', label: 'Checked in'},
];
const EMPTY_STATES = {
  roster: {
    icon: 'ticket-outline',
    title: 'No guests yet',
    message: 'Everyone who buys a ticket will be listed here.',
  },
  search: {
    icon: 'people-outline',
    badgeIcon: 'search',
    title: 'No guest by that name',
    message: 'Try the first few letters of their first name.',
  },
  expected: {
    icon: 'people-outline',
    badgeIcon: 'checkmark',
    badgeTone: 'success',
    title: "Everyone's here",
    message: 'Every guest has been checked in.',
  },
  arrived: {
    icon: 'people-outline',
    title: "Nobody's here yet",
    message: 'Guests appear here as you check them in.',
  },
};

function showResult({outcome, entry}) {
  announceResult({outcome});
  if (outcome === 'checked_in') {
    const badge = entry.badgeNumber ? ` with badge ${entry.badgeNumber}` : '';
    showSuccessToast(`${entry.firstName} is checked in${badge}`);
  } else if (outcome === 'already_checked_in') {
    showInfoToast(describeOutcome(outcome).title);
  } else {
    showErrorToast(getErrorMessage({code: outcome}));
  }
}

function AttendanceSummary({entries}) {
  const checkedInCount = countCheckedIn(entries);
  return (
    <Card style={styles.summary}>
      <AppText variant="heading">{`${checkedInCount} of ${entries.length} checked in`}</AppText>
      <ProgressBar
        label="Guests checked in"
        value={checkedInCount}
        max={entries.length}
        color="success"
      />
      <AppText variant="caption" color="textSecondary">
        Only checked-in guests can match afterwards.
      </AppText>
    </Card>
  );
}

export default function RosterScreen({route}) {
  const {eventId} = route.params;
  const {rosterQuery, entries} = useRoster(eventId);
  const checkIn = useCheckIn(eventId, {onResult: showResult});
  const undo = useUndoCheckIn(eventId);
  const [searchText, setSearchText] = useState('');
  const [tab, setTab] = useState('expected');
  // The entry is kept while the dialog animates out.
  const [undoDialog, setUndoDialog] = useState({isVisible: false, entry: null});

  const roster = rosterQuery.data;
  const isSearching = searchText.trim() !== '';
  const visibleEntries = isSearching
    ? searchRoster(entries, searchText)
    : entries.filter(
        entry => Boolean(entry.checkedInAt) === (tab === 'arrived'),
      );

  const openUndoDialog = useCallback(
    entry => setUndoDialog({isVisible: true, entry}),
    [],
  );

  function closeUndoDialog() {
    setUndoDialog({...undoDialog, isVisible: false});
  }

  function renderEmptyState() {
    if (roster?.isClosed) {
      return <CheckInClosedState />;
    }
    if (entries.length === 0) {
      return <EmptyState {...EMPTY_STATES.roster} />;
    }
    return <EmptyState {...EMPTY_STATES[isSearching ? 'search' : tab]} />;
  }

  return (
    <Screen
      header={
        <PatternHeader title="Guest list">
          <SearchPill
            label="Search guests"
            placeholder="Search by name"
            value={searchText}
            onChangeText={setSearchText}
          />
        </PatternHeader>
      }>
      <PagedList
        query={rosterQuery}
        items={visibleEntries}
        keyExtractor={entry => entry.bookingId}
        skeleton={<ListSkeleton rowCount={6} hasAvatar />}
        emptyState={renderEmptyState()}
        offlineMessage="Offline – using the saved guest list"
        offlineDetail="Open check-in once with a signal, and the guest list is saved on this phone."
        ListHeaderComponent={
          isSearching ? null : (
            <View style={styles.listHeader}>
              <ConflictList eventId={eventId} timeZone={roster?.timeZone} />
              {entries.length > 0 && (
                <>
                  <AttendanceSummary entries={entries} />
                  <SegmentedPills
                    label="Guests"
                    options={TABS}
                    value={tab}
                    onChange={setTab}
                  />
                </>
              )}
            </View>
          )
        }
        renderItem={({item: entry}) => (
          <RosterRow
            entry={entry}
            timeZone={roster.timeZone}
            isPending={checkIn.isPending && checkIn.variables === entry.code}
            onCheckIn={checkIn.mutateAsync}
            onUndo={openUndoDialog}
          />
        )}
      />
      <MutationDialog
        mutation={undo}
        variables={undoDialog.entry}
        isVisible={undoDialog.isVisible}
        icon="arrow-undo"
        tone="accent"
        title={`Undo check-in for ${undoDialog.entry?.firstName}?`}
        message="Their ticket stays valid, but they can't pick or be picked unless you check them in again."
        confirmLabel="Undo check-in"
        onClose={closeUndoDialog}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: {gap: spacing.md},
  summary: {gap: spacing.sm},
});
