import { radii } from '../../theme/metrics';
import { Skeleton } from '../state/Skeleton';

export function SessionSkeleton() {
  return (
    <>
      <Skeleton height={210} radius={radii.card} />
      <Skeleton height={16} width="55%" />
      <Skeleton height={36} width="80%" />
      <Skeleton height={58} />
      <Skeleton height={86} radius={radii.card} count={3} />
    </>
  );
}
