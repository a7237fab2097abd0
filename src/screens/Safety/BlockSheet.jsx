import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { showToast } from '../../components/state/toast';
import { usePrivacyActions } from '../../data/hooks/privacy';

/**
 * Asks before blocking `user`, and is closed while that is null. `onBlocked` fires after the sheet
 * has left the screen, so it may navigate.
 */
export function BlockSheet({ user, onClose, onBlocked }) {
  const { t } = useTranslation();
  const { blockUser } = usePrivacyActions();
  const blockedUserRef = useRef(null);

  async function confirmBlock() {
    await blockUser(user.id);
    blockedUserRef.current = user;
  }

  function announceBlock() {
    const blockedUser = blockedUserRef.current;
    if (!blockedUser) return;
    blockedUserRef.current = null;
    showToast(t('safety.block.done', { name: blockedUser.displayName }));
    onBlocked?.();
  }

  return (
    <ConfirmSheet
      isOpen={Boolean(user)}
      title={t('safety.block.title', { name: user?.displayName })}
      message={t('safety.block.message')}
      confirmTitle={t('safety.block.confirm')}
      onConfirm={confirmBlock}
      onClose={onClose}
      onClosed={announceBlock}
    />
  );
}
