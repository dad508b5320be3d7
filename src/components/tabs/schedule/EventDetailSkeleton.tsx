import {Skeleton, SkeletonBlock} from '../../ui/Skeleton';

export function EventDetailSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={200} />
      <SkeletonBlock height={62} />
      <SkeletonBlock height={280} />
    </Skeleton>
  );
}
