import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { Button } from '../../components/Button';
import { CrewEmblem } from '../../components/CrewEmblem';
import { useCrewActions } from '../../data/hooks/crews';
import { formatMemberCount } from '../../format/crews';
import { joinDetails } from '../../format/text';
import { useJoinCrew } from './useJoinCrew';

const SHORT_FIRST_SENTENCE = /^(.{1,40}?)(?:[.!?]+\s|[.!?]*$|\n)/;

export function PublicCrewRow({ crew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const joining = useJoinCrew(useCrewActions(crew.id).joinCrew);
  const tagline = crew.description.match(SHORT_FIRST_SENTENCE)?.[1];
  return (
    <ActionRow
      leading={<CrewEmblem crew={crew} />}
      title={crew.name}
      subtitle={joinDetails(formatMemberCount(crew), tagline)}
      onPress={() => navigation.navigate('CrewDetail', { crewId: crew.id })}
    >
      <Button
        size="small"
        variant="contrast"
        title={t('crews.join')}
        label={t('crews.joinNamed', { name: crew.name })}
        isLoading={joining.isPending}
        onPress={() => joining.mutate()}
      />
    </ActionRow>
  );
}
