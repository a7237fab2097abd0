import { Headline } from '../../components/Headline';
import { ScrollContent } from '../../components/page/ScrollContent';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { useCurrentLocation } from '../../data/hooks/location';
import { useRouteActions, useSavedRoutes } from '../../data/hooks/routes';
import { radii, spacing } from '../../theme/metrics';
import { CrewRoutes } from './CrewRoutes';
import { NearbyRoutes } from './NearbyRoutes';
import { CARD_SIZE } from './SavedRouteCard';
import { SavedRoutes } from './SavedRoutes';

function RoutesSkeleton() {
  return (
    <>
      <Skeleton height={24} width="40%" />
      <Skeleton {...CARD_SIZE} radius={radii.sheet} />
      <Skeleton height={24} width="55%" />
      <RowSkeleton leading="thumbnail" count={3} />
    </>
  );
}

export function RoutesPane() {
  const savedRoutes = useSavedRoutes();
  const location = useCurrentLocation();
  const { refreshRoutes } = useRouteActions();
  return (
    <ScrollContent
      gap={spacing.xl}
      onRefresh={() => Promise.all([refreshRoutes(), location.refetch()])}
    >
      <Headline i18nKey="routes.headline" />
      <QueryView query={savedRoutes} skeleton={<RoutesSkeleton />}>
        {() => (
          <>
            <SavedRoutes query={savedRoutes} />
            <CrewRoutes />
            <NearbyRoutes location={location} />
          </>
        )}
      </QueryView>
    </ScrollContent>
  );
}
