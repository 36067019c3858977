import {StyleSheet, View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../components';
import {spacing} from '../../theme';
import {gridStyles} from './gridStyles';

const TILE_COUNT = 6;

export default function CandidateGridSkeleton() {
  return (
    <SkeletonGroup style={[gridStyles.content, styles.grid]}>
      {Array.from({length: TILE_COUNT}, (_, index) => (
        <View key={index} style={gridStyles.cell}>
          <Card isPadded={false}>
            <Skeleton height={150} radius={0} />
            <View style={styles.details}>
              <Skeleton width="45%" height={18} />
              <Skeleton width="80%" />
            </View>
          </Card>
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: 0},
  details: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.lg,
  },
});
