import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({rowCount = 4, hasAvatar = false, style}) {
  const imageSize = hasAvatar ? 52 : 64;
  return (
    <SkeletonGroup style={style}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.row}>
          <Skeleton
            width={imageSize}
            height={imageSize}
            radius={hasAvatar ? radii.round : radii.field}
          />
          <View style={styles.lines}>
            <Skeleton width="75%" height={16} />
            <Skeleton width="50%" height={12} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
