import { useWindowDimensions } from 'react-native';
import { TrackThumbnail } from '../../components/map/TrackThumbnail';
import { Row } from '../../components/Row';
import { useSavedRoutes } from '../../data/hooks/routes';
import { spacing } from '../../theme/metrics';

const ROUTE_COUNT = 5;

/** The outlines of the user's latest saved routes. */
export function RoutesArtwork() {
  const routes = useSavedRoutes().data ?? [];
  const { width } = useWindowDimensions();
  const size = (width - 2 * spacing.page - (ROUTE_COUNT - 1) * spacing.md) / ROUTE_COUNT;
  return (
    <Row gap={spacing.md} style={{ height: size }}>
      {routes.slice(0, ROUTE_COUNT).map(({ id, polyline, sport }) => (
        <TrackThumbnail key={id} polylines={[polyline]} sport={sport} size={size} />
      ))}
    </Row>
  );
}
