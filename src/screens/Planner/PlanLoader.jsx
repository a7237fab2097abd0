import { useNavigation } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useRetainedValue } from '../../components/useRetainedValue';
import { usePlan } from '../../data/hooks/plans';

/**
 * Calls `children` with the plan, or fills the screen with its loading, error or deleted state.
 * While `isRetained`, a deleted plan stays drawn.
 */
export function PlanLoader({ planId, isRetained = false, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePlan(planId);
  const plan = useRetainedValue(query.data, isRetained && !query.data);
  if (plan) return children(plan);

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        <QueryView query={query} skeleton={<Skeleton height={112} count={3} />}>
          {() => (
            <EmptyState
              icon={CalendarX}
              title={t('plans.missing.title')}
              message={t('plans.missing.message')}
              action={{ title: t('common.done'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
