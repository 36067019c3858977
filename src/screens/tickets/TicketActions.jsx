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

function SecondaryButton(buttonProps) {
  return (
    <Button variant="onNavy" style={styles.secondaryButton} {...buttonProps} />
  );
}

function AddToCalendarButton({bookingId}) {
  const {mutate, isPending} = useAddToCalendar();

  function handlePress() {
    mutate(bookingId, {
      onError: error => showErrorToast(getErrorMessage(error)),
    });
  }

  return (
    <SecondaryButton
      icon="calendar-outline"
      label="Add to calendar"
      isLoading={isPending}
      onPress={handlePress}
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

  const scheduleButtonProps = {
    icon: 'create-outline',
    label: event.pairingFormat ? 'Your dates and notes' : 'Private notes',
    onPress: () => openEventScreen('Schedule'),
  };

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
      {isCheckedIn && !hasEventEnded && (
        <Button variant="accent" {...scheduleButtonProps} />
      )}
      <View style={styles.secondaryButtons}>
        {isUnused && <AddToCalendarButton bookingId={booking.id} />}
        {isCheckedIn && hasEventEnded && (
          <SecondaryButton
            icon="star-outline"
            label="Give feedback"
            onPress={() => openEventScreen('Feedback')}
          />
        )}
        <SecondaryButton
          label="Event details"
          onPress={() => openEventScreen('EventDetail')}
        />
        {arePicksOpen && <SecondaryButton {...scheduleButtonProps} />}
      </View>
      {isUnused && <CancelTicketButton booking={booking} />}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {gap: spacing.sm, marginTop: spacing.xs},
  secondaryButtons: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  secondaryButton: {flexGrow: 1, maxWidth: '100%'},
});
