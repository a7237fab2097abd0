import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { useRetainedValue } from '../../components/useRetainedValue';
import { useSession } from '../../data/hooks/sessions';
import { radii } from '../../theme/metrics';
import { SummaryContent } from './SummaryContent';

function SummarySkeleton() {
  return (
    <>
      <Skeleton height={210} radius={radii.card} />
      <Skeleton height={16} width="55%" />
      <Skeleton height={36} width="80%" />
      <Skeleton height={58} />
      <Skeleton height={86} radius={radii.card} count={3} />
    </>
  );
}

export function SessionSummaryScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useSession(route.params.sessionId);
  const [isDiscarding, setIsDiscarding] = useState(false);
  // A session discarded here stays drawn while the sheet and the screen slide away.
  const session = useRetainedValue(query.data, isDiscarding && !query.data);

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
      <ScrollContent>
        <QueryView query={query} skeleton={<SummarySkeleton />}>
          {() => (
            <EmptyState
              icon={Trash}
              title={t('summary.missing.title')}
              message={t('summary.missing.message')}
              action={{ title: t('common.done'), onPress: () => navigation.goBack() }}
            />
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}
