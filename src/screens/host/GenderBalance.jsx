import {StyleSheet, View} from 'react-native';
import {AppText, ProgressBar} from '../../components';
import {spacing} from '../../theme';
import {QUOTA_LABELS} from './hostLabels';

function describeSeats({quota, soldCount, heldCount, waitingCount}) {
  return [
    quota === null ? `${soldCount} sold` : `${soldCount} of ${quota}`,
    heldCount > 0 && `${heldCount} held`,
    waitingCount > 0 && `${waitingCount} waiting`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** A bar shows how full a quota is, or else the gender's share of the tickets sold. */
export default function GenderBalance({event}) {
  return event.genderBalance.map(seats => (
    <View key={seats.gender} style={styles.group}>
      <View style={styles.labels}>
        <AppText variant="caption" color="textSecondary">
          {QUOTA_LABELS[seats.gender]}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeSeats(seats)}
        </AppText>
      </View>
      <ProgressBar
        label={`${QUOTA_LABELS[seats.gender]}: seats sold`}
        value={seats.soldCount}
        max={seats.quota ?? event.soldCount}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  group: {gap: spacing.xs},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
