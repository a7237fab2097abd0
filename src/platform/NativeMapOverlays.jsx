import { memo, useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline } from 'react-native-maps';

function convertToLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

/** Android measures the gap in pixels between dots; iOS in points between their centers. */
function getDotPattern(width) {
  return [0.1, Platform.OS === 'android' ? width * PixelRatio.get() : width * 2];
}

export const MapLine = memo(function MapLine({ coordinates, color, width, isDotted, zIndex }) {
  return (
    <Polyline
      coordinates={coordinates.map(convertToLatLng)}
      strokeColor={color}
      strokeWidth={width}
      lineCap="round"
      lineJoin="round"
      lineDashPattern={isDotted ? getDotPattern(width) : undefined}
      zIndex={zIndex}
    />
  );
});

export function MapCircle({ center, radiusM, fillColor, strokeColor }) {
  return (
    <Circle
      center={convertToLatLng(center)}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={strokeColor}
      strokeWidth={2}
    />
  );
}

export function MapMarker({ coordinate, content, anchor, label, onPress, zIndex }) {
  const markerRef = useRef(null);
  const [height, setHeight] = useState(0);
  const isAnchoredAtBottom = anchor === 'bottom';

  useEffect(() => {
    // Android draws a bitmap of the content, and renews it by itself only when the layout changes.
    if (Platform.OS === 'android') markerRef.current?.redraw();
  }, [content]);

  return (
    <Marker
      ref={markerRef}
      accessibilityLabel={label}
      accessibilityRole={onPress ? 'button' : undefined}
      coordinate={convertToLatLng(coordinate)}
      // Google Maps reads `anchor`; Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isAnchoredAtBottom ? 1 : 0.5 }}
      centerOffset={{ x: 0, y: isAnchoredAtBottom ? -height / 2 : 0 }}
      zIndex={zIndex}
      onPress={() => onPress?.()}
    >
      <View collapsable={false} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
        {content}
      </View>
    </Marker>
  );
}
