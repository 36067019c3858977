import {StyleSheet, View} from 'react-native';
import {AppText, Chip, Countdown, PatternHeader} from '../../components';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {spacing} from '../../theme';
import OptOutButton from './OptOutButton';

/** `picks` is undefined until it has loaded. */
export default function PicksHeader({picks}) {
  // With large text, the question would leave no room for the grid.
  const isLargeText = useIsLargeText();
  if (!picks) {
    return <PatternHeader title="Your picks" />;
  }
  const canOptOut = picks.state !== 'closed' && !picks.isOptedOut;

  return (
    <PatternHeader
      title={picks.event.title}
      right={canOptOut && <OptOutButton eventId={picks.event.id} />}>
      {picks.candidates.length > 0 && (
        <View style={styles.prompt}>
          {!isLargeText && (
            <AppText
              role="heading"
              variant="title"
              color="onPrimary"
              align="center"
              maxFontSizeMultiplier={1.3}>
              Who would you see again?
            </AppText>
          )}
          <Countdown until={picks.closesAt}>
            {timeLeft => (
              <Chip
                icon="time-outline"
                tone="accent"
                label={`Picks close in ${timeLeft}`}
                style={styles.deadline}
              />
            )}
          </Countdown>
        </View>
      )}
    </PatternHeader>
  );
}

const styles = StyleSheet.create({
  prompt: {gap: spacing.sm, marginTop: -spacing.xs},
  deadline: {alignSelf: 'center'},
});
