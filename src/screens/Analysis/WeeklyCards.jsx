import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { StatRow } from '../../components/StatRow';
import { formatDate } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';
import { getAveragePaceSPerKm } from '../../track/pace';
import { TrendChart } from './TrendChart';
import { isActiveWeek, sumTrendPeriods, TREND_WEEK_COUNT, trimLeadingWeeks } from './weeklyTrend';

/** `summary` holds the formatted `recent`, `earlier` and `best` values. */
function WeeklyCard({ title, note, kind, weeks, getValue, formatValue, summary }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const samples = weeks.map((week) => ({
    date: week.weekStart,
    value: getValue(week),
    valueText: formatValue(getValue(week)),
    caption: t('analysis.week', {
      date: formatDate(week.weekStart, 'd MMM'),
      count: week.sessionCount,
    }),
  }));
  const stats = Object.entries(summary).map(([name, value]) => ({
    label: t(`analysis.summary.${name}`, { weekCount: TREND_WEEK_COUNT }),
    value,
  }));
  return (
    <Card>
      <SectionHeader title={title} note={note} />
      <TrendChart
        kind={kind}
        label={title}
        samples={samples}
        singleSampleMessage={t('analysis.singleWeek')}
      />
      <StatRow stats={stats} fontSize={20} style={styles.summary} />
    </Card>
  );
}

export function VolumeCard({ weeks }) {
  const { t } = useTranslation();
  const { distanceUnit, formatDistance, formatDistanceWithUnit } = useUnitFormat();
  const { recent, earlier } = sumTrendPeriods(weeks);
  return (
    <WeeklyCard
      title={t('analysis.volume.title')}
      note={t('analysis.volume.note', { unit: distanceUnit })}
      kind="bar"
      weeks={trimLeadingWeeks(weeks)}
      getValue={({ distanceM }) => distanceM}
      formatValue={(distanceM) => formatDistanceWithUnit(distanceM, 1)}
      summary={{
        recent: formatDistance(recent.distanceM / TREND_WEEK_COUNT, 1),
        earlier: formatDistance(earlier.distanceM / TREND_WEEK_COUNT, 1),
        best: formatDistance(Math.max(...weeks.map(({ distanceM }) => distanceM)), 1),
      }}
    />
  );
}

export function PaceCard({ weeks, sport }) {
  const { t } = useTranslation();
  const { formatPace, formatPaceWithUnit } = useUnitFormat();
  const { recent, earlier } = sumTrendPeriods(weeks);
  const activeWeeks = weeks.filter(isActiveWeek);
  return (
    <WeeklyCard
      title={t(sport === 'ride' ? 'analysis.speed' : 'analysis.pace')}
      note={t('analysis.lineNote')}
      kind="line"
      weeks={activeWeeks}
      getValue={getAveragePaceSPerKm}
      formatValue={(paceSPerKm) => formatPaceWithUnit(paceSPerKm, sport)}
      summary={{
        recent: formatPace(getAveragePaceSPerKm(recent), sport),
        earlier: formatPace(getAveragePaceSPerKm(earlier), sport),
        best: formatPace(Math.min(...activeWeeks.map(getAveragePaceSPerKm)), sport),
      }}
    />
  );
}

const useStyles = createStylesHook((palette) => ({
  summary: { paddingTop: spacing.md, borderTopWidth: 1, borderColor: palette.border },
}));
