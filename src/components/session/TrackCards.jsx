import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { CardSkeleton } from '../state/contentSkeletons';
import { Notice } from '../state/Notice';
import { SessionElevation } from './SessionElevation';
import { SplitsCard } from './SplitsCard';

/** Splits and elevation from the track `query`, whose states take only their part of the page. */
export function TrackCards({ session, query }) {
  const { t } = useTranslation();
  const track = query.data;

  if (track) {
    return (
      <>
        <SplitsCard points={track.points} sport={session.sport} />
        <SessionElevation session={session} track={track} />
      </>
    );
  }
  if (query.isPaused) {
    return <Notice icon={CloudOff} color="accent" message={t('sessions.trackOffline')} />;
  }
  if (query.isError) {
    const action = { title: t('common.retry'), onPress: () => query.refetch() };
    return <Notice color="danger" message={t('sessions.trackError')} action={action} />;
  }
  return <CardSkeleton height={240} count={2} />;
}
