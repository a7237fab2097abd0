import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../state/Notice';
import { Sheet } from './Sheet';

/**
 * Asks before `onConfirm`, which may be async: the sheet waits for it, shows its error, and
 * closes when it succeeds. `onConfirmed` then runs once the sheet is dismissed, so it may navigate.
 */
export function ConfirmSheet({
  confirmTitle,
  cancelTitle,
  isDestructive = true,
  isConfirmDisabled = false,
  onConfirm,
  onConfirmed,
  onClose,
  onClosed,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: async () => onConfirm?.() });
  // The owner clears the sheet's subject on close, so the callback is kept from the confirmation.
  const onConfirmedRef = useRef(null);

  function closeSheet() {
    confirmation.reset();
    onClose();
  }

  function handleSuccess() {
    onConfirmedRef.current = onConfirmed;
    closeSheet();
  }

  function handleClosed() {
    onConfirmedRef.current?.();
    onConfirmedRef.current = null;
    onClosed?.();
  }

  return (
    <Sheet
      onClose={closeSheet}
      onClosed={handleClosed}
      footer={
        <>
          <ErrorNotice error={confirmation.error} />
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(undefined, { onSuccess: handleSuccess })}
          />
          <Button
            title={cancelTitle ?? t('common.cancel')}
            variant="secondary"
            onPress={closeSheet}
          />
        </>
      }
      {...sheetProps}
    />
  );
}
