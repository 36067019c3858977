import RowSkeleton from './RowSkeleton';
import SkeletonGroup from './SkeletonGroup';

export default function ListSkeleton({rowCount = 4, hasAvatar, style}) {
  return (
    <SkeletonGroup style={style}>
      {Array.from({length: rowCount}, (_, index) => (
        <RowSkeleton key={index} hasAvatar={hasAvatar} />
      ))}
    </SkeletonGroup>
  );
}
