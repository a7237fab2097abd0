import RouteOff from 'lucide-react-native/icons/route-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { SessionSkeleton } from '../../components/session/SessionSkeleton';
import { QueryFallback } from '../../components/state/QueryFallback';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { useRoute } from '../../data/hooks/routes';
import { RouteContent } from './RouteContent';

export function RouteDetailScreen({ route: { params } }) {
  const { t } = useTranslation();
  const query = useRoute(params.routeId);
  const [isDeleting, setIsDeleting] = useState(false);
  // A route deleted here stays drawn while the sheet and the screen slide away.
  const route = useRetainedValue(query.data, isDeleting && !query.data);

  if (route) {
    return <RouteContent key={route.id} route={route} onDeleteStart={() => setIsDeleting(true)} />;
  }
  return (
    <Screen tone="dark">
      <ScreenHeader />
      <QueryFallback
        query={query}
        skeleton={<SessionSkeleton />}
        icon={RouteOff}
        title={t('routes.detail.missingTitle')}
        message={t('routes.detail.missingMessage')}
      />
    </Screen>
  );
}
