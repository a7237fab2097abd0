import { useMutation } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { CrewEmblem } from '../../components/CrewEmblem';
import { useOpenPane } from '../../components/page/useOpenPane';
import { Sheet } from '../../components/sheet/Sheet';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { ErrorNotice } from '../../components/state/Notice';
import { QueryView } from '../../components/state/QueryView';
import { ToggleRow } from '../../components/ToggleRow';
import { useOwnCrews } from '../../data/hooks/crews';
import { useRouteActions } from '../../data/hooks/routes';
import { formatMemberCount } from '../../format/crews';
import { joinDetails } from '../../format/text';

function CrewToggle({ route, crew }) {
  const { t } = useTranslation();
  const { setShared } = useRouteActions();
  const mutation = useMutation({
    mutationFn: (isShared) => setShared(route.id, crew.id, isShared),
  });
  const isShared = route.details?.sharedCrewIds.includes(crew.id) ?? false;
  return (
    <View>
      <ToggleRow
        leading={<CrewEmblem crew={crew} size={44} />}
        title={crew.name}
        subtitle={joinDetails(
          formatMemberCount(crew),
          crew.isPublic && t('routes.share.publicCrew'),
        )}
        value={mutation.isPending ? mutation.variables : isShared}
        isDisabled={mutation.isPending}
        onChange={mutation.mutate}
      />
      <ErrorNotice error={mutation.error} />
    </View>
  );
}

function CrewToggles({ route, onFindCrew }) {
  const { t } = useTranslation();
  const query = useOwnCrews();
  return (
    <QueryView query={query} skeleton={<RowSkeleton leading="tile" count={2} />}>
      {(crews) =>
        crews.length > 0 ? (
          crews.map((crew) => <CrewToggle key={crew.id} route={route} crew={crew} />)
        ) : (
          <EmptyState
            icon={Users}
            title={t('routes.share.emptyTitle')}
            message={t('routes.share.emptyMessage')}
            action={{ title: t('routes.share.emptyAction'), onPress: onFindCrew }}
          />
        )
      }
    </QueryView>
  );
}

export function ShareToCrewSheet({ route, isOpen, onClose }) {
  const { t } = useTranslation();
  const openPane = useOpenPane();
  // iOS cannot change screens beneath an open sheet.
  const opensCrewsRef = useRef(false);

  function closeSheet(opensCrews) {
    opensCrewsRef.current = opensCrews;
    onClose();
  }

  function handleClosed() {
    if (!opensCrewsRef.current) return;
    openPane('Explore', 'crews');
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('routes.share.action')}
      message={t('routes.share.message')}
      onClose={() => closeSheet(false)}
      onClosed={handleClosed}
      footer={
        <Button variant="secondary" title={t('common.done')} onPress={() => closeSheet(false)} />
      }
    >
      <CrewToggles route={route} onFindCrew={() => closeSheet(true)} />
    </Sheet>
  );
}
