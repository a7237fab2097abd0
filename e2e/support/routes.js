import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { offsetCoordinate } from '../../src/track/geometry';
import { encodePolyline } from '../../src/track/polyline';

/** Saves a route for `user`. `section` takes the options of `sampleDemoRoute`. */
export function createRoute({ api }, { name = 'Park Climb', isPublic = false, ...section } = {}) {
  const points = sampleDemoRoute({ distanceM: 3000, ...section });
  const altM = points.map((point) => point.altM);
  const geometry = { sport: 'run', polyline: encodePolyline(points), altM };
  return api.post('/routes', { name, isPublic, geometry });
}

/** Gives `user` a zone far from every demo route, so that sharing asks for none. */
export function setDistantZone({ api }) {
  return api.patch('/me', { privacyZone: { lat: 40, lng: -104, radiusM: 400 } });
}

export async function openRoutesPane({ page }) {
  await page.getByRole('tab', { name: 'Explore' }).click();
  await page.getByRole('tab', { name: 'Routes' }).click();
}

export async function openRoute({ openLink }, route) {
  await openLink(`paceflock://routes/${route.id}`);
}

/** Runs 200 m east from `offsetM` along the default demo route, where the athlete must be. */
export async function leaveDefaultRoute({ fakes }, offsetM) {
  const [origin] = sampleDemoRoute({ offsetM });
  const points = Array.from({ length: 30 }, (_, index) => ({
    ...origin,
    ...offsetCoordinate(origin, index * 7, 0),
    t: index * 2000,
  }));
  await fakes.location.replayTrack({ name: 'Wrong turn', points });
}
