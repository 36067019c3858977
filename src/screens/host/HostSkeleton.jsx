import {
  RowSkeleton,
  Skeleton,
  SkeletonGroup,
  TextCardSkeleton,
} from '../../components';

/** The shape that the Host tab, the dashboard and the feedback summary share. */
export default function HostSkeleton() {
  return (
    <SkeletonGroup>
      <TextCardSkeleton lineCount={6} />
      <Skeleton width="30%" height={18} />
      <RowSkeleton />
      <RowSkeleton />
      <RowSkeleton />
    </SkeletonGroup>
  );
}
