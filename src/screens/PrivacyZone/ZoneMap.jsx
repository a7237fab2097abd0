import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { PinMarker } from '../../components/map/markers';
import { TrackMap } from '../../components/map/TrackMap';
import { useContentInsets } from '../../components/Screen';
import { useCurrentLocation } from '../../data/hooks/location';
import { useSessionHistory } from '../../data/hooks/sessions';
import { mapColors } from '../../theme/colors';
import { getBoundsAround } from '../../track/geometry';
import { decodePolyline } from '../../track/polyline';

const ALL_SESSIONS = {};
const RECENT_SESSION_COUNT = 3;
const VIEW_RADIUS_FACTOR = 1.5;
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

/** The zone around `center`, which is null until chosen. The camera frames `focus`, if any. */
export function ZoneMap({ center, radiusM, focus, onPress }) {
  const { top } = useContentInsets();
  const lines = useRecentLines();
  const { position } = useCurrentLocation();
  const viewCenter = focus ?? lines[0]?.coordinates[0] ?? position;
  const bounds = useMemo(
    () => (viewCenter ? getBoundsAround(viewCenter, radiusM * VIEW_RADIUS_FACTOR) : WORLD_BOUNDS),
    [viewCenter, radiusM],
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
