import { View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatNumber } from '../../format/numbers';
import { colors } from '../../theme/colors';
import { MIN_TARGET_SIZE, radii } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';

/** A pill with an `icon` element and a count. */
export function CountButton({ icon, count, isActive = false, ...touchableProps }) {
  const styles = useStyles();
  return (
    <Touchable style={styles.target} {...touchableProps}>
      <View style={[styles.pill, isActive && styles.activePill]}>
        {icon}
        <Text variant="label" isTabular isDense>
          {formatNumber(count)}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStylesHook((palette) => ({
  target: { justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    height: 38,
    paddingLeft: 13,
    paddingRight: 15,
    borderRadius: radii.full,
    backgroundColor: palette.fill,
  },
  activePill: { backgroundColor: colors.cobalt },
}));
