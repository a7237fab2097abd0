import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { SessionSkeleton } from '../../components/session/SessionSkeleton';
import { QueryFallback } from '../../components/state/QueryFallback';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { useAccount } from '../../data/accountContext';
import { useSession } from '../../data/hooks/sessions';
import { SummaryContent } from './SummaryContent';

export function SessionSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { sessionId } = route.params;
  const query = useSession(sessionId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  // A session discarded here stays drawn while the sheet and the screen slide away.
  const session = useRetainedValue(query.data, isDiscarding && !query.data);
  const isOwnedByOther = Boolean(session?.userId) && session.userId !== userId;

  // A deep link does not say whose session it is.
  useEffect(() => {
    if (isOwnedByOther) navigation.replace('SharedSession', { sessionId });
  }, [isOwnedByOther, navigation, sessionId]);

  if (isOwnedByOther) return <Screen tone="dark" />;
  if (session) {
    return (
      <SummaryContent
        key={session.id}
        session={session}
        onDiscardStart={() => setIsDiscarding(true)}
      />
    );
  }
  return (
    <Screen tone="dark">
      <ScreenHeader />
      <QueryFallback
        query={query}
        skeleton={<SessionSkeleton />}
        icon={Trash}
        title={t('summary.missing.title')}
        message={t('summary.missing.message')}
      />
    </Screen>
  );
}
