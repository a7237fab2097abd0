import { View } from 'react-native';
import { SvgMapMarker } from '../../src/platform/svgMap/SvgMapMarker';

const ORIGIN = { x: 0, y: 0 };

/**
 * The map for tests without layout. It renders the markers, and keeps its other props on the
 * element with the test ID `map-view`; `fireEvent.press(element, coordinate)` presses the map.
 */
export function FakeMapView({ markers, ...props }) {
  return (
    <View testID="map-view" {...props}>
      {markers.map((marker) => (
        <SvgMapMarker key={marker.id} marker={marker} position={ORIGIN} />
      ))}
    </View>
  );
}
