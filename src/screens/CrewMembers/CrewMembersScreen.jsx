import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SearchField, useDebouncedSearch } from '../../components/form/SearchField';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { SectionHeader } from '../../components/SectionHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { useCrewMembers } from '../../data/hooks/crews';
import { useActiveCrewmates } from '../../data/hooks/presence';
import { formatMemberCount } from '../../format/crews';
import { spacing } from '../../theme/metrics';
import { CrewLoader } from '../Crews/CrewLoader';
import { getShownUser } from './getShownUser';
import { MemberRow } from './MemberRow';
import { MemberSheets } from './MemberSheets';

function MemberList({ crew, isChoosingOwner }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [text, setText] = useState('');
  const [selection, setSelection] = useState(null);
  const query = useCrewMembers(crew.id, useDebouncedSearch(text));
  const crewmates = useActiveCrewmates(crew.id);
  const isOwner = crew.role === 'owner';
  const bansAction = {
    icon: UserRoundX,
    title: t('crews.bans.action'),
    label: t('crews.bans.title'),
    onPress: () => navigation.navigate('CrewBans', { crewId: crew.id }),
  };

  function getRowHandlers(member) {
    const user = getShownUser(member);
    const canManage = isOwner && member.role !== 'owner';
    if (isChoosingOwner) {
      return canManage ? { onPress: () => setSelection({ user, step: 'transfer' }) } : {};
    }
    return {
      onPress: member.isHidden ? null : () => navigation.navigate('Athlete', { userId: user.id }),
      onManage: canManage ? () => setSelection({ user, step: 'menu' }) : null,
    };
  }

  return (
    <Screen>
      <ScreenHeader title={isChoosingOwner ? t('crews.members.chooseOwner') : crew.name} />
      <PagedList
        query={query}
        keyExtractor={(member) => member.user.id}
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={null}
        header={
          <View style={styles.header}>
            <SectionHeader
              title={formatMemberCount(crew)}
              action={isOwner && !isChoosingOwner && bansAction}
            />
            <SearchField label={t('crews.members.search')} value={text} onChange={setText} />
          </View>
        }
        renderItem={({ item: member }) => (
          <MemberRow
            member={member}
            presence={crewmates.find(({ userId }) => userId === member.user.id)}
            {...getRowHandlers(member)}
          />
        )}
        skeleton={<RowSkeleton count={8} />}
        empty={
          <EmptyState
            icon={Search}
            title={t('crews.members.noMatchTitle')}
            message={t('crews.members.noMatchMessage')}
          />
        }
      />
      <MemberSheets
        crewId={crew.id}
        selection={selection}
        onChange={setSelection}
        onTransferred={isChoosingOwner ? navigation.goBack : undefined}
      />
    </Screen>
  );
}

export function CrewMembersScreen({ route }) {
  const { crewId, isChoosingOwner = false } = route.params;
  return (
    <CrewLoader crewId={crewId} isForMembers>
      {(crew) => <MemberList crew={crew} isChoosingOwner={isChoosingOwner} />}
    </CrewLoader>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.sm, marginBottom: spacing.sm } });
