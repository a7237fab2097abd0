import { useTranslation } from 'react-i18next';
import { Tag } from '../../components/Tag';
import { isDistanceMet } from '../../data/goals/goalView';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { usePalette } from '../../theme/tone';
import { BarChart } from './BarChart';
import { GoalCard } from './GoalCard';

/** The distance of this week and of those before it, or nothing when the earlier ones are empty. */
export function RecentWeeksCard({ goal }) {
  const { t } = useTranslation();
  const palette = usePalette();
  const unitFormat = useUnitFormat();
  if (goal.previousWeeks.every(({ distanceM }) => distanceM === 0)) return null;

  const weeks = [...goal.previousWeeks, goal];
  const metCount = weeks.filter(isDistanceMet).length;
  const bars = weeks.map((week) => {
    const unmetColor = week === goal ? palette.accentGraphic : palette.neutralGraphic;
    return {
      value: week.distanceM,
      valueText: unitFormat.formatDistance(week.distanceM, 0),
      title: formatDate(week.weekStart, 'd MMM').replace(' ', '\n'),
      label: joinDetails(
        t('goals.recent.week', { date: formatDate(week.weekStart, 'd MMMM') }),
        unitFormat.formatDistanceWithUnit(week.distanceM, 1),
        isDistanceMet(week) && t('goals.status.met'),
      ),
      color: isDistanceMet(week) ? colors.green : unmetColor,
      isCurrent: week === goal,
      isChecked: isDistanceMet(week),
    };
  });

  return (
    <GoalCard
      title={t('goals.recent.title', { count: weeks.length })}
      tag={
        metCount > 0 && (
          <Tag title={t('goals.recent.metCount', { count: metCount })} color="success" />
        )
      }
    >
      <BarChart bars={bars} />
    </GoalCard>
  );
}
