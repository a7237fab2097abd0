import { radii } from '../../theme/metrics';
import { CardSkeleton, StatsSkeleton } from '../state/contentSkeletons';
import { Skeleton } from '../state/Skeleton';

export function SessionSkeleton() {
  return (
    <>
      <Skeleton height={210} radius={radii.card} />
      <Skeleton height={16} width="55%" />
      <Skeleton height={36} width="80%" />
      <StatsSkeleton />
      <CardSkeleton height={140} count={2} />
    </>
  );
}
