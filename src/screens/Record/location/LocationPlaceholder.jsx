import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Satellite from 'lucide-react-native/icons/satellite';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Button } from '../../../components/Button';
import { useIsCompact } from '../../../components/page/useIsCompact';
import { Text } from '../../../components/Text';
import { colors, palettes } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';

const ICONS = { searching: Satellite, undetermined: MapPin, denied: MapPinOff };
const RING_RADII = [49, 39, 29];

function SignalArtwork({ icon: Icon, size }) {
  return (
    <View aria-hidden style={[styles.artwork, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        {RING_RADII.map((radius) => (
          <Circle
            key={radius}
            cx={50}
            cy={50}
            r={radius}
            fill={palettes.dark.accentGraphic}
            opacity={0.1}
          />
        ))}
        <Circle cx={50} cy={50} r={19} fill={colors.cobalt} />
      </Svg>
      <View>
        <Icon size={size * 0.19} color={colors.white} />
      </View>
    </View>
  );
}

/** Replaces the map while there is no position, with the reason and its remedy. */
export function LocationPlaceholder({ permission, style }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const reason = permission.isMissing ? permission.foreground : 'searching';
  // With permission, the panel below has its rows and is taller.
  const hasRoomForArtwork = !isCompact || permission.isMissing;
  return (
    <ScrollView bounces={false} style={style} contentContainerStyle={styles.content}>
      {hasRoomForArtwork && <SignalArtwork icon={ICONS[reason]} size={isCompact ? 104 : 200} />}
      <Text role="heading" variant={isCompact ? 'section' : 'title'} align="center">
        {t(`record.location.${reason}.title`)}
      </Text>
      <Text color="muted" align="center" style={styles.message}>
        {t(`record.location.${reason}.message`)}
      </Text>
      {permission.isMissing && (
        <Button
          title={t(`record.location.${reason}.action`)}
          variant="contrast"
          size={isCompact ? 'small' : 'regular'}
          onPress={reason === 'denied' ? permission.openSettings : permission.requestForeground}
          style={styles.action}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  artwork: { alignItems: 'center', justifyContent: 'center', marginBottom: spacing.sm },
  message: { maxWidth: 310 },
  action: { marginTop: spacing.sm, paddingHorizontal: 28 },
});
