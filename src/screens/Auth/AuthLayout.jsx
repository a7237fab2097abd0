import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { EdgeFade } from '../../components/Gradients';
import { Headline } from '../../components/Headline';
import { Logo } from '../../components/Logo';
import { CityArtwork } from '../../components/map/CityArtwork';
import { Screen, useContentInsets } from '../../components/page/Screen';
import { ScrollContent } from '../../components/page/ScrollContent';
import { useIsNarrow } from '../../components/page/useIsNarrow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const TRACK_MIN_WINDOW_HEIGHT = 640;

function Hero() {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const insets = useContentInsets();
  return (
    <View style={[styles.hero, { paddingTop: insets.top + spacing.md }]}>
      <View style={styles.artwork}>
        <CityArtwork hasTrack={height >= TRACK_MIN_WINDOW_HEIGHT} />
        <EdgeFade edge="bottom" color={colors.ink} height="45%" />
      </View>
      <Row gap={10}>
        <Logo />
        <Text variant="section">{t('common.appName')}</Text>
      </Row>
    </View>
  );
}

/** The frame of the signed-out screens. The artwork takes the height that the form leaves. */
export function AuthLayout({ headlineKey, children }) {
  const isNarrow = useIsNarrow();
  return (
    <Screen tone="dark" isFullBleed hasOfflineBanner={false}>
      <ScrollContent gap={spacing.md} bounces={false} contentStyle={styles.content}>
        <Hero />
        <Headline
          i18nKey={headlineKey}
          variant={isNarrow ? 'headline' : 'statLarge'}
          style={styles.headline}
        />
        {children}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0, paddingHorizontal: spacing.xl },
  hero: { flexGrow: 1, minHeight: 96 },
  artwork: { position: 'absolute', top: 0, bottom: -48, left: -spacing.xl, right: -spacing.xl },
  headline: { marginBottom: spacing.sm },
});
