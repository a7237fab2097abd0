import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { DotMarker, PositionMarker } from '../../../components/map/markers';
import { TrackMap } from '../../../components/map/TrackMap';
import { useRecorderState } from '../../../data/hooks/recorder';
import { mapColors } from '../../../theme/colors';

// A native marker is redrawn whenever its content changes identity.
const START_MARKER = <DotMarker />;
const POSITION_MARKER = <PositionMarker />;

/** The recorded line, colored by mode, over the dotted route to follow. */
export function LiveMap({ position, routeCoordinates, ...mapProps }) {
  const { closedChunks, openChunk, points } = useRecorderState();

  const lines = useMemo(() => {
    const trackLines = [...closedChunks, openChunk]
      .filter((chunk) => chunk?.coordinates.length > 1)
      .map(({ id, mode, coordinates }) => ({ id, coordinates, color: mapColors.modes[mode] }));
    if (!routeCoordinates) return trackLines;
    return [
      { id: 'route', coordinates: routeCoordinates, color: mapColors.route, isDotted: true },
      ...trackLines,
    ];
  }, [closedChunks, openChunk, routeCoordinates]);

  const markers = [{ id: 'position', coordinate: position, content: POSITION_MARKER }];
  if (points.length > 0)
    markers.unshift({ id: 'start', coordinate: points[0], content: START_MARKER });

  return (
    <TrackMap
      isInteractive
      lines={lines}
      markers={markers}
      style={StyleSheet.absoluteFill}
      {...mapProps}
    />
  );
}
