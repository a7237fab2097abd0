import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSubmit } from '../../components/form/useSubmit';
import { Sheet } from '../../components/sheet/Sheet';
import { SportPicker } from '../../components/SportPicker';
import { ErrorNotice } from '../../components/state/Notice';
import { useFileImport } from '../../data/hooks/files';
import { useRouteActions } from '../../data/hooks/routes';
import { toRouteGeometry } from '../../data/routes/toRouteGeometry';
import { RouteNameField } from '../Routes/RouteNameField';
import { useRouteNavigation } from '../Routes/useRouteNavigation';

const FILE_EXTENSION = /\.\w+(\.gz)?$/i;

/** Saves the route of an `ImportResult`. `sheet` comes from `useSheetAction`. */
export function SaveRouteSheet({
  result: { id, fileName, route },
  sheet: { sheetProps, closeSheet },
}) {
  const { t } = useTranslation();
  const { setRouteId } = useFileImport();
  const { createRoute } = useRouteActions();
  const { openPaywall } = useRouteNavigation();
  const form = useForm({
    defaultValues: {
      name: route.name || fileName.replace(FILE_EXTENSION, ''),
      sport: route.sport ?? 'run',
    },
  });

  const { submit, error, isSubmitting } = useSubmit(form, async ({ name, sport }) => {
    try {
      const savedRoute = await createRoute({
        name,
        geometry: toRouteGeometry(route.coordinates, sport),
      });
      setRouteId(id, savedRoute.id);
      closeSheet(null);
    } catch (saveError) {
      if (saveError.code !== 'route_limit_reached') throw saveError;
      closeSheet(openPaywall);
    }
  });

  return (
    <Sheet
      {...sheetProps}
      title={t('files.route.title')}
      message={t('files.route.message')}
      onClose={() => closeSheet(null)}
      footer={<Button title={t('files.route.save')} isLoading={isSubmitting} onPress={submit} />}
    >
      <RouteNameField control={form.control} />
      <Controller
        control={form.control}
        name="sport"
        render={({ field }) => <SportPicker value={field.value} onChange={field.onChange} />}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
}
