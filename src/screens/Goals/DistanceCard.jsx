import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../format/dates';
import { formatProgress, getDistanceStatus, getPercent } from '../../format/goals';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { usePalette } from '../../theme/tone';
import { BarChart } from './BarChart';
import { AddTargetButton, GoalCard, GoalMetTag } from './GoalCard';

function DailyBars({ goal, todayIndex }) {
  const palette = usePalette();
  const unitFormat = useUnitFormat();
  const bars = goal.dailyDistancesM.map((distanceM, index) => {
    const date = addDays(parseISO(goal.weekStart), index);
    return {
      value: distanceM,
      valueText: unitFormat.formatDistance(distanceM, 1),
      title: formatDate(date, 'EEEEE'),
      label: `${formatDate(date, 'EEEE')}: ${unitFormat.formatDistanceWithUnit(distanceM, 1)}`,
      color: index === todayIndex ? palette.accentGraphic : palette.neutralGraphic,
      isCurrent: index === todayIndex,
    };
  });
  return <BarChart bars={bars} />;
}

function StatusTag({ status }) {
  const { t } = useTranslation();
  if (status === 'met') return <GoalMetTag />;
  return (
    <Tag title={t(`goals.status.${status}`)} color={status === 'behind' ? 'warning' : 'success'} />
  );
}

export function DistanceCard({ goal, todayIndex }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { distanceM, distanceTargetM, isDistanceMet } = goal;
  const title = t('goals.distance.title');
  const value = formatProgress(distanceM, unitFormat);
  const dailyBars = <DailyBars goal={goal} todayIndex={todayIndex} />;

  if (distanceTargetM === null) {
    return (
      <GoalCard title={title} value={value} caption={unitFormat.distanceUnit}>
        {dailyBars}
        <AddTargetButton title={t('goals.distance.add')} />
      </GoalCard>
    );
  }
  return (
    <GoalCard
      title={title}
      tag={<StatusTag status={getDistanceStatus(goal, todayIndex)} />}
      value={value}
      caption={t('goals.distance.ofTarget', {
        target: unitFormat.formatShortDistance(distanceTargetM),
      })}
      note={t('goals.percent', { percent: getPercent(distanceM, distanceTargetM) })}
    >
      <ProgressBar
        label={title}
        fraction={isDistanceMet ? 1 : distanceM / distanceTargetM}
        color={isDistanceMet ? colors.green : undefined}
        height={10}
      />
      {dailyBars}
    </GoalCard>
  );
}
