import Crown from 'lucide-react-native/icons/crown';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { ActionRow } from '../../components/ActionRow';
import { Avatar } from '../../components/Avatar';
import { IconButton } from '../../components/IconButton';
import { Tag } from '../../components/Tag';
import { formatDate } from '../../format/dates';
import { joinDetails } from '../../format/text';
import { getShownUser } from './getShownUser';

export function MemberRow({ member, presence, onPress, onManage }) {
  const { t } = useTranslation();
  const user = getShownUser(member);
  const subtitle = presence
    ? joinDetails(t('crews.presence.title'), t(`common.sports.${presence.mode}`))
    : t('crews.members.joinedOn', { date: formatDate(member.joinedAt, 'd MMM yyyy') });
  return (
    <ActionRow
      leading={<Avatar user={user} size={presence ? 36 : 44} isActive={Boolean(presence)} />}
      title={user.displayName}
      subtitle={subtitle}
      trailing={
        member.role === 'owner' && <Tag icon={Crown} color="accent" title={t('crews.owner')} />
      }
      onPress={onPress}
    >
      {onManage && (
        <IconButton
          icon={Ellipsis}
          label={t('crews.members.manage', { name: user.displayName })}
          onPress={onManage}
        />
      )}
    </ActionRow>
  );
}
