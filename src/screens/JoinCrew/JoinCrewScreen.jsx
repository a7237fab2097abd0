import Radio from 'lucide-react-native/icons/radio';
import TicketX from 'lucide-react-native/icons/ticket-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/page/Screen';
import { Notice } from '../../components/state/Notice';
import { useCrewActions, useInvitePreview } from '../../data/hooks/crews';
import { useMe } from '../../data/hooks/profile';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { CrewDetail } from '../CrewDetail/CrewDetailScreen';
import { CrewFallbackScreen } from '../Crews/CrewFallbackScreen';
import { CrewIntroduction } from '../Crews/CrewIntroduction';
import { useJoinCrew } from '../Crews/useJoinCrew';

function Invitation({ inviteCode }) {
  const { t } = useTranslation();
  const { shareLiveLocation } = useMe();
  const query = useInvitePreview(inviteCode);
  const { joinByInvite } = useCrewActions();
  const joining = useJoinCrew(() => joinByInvite(inviteCode));
  const crew = joining.data ?? query.data;

  if (!crew) {
    const refusal = query.error?.isTransient === false && {
      icon: TicketX,
      title: t('crews.invite.refusedTitle'),
      message: getErrorMessage(query.error),
    };
    return <CrewFallbackScreen query={query} refusal={refusal} />;
  }
  if (crew.role) return <CrewDetail crewId={crew.id} />;
  return (
    <Screen
      isFullBleed
      footer={
        <>
          {shareLiveLocation && !crew.isPublic && (
            <Notice icon={Radio} color="accent" message={t('crews.invite.positionNote')} />
          )}
          <Button
            title={t('crews.joinCrew')}
            isLoading={joining.isPending}
            onPress={() => joining.mutate()}
          />
        </>
      }
    >
      <CrewIntroduction crew={crew} overline={t('crews.invite.overline')} />
    </Screen>
  );
}

/** A link never joins by itself, because membership shares the user's sessions and position. */
export function JoinCrewScreen({ route }) {
  const { inviteCode } = route.params;
  return <Invitation key={inviteCode} inviteCode={inviteCode} />;
}
