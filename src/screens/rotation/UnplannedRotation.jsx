import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {Card, EmptyState, StatFigure} from '../../components';

function AttendeeCounts({event, attendees}) {
  const countSide = side =>
    attendees.filter(attendee => attendee.side === side).length;
  return (
    <Card style={styles.counts}>
      <StatFigure value={attendees.length} label="Checked in" />
      {event.pairingFormat === 'women_meet_men' ? (
        <>
          <StatFigure value={countSide('women')} label="Women's side" />
          <StatFigure value={countSide('men')} label="Men's side" />
        </>
      ) : (
        <StatFigure value={Math.floor(attendees.length / 2)} label="Tables" />
      )}
    </Card>
  );
}

export default function UnplannedRotation({rotation, onPlan}) {
  const navigation = useNavigation();
  const {event, attendees} = rotation;

  if (attendees.length < 2) {
    return (
      <EmptyState
        icon="people-outline"
        badgeIcon="scan"
        title="Waiting for guests"
        message="You can plan the tables once people have checked in."
        actionLabel="Check people in"
        onAction={() => navigation.navigate('CheckIn', {eventId: event.id})}
      />
    );
  }
  return (
    <>
      <AttendeeCounts event={event} attendees={attendees} />
      <EmptyState
        icon="sync-outline"
        badgeIcon="timer"
        title="Ready when you are"
        message="We'll seat everyone and share out the breaks. You can replan for latecomers."
        actionLabel="Plan the rotation"
        onAction={onPlan}
      />
    </>
  );
}

const styles = StyleSheet.create({
  counts: {flexDirection: 'row'},
});
