import { useTranslation } from 'react-i18next';
import { ProgressBar } from '../../components/ProgressBar';
import { Tag } from '../../components/Tag';
import { formatPaceGap } from '../../format/goals';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { AddTargetButton, GoalCard, GoalMetTag } from './GoalCard';

export function PaceStatusTag({ goal }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  if (goal.isPaceMet) return <GoalMetTag />;
  if (!goal.paceSPerKm) return <Tag title={t('goals.pace.noRuns')} />;
  return <Tag title={t('goals.gap', { gap: formatPaceGap(goal, unitFormat) })} color="accent" />;
}

export function PaceCard({ goal }) {
  const { t } = useTranslation();
  const { formatPace, formatPaceWithUnit, getPaceUnit } = useUnitFormat();
  const { paceSPerKm, paceTargetSPerKm, isPaceMet } = goal;
  const title = t('goals.pace.title');
  const value = formatPace(paceSPerKm, 'run');

  if (paceTargetSPerKm === null) {
    return (
      <GoalCard title={title} value={paceSPerKm && value} caption={getPaceUnit('run')}>
        <AddTargetButton title={t('goals.pace.add')} />
      </GoalCard>
    );
  }
  return (
    <GoalCard
      title={title}
      tag={<PaceStatusTag goal={goal} />}
      value={value}
      caption={t('goals.pace.target', { target: formatPaceWithUnit(paceTargetSPerKm, 'run') })}
    >
      <ProgressBar
        label={title}
        fraction={paceSPerKm ? paceTargetSPerKm / paceSPerKm : 0}
        color={isPaceMet ? colors.green : undefined}
        height={10}
      />
    </GoalCard>
  );
}
