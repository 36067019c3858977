import {StyleSheet, View} from 'react-native';
import {radii, spacing} from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

export default function RowSkeleton({hasAvatar = false}) {
  const imageSize = hasAvatar ? 52 : 64;
  return (
    <Card style={styles.row}>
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
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  lines: {flex: 1, gap: spacing.sm},
});
