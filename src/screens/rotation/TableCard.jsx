import {StyleSheet, View} from 'react-native';
import {AppText, Card} from '../../components';
import {spacing} from '../../theme';
import {describeAttendee, formatBadge} from './attendeeLabels';
import NumberTile from './NumberTile';

export default function TableCard({tableNumber, attendees, isInProgress}) {
  const label = `Table ${tableNumber}: ${attendees
    .map(describeAttendee)
    .join(', with ')}`;
  return (
    <Card accessible aria-label={label} isPadded={false} style={styles.card}>
      <NumberTile
        caption="Table"
        number={tableNumber}
        tone={isInProgress ? 'primary' : 'neutral'}
      />
      {attendees.map(attendee => (
        <View key={attendee.bookingId} style={styles.attendee}>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {attendee.firstName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatBadge(attendee)}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  attendee: {flex: 1},
});
