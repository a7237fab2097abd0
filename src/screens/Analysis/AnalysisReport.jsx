import { useNavigation } from '@react-navigation/native';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RadialGlow } from '../../components/Gradients';
import { Headline } from '../../components/Headline';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { SportSwitch } from '../../components/SportFilters';
import { CardSkeleton, StatsSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { StatRow } from '../../components/StatRow';
import { useAnalysis } from '../../data/hooks/analysis';
import { formatNumber } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { getAveragePaceSPerKm } from '../../track/pace';
import { PredictionsCard } from './PredictionsCard';
import { ProgressionCard } from './ProgressionCard';
import { PaceCard, VolumeCard } from './WeeklyCards';
import { isActiveWeek, sumWeeks } from './weeklyTrend';

function AnalysisCards({ analysis: { weeks, progression, predictions }, sport }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();

  if (!weeks.some(isActiveWeek)) {
    return (
      <>
        <EmptyState
          icon={TrendingUp}
          title={t(`analysis.emptyTitle.${sport}`)}
          message={t('analysis.emptyMessage')}
          action={{
            title: t('analysis.record'),
            onPress: () => navigation.navigate('Record', { mode: sport }),
          }}
        />
        {progression.length > 0 && <ProgressionCard progression={progression} />}
      </>
    );
  }

  const totals = sumWeeks(weeks);
  const stats = [
    unitFormat.getDistanceStat(totals.distanceM, 0),
    { label: t('analysis.sessions'), value: formatNumber(totals.sessionCount) },
    unitFormat.getPaceStat(getAveragePaceSPerKm(totals), sport),
  ];
  return (
    <>
      <StatRow stats={stats} style={styles.totals} />
      <VolumeCard weeks={weeks} />
      {sport === 'run' && <PredictionsCard predictions={predictions} />}
      <PaceCard weeks={weeks} sport={sport} />
      {sport !== 'walk' && <ProgressionCard progression={progression} />}
    </>
  );
}

function AnalysisSkeleton() {
  return (
    <>
      <StatsSkeleton />
      <CardSkeleton height={340} count={2} />
    </>
  );
}

export function AnalysisReport() {
  const [sport, setSport] = useState('run');
  const query = useAnalysis(sport);
  return (
    <Screen
      tone="dark"
      backdrop={<RadialGlow color={colors.cobalt} opacity={0.6} style={styles.glow} />}
    >
      <ScreenHeader>
        <SportSwitch value={sport} onChange={setSport} />
      </ScreenHeader>
      <ScrollContent key={sport} gap={spacing.md} onRefresh={query.refetch}>
        <Headline i18nKey={`analysis.headline.${sport}`} />
        <QueryView query={query} skeleton={<AnalysisSkeleton />}>
          {(analysis) => <AnalysisCards analysis={analysis} sport={sport} />}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // It ends before the sport control, whose muted titles would lose contrast.
  glow: { top: -200, left: '-80%', width: '160%', height: 420 },
  totals: { marginVertical: spacing.xs },
});
