import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, mapColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

/** A point on a track; green marks its start. */
export function DotMarker({ color = colors.green }) {
  return <View style={[styles.dot, { backgroundColor: color }]} />;
}

/** Where the user is now. */
export function PositionMarker() {
  return (
    <View style={styles.halo}>
      <View style={[styles.dot, styles.position]} />
    </View>
  );
}

/** A chosen location. Use it with `anchor: 'bottom'`. */
export function PinMarker() {
  return (
    <Svg width={36} height={44} viewBox="0 0 36 44">
      <Path
        d="M18 42C12 35 3 27 3 17.5a15 15 0 0 1 30 0C33 27 24 35 18 42Z"
        fill={colors.cobalt}
        stroke={colors.white}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      <Circle cx={18} cy={17.5} r={5} fill={colors.white} />
    </Svg>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: 14,
    height: 14,
    borderWidth: 2.5,
    borderColor: colors.white,
    borderRadius: radii.full,
  },
  position: { width: 20, height: 20, borderWidth: 3, backgroundColor: colors.cobalt },
  halo: { padding: 12, borderRadius: radii.full, backgroundColor: mapColors.halo },
});
