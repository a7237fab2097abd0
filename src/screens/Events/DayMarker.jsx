import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';

/** A map pin that shows the weekday of `date`. Use it with `anchor: 'bottom'`. */
export function DayMarker({ date, isSelected }) {
  const backgroundColor = isSelected ? colors.cobalt : colors.white;
  return (
    <View style={styles.marker}>
      <View style={[styles.pill, { backgroundColor }]}>
        <Text
          variant="tag"
          allowFontScaling={false}
          style={{ color: isSelected ? colors.white : colors.ink }}
        >
          {formatDate(date, 'EEE')}
        </Text>
      </View>
      <Svg width={12} height={8} style={styles.tip}>
        <Path d="M0 0h12L6 8Z" fill={backgroundColor} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding makes the target 44 pt high.
  marker: { alignItems: 'center', paddingTop: 9 },
  pill: { alignItems: 'center', width: 50, paddingVertical: 6, borderRadius: radii.full },
  tip: { marginTop: -1 },
});
