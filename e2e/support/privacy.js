import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { uploadSession } from './sessions';
import { createUser } from './users';

/** A zone around the start of the default demo route. */
export function getHomeZone(radiusM = 400) {
  const [{ lat, lng }] = sampleDemoRoute({ distanceM: 100 });
  return { lat, lng, radiusM };
}

export function pressButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

export async function openProfileSetting(page, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, name);
}

export function openSessionLink(device, session) {
  return device.openLink(`paceflock://sessions/${session.id}`);
}

/** Chooses Public on the session of a new user, which opens the offer of a zone. */
export async function startFirstShare(openApp, effort) {
  const user = await createUser();
  const device = await openApp({ user });
  const { page } = device;
  await openSessionLink(device, await uploadSession(user, effort));
  await page.getByRole('radio', { name: 'Public' }).click();
  return page;
}
