import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { ErrorNotice } from '../state/Notice';
import { Sheet } from './Sheet';

/**
 * Asks before `onConfirm`, which may be async: the sheet waits for it, shows its error, and
 * closes when it succeeds.
 */
export function ConfirmSheet({
  confirmTitle,
  cancelTitle,
  isDestructive = true,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  ...sheetProps
}) {
  const { t } = useTranslation();
  const confirmation = useMutation({ mutationFn: async () => onConfirm() });

  function closeSheet() {
    confirmation.reset();
    onClose();
  }

  return (
    <Sheet
      onClose={closeSheet}
      footer={
        <>
          <ErrorNotice error={confirmation.error} />
          <Button
            title={confirmTitle}
            variant={isDestructive ? 'danger' : 'primary'}
            isDisabled={isConfirmDisabled}
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(undefined, { onSuccess: closeSheet })}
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
