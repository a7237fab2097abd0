import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { useOpenPane } from '../../components/page/useOpenPane';
import { CardSkeleton, RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';

/** The screen while there is no crew to show: a `refusal` (`EmptyState` props), or `query`'s state. */
export function CrewFallbackScreen({ query, refusal }) {
  const { t } = useTranslation();
  const openPane = useOpenPane();
  const skeleton = (
    <>
      <CardSkeleton height={160} />
      <Skeleton height={26} width="45%" />
      <RowSkeleton count={5} />
    </>
  );

  function openCrewsPane() {
    openPane('Explore', 'crews');
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent>
        {refusal ? (
          <EmptyState
            {...refusal}
            action={{ title: t('crews.findCrew'), onPress: openCrewsPane }}
          />
        ) : (
          <QueryView query={query} skeleton={skeleton} />
        )}
      </ScrollContent>
    </Screen>
  );
}
