import {StyleSheet, View} from 'react-native';
import {AppText, Card, StatFigure} from '../../components';
import {spacing} from '../../theme';
import {formatPercentage} from './percentage';

export default function RoundTotals({matchingRound}) {
  const {
    state,
    checkedInCount,
    submittedCount,
    matchCount,
    matchedAttendeeCount,
  } = matchingRound;
  const isClosed = state === 'closed';
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <StatFigure
          label="Sent picks"
          value={`${submittedCount}/${checkedInCount}`}
        />
        <StatFigure
          label={matchCount === 1 ? 'Match' : 'Matches'}
          value={matchCount ?? '–'}
        />
        <StatFigure
          label="Got a match"
          value={
            isClosed
              ? formatPercentage(matchedAttendeeCount, checkedInCount)
              : '–'
          }
        />
      </View>
      {!isClosed && (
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
