import {StyleSheet, View} from 'react-native';
import {AppText, Chip, Countdown} from '../../components';
import {spacing} from '../../theme';
import {formatTimer} from '../../utils/duration';
import {describeAttendee} from '../rotation/attendeeLabels';

/** Where to sit now or next. `endsAt` is null unless `scheduleRound` is running. */
export default function CurrentRoundSummary({scheduleRound, endsAt}) {
  const {number, tableNumber, partner} = scheduleRound;
  return (
    <View style={styles.summary}>
      <AppText variant="display" color="onPrimary" align="center">
        {partner ? `Table ${tableNumber}` : 'Take a break'}
      </AppText>
      {partner && (
        <AppText color="onPrimaryMuted" align="center">
          {`with ${describeAttendee(partner)}`}
        </AppText>
      )}
      <Chip icon="time-outline" tone="accent" style={styles.chip}>
        {endsAt ? (
          <Countdown until={endsAt} format={formatTimer}>
            {timeLeft => `Round ${number} · ${timeLeft} left`}
          </Countdown>
        ) : (
          `Round ${number} is next`
        )}
      </Chip>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {gap: 2},
  chip: {alignSelf: 'center', marginTop: spacing.sm},
});
