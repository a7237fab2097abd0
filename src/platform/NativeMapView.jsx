import { useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { mapColors } from '../theme/colors';
import { googleMapStyle } from './googleMapStyle';
import { MapCircle, MapLine, MapMarker } from './NativeMapOverlays';

// Apple Maps accepts no palette, so iOS uses its muted dark style.
const DARK_STYLE_PROPS = Platform.select({
  ios: { mapType: 'mutedStandard', userInterfaceStyle: 'dark' },
  android: { customMapStyle: googleMapStyle },
});

function convertToRegion({ minLat, minLng, maxLat, maxLng }) {
  return {
    latitude: (minLat + maxLat) / 2,
    longitude: (minLng + maxLng) / 2,
    latitudeDelta: maxLat - minLat,
    longitudeDelta: maxLng - minLng,
  };
}

function getCorners({ minLat, minLng, maxLat, maxLng }) {
  return [
    { latitude: minLat, longitude: minLng },
    { latitude: maxLat, longitude: maxLng },
  ];
}

/** @param {import('./types').MapViewProps} props */
export function NativeMapView({
  bounds,
  padding,
  lines,
  markers,
  circles,
  isInteractive,
  isThumbnail = false,
  onPress,
  onPan,
  style,
}) {
  const mapRef = useRef(null);
  const hasFittedRef = useRef(false);
  const [initialRegion] = useState(() => convertToRegion(bounds));
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);

  useEffect(() => {
    // Google Maps throws when it fits bounds before it has a size.
    if (!isReady || height === 0) return;
    mapRef.current.fitToCoordinates(getCorners(bounds), {
      // A static map in a list is recycled for another track, which is not a camera movement.
      animated: isInteractive && hasFittedRef.current,
    });
    hasFittedRef.current = true;
  }, [bounds, height, isInteractive, isReady, padding.top, padding.bottom]);

  function handlePress({ nativeEvent: { action, coordinate } }) {
    if (action === 'marker-press') return;
    onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View
      style={[styles.container, !isInteractive && styles.static, style]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <MapView
        ref={mapRef}
        style={StyleSheet.absoluteFill}
        initialRegion={initialRegion}
        // Insets the camera, and keeps the provider's attribution clear of overlaid controls.
        mapPadding={padding}
        {...DARK_STYLE_PROPS}
        loadingBackgroundColor={mapColors.land}
        // Google Maps then draws a bitmap instead of running a renderer. Apple Maps ignores it.
        liteMode={isThumbnail}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsPointsOfInterests={false}
        onMapReady={() => setIsReady(true)}
        onPress={handlePress}
        onPanDrag={onPan && (() => onPan())}
      >
        {circles.map(({ id, ...circle }) => (
          <MapCircle key={id} {...circle} />
        ))}
        {lines.map(({ id, ...line }, index) => (
          <MapLine key={id} {...line} zIndex={index + 1} />
        ))}
        {markers.map(({ id, ...marker }, index) => (
          <MapMarker key={id} {...marker} zIndex={index} />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: mapColors.land, overflow: 'hidden' },
  static: { pointerEvents: 'none' },
});
