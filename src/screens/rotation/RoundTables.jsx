import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Card, IconButton, IconDisc, ListRow} from '../../components';
import {describeAttendee} from './attendeeLabels';
import TableCard from './TableCard';

function getRoundCaption(roundNumber, {startedRoundNumber, isRunning}) {
  if (roundNumber === startedRoundNumber && isRunning) {
    return 'Happening now';
  }
  if (roundNumber <= startedRoundNumber) {
    return 'Finished';
  }
  return roundNumber === startedRoundNumber + 1 ? 'Up next' : 'Later';
}

/** The women's side comes first, so that each side keeps one column. */
function findAttendees(attendees, bookingIds) {
  return attendees
    .filter(({bookingId}) => bookingIds.includes(bookingId))
    .sort((first, second) => (first.side === 'men') - (second.side === 'men'));
}

/** Shows the running round, or the next one while people move. The host can page to any other. */
export default function RoundTables({rotation, progress}) {
  const {attendees, plan} = rotation;
  const [chosenNumber, setChosenNumber] = useState(null);
  const {roundNumber: startedRoundNumber, isRunning} = progress;
  const defaultNumber = isRunning ? startedRoundNumber : startedRoundNumber + 1;
  const roundNumber = Math.min(
    chosenNumber ?? defaultNumber,
    plan.rounds.length,
  );
  const {pairings, byeBookingIds} = plan.rounds[roundNumber - 1];

  return (
    <>
      <View style={styles.pager}>
        <IconButton
          icon="chevron-back"
          label="Previous round"
          variant="surface"
          isDisabled={roundNumber === 1}
          onPress={() => setChosenNumber(roundNumber - 1)}
        />
        <View style={styles.title}>
          <AppText
            role="heading"
            variant="heading">{`Round ${roundNumber}`}</AppText>
          <AppText variant="caption" color="textSecondary">
            {getRoundCaption(roundNumber, {startedRoundNumber, isRunning})}
          </AppText>
        </View>
        <IconButton
          icon="chevron-forward"
          label="Next round"
          variant="surface"
          isDisabled={roundNumber === plan.rounds.length}
          onPress={() => setChosenNumber(roundNumber + 1)}
        />
      </View>
      {pairings.map(({tableNumber, bookingIds}) => (
        <TableCard
          key={tableNumber}
          tableNumber={tableNumber}
          attendees={findAttendees(attendees, bookingIds)}
          isInProgress={isRunning && roundNumber === startedRoundNumber}
        />
      ))}
      {byeBookingIds.length > 0 && (
        <Card isPadded={false}>
          <ListRow
            leading={<IconDisc icon="cafe" tone="success" />}
            title="On a break"
            subtitle={findAttendees(attendees, byeBookingIds).map(
              describeAttendee,
            )}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: {flexDirection: 'row', alignItems: 'center'},
  title: {flex: 1, alignItems: 'center'},
});
