import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsCompact } from '../../../components/page/useIsCompact';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { isDistanceMet } from '../../../data/goals/goalView';
import { useGoal } from '../../../data/hooks/goals';
import { useRecorderState } from '../../../data/hooks/recorder';
import { formatDistanceGap } from '../../../format/goals';
import { getPlanTitle } from '../../../format/plans';
import { useUnitFormat } from '../../../format/useUnitFormat';
import { colors } from '../../../theme/colors';
import { spacing } from '../../../theme/metrics';
import { PaceGapTag } from '../../Planner/PaceGapTag';

/** The seconds ahead of or behind the pace of `plan`. */
export function LivePaceGap({ plan }) {
  const { t } = useTranslation();
  const target = useUnitFormat().formatPaceWithUnit(plan.targetPaceSPerKm, plan.sport);
  // Both totals are as of the last point, so the gap does not drift between fixes.
  const totals = useRecorderState();
  return (
    <View accessible style={styles.paceGap}>
      <PaceGapTag totals={totals} targetPaceSPerKm={plan.targetPaceSPerKm} />
      <Text variant="caption" color="muted" align="right">
        {t('plans.record.ofTarget', { target })}
      </Text>
    </View>
  );
}

function DistanceTarget({ title, metText, distanceM, distanceTargetM }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const isCompact = useIsCompact();
  const isMet = isDistanceMet({ distanceM, distanceTargetM });
  const status = isMet
    ? metText
    : t('goals.gap', { gap: formatDistanceGap(distanceTargetM - distanceM, unitFormat) });
  return (
    <View accessible role="group" aria-label={`${title}: ${status}`} style={styles.target}>
      <Row isSpread style={styles.texts}>
        <Text variant="caption" color="muted" numberOfLines={1} style={styles.title}>
          {title}
        </Text>
        <Text variant="label" color={isMet ? 'success' : 'text'} isTabular>
          {status}
        </Text>
      </Row>
      {!isCompact && (
        <ProgressBar
          fraction={distanceM / distanceTargetM}
          color={isMet ? colors.green : undefined}
          height={6}
        />
      )}
    </View>
  );
}

/** The distance left of `plan`, if there is one, and of the weekly goal with this session added. */
export function LiveDistanceTargets({ plan }) {
  const { t } = useTranslation();
  const { sessionId, startedAt, distanceM } = useRecorderState();
  const goal = useGoal(startedAt).data;
  const isCompact = useIsCompact();
  // A compact panel has room for one line, which the plan takes.
  const isGoalShown = Boolean(goal?.distanceTargetM) && !(isCompact && plan);
  if (!plan && !isGoalShown) return null;
  // While it is being saved, the session is already among the week's.
  const isCounted = goal?.sessions.some(({ id }) => id === sessionId);

  return (
    <Row gap={spacing.lg} style={styles.targets}>
      {plan && (
        <DistanceTarget
          title={getPlanTitle(plan)}
          metText={t('plans.record.covered')}
          distanceM={distanceM}
          distanceTargetM={plan.targetDistanceM}
        />
      )}
      {isGoalShown && (
        <DistanceTarget
          title={t('goals.weeklyGoal')}
          metText={t('goals.status.met')}
          distanceM={goal.distanceM + (isCounted ? 0 : distanceM)}
          distanceTargetM={goal.distanceTargetM}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  paceGap: { alignItems: 'flex-end', gap: 6 },
  targets: { alignItems: 'flex-end' },
  target: { flex: 1, gap: 6 },
  // Beside another target, the status wraps under its title.
  texts: { flexWrap: 'wrap', rowGap: 0 },
  title: { flexGrow: 1, flexBasis: 120 },
});
