import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { CardSkeleton } from '../../components/state/contentSkeletons';
import { QueryFallback } from '../../components/state/QueryFallback';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { usePlan } from '../../data/hooks/plans';

/**
 * Calls `children` with the plan, or fills the screen with its loading, error or deleted state.
 * While `isRetained`, a deleted plan stays drawn.
 */
export function PlanLoader({ planId, isRetained = false, children }) {
  const { t } = useTranslation();
  const query = usePlan(planId);
  const plan = useRetainedValue(query.data, isRetained && !query.data);
  if (plan) return children(plan);

  return (
    <Screen>
      <ScreenHeader />
      <QueryFallback
        query={query}
        skeleton={<CardSkeleton height={122} count={3} />}
        icon={CalendarX}
        title={t('plans.missing.title')}
        message={t('plans.missing.message')}
      />
    </Screen>
  );
}
