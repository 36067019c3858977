import {Skeleton, SkeletonGroup, TextCardSkeleton} from '../../components';
import {radii} from '../../theme';

export default function EventDetailSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={140} radius={radii.card} />
      <Skeleton width="55%" height={28} />
      <Skeleton width="80%" height={24} />
      <TextCardSkeleton lineCount={5} />
      <Skeleton />
      <Skeleton width="70%" />
    </SkeletonGroup>
  );
}
