import Shield from 'lucide-react-native/icons/shield';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/state/EmptyState';
import { QueryView } from '../../components/state/QueryView';
import { Skeleton } from '../../components/state/Skeleton';
import { useSharedSession } from '../../data/hooks/privacy';
import { useMe } from '../../data/hooks/profile';
import { radii } from '../../theme/metrics';
import { PosterEditor } from './PosterEditor';

/**
 * Gives the editor what others see of the user's `session`. Only the server can clip a line, so
 * without its answer the phone's copy is used only for a user who has no privacy zone.
 */
export function PosterLoader({ session }) {
  const { t } = useTranslation();
  const hasZone = Boolean(useMe().privacyZone);
  const query = useSharedSession(session.id, { enabled: !session.isLocal, staleTime: 0 });
  // A cached view may predate a zone that was set on another device.
  const freshView = query.isFetchedAfterMount && !query.isError ? query.data : undefined;

  function renderEditor(view) {
    if (view) return <PosterEditor session={{ ...view.session, title: session.title }} />;
    // The owner's copy lists every effort, not only the new bests that a poster may claim.
    if (!hasZone) return <PosterEditor session={{ ...session, bestEfforts: [] }} />;
    return (
      <EmptyState
        icon={Shield}
        title={t('feed.poster.unavailableTitle')}
        message={t('feed.poster.unavailableMessage')}
      />
    );
  }

  if (freshView || session.isLocal || query.isPaused) return renderEditor(freshView);
  return (
    <QueryView
      query={{ ...query, data: freshView }}
      skeleton={<Skeleton height={480} radius={radii.card} />}
    >
      {renderEditor}
    </QueryView>
  );
}
