import {StyleSheet, View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../components';
import {spacing} from '../../theme';

export default function TicketSkeleton() {
  return (
    <SkeletonGroup>
      <Card isPadded={false}>
        <Skeleton height={128} radius={0} />
        <View style={styles.body}>
          <Skeleton width="75%" height={24} />
          <Skeleton width="55%" />
          <Skeleton width={184} height={184} style={styles.centered} />
          <Skeleton width={150} height={24} style={styles.centered} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  body: {gap: spacing.lg, padding: spacing.xl},
  centered: {alignSelf: 'center'},
});
