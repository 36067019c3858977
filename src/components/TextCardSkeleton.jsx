import {StyleSheet} from 'react-native';
import {spacing} from '../theme';
import Card from './Card';
import Skeleton from './Skeleton';

export default function TextCardSkeleton({lineCount = 3}) {
  return (
    <Card style={styles.card}>
      <Skeleton width="45%" height={18} />
      {Array.from({length: lineCount}, (_, index) => (
        <Skeleton
          key={index}
          width={index === lineCount - 1 ? '70%' : '100%'}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.md},
});
