import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {AppText, Button, ErrorText} from '../../components';
import {useCreateSeatHold} from '../../hooks/useBookings';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {useMutationErrorMessage} from '../../hooks/useMutationErrorMessage';
import {useJoinWaitlist} from '../../hooks/useWaitlist';
import {spacing} from '../../theme';
import {getBookingRouteName} from '../../utils/bookingState';
import {formatPrice} from '../../utils/price';
import LeaveWaitlistDialog from './LeaveWaitlistDialog';
import RotationSideSheet from './RotationSideSheet';
import {getActionButtonProps} from './viewerActions';

export default function EventActionBar({event}) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const isStacked = useIsLargeText();
  const [openOverlay, setOpenOverlay] = useState(null);
  const holdMutation = useCreateSeatHold(event.id);
  const joinMutation = useJoinWaitlist(event.id);
  const errorMessage = useMutationErrorMessage(
    holdMutation.error ?? joinMutation.error,
  );
  const bookingParams = {bookingId: event.viewerBookingId};

  function requestSeat(rotationSide) {
    setOpenOverlay(null);
    if (event.viewerAction === 'join_waitlist') {
      holdMutation.reset();
      joinMutation.mutate(rotationSide);
    } else {
      joinMutation.reset();
      holdMutation.mutate(rotationSide, {
        onSuccess: booking =>
          navigation.navigate(getBookingRouteName(booking), {
            bookingId: booking.id,
            isNew: true,
          }),
      });
    }
  }

  function startSeatRequest() {
    if (
      event.pairingFormat === 'women_meet_men' &&
      user.gender === 'non_binary'
    ) {
      setOpenOverlay('rotationSide');
    } else {
      requestSeat();
    }
  }

  const handlersByAction = {
    view_ticket: () =>
      navigation.navigate('Ticket', bookingParams, {pop: true}),
    resume_checkout: () => navigation.navigate('Checkout', bookingParams),
    accept_offer: () => navigation.navigate('Checkout', bookingParams),
    complete_profile: () => navigation.navigate('EditProfile'),
    on_waitlist: () => setOpenOverlay('leaveWaitlist'),
    join_waitlist: startSeatRequest,
    buy_early_access: startSeatRequest,
    buy: startSeatRequest,
  };
  const handlePress = handlersByAction[event.viewerAction];

  return (
    <>
      <ErrorText message={errorMessage} />
      <View style={isStacked ? styles.column : styles.row}>
        <View>
          <AppText variant="title">
            {formatPrice(event.pricePence, event.currency)}
          </AppText>
          {event.pricePence > 0 && (
            <AppText variant="caption" color="textSecondary">
              No fees
            </AppText>
          )}
        </View>
        <Button
          {...getActionButtonProps(event, user)}
          isDisabled={!handlePress}
          isLoading={holdMutation.isPending || joinMutation.isPending}
          onPress={handlePress}
          style={!isStacked && styles.rowButton}
        />
      </View>
      <RotationSideSheet
        isVisible={openOverlay === 'rotationSide'}
        onChoose={requestSeat}
        onClose={() => setOpenOverlay(null)}
      />
      <LeaveWaitlistDialog
        eventId={event.id}
        isVisible={openOverlay === 'leaveWaitlist'}
        onClose={() => setOpenOverlay(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  column: {gap: spacing.sm},
  rowButton: {flex: 1},
});
