import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { showToast } from '../../components/state/toast';
import { Text } from '../../components/Text';
import { useBlockedUsers, usePrivacyActions } from '../../data/hooks/privacy';
import { formatDate } from '../../format/dates';
import { spacing } from '../../theme/metrics';

function BlockedUserRow({ user, blockedAt, onUnblock }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<Avatar user={user} size={44} />}
      title={user.displayName}
      subtitle={t('safety.blockedUsers.since', { date: formatDate(blockedAt, 'd MMM yyyy') })}
      trailing={
        <Button
          title={t('safety.unblock.confirm')}
          label={t('safety.unblock.action', { name: user.displayName })}
          variant="secondary"
          size="small"
          onPress={() => onUnblock(user)}
        />
      }
    />
  );
}

export function BlockedUsersScreen() {
  const { t } = useTranslation();
  const query = useBlockedUsers();
  const { unblockUser } = usePrivacyActions();
  const [chosenUser, setChosenUser] = useState(null);
  const name = chosenUser?.displayName;

  async function confirmUnblock() {
    await unblockUser(chosenUser.id);
    showToast(t('safety.unblock.done', { name }));
  }

  return (
    <Screen>
      <ScreenHeader />
      <PagedList
        query={query}
        keyExtractor={({ user }) => user.id}
        renderItem={({ item }) => <BlockedUserRow {...item} onUnblock={setChosenUser} />}
        header={
          <View style={styles.header}>
            <Headline i18nKey="safety.blockedUsers.headline" />
            <Text color="muted">{t('safety.blockedUsers.introduction')}</Text>
          </View>
        }
        skeleton={<RowSkeleton count={3} />}
        empty={
          <EmptyState
            icon={ShieldCheck}
            title={t('safety.blockedUsers.emptyTitle')}
            message={t('safety.blockedUsers.emptyMessage')}
          />
        }
      />
      <ConfirmSheet
        isOpen={Boolean(chosenUser)}
        title={t('safety.unblock.title', { name })}
        message={t('safety.unblock.message')}
        confirmTitle={t('safety.unblock.confirm')}
        isDestructive={false}
        onConfirm={confirmUnblock}
        onClose={() => setChosenUser(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.lg } });
