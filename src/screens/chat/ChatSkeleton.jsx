import {StyleSheet} from 'react-native';
import {Skeleton, SkeletonGroup} from '../../components';
import {radii} from '../../theme';

const BUBBLE_WIDTHS = ['68%', '56%', '74%', '62%', '40%'];

export default function ChatSkeleton() {
  return (
    <SkeletonGroup style={styles.group}>
      {BUBBLE_WIDTHS.map((width, index) => (
        <Skeleton
          key={width}
          width={width}
          height={56}
          radius={radii.card}
          style={index % 2 === 1 && styles.own}
        />
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: {flex: 1, justifyContent: 'flex-end'},
  own: {alignSelf: 'flex-end'},
});
