import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { mapColors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';

const TILES = [
  {
    format: 'TCX',
    color: mapColors.modes.walk,
    path: 'M7 44l7-3 1-9 9-1 3-8-6-5 5-9 9 2 2 10 9 1 3-9',
    style: { transform: [{ translateX: 8 }, { translateY: 8 }, { rotate: '-10deg' }] },
  },
  {
    format: 'GPX',
    color: mapColors.modes.run,
    path: 'M9 30l4-13 10-2 5-8 11 3 1 9 9 6-3 12-10 1-5 8-11-2-1-9z',
    style: { zIndex: 1 },
  },
  {
    format: 'FIT',
    color: mapColors.modes.ride,
    path: 'M8 14l12-6 9 5 14-3 6 10-9 7 5 12-9 6-8-11-13 4 3-14z',
    style: { transform: [{ translateX: -8 }, { translateY: 8 }, { rotate: '10deg' }] },
  },
];

/** A fan of files, one for each format. */
export function FilesArtwork() {
  return (
    <View aria-hidden style={styles.fan}>
      {TILES.map(({ format, color, path, style }) => (
        <View key={format} style={[styles.tile, style]}>
          <Svg width={56} height={52}>
            <Path
              d={path}
              fill="none"
              stroke={color}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
          <Text variant="overline">{format}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: { flexDirection: 'row', justifyContent: 'center', paddingBottom: spacing.lg },
  tile: {
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: mapColors.majorRoad,
    borderRadius: radii.row,
    backgroundColor: mapColors.land,
    ...shadows.floating,
  },
});
