import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { colors } from '../../theme/colors';
import { radii, spacing, SPRING } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';
import { useRetainedValue } from '../state/useRetainedValue';
import { Text } from '../Text';

const EXIT_DURATION_MS = 200;
const DISMISS_DISTANCE = 90;
const DISMISS_VELOCITY = 900;
const SHEET_SPRING = { ...SPRING, overshootClamping: true };
// iOS dismisses a modal asynchronously, and refuses to present another until it calls `onDismiss`.
const PHASE_AFTER_EXIT = Platform.OS === 'ios' ? 'dismissing' : 'closed';

function SheetModal({
  isOpen,
  isPresented,
  onClose,
  onExited,
  onDismiss,
  title,
  message,
  isScrollable,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: hiddenOffset } = useWindowDimensions();
  const offset = useSharedValue(hiddenOffset);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const fadeStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / hiddenOffset }));
  const notifyExited = useEffectEvent(onExited);

  useEffect(() => {
    if (isOpen) {
      offset.set(withSpring(0, SHEET_SPRING));
      return undefined;
    }
    offset.set(withTiming(hiddenOffset, { duration: EXIT_DURATION_MS }));
    const timer = setTimeout(() => notifyExited(), EXIT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isOpen, hiddenOffset, offset]);

  const drag = Gesture.Pan()
    .onUpdate(({ translationY }) => offset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }) => {
      offset.set(withSpring(0, SHEET_SPRING));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
    });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={isPresented}
      aria-label={title}
      onDismiss={onDismiss}
      onRequestClose={() => onClose()}
    >
      <GestureHandlerRootView
        collapsable={false}
        onAccessibilityEscape={() => onClose()}
        style={styles.fill}
      >
        <Animated.View style={[styles.scrim, fadeStyle]}>
          <Pressable
            role="button"
            aria-label={t('common.close')}
            onPress={() => onClose()}
            style={styles.fill}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            style={[
              styles.sheet,
              !isOpen && styles.inert,
              { paddingBottom: Math.max(insets.bottom, spacing.sm) },
              slideStyle,
            ]}
          >
            <GestureDetector gesture={drag}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                {Boolean(title) && (
                  <Text role="heading" variant="title" numberOfLines={3}>
                    {title}
                  </Text>
                )}
                {Boolean(message) && <Text color="muted">{message}</Text>}
              </View>
            </GestureDetector>
            {isScrollable ? (
              <ScrollView
                bounces={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.content}
              >
                {children}
              </ScrollView>
            ) : (
              children
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

/**
 * A bottom sheet with a `title`, a `message`, scrolling `children` and a fixed `footer` for its
 * buttons. `onClose` asks the owner to close it. `onClosed` fires once it has left the screen,
 * which is when iOS can present another sheet.
 */
export function Sheet({ isOpen, onClose, onClosed, isScrollable = true, ...content }) {
  const [phase, setPhase] = useState('unopened');
  // The owner usually clears the sheet's subject on close, while it is still sliding out.
  const shownContent = useRetainedValue(content, !isOpen);
  const notifyClosed = useEffectEvent(() => onClosed?.());
  const requestClose = useEffectEvent(onClose);
  const navigation = useContext(NavigationContext);

  // A modal stays above every screen, including one that a link or a notification opens.
  useEffect(() => {
    if (!isOpen) return undefined;
    return navigation?.addListener('blur', () => requestClose());
  }, [isOpen, navigation]);

  useEffect(() => {
    if (phase === 'closed') notifyClosed();
  }, [phase]);

  if (isOpen && phase !== 'shown') setPhase('shown');
  if (phase === 'unopened' || phase === 'closed') return null;
  return (
    <SheetModal
      isOpen={isOpen}
      isPresented={phase === 'shown'}
      isScrollable={isScrollable}
      onClose={onClose}
      onExited={() => setPhase(PHASE_AFTER_EXIT)}
      onDismiss={() => setPhase('closed')}
      {...shownContent}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  fill: { flex: 1 },
  inert: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: palette.card,
  },
  header: { gap: 6, paddingHorizontal: spacing.xl, paddingBottom: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 5,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: palette.neutralGraphic,
    opacity: 0.6,
  },
  content: { gap: spacing.md, paddingVertical: spacing.xs, paddingHorizontal: spacing.xl },
  footer: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.xl },
}));
