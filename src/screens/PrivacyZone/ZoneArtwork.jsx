import House from 'lucide-react-native/icons/house';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, mapColors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

const HEIGHT = 140;
const TRACK_PATH = 'M-8 108H80L116 93V70h26M258 70h32V39l36-9h82';

/** A street map on which a track fades out before it reaches a home. */
export function ZoneArtwork() {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 400 ${HEIGHT}`}
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path d="M296 66h58v42h-58zM14 -4h66v34H14z" fill={mapColors.park} />
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path
            d="M0 30h400M0 70h400M0 108h400M44 0v140M80 0v140M164 0v140M200 0v140M240 0v140M326 0v140M354 0v140"
            stroke={mapColors.minorRoad}
            strokeWidth={2}
          />
          <Path d="M116 0v140M290 0v140M0 130L400 4" stroke={mapColors.majorRoad} strokeWidth={3} />
          <Path d={TRACK_PATH} stroke={mapColors.halo} strokeWidth={11} />
          <Path d={TRACK_PATH} stroke={colors.white} strokeWidth={3.5} />
          <Path d="M152 70h98" stroke={mapColors.route} strokeWidth={3} strokeDasharray="0.1 8" />
        </G>
        <Circle
          cx={200}
          cy={70}
          r={56}
          fill={mapColors.halo}
          stroke={mapColors.route}
          strokeWidth={1.5}
        />
      </Svg>
      <View style={styles.home}>
        <House size={22} color={colors.white} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    height: HEIGHT,
    borderRadius: radii.card,
    backgroundColor: mapColors.land,
    overflow: 'hidden',
  },
  home: {
    padding: 10,
    borderWidth: 2.5,
    borderColor: colors.white,
    borderRadius: radii.full,
    backgroundColor: colors.cobalt,
  },
});
