import {StyleSheet, View} from 'react-native';
import {AppText, Chip, ProgressBar} from '../../components';
import {spacing} from '../../theme';
import {formatCount} from '../../utils/text';
import RatingStars from './RatingStars';
import {formatPercentage} from './percentage';

export default function RatingChart({summary}) {
  const {averageRating, distribution, responseCount, attendeeCount} = summary;
  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <View style={styles.average}>
          <AppText variant="timer">{averageRating?.toFixed(1) ?? '–'}</AppText>
          {averageRating === null ? (
            <AppText variant="caption" color="textSecondary">
              No ratings yet
            </AppText>
          ) : (
            <RatingStars rating={averageRating} />
          )}
        </View>
        <View style={styles.bars}>
          {distribution.map(({rating, count}) => (
            <View key={rating} style={styles.barRow}>
              <AppText aria-hidden variant="caption" style={styles.rating}>
                {rating}
              </AppText>
              <ProgressBar
                label={`${formatCount(rating, 'star')}: ${formatCount(
                  count,
                  'guest',
                )}`}
                value={count}
                max={responseCount}
                color="accentStrong"
                style={styles.bar}
              />
              <AppText
                aria-hidden
                variant="caption"
                color="textSecondary"
                align="right"
                style={styles.count}>
                {count}
              </AppText>
            </View>
          ))}
        </View>
      </View>
      <Chip
        icon="people-outline"
        label={`${responseCount} of ${formatCount(
          attendeeCount,
          'guest',
        )} replied · ${formatPercentage(responseCount, attendeeCount)}`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: {gap: spacing.md, padding: spacing.lg},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xl},
  average: {alignItems: 'center'},
  bars: {flex: 1, gap: 2},
  barRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  rating: {minWidth: 10},
  bar: {flex: 1, height: 8},
  count: {minWidth: 24},
});
