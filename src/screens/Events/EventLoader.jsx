import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useEvent } from '../../data/hooks/events';
import { radii } from '../../theme/metrics';

/** Calls `children` with the event, or is a whole screen in its loading, failed or removed state. */
export function EventLoader({ eventId, children }) {
  const { t } = useTranslation();
  const query = useEvent(eventId);
  // The cache still holds an event that the user has lost access to.
  const isHidden = query.error?.code === 'not_found';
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
                <Skeleton height={60} count={4} />
              </>
            }
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
