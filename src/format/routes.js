import { i18n } from '../i18n/i18n';
import { formatDuration } from './numbers';
import { joinDetails } from './text';

/** `10.5 km · 88 m up`. */
export function formatRouteSize(route, unitFormat) {
  return joinDetails(
    unitFormat.formatDistanceWithUnit(route.distanceM, 1),
    i18n.t('routes.summary.gain', {
      elevation: unitFormat.formatElevationWithUnit(route.elevGainM),
    }),
  );
}

/** `your best 53:02`, or null without a leaderboard entry. */
export function formatOwnTime({ ownTimeS }) {
  return ownTimeS && i18n.t('routes.summary.ownTime', { time: formatDuration(ownTimeS) });
}

/** The name of the route in a `useRoute` query, or why there is none to show. */
export function getRouteName({ data, isLoading }) {
  return data?.name ?? i18n.t(isLoading ? 'common.loading' : 'routes.picker.unavailable');
}
