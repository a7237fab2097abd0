import { getDemoRoute } from '../dev/data/demoRoutes';
import { getButton, pressInSheet } from './support/controls';
import { createCrew } from './support/crews';
import { createEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { openSummary } from './support/history';
import { finishRecording, openRecord, startRecording } from './support/recording';
import {
  createRoute,
  leaveDefaultRoute,
  openRoute,
  openRoutesPane,
  setDistantZone,
} from './support/routes';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

async function readKilometersLeft(page) {
  return Number.parseFloat(await page.getByText(/^[\d.]+ km left$/).textContent());
}

test('posting 11:30 replaces an entry of 12:00 @acceptance', async ({ openApp }) => {
  const user = await createUser();
  await setDistantZone(user);
  const section = { routeName: 'Summit Circuit', offsetM: 9000, distanceM: 2400 };
  const route = await createRoute(user, { ...section, name: 'Ridge Road', isPublic: true });
  const earlier = await uploadSession(user, {
    ...section,
    durationS: 720,
    startedAt: Date.now() - 86_400_000,
    visibility: 'public',
  });
  await user.api.post(`/routes/${route.id}/leaderboard`, { sessionId: earlier.id });
  const device = await openApp({ user });
  const { page, fakes } = device;
  // The session begins 40 m before the route and ends 40 m after it, at the pace of 11:30.
  await fakes.location.setRoute(section.routeName, section.offsetM - 40);
  await openRoute(device, route);
  await expect(getButton(page, '1st, You, 12:00')).toBeVisible();

  await getButton(page, 'Start').click();
  await startRecording(device);
  await fakes.location.travel({ distanceM: 2480, paceSPerKm: 690 / 2.4 });
  await finishRecording(device);
  await page.getByRole('button', { name: 'Post to route leaderboard' }).click();
  await pressInSheet(page, 'Post 11:30 to Ridge Road?', 'Make public and post');

  await page.getByRole('button', { name: 'On the leaderboard' }).click();
  await expect(getButton(page, '1st, You, 11:30')).toBeVisible();
  const { items } = await user.api.get(`/routes/${route.id}/leaderboard`);
  expect(items).toMatchObject([{ userId: user.id, timeS: 690 }]);
});

test('an 11th route opens the Paywall, and saves after the purchase @acceptance', async ({
  openApp,
}) => {
  const user = await createUser();
  await Promise.all(Array.from({ length: 10 }, () => createRoute(user, { distanceM: 500 })));
  const session = await uploadSession(user, { distanceM: 800 });
  const device = await openApp({ user });
  const { page } = device;
  await openRoutesPane(device);
  await expect(page.getByText('10 of 10')).toBeVisible();
  await openSummary(device, session);

  await page.getByRole('button', { name: 'Save route' }).click();
  await pressInSheet(page, 'Save route', 'Save');

  await expect(page.getByText('You have used all 10 free saved routes.')).toBeVisible();
  expect((await user.api.get('/routes')).savedCount).toBe(10);

  await getButton(page, 'Go Premium').click();
  await page.getByRole('button', { name: 'Save route' }).click();
  await pressInSheet(page, 'Save route', 'Save');
  await expect(page.getByRole('button', { name: 'Open route' })).toBeVisible();
});

test('a route saved from a session reaches a crewmate, who saves it', async ({ openApp }) => {
  const [owner, crewmate] = await Promise.all([createUser(), createUser()]);
  await setDistantZone(owner);
  const crew = await createCrew(owner, [crewmate]);
  const session = await uploadSession(owner, { distanceM: 900 });
  const device = await openApp({ user: owner });
  const { page } = device;
  await openSummary(device, session);

  await page.getByRole('button', { name: 'Save route' }).click();
  await page.getByLabel('Route name').fill('Bakery dash');
  await pressInSheet(page, 'Save route', 'Save');
  await expect(page.getByRole('button', { name: 'Open route' })).toBeVisible();
  await expect(page.getByText('Post to route leaderboard')).toBeHidden();
  await page.getByRole('button', { name: 'Open route' }).click();
  await getButton(page, 'Share to crew').click();
  await page.getByRole('switch', { name: crew.name }).click();
  await expect(page.getByText('Shared run route')).toBeVisible();

  const other = await openApp({ user: crewmate });
  await openRoutesPane(other);
  await other.page.getByRole('button', { name: 'Bakery dash' }).click();
  await getButton(other.page, 'Save route').click();
  await expect(getButton(other.page, 'Remove from saved routes')).toBeVisible();
  await getButton(other.page, 'Back').click();
  await expect(other.page.getByText('1 of 10')).toBeVisible();
});

test('the owner renames, publishes and deletes a route', async ({ openApp }) => {
  const user = await createUser();
  await setDistantZone(user);
  const route = await createRoute(user, { routeName: 'Summit Circuit', offsetM: 15_000 });
  const device = await openApp({ user });
  const { page } = device;
  await openRoutesPane(device);
  await page.getByRole('button', { name: `${route.name} · Run` }).click();

  await getButton(page, 'More options').click();
  await pressInSheet(page, route.name, 'Rename route');
  await page.getByLabel('Route name').fill('Quarry climb');
  await pressInSheet(page, 'Rename route', 'Save');
  await getButton(page, 'Publish route').click();
  await pressInSheet(page, 'Publish this route?', 'Publish route');
  await expect(page.getByText('Follow the route from start to finish')).toBeVisible();

  await getButton(page, 'More options').click();
  await pressInSheet(page, 'Quarry climb', 'Delete route');
  await pressInSheet(page, 'Delete this route?', 'Delete route');
  await expect(page.getByText('0 of 10')).toBeVisible();
});

test('a route is followed offline and after a recovery', async ({ openApp }) => {
  const user = await createUser();
  const routeName = 'Riverside Out and Back';
  const route = await createRoute(user, {
    name: 'To the mill',
    routeName,
    distanceM: getDemoRoute(routeName).distanceM,
  });
  const device = await openApp({ user });
  const { page, fakes } = device;
  await fakes.location.setRoute(routeName, 0);
  await openRoutesPane(device);
  await expect(getButton(page, 'Start To the mill')).toBeVisible();
  await fakes.network.setOnline(false);

  await openRecord(device);
  await page.getByRole('button', { name: 'Follow a route' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'To the mill' }).click();
  await startRecording(device);
  await fakes.location.travel({ distanceM: 1000, paceSPerKm: 300 });
  await expect.poll(() => readKilometersLeft(page)).toBeCloseTo(route.distanceM / 1000 - 1, 1);

  await fakes.location.travel({ distanceM: route.distanceM - 2000, paceSPerKm: 300 });
  await expect.poll(() => readKilometersLeft(page)).toBeCloseTo(1, 1);
  await device.relaunchApp();
  await page.getByRole('dialog').getByRole('button', { name: 'Resume' }).click();
  await expect.poll(() => readKilometersLeft(page)).toBeCloseTo(1, 1);

  await fakes.location.travel({ distanceM: 1000, paceSPerKm: 300 });
  await expect(page.getByText('Route complete')).toBeVisible();
});

test('leaving the route warns once, also in the background', async ({ openApp }) => {
  const user = await createUser();
  const route = await createRoute(user);
  const device = await openApp({ user });
  const { page, fakes } = device;
  await openRoutesPane(device);
  await getButton(page, `Start ${route.name}`).click();
  await startRecording(device);
  await fakes.location.travel({ distanceM: 500, paceSPerKm: 300 });

  await fakes.appState.setForeground(false);
  await leaveDefaultRoute(device, 500);
  await fakes.appState.setForeground(true);

  await expect(page.getByRole('alert')).toHaveText('Off route');
  expect(await fakes.notifications.listDisplayed()).toMatchObject([{ title: 'Off route' }]);
  const hapticKinds = await fakes.haptics.listTriggeredKinds();
  expect(hapticKinds.filter((kind) => kind === 'warning')).toHaveLength(1);
});

test('a guest sees the private route that the host puts on an event', async ({ openApp }) => {
  const host = await createUser();
  await setDistantZone(host);
  const route = await createRoute(host);
  const event = await createEvent(host);
  const { page, openLink } = await openApp({ user: host });
  await openLink(`paceflock://events/${event.id}`);

  await getButton(page, 'More options').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, 'Route: No route').click();
  await page.getByRole('button', { name: route.name }).click();
  await expect(page.getByLabel('Target distance')).toHaveValue('3');
  await getButton(page, 'Save changes').click();
  await expect(page.getByRole('heading', { name: 'Elevation' })).toBeVisible();

  const guest = await openApp({ user: await createUser() });
  await guest.openLink(`paceflock://events/${event.id}`);
  await expect(guest.page.getByLabel(`Elevation, m: ${Math.round(route.elevGainM)}`)).toBeVisible();
  await guest.page.getByRole('button', { name: route.name }).click();
  await expect(guest.page.getByText('Shared run route')).toBeVisible();
});
