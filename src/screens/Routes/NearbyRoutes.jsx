import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SectionHeader } from '../../components/SectionHeader';
import { EmptyState } from '../../components/state/EmptyState';
import { LocationNotice, LocationPrompt } from '../../components/state/LocationPrompt';
import { useNearbyRoutes } from '../../data/hooks/routes';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { getDistanceM } from '../../track/geometry';
import { decodePolyline } from '../../track/polyline';
import { RouteList } from './RouteList';

/** `location` comes from `useCurrentLocation`. */
export function NearbyRoutes({ location }) {
  const { t } = useTranslation();
  const { formatDistanceWithUnit } = useUnitFormat();
  const query = useNearbyRoutes(location.searchCenter);

  function formatDistanceToStart({ polyline }) {
    const distanceM = getDistanceM(location.position, decodePolyline(polyline)[0]);
    return t('routes.summary.away', { distance: formatDistanceWithUnit(distanceM, 1) });
  }

  function getNote(route) {
    return joinDetails(
      location.position && formatDistanceToStart(route),
      route.entryCount > 0
        ? t('routes.summary.athletes', { count: route.entryCount })
        : t('routes.leaderboard.emptyTitle'),
    );
  }

  return (
    <View style={{ gap: spacing.xs }}>
      <SectionHeader title={t('routes.nearby.title')} />
      <LocationNotice location={location} />
      {location.status === 'loading' || location.searchCenter ? (
        <RouteList
          query={query}
          initialCount={10}
          getNote={getNote}
          empty={
            <EmptyState
              icon={Trophy}
              title={t('routes.nearby.emptyTitle')}
              message={t('routes.nearby.emptyMessage')}
            />
          }
        />
      ) : (
        <LocationPrompt location={location} purpose={t('routes.nearby.purpose')} />
      )}
    </View>
  );
}
