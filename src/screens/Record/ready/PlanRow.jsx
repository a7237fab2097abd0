import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleOff from 'lucide-react-native/icons/circle-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { ActionSheet } from '../../../components/sheet/ActionSheet';
import { SPORT_ICONS } from '../../../components/SportPicker';
import { useNow } from '../../../data/hooks/clock';
import { usePlan, usePlans } from '../../../data/hooks/plans';
import { getRecordParams } from '../../../data/plans/planView';
import { formatDay } from '../../../format/dates';
import { formatPlanTargets, getPlanTitle } from '../../../format/plans';
import { joinDetails } from '../../../format/text';
import { useUnitFormat } from '../../../format/useUnitFormat';

const MAX_CHOICE_COUNT = 10;

/** Shows and chooses the plan of the next session. It renders nothing when there is none to choose. */
export function PlanRow({ planId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);
  const chosenPlan = usePlan(planId).data;
  const upcomingPlans = (usePlans().data ?? []).filter(({ status }) => status === 'upcoming');
  const [nextPlan] = upcomingPlans;

  function describePlan(plan) {
    return {
      title: getPlanTitle(plan),
      subtitle: joinDetails(formatDay(plan.startAt, now), formatPlanTargets(plan, unitFormat)),
    };
  }

  function describeRow() {
    if (chosenPlan) return describePlan(chosenPlan);
    return {
      title: t('plans.record.choose'),
      subtitle: joinDetails(formatDay(nextPlan.startAt, now), getPlanTitle(nextPlan)),
    };
  }

  if (!chosenPlan && !nextPlan) return null;
  return (
    <>
      <ListRow hasDivider icon={CalendarClock} {...describeRow()} onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title={t('plans.record.choose')}
        onClose={() => setIsOpen(false)}
        actions={[
          ...upcomingPlans.slice(0, MAX_CHOICE_COUNT).map((plan) => ({
            ...describePlan(plan),
            icon: SPORT_ICONS[plan.sport],
            isSelected: plan.id === planId,
            onPress: () => navigation.setParams(getRecordParams(plan)),
          })),
          chosenPlan && {
            icon: CircleOff,
            title: t('plans.record.none'),
            onPress: () => navigation.setParams({ plannedRunId: undefined }),
          },
        ]}
      />
    </>
  );
}
