import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { RowSkeleton, StatsSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { isNotFound } from '../../data/api/ignoreNotFound';
import { useEvent } from '../../data/hooks/events';
import { radii } from '../../theme/metrics';

/** Calls `children` with the event, or is a whole screen in its loading, failed or removed state. */
export function EventLoader({ eventId, children }) {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  // The cache still holds an event that the user has lost access to.
  const isHidden = isNotFound(query.error);
  if (query.data && !isHidden) return children(query.data);

  return (
    <Screen>
      <ScreenHeader title={t('events.detail.title')} />
      <ScrollContent>
        {isHidden ? (
          <EmptyState
            icon={CalendarX}
            title={t('events.detail.goneTitle')}
            message={t('events.detail.goneMessage')}
          />
        ) : (
          <QueryView
            query={query}
            skeleton={
              <>
                <Skeleton height={200} radius={radii.map} />
                <Skeleton height={36} width="75%" />
                <StatsSkeleton />
                <RowSkeleton count={3} />
              </>
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
