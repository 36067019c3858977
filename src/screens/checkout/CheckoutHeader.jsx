import {StyleSheet, View} from 'react-native';
import {AppText, Countdown, PatternHeader} from '../../components';
import {spacing} from '../../theme';
import {formatTimer} from '../../utils/duration';

export default function CheckoutHeader({booking, isHeld, hasTicket}) {
  return (
    <PatternHeader title={booking?.isOffer ? 'Your offer' : 'Checkout'}>
      {isHeld && (
        <View accessible>
          <AppText color="onPrimaryMuted" align="center">
            Your seat is held for
          </AppText>
          <Countdown
            until={booking.holdExpiresAt}
            format={formatTimer}
            variant="timer"
            color="accent"
            align="center"
            maxFontSizeMultiplier={1.2}
          />
        </View>
      )}
      {booking && !isHeld && !hasTicket && (
        <AppText
          color="onPrimaryMuted"
          align="center"
          style={styles.releasedCaption}>
          Your seat has been released
        </AppText>
      )}
    </PatternHeader>
  );
}

const styles = StyleSheet.create({
  releasedCaption: {marginTop: -spacing.md},
});
