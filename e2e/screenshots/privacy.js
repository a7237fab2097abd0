import { pressLastButton, pressProfileItem } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openSummary } from '../support/history';
import { getHomeZone, startFirstShare } from '../support/privacy';
import { uploadSession } from '../support/sessions';
import { createUser } from '../support/users';

const DAY_MS = 86_400_000;
const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

function waitForText(page, text) {
  return expect(page.getByText(text).last()).toBeVisible();
}

test('zone editor', async ({ openApp, capture }) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 10_500 });
  const { page, fakes } = await openApp({ user });
  await pressProfileItem({ page }, 'Privacy zone');
  await capture('zone-introduction');

  await fakes.location.setPermission({ foreground: 'denied' });
  await pressLastButton(page, 'Use my location');
  await capture('zone-location-denied');

  await fakes.location.setPermission({ foreground: 'granted' });
  await pressLastButton(page, 'Use my location');
  await capture('zone-placed');

  await fakes.network.setOnline(false);
  await pressLastButton(page, 'Save privacy zone');
  await capture('zone-offline');
});

test('zone prompt', async ({ openApp, capture }) => {
  await startFirstShare(openApp);
  await capture('zone-prompt');
});

test('zone removal', async ({ openApp, capture }) => {
  const user = await createUser({ units: 'mi', privacyZone: getHomeZone(2000) });
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Privacy zone');
  await capture('zone-largest');
  await pressLastButton(page, 'Remove privacy zone');
  await capture('zone-remove');
});

test('shared session and athlete', async ({ openApp, capture }) => {
  const owner = await createUser({ displayName: 'Lena Kowalski', privacyZone: getHomeZone(250) });
  const viewer = await createUser();
  for (const crew of [
    { name: 'Canal Runners', icon: 'sunrise', color: 'ember' },
    { name: 'Hill Repeats', icon: 'mountain', color: 'forest' },
  ]) {
    const { inviteCode } = await owner.api.post('/crews', crew);
    await viewer.api.post('/crews/join', { inviteCode });
  }
  const [session] = await Promise.all(
    [
      { title: 'Park and river tempo', distanceM: 10_500, paceSPerKm: 312 },
      { title: 'Summit circuit', routeName: 'Summit Circuit', mode: 'ride', paceSPerKm: 140 },
      { title: 'Easy bridges', routeName: 'Two Bridges 5K', paceSPerKm: 356 },
      { title: 'Lunch walk', routeName: 'Heron Lake Loop', mode: 'walk', paceSPerKm: 660 },
    ].map((effort, index) =>
      uploadSession(owner, {
        ...effort,
        visibility: 'crew',
        startedAt: Date.now() - (index + 1) * DAY_MS,
      }),
    ),
  );
  const device = await openApp({ user: viewer });
  const { page } = device;

  const releaseSession = await device.holdEndpoint('GET /sessions/*/shared');
  await openSummary(device, session);
  await capture('session-loading');
  await releaseSession();
  await waitForText(page, 'View profile');
  await capture('session');
  await page.getByRole('heading', { name: 'Elevation' }).evaluate((node) => node.scrollIntoView());
  await capture('session-scrolled');

  const restoreAthlete = await device.failEndpoint('GET /athletes/*');
  await pressLastButton(page, 'Lena Kowalski');
  await capture('athlete-loading', { settleTimeoutMs: 300 });
  await waitForText(page, 'Couldn’t load this');
  await capture('athlete-error');
  await restoreAthlete();
  await pressLastButton(page, 'Retry');
  await waitForText(page, 'Summit circuit');
  await capture('athlete');
});

test('report and block', async ({ openApp, capture }) => {
  const owner = await createUser({ displayName: LONG_NAME, privacyZone: getHomeZone(2000) });
  const session = await uploadSession(owner, { distanceM: 1800, visibility: 'public' });
  const viewer = await createUser({ units: 'mi' });
  const device = await openApp({ user: viewer });
  const { page } = device;
  await pressProfileItem({ page }, 'Blocked users');
  await waitForText(page, 'You haven’t blocked anyone');
  await capture('blocked-empty');
  await viewer.api.put(`/blocks/${(await createUser({ displayName: 'Rob Vance' })).id}`);

  await openSummary(device, session);
  await waitForText(page, 'View profile');
  await capture('session-hidden');
  await owner.api.delete(`/sessions/${session.id}`);
  await pressLastButton(page, 'View profile');
  await waitForText(page, 'Nothing shared yet');
  await capture('athlete-empty');

  await pressLastButton(page, 'More options');
  await capture('menu');
  await pressLastButton(page, 'Report profile');
  await waitForText(page, 'Spam or scam');
  await capture('report-reasons');
  await pressLastButton(page, 'Harassment or hate');
  await capture('report-details');
  await page.keyboard.press('Escape');

  await pressLastButton(page, 'More options');
  await pressLastButton(page, `Block ${LONG_NAME}`);
  await waitForText(page, 'They won’t be told');
  await capture('block');
  await pressLastButton(page, /^Block$/);
  await waitForText(page, 'This session isn’t available');
  await capture('session-unavailable');
  await pressLastButton(page, 'Done');
  await capture('blocked');
});
