import {Skeleton, SkeletonGroup} from '../../components';
import {radii} from '../../theme';

/** The shape that the Host tab, the dashboard and the feedback summary share. */
export default function HostSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={240} radius={radii.card} />
      <Skeleton width="30%" height={18} />
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={88} radius={radii.card} />
      <Skeleton height={88} radius={radii.card} />
    </SkeletonGroup>
  );
}
