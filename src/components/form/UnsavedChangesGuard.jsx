import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheet/ConfirmSheet';

/** Asks before Close, Back or a swipe drops what was entered in the form of `control`. */
export function UnsavedChangesGuard({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isDirty, isSubmitting } = useFormState({ control });
  const [blockedAction, setBlockedAction] = useState(null);

  // A submit handler leaves the screen while the form is still submitting.
  usePreventRemove(isDirty && !isSubmitting, ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.unsaved.title')}
      message={t('common.unsaved.message')}
      confirmTitle={t('common.unsaved.confirm')}
      cancelTitle={t('common.unsaved.cancel')}
      onConfirmed={() => navigation.dispatch(blockedAction)}
      onClose={() => setBlockedAction(null)}
    />
  );
}
