import Flame from 'lucide-react-native/icons/flame';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { showErrorToast } from '../../components/state/toast';
import { usePlatform } from '../../platformContext';
import { colors } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { CountButton } from './CountButton';

const POP_TIMING = { duration: 520, easing: Easing.out(Easing.quad) };

/** Shows a press at once, without waiting for the asynchronous `onChange(isCheered)` to store it. */
export function CheerButton({ isCheered, count, onChange }) {
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const [isActive, setIsActive] = useOptimistic(isCheered);
  const shownCount = count + Number(isActive) - Number(isCheered);

  const progress = useSharedValue(1);
  const flameStyle = useAnimatedStyle(() => ({
    transform: [
      { scale: interpolate(progress.get(), [0, 0.4, 0.8, 1], [0.6, 1.65, 0.92, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 0.4, 1], [0, -14, 0])}deg` },
    ],
  }));
  const ringStyle = useAnimatedStyle(() => ({
    opacity: 1 - progress.get(),
    transform: [{ scale: 1 + 2.2 * progress.get() }],
  }));

  function toggleCheer() {
    haptics.trigger(isActive ? 'selection' : 'impact');
    if (!isActive)
      progress.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, POP_TIMING)));
    startTransition(async () => {
      setIsActive(!isActive);
      await onChange(!isActive).catch(showErrorToast);
    });
  }

  return (
    <CountButton
      icon={
        <View>
          <Animated.View style={[styles.ring, ringStyle]} />
          <Animated.View style={flameStyle}>
            <Flame size={18} color={colors.white} fill={isActive ? colors.white : 'none'} />
          </Animated.View>
        </View>
      }
      count={shownCount}
      isActive={isActive}
      label={t(isActive ? 'feed.cheer.remove' : 'feed.cheer.add', { count: shownCount })}
      onPress={toggleCheer}
    />
  );
}

const styles = StyleSheet.create({
  ring: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.amber,
    borderRadius: radii.full,
    pointerEvents: 'none',
  },
});
