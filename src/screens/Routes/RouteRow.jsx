import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { TrackThumbnail } from '../../components/map/TrackThumbnail';
import { formatRouteSize } from '../../format/routes';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';

/** A `ListRow` with a route's outline and size. `note` is an optional second line. */
export function RouteRow({ route, note, ...rowProps }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const polylines = useMemo(() => [route.polyline], [route.polyline]);
  const size = joinDetails(t(`common.sports.${route.sport}`), formatRouteSize(route, unitFormat));
  return (
    <ListRow
      leading={<TrackThumbnail polylines={polylines} sport={route.sport} size={note ? 60 : 48} />}
      title={route.name}
      subtitle={note ? `${size}\n${note}` : size}
      {...rowProps}
    />
  );
}
