import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Row } from '../../components/Row';
import { useOwnCrews } from '../../data/hooks/crews';
import { useActiveCrewmates } from '../../data/hooks/presence';
import { getFirstName, joinDetails } from '../../format/text';
import { spacing } from '../../theme/metrics';

const MAX_SHOWN_COUNT = 2;
const TITLE_KEYS = { 1: 'crews.presence.oneOut', 2: 'crews.presence.twoOut' };

/** Who is out now in any of the user's crews, as a link to the live map. Empty when nobody is. */
export function ActiveCrewmates() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const crewmates = useActiveCrewmates();
  const { data: crews = [] } = useOwnCrews();
  if (crewmates.length === 0) return null;

  const shownUsers = crewmates.slice(0, MAX_SHOWN_COUNT).map(({ user }) => user);
  const [first, second] = shownUsers.map((user) => getFirstName(user.displayName));
  const titleKey = TITLE_KEYS[crewmates.length] ?? 'crews.presence.manyOut';
  const activeCrews = crews.filter(({ id }) => crewmates.some(({ crewId }) => crewId === id));
  return (
    <ListRow
      leading={
        <Row gap={spacing.xs}>
          {shownUsers.map((user) => (
            <Avatar key={user.id} user={user} size={36} isActive />
          ))}
        </Row>
      }
      title={t(titleKey, { first, second, count: crewmates.length - 1 })}
      subtitle={joinDetails(...activeCrews.slice(0, MAX_SHOWN_COUNT).map(({ name }) => name))}
      onPress={() => navigation.navigate('CrewMap')}
    />
  );
}
