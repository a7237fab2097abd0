import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/state/toast';
import { usePrivacyActions } from '../../data/hooks/privacy';
import { useMe } from '../../data/hooks/profile';

export function RemoveZoneButton({ onRemoved }) {
  const { t } = useTranslation();
  const { privacyZone } = useMe();
  const { saveZone } = usePrivacyActions();
  const [isConfirming, setIsConfirming] = useState(false);

  async function removeZone() {
    await saveZone(null);
    onRemoved();
    showToast(t('privacy.zone.removed'));
  }

  return (
    <>
      {privacyZone && (
        <IconButton
          icon={Trash}
          label={t('privacy.zone.remove')}
          variant="overlay"
          onPress={() => setIsConfirming(true)}
        />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('privacy.zone.removeTitle')}
        message={t('privacy.zone.removeMessage')}
        confirmTitle={t('privacy.zone.removeConfirm')}
        onConfirm={removeZone}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
