import { useMemo, useState } from 'react';
import { ElevationCard, getCursorPoint } from '../../components/session/ElevationCard';
import { SessionMapInset } from '../../components/session/SessionMapInset';
import { getElevationProfile } from '../../track/elevationProfile';
import { decodePolyline } from '../../track/polyline';

function getRouteProfile(polyline, details) {
  if (!details) return [];
  return getElevationProfile(
    decodePolyline(polyline).map((coordinate, index) => ({
      ...coordinate,
      distanceM: details.distanceM[index],
      altM: details.altM[index],
    })),
  );
}

/** The elevation chart of a route. `hasMap` adds a map that follows its cursor. */
export function RouteElevation({ route: { polyline, sport, elevGainM, details }, hasMap = false }) {
  const profile = useMemo(() => getRouteProfile(polyline, details), [polyline, details]);
  const [selectedPoint, setSelectedPoint] = useState(null);
  return (
    <ElevationCard
      profile={profile}
      elevGainM={elevGainM}
      selectedPoint={selectedPoint}
      onSelect={setSelectedPoint}
    >
      {hasMap && (
        <SessionMapInset
          session={{ polylines: [polyline], sport }}
          position={getCursorPoint(profile, selectedPoint)}
        />
      )}
    </ElevationCard>
  );
}
