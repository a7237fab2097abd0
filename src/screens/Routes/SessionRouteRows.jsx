import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/state/Notice';
import { useSessionRoutes } from '../../data/hooks/routes';
import { RouteMatchRow } from './RouteMatchRow';
import { SaveRouteRow } from './SaveRouteRow';

/** The rows of Session Summary for posting to each matched leaderboard and saving the route. */
export function SessionRouteRows({ session }) {
  const { t } = useTranslation();
  const { data, isError, refetch } = useSessionRoutes(session);
  if (session.polylines.length === 0) return null;
  return (
    <>
      {isError && !data && (
        <Notice
          message={t('routes.post.checkFailed')}
          action={{ title: t('common.retry'), onPress: () => refetch() }}
        />
      )}
      {data?.matches.map((match) => (
        <RouteMatchRow key={match.route.id} session={session} match={match} />
      ))}
      <SaveRouteRow session={session} savedRouteId={data?.savedRouteId} />
    </>
  );
}
