import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PinMarker } from '../../components/map/markers';
import { TrackMap } from '../../components/map/TrackMap';
import { useContentInsets } from '../../components/page/Screen';
import { useCurrentLocation } from '../../data/hooks/location';
import { useSessionHistory } from '../../data/hooks/sessions';
import { mapColors } from '../../theme/colors';
import { getBoundsAround } from '../../track/geometry';
import { decodePolyline } from '../../track/polyline';

const ALL_SESSIONS = {};
const RECENT_SESSION_COUNT = 3;
const MIN_VIEW_RADIUS_M = 300;
const VIEW_MARGIN_FACTOR = 1.15;
const WORLD_BOUNDS = { minLat: -50, minLng: -130, maxLat: 65, maxLng: 150 };

/** The user's latest tracks, which help to find the home on a map that has no search. */
function useRecentLines() {
  const { sessions } = useSessionHistory(ALL_SESSIONS);
  return useMemo(
    () =>
      sessions
        .slice(0, RECENT_SESSION_COUNT)
        .flatMap((session) => session.polylines)
        .map((polyline, index) => ({
          id: `line-${index}`,
          coordinates: decodePolyline(polyline),
          color: mapColors.route,
          isDotted: true,
        })),
    [sessions],
  );
}

// The camera zooms in steps, so that the circle visibly grows with the slider between them.
function getViewRadiusM(radiusM) {
  const stepCount = Math.ceil(Math.log2((radiusM * VIEW_MARGIN_FACTOR) / MIN_VIEW_RADIUS_M));
  return MIN_VIEW_RADIUS_M * 2 ** Math.max(0, stepCount);
}

/** The zone around `center`, which is null until the user has chosen it. */
export function ZoneMap({ center, radiusM, onPress }) {
  const { top } = useContentInsets();
  const lines = useRecentLines();
  const { position } = useCurrentLocation();
  const { lat, lng } = center ?? lines[0]?.coordinates[0] ?? position ?? {};
  const viewRadiusM = getViewRadiusM(radiusM);
  const bounds = useMemo(
    () => (lat === undefined ? WORLD_BOUNDS : getBoundsAround({ lat, lng }, viewRadiusM)),
    [lat, lng, viewRadiusM],
  );
  const zoneProps = center && {
    markers: [{ id: 'home', coordinate: center, content: <PinMarker />, anchor: 'bottom' }],
    circles: [
      { id: 'zone', center, radiusM, fillColor: mapColors.halo, strokeColor: mapColors.route },
    ],
  };
  return (
    <TrackMap
      isInteractive
      bounds={bounds}
      padding={{ top: top + 32, right: 0, bottom: 16, left: 0 }}
      lines={lines}
      onPress={onPress}
      style={StyleSheet.absoluteFill}
      {...zoneProps}
    />
  );
}
