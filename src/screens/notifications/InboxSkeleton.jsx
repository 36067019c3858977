import {StyleSheet, View} from 'react-native';
import {RowGroup, Skeleton, SkeletonGroup} from '../../components';
import {radii, sizes, spacing} from '../../theme';

const TITLE_WIDTHS = ['65%', '50%', '70%', '45%', '60%'];

export default function InboxSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton width={64} height={20} />
      <RowGroup>
        {TITLE_WIDTHS.map(titleWidth => (
          <View key={titleWidth} style={styles.row}>
            <Skeleton
              width={sizes.touchTarget}
              height={sizes.touchTarget}
              radius={radii.round}
            />
            <View style={styles.lines}>
              <Skeleton width={titleWidth} height={16} />
              <Skeleton height={12} />
              <Skeleton width={48} height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.md, padding: spacing.lg},
  lines: {flex: 1, gap: spacing.sm},
});
