import Check from 'lucide-react-native/icons/check';
import RouteIcon from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ExpandingList } from '../../components/ExpandingList';
import { Sheet } from '../../components/sheet/Sheet';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Text } from '../../components/Text';
import { useCurrentLocation } from '../../data/hooks/location';
import { useCrewRoutes, useNearbyRoutes, useSavedRoutes } from '../../data/hooks/routes';
import { usePalette } from '../../theme/tone';
import { RouteRow } from './RouteRow';

/** Lists each route that passes `canSelect` in the first section that has it, and drops empty ones. */
function listSections(queriesByName, canSelect) {
  const listedIds = new Set();
  return Object.entries(queriesByName).flatMap(([name, query]) => {
    const data = (query.data ?? []).filter((route) => !listedIds.has(route.id) && canSelect(route));
    data.forEach((route) => listedIds.add(route.id));
    return data.length > 0 || query.hasNextPage ? [{ name, query: { ...query, data } }] : [];
  });
}

function RouteChoices({ routeId, canSelect = () => true, onSelect }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const location = useCurrentLocation();
  const saved = useSavedRoutes();
  const crews = useCrewRoutes();
  const nearby = useNearbyRoutes(location.searchCenter);
  const sections = listSections({ saved, crews, nearby }, canSelect);
  const skeleton = <RowSkeleton leading="tile" count={3} />;

  if (sections.length === 0) {
    if (crews.isLoading || nearby.isLoading) return skeleton;
    return (
      <QueryView query={saved} skeleton={skeleton}>
        {() => (
          <EmptyState
            icon={RouteIcon}
            title={t('routes.picker.emptyTitle')}
            message={t('routes.picker.emptyMessage')}
          />
        )}
      </QueryView>
    );
  }
  return sections.map(({ name, query }) => (
    <View key={name}>
      <Text role="heading" variant="overline" color="muted">
        {t(`routes.${name}.title`)}
      </Text>
      <ExpandingList
        query={query}
        initialCount={10}
        skeleton={<RowSkeleton leading="tile" />}
        renderItem={(route) => (
          <RouteRow
            key={route.id}
            route={route}
            aria-selected={route.id === routeId}
            hasChevron={false}
            trailing={route.id === routeId && <Check size={20} color={palette.accent} />}
            onPress={() => onSelect(route)}
          />
        )}
      />
    </View>
  ));
}

/** Offers saved, crew and nearby routes. `onSelect` receives the route, or null for none. */
export function RoutePickerSheet({ isOpen, routeId, canSelect, onSelect, onClose }) {
  const { t } = useTranslation();

  function selectRoute(route) {
    onSelect(route);
    onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('routes.picker.title')}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          title={t('routes.picker.none')}
          onPress={() => selectRoute(null)}
        />
      }
    >
      <RouteChoices routeId={routeId} canSelect={canSelect} onSelect={selectRoute} />
    </Sheet>
  );
}
