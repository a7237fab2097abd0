import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { AreaSeries } from '../../components/chart/AreaSeries';
import { Medal } from '../../components/Medal';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { PremiumGlow } from '../../components/premium/PremiumGlow';
import { PremiumHeading } from '../../components/premium/PremiumHeading';
import { TrendArtwork } from '../../components/premium/TrendArtwork';
import { Row } from '../../components/Row';
import { SectionHeader } from '../../components/SectionHeader';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { STANDARD_DISTANCES_M } from '../../track/standardDistances';

const PROGRESSION_PATH = 'M4 68H52V54H118V44H168V26H244V10H312';

function FeatureCard({ name, note, gradient, children }) {
  const { t } = useTranslation();
  return (
    <Card gradient={gradient}>
      <View>
        <SectionHeader title={t(`analysis.preview.${name}.title`)} note={note} />
        <Text variant="caption" color="muted">
          {t(`analysis.preview.${name}.message`)}
        </Text>
      </View>
      <View aria-hidden>{children}</View>
    </Card>
  );
}

function LockedPredictions() {
  const { t } = useTranslation();
  return (
    <Row isSpread gap={0}>
      {Object.keys(STANDARD_DISTANCES_M).map((distanceKey) => (
        <View key={distanceKey} style={styles.race}>
          <Medal text={t(`sessions.shortDistances.${distanceKey}`)} metal="violet" size={58} />
          <Tag icon={Lock} title={t('analysis.preview.hiddenTime')} style={styles.hiddenTime} />
        </View>
      ))}
    </Row>
  );
}

/** What Analysis offers, for a free user. The artwork has no figures. */
export function AnalysisPreview() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const note = t('analysis.preview.example');
  return (
    <Screen
      tone="dark"
      backdrop={<PremiumGlow />}
      footer={
        <Button
          title={t('analysis.preview.unlock')}
          icon={Sparkles}
          onPress={() => navigation.navigate('Paywall', { reason: 'analysis' })}
        />
      }
    >
      <ScreenHeader />
      <ScrollContent gap={spacing.md}>
        <PremiumHeading topic="preview" />
        <FeatureCard name="trends" note={note}>
          <TrendArtwork height={84} />
        </FeatureCard>
        <FeatureCard name="predictions" gradient={{ from: colors.deepViolet, to: colors.charcoal }}>
          <LockedPredictions />
        </FeatureCard>
        <FeatureCard name="progression" note={note}>
          <Svg width="100%" height={84} viewBox="0 0 320 84">
            <AreaSeries
              linePath={PROGRESSION_PATH}
              areaPath={`${PROGRESSION_PATH}V84H4Z`}
              cursor={{ x: 312, y: 10 }}
              height={84}
            />
          </Svg>
        </FeatureCard>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  race: { alignItems: 'center', gap: spacing.sm },
  hiddenTime: { gap: 3, paddingHorizontal: 7 },
});
