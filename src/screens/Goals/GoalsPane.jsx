import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ScrollContent } from '../../components/page/ScrollContent';
import { CardSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { Text } from '../../components/Text';
import { getDayIndex } from '../../data/goals/goalView';
import { useNow } from '../../data/hooks/clock';
import { useGoal } from '../../data/hooks/goals';
import {
  formatDailyRate,
  formatDistanceGap,
  formatProgress,
  formatWeekRange,
} from '../../format/goals';
import { joinDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { DistanceCard } from './DistanceCard';
import { PaceCard } from './PaceCard';
import { RecentWeeksCard } from './RecentWeeksCard';

function WeekHeading({ goal, todayIndex }) {
  const unitFormat = useUnitFormat();
  const hasGap = goal.distanceTargetM !== null && !goal.isDistanceMet;
  return (
    <View style={styles.heading}>
      {hasGap ? (
        <Headline
          i18nKey="goals.headline.distanceGap"
          values={{ gap: formatDistanceGap(goal.distanceTargetM - goal.distanceM, unitFormat) }}
        />
      ) : (
        <Headline
          i18nKey={goal.isDistanceMet ? 'goals.headline.distanceMet' : 'goals.headline.distance'}
          values={{
            distance: `${formatProgress(goal.distanceM, unitFormat)} ${unitFormat.distanceUnit}`,
          }}
        />
      )}
      <Text color="muted">
        {joinDetails(
          formatWeekRange(goal.weekStart),
          hasGap && formatDailyRate(goal, todayIndex, unitFormat),
        )}
      </Text>
    </View>
  );
}

function GoalContent({ goal }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const todayIndex = getDayIndex(useNow());
  const hasTarget = goal.distanceTargetM !== null || goal.paceTargetSPerKm !== null;
  const openEditor = () => navigation.navigate('GoalEditor');

  return (
    <>
      <WeekHeading goal={goal} todayIndex={todayIndex} />
      {hasTarget ? (
        <>
          <DistanceCard goal={goal} todayIndex={todayIndex} />
          <PaceCard goal={goal} />
          <Button title={t('goals.edit')} variant="secondary" onPress={openEditor} />
        </>
      ) : (
        <EmptyState
          icon={Target}
          title={t('goals.empty.title')}
          message={t('goals.empty.message')}
          action={{ title: t('goals.empty.action'), onPress: openEditor }}
        />
      )}
      <RecentWeeksCard goal={goal} />
    </>
  );
}

function GoalSkeleton() {
  return (
    <>
      <Skeleton height={34} width="60%" />
      <Skeleton height={18} width="80%" />
      <CardSkeleton height={270} />
      <CardSkeleton height={144} />
    </>
  );
}

export function GoalsPane() {
  const query = useGoal();
  return (
    <ScrollContent gap={spacing.md} onRefresh={query.refetch}>
      <QueryView query={query} skeleton={<GoalSkeleton />}>
        {(goal) => <GoalContent goal={goal} />}
      </QueryView>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
