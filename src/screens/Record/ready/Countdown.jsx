import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Button } from '../../../components/Button';
import { useContentInsets } from '../../../components/page/Screen';
import { SPORT_ICONS } from '../../../components/SportPicker';
import { Text } from '../../../components/Text';
import { useAccount } from '../../../data/accountContext';
import { usePlatform } from '../../../platformContext';
import { colors } from '../../../theme/colors';
import { spacing, SPRING } from '../../../theme/metrics';

export const COUNTDOWN_S = 3;

const RING_SIZE = 248;
const RING = { cx: 50, cy: 50, r: 47, fill: 'none', stroke: colors.white, strokeWidth: 4 };
const RING_LENGTH = 2 * Math.PI * RING.r;

function CountdownDigit({ remainingS }) {
  const { haptics } = usePlatform();
  const scale = useSharedValue(1.5);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withSpring(1, SPRING));
    // The tick comes as a digit leaves, so the last one marks the start itself.
    return () => haptics.trigger('impact');
  }, [haptics, scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Text variant="display" allowFontScaling={false} style={styles.digit}>
        {remainingS}
      </Text>
    </Animated.View>
  );
}

export function Countdown({ mode, remainingS }) {
  const { t } = useTranslation();
  const { recorder } = useAccount();
  const insets = useContentInsets();
  const Icon = SPORT_ICONS[mode];

  return (
    <View
      style={[
        styles.page,
        { paddingTop: insets.top, paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      <View
        accessible
        role="timer"
        aria-live="assertive"
        aria-label={t('record.countdown.label', { count: remainingS })}
        style={styles.content}
      >
        <Icon size={40} color={colors.white} />
        <View style={styles.ring}>
          <Svg
            width={RING_SIZE}
            height={RING_SIZE}
            viewBox="0 0 100 100"
            style={StyleSheet.absoluteFill}
          >
            <Circle {...RING} opacity={0.18} />
            <Circle
              {...RING}
              strokeLinecap="round"
              strokeDasharray={[(RING_LENGTH * remainingS) / COUNTDOWN_S, RING_LENGTH]}
              transform="rotate(-90 50 50)"
            />
          </Svg>
          <CountdownDigit key={remainingS} remainingS={remainingS} />
        </View>
        <Text variant="headline">{t('record.countdown.title')}</Text>
      </View>
      <Button
        title={t('common.cancel')}
        variant="secondary"
        size="large"
        onPress={() => recorder.discard().catch(console.warn)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  page: {
    position: 'absolute',
    inset: 0,
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.cobalt,
  },
  content: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.section },
  ring: { alignItems: 'center', justifyContent: 'center', width: RING_SIZE, height: RING_SIZE },
  digit: { fontSize: 140, lineHeight: 168, letterSpacing: 0 },
});
