import {StyleSheet} from 'react-native';
import {Card, EmptyState, StatFigure} from '../../components';
import {spacing} from '../../theme';
import {formatDateTime} from '../../utils/dateTime';

export default function RoundResult({matchingRound}) {
  const {
    event,
    closesAt,
    submittedCount,
    checkedInCount,
    matchCount,
    matchedAttendeeCount,
  } = matchingRound;

  if (event.status !== 'completed') {
    return (
      <EmptyState
        icon="heart-dislike-outline"
        badgeIcon="information"
        title="There's no round to close"
        message="Drafts and cancelled events have no picks."
      />
    );
  }

  return (
    <>
      <Card style={styles.totals}>
        <StatFigure
          value={`${submittedCount}/${checkedInCount}`}
          label="Submitted"
        />
        <StatFigure
          value={matchCount}
          label={matchCount === 1 ? 'Match' : 'Matches'}
          color="match"
        />
        <StatFigure value={matchedAttendeeCount} label="Guests matched" />
      </Card>
      <EmptyState
        icon="heart-outline"
        badgeIcon="checkmark"
        badgeTone="success"
        title="This round is closed"
        message={`Guests got their results on ${formatDateTime(
          closesAt,
          event.timeZone,
        )}.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  totals: {flexDirection: 'row', gap: spacing.xs},
});
