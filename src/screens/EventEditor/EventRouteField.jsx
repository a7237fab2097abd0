import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormField } from '../../components/form/FormField';
import { useAccount } from '../../data/accountContext';
import { decodePolyline } from '../../track/polyline';
import { RouteField } from '../Routes/RouteField';
import { applyRouteEffort } from './EffortFields';

/** The optional route. Choosing one sets the sport and the distance, and suggests a meeting point. */
export function EventRouteField({ form: { control, getValues, setValue } }) {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const [routeId, visibility] = useWatch({ control, name: ['routeId', 'visibility'] });

  function applyRoute({ sport, distanceM, polyline, ownerId }) {
    applyRouteEffort({ getValues, setValue }, { sport, distanceM });
    // The user's own line is not clipped, so its start may be their home.
    if (!getValues('meetingPoint') && ownerId !== userId) {
      setValue('meetingPoint', decodePolyline(polyline)[0], { shouldValidate: true });
    }
  }

  return (
    <FormField
      as={RouteField}
      control={control}
      name="routeId"
      hint={routeId ? t('routes.event.hint') : undefined}
      canSelect={(route) => visibility === 'crew' || route.isPublic || route.ownerId === userId}
      onSelect={applyRoute}
    />
  );
}
