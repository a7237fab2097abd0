import { useNavigation } from '@react-navigation/native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/state/toast';
import { usePlanActions } from '../../data/hooks/plans';

/** The rows that reschedule, repeat and delete `plan`. */
export function PlanActions({ plan, onDeleteStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deletePlan } = usePlanActions();
  const [isConfirmOpen, setIsConfirmOpen] = useState(false);
  const isMissed = plan.status === 'missed';

  async function confirmDeletion() {
    onDeleteStart();
    await deletePlan(plan.id);
  }

  function leaveScreen() {
    navigation.goBack();
    showToast(t('plans.delete.done'));
  }

  return (
    <>
      <ListRow
        hasDivider
        icon={isMissed ? CalendarClock : Repeat}
        title={t(isMissed ? 'plans.detail.reschedule' : 'plans.detail.repeat')}
        onPress={() => navigation.navigate('PlanEditor', { planId: plan.id, isCopy: !isMissed })}
      />
      <ListRow
        icon={Trash}
        title={t('plans.delete.open')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsConfirmOpen(true)}
      />
      <ConfirmSheet
        isOpen={isConfirmOpen}
        title={t('plans.delete.title')}
        message={t('plans.delete.message')}
        confirmTitle={t('common.delete')}
        onConfirm={confirmDeletion}
        onClose={() => setIsConfirmOpen(false)}
        onConfirmed={leaveScreen}
      />
    </>
  );
}
