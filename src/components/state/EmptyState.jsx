import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { radii, shadows, spacing } from '../../theme/metrics';
import { usePalette } from '../../theme/tone';
import { Button } from '../Button';
import { Text } from '../Text';
import { TextButton } from '../TextButton';

/** A track that leads to the state's icon, and a dotted one that goes on from it. */
function Artwork({ icon: Icon, color }) {
  const palette = usePalette();
  const line = { fill: 'none', strokeWidth: 3, strokeLinecap: 'round' };
  return (
    <View aria-hidden style={styles.artwork}>
      <Svg width={240} height={120} style={StyleSheet.absoluteFill}>
        <Circle cx={120} cy={60} r={58} fill={palette[`${color}Fill`]} opacity={0.5} />
        <Circle cx={120} cy={60} r={45} fill={palette[`${color}Fill`]} />
        <Path d="M12 88c18 0 16-34 36-34s18 24 44 14" stroke={palette[color]} {...line} />
        <Path
          d="M150 54c24-10 24 20 44 16s14-36 36-38"
          stroke={palette.neutralGraphic}
          strokeDasharray="0.1 8"
          {...line}
        />
        <Circle cx={12} cy={88} r={6} fill={colors.green} stroke={colors.white} strokeWidth={2.5} />
      </Svg>
      <View style={[styles.iconDisc, { backgroundColor: palette.card }]}>
        <Icon size={28} color={palette[color]} />
      </View>
    </View>
  );
}

/**
 * Artwork, a sentence and at most one `action` (`Button` props), for empty and failed content.
 * `minorAction` (`TextButton` props) is an alternative to it.
 */
export function EmptyState({ icon, color = 'accent', title, message, action, minorAction }) {
  return (
    <View style={styles.state}>
      <Artwork icon={icon} color={color} />
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
      {minorAction && <TextButton {...minorAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.section,
  },
  artwork: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 240,
    height: 120,
    marginBottom: spacing.sm,
  },
  iconDisc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    height: 64,
    borderRadius: radii.full,
    ...shadows.raised,
  },
  message: { maxWidth: 288 },
  action: { minWidth: 200, marginTop: spacing.md, paddingHorizontal: spacing.xxl },
});
