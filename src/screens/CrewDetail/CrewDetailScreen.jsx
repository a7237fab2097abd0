import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/page/Screen';
import { useCrewActions } from '../../data/hooks/crews';
import { CrewIntroduction } from '../Crews/CrewIntroduction';
import { CrewLoader } from '../Crews/CrewLoader';
import { useJoinCrew } from '../Crews/useJoinCrew';
import { MemberView } from './MemberView';

function VisitorView({ crew }) {
  const { t } = useTranslation();
  const { joinCrew, refreshCrews } = useCrewActions(crew.id);
  const joining = useJoinCrew(joinCrew);
  return (
    <Screen
      isFullBleed
      footer={
        <Button
          title={t('crews.joinCrew')}
          isLoading={joining.isPending}
          onPress={() => joining.mutate()}
        />
      }
    >
      <CrewIntroduction crew={crew} onRefresh={refreshCrews} />
    </Screen>
  );
}

export function CrewDetail({ crewId }) {
  return (
    <CrewLoader key={crewId} crewId={crewId}>
      {(crew) => (crew.role ? <MemberView crew={crew} /> : <VisitorView crew={crew} />)}
    </CrewLoader>
  );
}

export function CrewDetailScreen({ route }) {
  return <CrewDetail crewId={route.params.crewId} />;
}
