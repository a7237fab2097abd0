import { useNavigation } from '@react-navigation/native';
import { Headline } from '../../components/Headline';
import { Touchable } from '../../components/Touchable';
import { useGoal } from '../../data/hooks/goals';
import { formatDistanceGap, formatPaceGap } from '../../format/goals';
import { useUnitFormat } from '../../format/useUnitFormat';

/** The distance goal takes precedence. Returns null when there is no progress to state. */
function getProgressText(goal, unitFormat) {
  if (goal.isDistanceMet) return { key: 'distanceMet' };
  if (goal.distanceTargetM !== null) {
    return {
      key: 'distanceGap',
      gap: formatDistanceGap(goal.distanceTargetM - goal.distanceM, unitFormat),
    };
  }
  if (goal.isPaceMet) return { key: 'paceMet' };
  if (goal.paceTargetSPerKm && goal.paceSPerKm)
    return { key: 'paceGap', gap: formatPaceGap(goal, unitFormat) };
  return null;
}

/** Tells `name` how this week's goal stands and opens Goals. Without a goal it renders `fallback`. */
export function GoalHeadline({ name, fallback }) {
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const goal = useGoal().data;
  const text = goal && getProgressText(goal, unitFormat);
  if (!text) return fallback;
  return (
    <Touchable onPress={() => navigation.navigate('Training', { pane: 'goals' })}>
      <Headline
        numberOfLines={3}
        i18nKey={`goals.feedHeadline.${text.key}`}
        values={{ name, gap: text.gap }}
      />
    </Touchable>
  );
}
