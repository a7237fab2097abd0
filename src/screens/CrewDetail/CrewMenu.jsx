import { useNavigation } from '@react-navigation/native';
import Crown from 'lucide-react-native/icons/crown';
import LogOut from 'lucide-react-native/icons/log-out';
import Pencil from 'lucide-react-native/icons/pencil';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { showToast } from '../../components/state/toast';
import { useCrewActions } from '../../data/hooks/crews';
import { formatInviteCode } from '../../format/inviteCode';
import { CrewConfirmSheet } from '../Crews/CrewConfirmSheet';

export function CrewMenu({ crew, ...sheetProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: crewId, name } = crew;
  const { rotateInviteCode, leaveCrew, deleteCrew } = useCrewActions(crewId);
  const [confirmationKind, setConfirmationKind] = useState(null);
  const isOwner = crew.role === 'owner';
  const hasOtherMembers = crew.memberCount > 1;

  function chooseOwner() {
    navigation.navigate('CrewMembers', { crewId, isChoosingOwner: true });
  }

  async function closeCrewAfter(request) {
    await request;
    navigation.goBack();
    showToast(t(`crews.confirmations.${confirmationKind}.done`, { name }));
  }

  const confirmHandlers = {
    leave: () => closeCrewAfter(leaveCrew()),
    delete: () => closeCrewAfter(deleteCrew()),
    async rotate() {
      const { inviteCode } = await rotateInviteCode();
      showToast(t('crews.confirmations.rotate.done', { code: formatInviteCode(inviteCode) }));
    },
  };

  const actions = [
    {
      icon: Users,
      title: t('crews.members.title'),
      onPress: () => navigation.navigate('CrewMembers', { crewId }),
    },
    isOwner && {
      icon: Pencil,
      title: t('crews.menu.edit'),
      onPress: () => navigation.navigate('CrewEditor', { crewId }),
    },
    isOwner && {
      icon: RefreshCw,
      title: t('crews.menu.rotate'),
      onPress: () => setConfirmationKind('rotate'),
    },
    isOwner &&
      hasOtherMembers && { icon: Crown, title: t('crews.menu.transfer'), onPress: chooseOwner },
    hasOtherMembers && {
      icon: LogOut,
      title: t('crews.menu.leave'),
      isDestructive: true,
      onPress: () => setConfirmationKind(isOwner ? 'ownerLeave' : 'leave'),
    },
    isOwner && {
      icon: Trash,
      title: t('crews.menu.delete'),
      isDestructive: true,
      onPress: () => setConfirmationKind('delete'),
    },
  ];

  return (
    <>
      <ActionSheet title={name} actions={actions} {...sheetProps} />
      <CrewConfirmSheet
        kind={confirmationKind}
        name={name}
        onConfirm={confirmHandlers[confirmationKind]}
        onConfirmed={confirmationKind === 'ownerLeave' ? chooseOwner : undefined}
        onClose={() => setConfirmationKind(null)}
      />
    </>
  );
}
