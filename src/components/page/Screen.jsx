import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palettes } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { ToneContext } from '../../theme/tone';
import { EdgeFade, HeaderGlow } from '../Gradients';
import { OfflineBanner } from '../state/OfflineBanner';
import { useIsOnline } from '../state/useIsOnline';

const ContentInsetsContext = createContext({ top: 0, bottom: 0 });

/** The parts of the safe area that `Screen` leaves to its content, which scrolls beneath them. */
export function useContentInsets() {
  return useContext(ContentInsetsContext);
}

/**
 * The container of every screen: tone, safe areas, status bar, keyboard and offline banner.
 * `isFullBleed` lets a map or a dark hero reach under the status bar, `backdrop` is drawn behind
 * the content, and `footer` holds the main action above the home indicator and the keyboard.
 */
export function Screen({
  tone = 'light',
  isFullBleed = false,
  hasOfflineBanner = true,
  backdrop = tone === 'light' && !isFullBleed ? <HeaderGlow /> : null,
  footer,
  children,
}) {
  const safeArea = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isBannerShown = !useIsOnline() && hasOfflineBanner;

  const bottomInset = isAboveTabBar ? 0 : safeArea.bottom;
  const footerInset = isBannerShown ? 0 : bottomInset;
  const contentInsets = { top: isFullBleed ? safeArea.top : 0, bottom: footer ? 0 : footerInset };
  const barStyle = tone === 'dark' || isFullBleed ? 'light-content' : 'dark-content';

  return (
    <ToneContext value={tone}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.page, { backgroundColor: palettes[tone].page }]}
      >
        {isFocused && <StatusBar barStyle={barStyle} />}
        <View style={styles.backdrop}>{backdrop}</View>
        <View style={[styles.page, { paddingTop: safeArea.top - contentInsets.top }]}>
          <ContentInsetsContext value={contentInsets}>{children}</ContentInsetsContext>
          {footer && <EdgeFade edge="bottom" color={palettes[tone].page} height={spacing.lg} />}
        </View>
        {footer && (
          <View style={[styles.footer, { paddingBottom: Math.max(footerInset, spacing.md) }]}>
            {footer}
          </View>
        )}
        {isBannerShown && <OfflineBanner bottomInset={bottomInset} />}
      </KeyboardAvoidingView>
    </ToneContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  footer: { gap: spacing.sm, paddingTop: spacing.md, paddingHorizontal: spacing.page },
});
