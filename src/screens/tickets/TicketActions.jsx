import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {Button} from '../../components';
import {useAddToCalendar} from '../../hooks/useAddToCalendar';
import {useHasPassed} from '../../hooks/useCountdown';
import {spacing} from '../../theme';
import {getErrorMessage} from '../../utils/errorMessages';
import {showErrorToast} from '../../utils/toast';
import CancelTicketButton from './CancelTicketButton';
import {useArePicksOpen} from './useArePicksOpen';

function AddToCalendarButton({bookingId}) {
  const {mutate, isPending} = useAddToCalendar();
  return (
    <Button
      variant="onNavy"
      icon="calendar-outline"
      label="Add to calendar"
      isLoading={isPending}
      onPress={() =>
        mutate(bookingId, {
          onError: error => showErrorToast(getErrorMessage(error)),
        })
      }
      style={styles.rowButton}
    />
  );
}

export default function TicketActions({booking}) {
  const navigation = useNavigation();
  const {status, event} = booking;
  const hasEventEnded = useHasPassed(event.endsAt);
  const arePicksOpen = useArePicksOpen(booking);
  const isCheckedIn = status === 'checked_in';
  const isUnused = status === 'paid' && !hasEventEnded;

  function openEventScreen(routeName) {
    navigation.navigate(routeName, {eventId: event.id}, {pop: true});
  }

  return (
    <View style={styles.actions}>
      {arePicksOpen && (
        <Button
          variant="match"
          icon="heart"
          label="Make your picks"
          onPress={() => openEventScreen('Picks')}
        />
      )}
      {isCheckedIn && (!hasEventEnded || arePicksOpen) && (
        <Button
          variant={hasEventEnded ? 'onNavy' : 'accent'}
          icon="create-outline"
          label={event.pairingFormat ? 'Your dates and notes' : 'Private notes'}
          onPress={() => openEventScreen('Schedule')}
        />
      )}
      {isCheckedIn && hasEventEnded && (
        <Button
          variant="onNavy"
          icon="star-outline"
          label="Give feedback"
          onPress={() => openEventScreen('Feedback')}
        />
      )}
      <View style={styles.row}>
        {isUnused && <AddToCalendarButton bookingId={booking.id} />}
        <Button
          variant="onNavy"
          label="Event details"
          onPress={() => openEventScreen('EventDetail')}
          style={styles.rowButton}
        />
      </View>
      {isUnused && <CancelTicketButton booking={booking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.xs},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  rowButton: {flexGrow: 1},
});
