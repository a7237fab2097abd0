import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { getButton } from '../support/controls';
import { openCrew } from '../support/crews';
import { createEvent } from '../support/events';
import { expect, test } from '../support/fixtures';
import { openSummary } from '../support/history';
import { openRecord, startRecording } from '../support/recording';
import {
  createRoute,
  leaveDefaultRoute,
  openRoute,
  openRoutesPane,
  setDistantZone,
} from '../support/routes';
import { uploadSession } from '../support/sessions';
import { createUser, getDemoUser } from '../support/users';

const LONG_NAME = 'Wednesday Waterfront and Windmill Wander';

test('pane and public route', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page } = device;
  await openRoutesPane(device);
  await expect(page.getByText('Heron Lake Loop')).toBeAttached();
  await capture('pane');
  await page.getByText('Heron Lake Loop').scrollIntoViewIfNeeded();
  await capture('pane-nearby');

  await page.getByRole('button', { name: 'Park and River 10K · Run' }).click();
  await expect(getButton(page, 'Top 50')).toBeVisible();
  await capture('detail');
  await page.getByText('Route by').scrollIntoViewIfNeeded();
  await capture('detail-elevation');
  await getButton(page, 'Top 50').click();
  await page.getByRole('button', { name: /^8th/ }).scrollIntoViewIfNeeded();
  await capture('detail-top-50');
  await getButton(page, 'Share to crew').click();
  await expect(page.getByRole('switch').first()).toBeVisible();
  await capture('share');
});

test('crew', async ({ openApp, capture }) => {
  const user = await getDemoUser();
  const { items } = await user.api.get('/crews');
  const device = await openApp({ user });
  await openCrew(
    device,
    items.find((crew) => crew.name === 'Dawn Patrol'),
  );
  await device.page.getByText('Saturday long run').scrollIntoViewIfNeeded();
  await capture('crew');
});

test('pane states', async ({ openApp, capture }) => {
  let restoreEndpoint;
  let releaseRequests;
  const device = await openApp({
    user: await createUser(),
    async beforeLaunch({ failEndpoint, holdEndpoint }) {
      restoreEndpoint = await failEndpoint('GET /routes');
      releaseRequests = await holdEndpoint('GET /route*');
    },
  });
  const { page } = device;
  await openRoutesPane(device);
  await capture('pane-loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('pane-error');

  restoreEndpoint();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('Summit Circuit')).toBeAttached();
  await capture('pane-empty');

  await device.fakes.network.setOnline(false);
  await page.getByText('Summit Circuit').click();
  await capture('detail-offline');
});

test('own route', async ({ openApp, capture }) => {
  const [{ lat, lng }] = sampleDemoRoute();
  const user = await createUser({ units: 'mi', privacyZone: { lat, lng, radiusM: 400 } });
  const route = await createRoute(user, { name: LONG_NAME, distanceM: 9000 });
  const device = await openApp({ user });
  const { page } = device;
  await openRoute(device, route);
  await expect(page.getByText('Private run route')).toBeVisible();
  await capture('own-private');
  await getButton(page, 'More options').click();
  await capture('own-menu');
  await page.getByRole('dialog').getByText('Publish route').click();
  await expect(page.getByText('Publish this route?')).toBeVisible();
  await capture('own-publish');
  await page.getByRole('dialog').getByRole('button', { name: 'Publish route' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('own-clipped');

  await user.api.delete(`/routes/${route.id}`);
  await openRoute(device, { id: user.id });
  await expect(page.getByText('This route isn’t available')).toBeVisible();
  await capture('detail-missing');
});

test('summary', async ({ openApp, capture }) => {
  const user = await createUser();
  await setDistantZone(user);
  const device = await openApp({ user });
  const { page } = device;
  await openSummary(device, await uploadSession(user));
  await expect(page.getByText('Matched Park and River 10K')).toBeAttached();
  await page.getByText('Save route').scrollIntoViewIfNeeded();
  await capture('summary');
  await page.getByText('Matched Park and River 10K').click();
  await capture('summary-post');
  await getButton(page, 'Cancel').click();
  await page.getByText('Save route').click();
  await capture('summary-save');
});

test('following', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page, fakes } = device;
  await openRecord(device);
  await page.getByText('Follow a route').click();
  await expect(page.getByText('Heron Lake Loop')).toBeAttached();
  await capture('follow-picker');
  await page.getByRole('dialog').getByText('Park and River 10K').click();
  await capture('follow-ready');

  // The phone goes offline, so this recording never reaches the shared demo account.
  await fakes.network.setOnline(false);
  await startRecording(device);
  await fakes.location.travel({ distanceM: 1500, paceSPerKm: 300 });
  await capture('follow-active');
  await leaveDefaultRoute(device, 1500);
  await capture('follow-off-route');
});

test('event', async ({ openApp, capture }) => {
  const user = await createUser();
  const route = await createRoute(user, { routeName: 'Two Bridges 5K', distanceM: 5600 });
  const [{ lat, lng }] = sampleDemoRoute({ routeName: 'Two Bridges 5K' });
  const event = await createEvent(user, { routeId: route.id, meetLat: lat, meetLng: lng });
  const { page, openLink } = await openApp({ user });
  await openLink(`paceflock://events/${event.id}`);
  await expect(page.getByRole('slider')).toBeAttached();
  await capture('event');
  await page.getByRole('slider').scrollIntoViewIfNeeded();
  await capture('event-elevation');
  await getButton(page, 'More options').click();
  await getButton(page, 'Edit event').click();
  await getButton(page, `Route: ${route.name}`).scrollIntoViewIfNeeded();
  await capture('event-editor');
});
