import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, ZoomIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Medal } from '../../components/Medal';
import { Text } from '../../components/Text';
import { useGoalCelebration } from '../../data/hooks/goals';
import { formatProgress, formatWeekRange } from '../../format/goals';
import { useUnitFormat } from '../../format/useUnitFormat';
import { usePlatform } from '../../platformContext';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { Confetti } from './Confetti';

function CelebrationDialog({ goal, kinds, onDismiss }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const unitFormat = useUnitFormat();
  const variant = kinds.length > 1 ? 'both' : kinds[0];
  const title = t(`goals.celebration.titles.${variant}`);
  const dismissDialog = useEffectEvent(onDismiss);

  useEffect(() => {
    haptics.trigger('success');
    AccessibilityInfo.announceForAccessibility(title);
  }, [haptics, title]);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      dismissDialog();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      entering={FadeIn}
      role="dialog"
      aria-modal
      aria-label={title}
      style={styles.scrim}
    >
      <Confetti />
      <Card tone="dark" gradient={{ from: colors.navy, to: colors.charcoal }} style={styles.card}>
        <Animated.View entering={ZoomIn.delay(150)} style={styles.medal}>
          <Medal
            text={
              variant === 'pace'
                ? unitFormat.formatPace(goal.paceSPerKm, 'run')
                : t('goals.percent', { percent: 100 })
            }
            shape="circle"
            size={112}
          />
        </Animated.View>
        <View style={styles.texts}>
          <Text variant="overline" color="accent" align="center">
            {formatWeekRange(goal.weekStart)}
          </Text>
          <Text role="heading" variant="headline" align="center">
            {title}
          </Text>
          <Text align="center">
            {t(`goals.celebration.messages.${variant}`, {
              distance: `${formatProgress(goal.distanceM, unitFormat)} ${unitFormat.distanceUnit}`,
              pace: unitFormat.formatPaceWithUnit(goal.paceSPerKm, 'run'),
            })}
          </Text>
        </View>
        <Button title={t('goals.celebration.dismiss')} variant="contrast" onPress={onDismiss} />
      </Card>
    </Animated.View>
  );
}

/**
 * Covers whichever screen is open when the server grants a celebration. It is not a native modal,
 * which iOS would refuse to present while a sheet is open.
 */
export function GoalCelebration() {
  const { celebration, dismissCelebration } = useGoalCelebration();
  return celebration && <CelebrationDialog {...celebration} onDismiss={dismissCelebration} />;
}

const styles = StyleSheet.create({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.mapOverlay,
  },
  card: {
    gap: spacing.xl,
    width: '100%',
    maxWidth: 330,
    padding: spacing.xxl,
    borderRadius: radii.map,
  },
  medal: { alignSelf: 'center', marginTop: spacing.sm },
  texts: { gap: spacing.sm },
});
