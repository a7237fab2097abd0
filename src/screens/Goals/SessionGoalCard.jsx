import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { useOpenPane } from '../../components/page/useOpenPane';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useGoal } from '../../data/hooks/goals';
import { formatDistanceGap, formatProgress, getPercent } from '../../format/goals';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { GoalMetTag } from './GoalCard';
import { PaceStatusTag } from './PaceCard';

function DistanceProgress({ goal, session }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { distanceM, distanceTargetM, isDistanceMet } = goal;
  return (
    <>
      <Row style={styles.share}>
        <Text variant="title">
          {t('goals.summary.share', { percent: getPercent(session.distanceM, distanceTargetM) })}
        </Text>
        <Text variant="caption" color="muted" style={styles.caption}>
          {t('goals.summary.caption')}
        </Text>
      </Row>
      <ProgressBar
        fraction={distanceM / distanceTargetM}
        color={isDistanceMet ? colors.green : undefined}
      />
      <Row isSpread style={styles.status}>
        <Text variant="captionStrong">
          {t('goals.summary.progress', {
            distance: formatProgress(distanceM, unitFormat),
            target: unitFormat.formatShortDistance(distanceTargetM),
          })}
        </Text>
        {isDistanceMet ? (
          <GoalMetTag />
        ) : (
          <Tag
            title={t('goals.gap', {
              gap: formatDistanceGap(distanceTargetM - distanceM, unitFormat),
            })}
            color="accent"
          />
        )}
      </Row>
    </>
  );
}

/** What `session` did for this week's goal. It renders nothing for a session of another week. */
export function SessionGoalCard({ session }) {
  const { t } = useTranslation();
  const openPane = useOpenPane();
  const { formatPaceWithUnit } = useUnitFormat();
  const goal = useGoal().data;
  const contribution = goal?.sessions.find(({ id }) => id === session.id);
  if (!contribution) return null;
  const hasDistanceGoal = goal.distanceTargetM !== null;
  const hasPaceGoal = goal.paceTargetSPerKm !== null && contribution.runDistanceM > 0;
  if (!hasDistanceGoal && !hasPaceGoal) return null;

  function openGoals() {
    openPane('Training', 'goals');
  }

  return (
    <Card onPress={openGoals} style={styles.card}>
      {hasDistanceGoal && <DistanceProgress goal={goal} session={session} />}
      {hasPaceGoal && (
        <Row isSpread style={styles.status}>
          <Text variant="captionStrong">
            {joinDetails(t('goals.summary.pace'), formatPaceWithUnit(goal.paceSPerKm, 'run'))}
          </Text>
          <PaceStatusTag goal={goal} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  share: { alignItems: 'baseline' },
  caption: { flexShrink: 1 },
  status: { flexWrap: 'wrap', rowGap: spacing.xs },
});
