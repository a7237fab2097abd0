import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PolylineMap } from '../../components/map/PolylineMap';
import { useRoute } from '../../data/hooks/routes';
import { formatRouteSize } from '../../format/routes';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { useRouteNavigation } from '../Routes/useRouteNavigation';

const MAP_PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

/** The plan's route, or nothing while there is none to show. */
export function PlanRouteCard({ routeId }) {
  const { openRoute } = useRouteNavigation();
  const unitFormat = useUnitFormat();
  const route = useRoute(routeId).data;
  if (!route) return null;

  return (
    <Card tone="dark" onPress={() => openRoute(route.id)} style={styles.card}>
      <View style={styles.map}>
        <PolylineMap
          polylines={[route.polyline]}
          sport={route.sport}
          padding={MAP_PADDING}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <ListRow
        hasChevron
        title={route.name}
        subtitle={formatRouteSize(route, unitFormat)}
        style={styles.row}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  map: { height: 170, pointerEvents: 'none' },
  row: { paddingHorizontal: spacing.lg },
});
