import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/metrics';
import { PositionMarker } from '../map/markers';
import { SessionMap } from './SessionMap';

const PADDING = { top: 20, right: 20, bottom: 20, left: 20 };

/** A small `SessionMap` for a card or a sheet, with a marker at `position`. */
export function SessionMapInset({ position, ...sessionMapProps }) {
  const marker = {
    id: 'position',
    coordinate: { lat: position.lat, lng: position.lng },
    content: (
      <View testID="track-position">
        <PositionMarker />
      </View>
    ),
  };
  return (
    <View style={styles.frame}>
      <SessionMap
        markers={[marker]}
        padding={PADDING}
        style={StyleSheet.absoluteFill}
        {...sessionMapProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: 160, borderRadius: radii.row, overflow: 'hidden' },
});
