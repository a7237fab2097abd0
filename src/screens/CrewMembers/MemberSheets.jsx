import Crown from 'lucide-react-native/icons/crown';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/sheet/ActionSheet';
import { showToast } from '../../components/state/toast';
import { useCrewActions } from '../../data/hooks/crews';
import { CrewConfirmSheet } from '../Crews/CrewConfirmSheet';

/**
 * The owner's actions on one member. `selection` is null or `{ user, step }`, where `step` is
 * `menu`, `transfer` or `remove`.
 */
export function MemberSheets({ crewId, selection, onChange, onTransferred }) {
  const { t } = useTranslation();
  const { transferOwnership, removeMember } = useCrewActions(crewId);
  const { user, step } = selection ?? {};
  const name = user?.displayName;

  async function confirmStep() {
    if (step === 'transfer') await transferOwnership(user.id);
    else await removeMember(user.id);
    showToast(t(`crews.confirmations.${step}.done`, { name }));
  }

  return (
    <>
      <ActionSheet
        isOpen={step === 'menu'}
        title={name}
        onClose={() => onChange(null)}
        actions={[
          {
            icon: Crown,
            title: t('crews.members.makeOwner'),
            onPress: () => onChange({ user, step: 'transfer' }),
          },
          {
            icon: UserMinus,
            title: t('crews.members.remove'),
            isDestructive: true,
            onPress: () => onChange({ user, step: 'remove' }),
          },
        ]}
      />
      <CrewConfirmSheet
        kind={step === 'menu' ? null : step}
        name={name}
        onConfirm={confirmStep}
        onConfirmed={step === 'transfer' ? onTransferred : undefined}
        onClose={() => onChange(null)}
      />
    </>
  );
}
