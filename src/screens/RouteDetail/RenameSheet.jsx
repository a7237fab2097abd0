import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/useSubmit';
import { Sheet } from '../../components/sheet/Sheet';
import { ErrorNotice } from '../../components/state/Notice';
import { useRouteActions } from '../../data/hooks/routes';
import { RouteNameField } from '../Routes/RouteNameField';

export function RenameSheet({ route, isOpen, onClose }) {
  const { t } = useTranslation();
  const { updateRoute } = useRouteActions();
  const form = useForm({ values: { name: route.name } });
  const { submit, error, isSubmitting } = useSubmit(form, async (fields) => {
    await updateRoute(route.id, fields);
    onClose();
  });

  return (
    <Sheet
      isOpen={isOpen}
      title={t('routes.rename.action')}
      onClose={onClose}
      footer={<Button title={t('common.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <RouteNameField control={form.control} autoFocus onSubmitEditing={submit} />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
