import {StyleSheet, Vibration, View} from 'react-native';
import {AppText, Countdown} from '../../components';
import {useIsCompactScreen} from '../../hooks/useIsCompactScreen';
import {getServerTime} from '../../services/serverClock';
import {formatTimer, MINUTE_MS, SECOND_MS} from '../../utils/duration';
import {formatCount} from '../../utils/text';

const VIBRATION_PATTERN = [0, 400, 200, 400];
const VIBRATION_WINDOW_MS = 5 * SECOND_MS;

function getStatusText({roundNumber, isRunning}, roundCount) {
  if (roundNumber === 0) {
    return `${formatCount(roundCount, 'round')} ready to go`;
  }
  if (isRunning) {
    return `Round ${roundNumber} of ${roundCount}`;
  }
  return roundNumber < roundCount
    ? `Time's up for round ${roundNumber}`
    : 'That was the last round';
}

/** Counts down to the instant `endsAt`, so it is right after the phone has slept. */
export default function RoundTimer({plan, progress}) {
  const {endsAt} = progress;
  const isCompact = useIsCompactScreen();
  const timerProps = {
    variant: 'timer',
    color: 'accent',
    maxFontSizeMultiplier: 1.2,
    style: isCompact ? styles.compactDigits : styles.digits,
  };

  function vibrateAtExpiry() {
    // onExpire also runs when the screen opens on a round that ended earlier.
    if (getServerTime() - Date.parse(endsAt) < VIBRATION_WINDOW_MS) {
      Vibration.vibrate(VIBRATION_PATTERN);
    }
  }

  return (
    <View style={styles.timer}>
      <AppText aria-live="polite" variant="bodyStrong" color="onPrimaryMuted">
        {getStatusText(progress, plan.rounds.length)}
      </AppText>
      {endsAt ? (
        <Countdown
          until={endsAt}
          format={formatTimer}
          onExpire={vibrateAtExpiry}
          {...timerProps}
        />
      ) : (
        <AppText {...timerProps} color="onPrimary">
          {formatTimer(plan.settings.roundMinutes * MINUTE_MS)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {alignItems: 'center'},
  digits: {fontSize: 84, lineHeight: 96},
  compactDigits: {fontSize: 56, lineHeight: 62},
});
