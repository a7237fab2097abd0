import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { SPORT_ICONS } from '../../components/SportPicker';
import { StatRow } from '../../components/StatRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useSession } from '../../data/hooks/sessions';
import { getPercent } from '../../format/goals';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { PaceGapTag } from '../Planner/PaceGapTag';

export function TargetCard({ plan: { sport, targetDistanceM, targetPaceSPerKm } }) {
  const { t } = useTranslation();
  const { getDistanceStat, getPaceStat, getTimeStat } = useUnitFormat();
  const paceStat = getPaceStat(targetPaceSPerKm, sport);
  const paceStats = targetPaceSPerKm
    ? [getTimeStat((targetDistanceM / 1000) * targetPaceSPerKm), paceStat]
    : [{ ...paceStat, value: t('plans.detail.anyPace') }];

  return (
    <Card tone="dark" gradient={{ from: colors.navy, to: colors.charcoal }}>
      <Row isSpread style={styles.heading}>
        <Text role="heading" variant="button">
          {t('plans.detail.targets')}
        </Text>
        <Tag title={t(`common.sports.${sport}`)} icon={SPORT_ICONS[sport]} />
      </Row>
      <StatRow stats={[getDistanceStat(targetDistanceM), ...paceStats]} />
    </Card>
  );
}

/** The session that completed `plan`, compared with its targets. */
export function ResultCard({ plan }) {
  const { t } = useTranslation();
  const { getDistanceStat, getPaceStat, getTimeStat } = useUnitFormat();
  const session = useSession(plan.sessionId).data;
  if (!session) return null;
  const percent = getPercent(session.distanceM, plan.targetDistanceM);

  return (
    <Card>
      <Row isSpread style={styles.heading}>
        <Text role="heading" variant="button">
          {t('plans.detail.result')}
        </Text>
        {plan.targetPaceSPerKm !== null && (
          <PaceGapTag totals={session} targetPaceSPerKm={plan.targetPaceSPerKm} />
        )}
      </Row>
      <StatRow
        stats={[
          getDistanceStat(session.distanceM),
          getTimeStat(session.movingTimeS),
          getPaceStat(session.avgPaceSPerKm, session.sport),
        ]}
      />
      <ProgressBar fraction={percent / 100} color={colors.green} />
      <Text variant="caption" color="muted">
        {t('plans.detail.distanceShare', { percent })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { flexWrap: 'wrap' } });
