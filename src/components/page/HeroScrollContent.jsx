import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { ToneContext } from '../../theme/tone';
import { useContentInsets } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollContent } from './ScrollContent';

const HEADER_FADE_DISTANCE = 60;

/**
 * The body of a full-bleed `Screen` that starts with a map or a dark `hero`. The header floats
 * over the hero with `actions`, and gains a background and `title` as the content scrolls.
 */
export function HeroScrollContent({
  hero,
  title,
  actions,
  gap = spacing.lg,
  bodyStyle,
  children,
  ...scrollContentProps
}) {
  const insets = useContentInsets();
  const [isTitleShown, setIsTitleShown] = useState(false);
  const headerOpacity = useSharedValue(0);
  const headerFadeStyle = useAnimatedStyle(() => ({ opacity: headerOpacity.get() }));

  function handleScroll({ nativeEvent }) {
    const opacity = Math.min(Math.max(nativeEvent.contentOffset.y / HEADER_FADE_DISTANCE, 0), 1);
    headerOpacity.set(opacity);
    setIsTitleShown(opacity === 1);
  }

  return (
    <>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <Animated.View style={[styles.headerBackground, headerFadeStyle]} />
        <ToneContext value="dark">
          <ScreenHeader title={isTitleShown ? title : undefined} buttonVariant="overlay">
            {actions}
          </ScreenHeader>
        </ToneContext>
      </View>
      <ScrollContent
        gap={0}
        contentStyle={styles.content}
        onScroll={handleScroll}
        scrollEventThrottle={16}
        {...scrollContentProps}
      >
        <ToneContext value="dark">{hero}</ToneContext>
        <View style={[styles.body, { gap }, bodyStyle]}>{children}</View>
      </ScrollContent>
    </>
  );
}

const styles = StyleSheet.create({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  headerBackground: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.ink,
    pointerEvents: 'none',
  },
  content: { paddingTop: 0, paddingHorizontal: 0 },
  body: { flexGrow: 1, paddingTop: spacing.lg, paddingHorizontal: spacing.page },
});
