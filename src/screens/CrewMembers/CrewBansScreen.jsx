import { useMutation } from '@tanstack/react-query';
import UserRoundCheck from 'lucide-react-native/icons/user-round-check';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { showErrorToast, showToast } from '../../components/state/toast';
import { useCrewActions, useCrewBans } from '../../data/hooks/crews';
import { formatDate } from '../../format/dates';
import { getShownUser } from './getShownUser';

function BanRow({ crewId, ban }) {
  const { t } = useTranslation();
  const user = getShownUser(ban);
  const name = user.displayName;
  const deletion = useMutation({
    mutationFn: useCrewActions(crewId).deleteBan,
    onSuccess: () => showToast(t('crews.bans.allowed', { name })),
    onError: showErrorToast,
  });
  return (
    <ActionRow
      leading={<Avatar user={user} size={44} />}
      title={name}
      subtitle={formatDate(ban.createdAt, 'd MMM yyyy')}
    >
      <Button
        size="small"
        variant="secondary"
        title={t('crews.bans.allow')}
        label={t('crews.bans.allowNamed', { name })}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate(user.id)}
      />
    </ActionRow>
  );
}

export function CrewBansScreen({ route }) {
  const { t } = useTranslation();
  const { crewId } = route.params;
  return (
    <Screen>
      <ScreenHeader title={t('crews.bans.title')} />
      <PagedList
        query={useCrewBans(crewId)}
        keyExtractor={(ban) => ban.user.id}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => <BanRow key={item.user.id} crewId={crewId} ban={item} />}
        skeleton={<RowSkeleton count={3} />}
        empty={
          <EmptyState
            icon={UserRoundCheck}
            title={t('crews.bans.emptyTitle')}
            message={t('crews.bans.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
