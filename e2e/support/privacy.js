import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { openSummary } from './history';
import { uploadSession } from './sessions';
import { createUser } from './users';

/** A zone around the start of the default demo route. */
export function getHomeZone(radiusM = 400) {
  const [{ lat, lng }] = sampleDemoRoute({ distanceM: 100 });
  return { lat, lng, radiusM };
}

/** Chooses Public on the session of a new user, which opens the offer of a zone. */
export async function startFirstShare(openApp, effort) {
  const user = await createUser();
  const device = await openApp({ user });
  const { page } = device;
  await openSummary(device, await uploadSession(user, effort));
  await page.getByRole('radio', { name: 'Public' }).click();
  return page;
}
