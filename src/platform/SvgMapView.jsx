import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import { mapColors } from '../theme/colors';
import { getScreenPoint } from './svgMap/camera';
import { SvgMapCircle } from './svgMap/SvgMapCircle';
import { SvgMapLine } from './svgMap/SvgMapLine';
import { SvgMapMarker } from './svgMap/SvgMapMarker';
import { useMapCamera } from './svgMap/useMapCamera';

/**
 * A map that needs no tile provider. `BaseLayer` is an optional SVG component that is drawn
 * beneath the lines, and receives `camera` and `size`.
 *
 * @param {import('./types').MapViewProps & { BaseLayer?: import('react').ComponentType }} props
 */
export function SvgMapView({ lines, markers, circles, style, BaseLayer, ...cameraProps }) {
  const [size, setSize] = useState({ width: 0, height: 0 });
  const { camera, gesture } = useMapCamera({ ...cameraProps, size });
  const hasLayout = size.width > 0;
  const hasGestures = cameraProps.isInteractive || Boolean(cameraProps.onPress);

  const drawing = (
    <View collapsable={false} style={[StyleSheet.absoluteFill, !hasGestures && styles.inert]}>
      {hasLayout && (
        <Svg width={size.width} height={size.height}>
          {BaseLayer && <BaseLayer camera={camera} size={size} />}
          {circles.map((circle) => (
            <SvgMapCircle key={circle.id} camera={camera} {...circle} />
          ))}
          {lines
            .filter((line) => line.coordinates.length > 1)
            .map((line) => (
              <SvgMapLine key={line.id} camera={camera} {...line} />
            ))}
        </Svg>
      )}
    </View>
  );

  return (
    <View
      testID="map-view"
      style={[styles.map, style]}
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {hasGestures ? <GestureDetector gesture={gesture}>{drawing}</GestureDetector> : drawing}
      {hasLayout &&
        markers.map((marker) => (
          <SvgMapMarker
            key={marker.id}
            marker={marker}
            position={getScreenPoint(camera, marker.coordinate)}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.land },
  inert: { pointerEvents: 'none' },
});
