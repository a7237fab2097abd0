import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/state/toast';
import { useSessionActions } from '../../data/hooks/sessions';

export function DiscardRow({ session, onDiscardStart }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteSession } = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);

  async function discardSession() {
    onDiscardStart();
    await deleteSession(session.id);
  }

  function leaveScreen() {
    navigation.goBack();
    showToast(t('summary.discard.done'));
  }

  return (
    <>
      <ListRow
        icon={Trash}
        title={t('summary.discard.open')}
        isDestructive
        hasChevron={false}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        title={t('summary.discard.title')}
        message={t('summary.discard.message')}
        confirmTitle={t('summary.discard.confirm')}
        cancelTitle={t('summary.discard.cancel')}
        onConfirm={discardSession}
        onClose={() => setIsOpen(false)}
        onConfirmed={leaveScreen}
      />
    </>
  );
}
