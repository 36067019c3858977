import {StyleSheet, View} from 'react-native';
import {AppText, Card, StatFigure} from '../../components';
import {spacing} from '../../theme';
import {formatPercentage} from './percentage';

export default function RoundTotals({matchingRound}) {
  const {checkedInCount, submittedCount, matchCount, matchedAttendeeCount} =
    matchingRound;
  // Matching runs shortly after the deadline, so a closed round can still lack its totals.
  const hasResults = matchCount !== null;
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <StatFigure
          label="Submitted"
          value={`${submittedCount}/${checkedInCount}`}
        />
        <StatFigure
          label={matchCount === 1 ? 'Match' : 'Matches'}
          value={matchCount ?? '–'}
        />
        <StatFigure
          label="Got a match"
          value={
            hasResults
              ? formatPercentage(matchedAttendeeCount, checkedInCount)
              : '–'
          }
        />
      </View>
      {!hasResults && (
        <AppText variant="caption" color="textSecondary" align="center">
          Matches are counted when the round closes.
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  figures: {flexDirection: 'row'},
});
