import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from '../../components/Row';
import { colors, mapColors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

// Outlines in a box of 60 by 60.
const OUTLINES = [
  { mode: 'run', path: 'M13 34l3-11 8-2 4-7 9 3 2 6 8 4-2 10-7 2-3 7-9-3-7 2-1-8Z' },
  { mode: 'run', path: 'M11 21l13 2 10-2 14-4 1 8-7 3 1 12-9 2-2-6-13 2-2-10-6-1Z' },
  { mode: 'ride', path: 'M14 40l-2-9 6-3-1-8 8-6 5 5 7-7 9 4-2 7 5 6-8 4-6-3-3 7 4 6-9 5-4-7Z' },
  { mode: 'walk', path: 'M10 36l9-5 6-8 12-3 8-4 5 3-5 8-3 10-9 4-9-1-5-9' },
  { mode: 'run', path: 'M12 24l8-8 8 6 4 9 8 3 8 7-7 5-8-4-1-11 6-12 9-1-2 9-13 4-11 7-8-4Z' },
];

export function RoutesArtwork() {
  return (
    <Row aria-hidden gap={spacing.md}>
      {OUTLINES.map(({ mode, path }) => (
        <View key={path} style={styles.tile}>
          <Svg width="100%" height="100%" viewBox="0 0 60 60">
            <Rect width={60} height={60} rx={15} fill={colors.charcoal} />
            <Path
              d={path}
              fill="none"
              stroke={mapColors.modes[mode]}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1, aspectRatio: 1 } });
