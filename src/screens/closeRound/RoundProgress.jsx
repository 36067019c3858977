import {StyleSheet, View} from 'react-native';
import {
  AppText,
  Card,
  Chip,
  Countdown,
  ListRow,
  ProgressBar,
  RowGroup,
  Section,
} from '../../components';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';

function ScheduleChip({matchingRound}) {
  const {state, opensAt, closesAt, event} = matchingRound;
  if (state === 'not_open') {
    return (
      <Chip
        icon="time-outline"
        label={`Picks open ${formatDateTime(opensAt, event.timeZone)}`}
      />
    );
  }
  return (
    <Countdown until={closesAt}>
      {timeLeft => (
        <Chip
          icon="time-outline"
          tone="accent"
          label={`Closes by itself in ${timeLeft}`}
        />
      )}
    </Countdown>
  );
}

export default function RoundProgress({matchingRound}) {
  const {submittedCount, checkedInCount} = matchingRound;
  return (
    <>
      <Card style={styles.card}>
        <View accessible>
          <AppText variant="display">{`${submittedCount} of ${checkedInCount}`}</AppText>
          <AppText color="textSecondary">
            checked-in guests have submitted
          </AppText>
        </View>
        <ProgressBar
          value={submittedCount}
          max={checkedInCount}
          color="match"
          label="Guests who have submitted"
        />
        <ScheduleChip matchingRound={matchingRound} />
      </Card>
      <Section title="When the round closes">
        <RowGroup>
          <ListRow
            icon="heart-outline"
            title="Mutual picks become matches"
            subtitle="Each pair gets 7 days to chat"
          />
          <ListRow
            icon="notifications-outline"
            title="Guests hear their result"
            subtitle="Nobody learns of a one-way pick"
          />
          <ListRow
            icon="lock-closed-outline"
            title="Picks are final"
            subtitle="A closed round can't be reopened"
          />
        </RowGroup>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
