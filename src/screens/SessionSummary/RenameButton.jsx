import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormField } from '../../components/form/FormField';
import { useSubmit } from '../../components/form/useSubmit';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/sheet/Sheet';
import { ErrorNotice } from '../../components/state/Notice';
import { getTextRules } from '../../data/api/fieldRules';
import { useSessionActions } from '../../data/hooks/sessions';
import { getSessionTitle } from '../../format/sessions';

export function RenameButton({ session }) {
  const { t } = useTranslation();
  const { updateSession } = useSessionActions();
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so a draft survives an accidental dismissal.
  const form = useForm({ values: { title: session.title } });
  const { submit, error, isSubmitting } = useSubmit(form, async ({ title }) => {
    await updateSession(session.id, { title: title.trim() });
    setIsOpen(false);
  });

  return (
    <>
      <IconButton icon={Pencil} label={t('summary.rename.open')} onPress={() => setIsOpen(true)} />
      <Sheet
        isOpen={isOpen}
        title={t('summary.rename.title')}
        onClose={() => setIsOpen(false)}
        footer={<Button title={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
      >
        <FormField
          control={form.control}
          name="title"
          rules={getTextRules('SessionUpdate', 'title')}
          label={t('summary.rename.label')}
          placeholder={getSessionTitle({ ...session, title: '' })}
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submit}
        />
        <ErrorNotice error={error} />
      </Sheet>
    </>
  );
}
