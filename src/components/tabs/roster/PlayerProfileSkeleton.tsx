import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

export function PlayerProfileSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={320} />
      <SkeletonBlock height={112} />
    </Skeleton>
  );
}
