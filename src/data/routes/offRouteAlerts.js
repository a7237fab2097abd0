import { focusManager } from '@tanstack/react-query';
import { i18n } from '../../i18n/i18n';
import { decodePolyline } from '../../track/polyline';
import { createRouteFollower } from '../../track/routeProgress';

/** Warns once each time that a recording leaves its route, also with the phone in a pocket. */
export function startOffRouteAlerts({ recorder, platform }) {
  let followed = null;

  function warnOffRoute({ name }) {
    platform.haptics.trigger('warning');
    if (focusManager.isFocused()) return;
    platform.notifications
      .display({
        id: 'off-route',
        title: i18n.t('routes.follow.offRoute'),
        body: i18n.t('routes.follow.offRouteNotification', { name }),
        url: 'paceflock://record',
      })
      .catch(console.warn);
  }

  return recorder.store.subscribe(({ status, sessionId, details, points }) => {
    const route = details.followedRoute;
    if (status !== 'recording' || !route) return;
    if (followed?.sessionId !== sessionId) {
      const follower = createRouteFollower(decodePolyline(route.polyline), route.distanceM);
      followed = { sessionId, follower, isOffRoute: false };
    }
    const isOffRoute = followed.follower.update(points).status === 'offRoute';
    if (isOffRoute && !followed.isOffRoute) warnOffRoute(route);
    followed.isOffRoute = isOffRoute;
  });
}
