import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { SearchField, useDebouncedSearch } from '../../components/form/SearchField';
import { Headline } from '../../components/Headline';
import { ListRow } from '../../components/ListRow';
import { PagedList } from '../../components/page/PagedList';
import { SectionHeader } from '../../components/SectionHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { useCrewActions, usePublicCrews } from '../../data/hooks/crews';
import { formatInviteCode, parseInviteCode } from '../../format/inviteCode';
import { spacing } from '../../theme/metrics';
import { OwnCrews } from './OwnCrews';
import { PublicCrewRow } from './PublicCrewRow';

export function CrewsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const inviteCode = parseInviteCode(text);
  // A code is a secret, so it stays out of the search URL.
  const search = useDebouncedSearch(inviteCode ? '' : text);
  const publicCrews = usePublicCrews(search);
  const { refreshCrews } = useCrewActions();
  const emptyKey = search ? 'crews.noMatch' : 'crews.noPublic';

  function openInvite() {
    if (!inviteCode) return;
    setText('');
    navigation.navigate('JoinCrew', { inviteCode });
  }

  return (
    <PagedList
      query={publicCrews}
      onRefresh={refreshCrews}
      keyboardDismissMode="on-drag"
      ItemSeparatorComponent={null}
      renderItem={({ item }) => <PublicCrewRow key={item.id} crew={item} />}
      skeleton={<RowSkeleton leading="tile" count={3} />}
      empty={
        <EmptyState
          icon={search ? Search : Users}
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
      header={
        <View style={styles.header}>
          <Headline i18nKey="crews.headline" />
          <SearchField
            label={t('crews.search')}
            value={text}
            onChange={setText}
            onSubmitEditing={openInvite}
          />
          {inviteCode !== null && (
            <Card onPress={openInvite} style={styles.invite}>
              <ListRow
                hasChevron
                icon={Ticket}
                title={t('crews.joinWithCode', { code: formatInviteCode(inviteCode) })}
                subtitle={t('crews.joinWithCodeHint')}
              />
            </Card>
          )}
          <OwnCrews search={search} />
          <View style={styles.listTitle}>
            <SectionHeader title={t('crews.public')} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  invite: { paddingVertical: spacing.xs },
  listTitle: { marginTop: spacing.sm, marginBottom: spacing.xs },
});
