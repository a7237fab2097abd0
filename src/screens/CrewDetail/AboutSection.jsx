import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AvatarStack } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useCrewMembers } from '../../data/hooks/crews';
import { formatMemberCount } from '../../format/crews';
import { spacing } from '../../theme/metrics';

const AVATAR_COUNT = 3;

export function AboutSection({ crew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: members = [] } = useCrewMembers(crew.id);
  const users = members.filter((member) => !member.isHidden).map((member) => member.user);
  return (
    <View style={styles.section}>
      <SectionHeader title={t('crews.detail.about')} />
      {crew.description !== '' && <Text>{crew.description}</Text>}
      <ListRow
        leading={<AvatarStack users={users.slice(0, AVATAR_COUNT)} size={36} surface="page" />}
        title={formatMemberCount(crew)}
        subtitle={crew.owner && t('crews.detail.runBy', { name: crew.owner.displayName })}
        onPress={() => navigation.navigate('CrewMembers', { crewId: crew.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.sm } });
