import {StyleSheet, View} from 'react-native';
import {Card, Skeleton, SkeletonGroup} from '../../components';
import {spacing} from '../../theme';
import {COVER_HEIGHT} from './EventCard';

export default function EventListSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {[0, 1, 2].map(index => (
        <Card key={index} isPadded={false}>
          <Skeleton height={COVER_HEIGHT} radius={0} />
          <View style={styles.body}>
            <Skeleton width="65%" height={18} />
            <View style={styles.chips}>
              <Skeleton width="32%" height={28} />
              <Skeleton width="24%" height={28} />
              <Skeleton width="32%" height={28} />
            </View>
            <Skeleton width="30%" />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {paddingTop: spacing.sm},
  body: {gap: spacing.md, padding: spacing.lg},
  chips: {flexDirection: 'row', gap: spacing.sm},
});
