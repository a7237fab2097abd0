import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { recordSession } from '../support/recording';
import { uploadSession } from '../support/sessions';
import {
  getCelebration,
  MONDAY,
  openTrainingPane,
  setClockToWednesday,
  setTargets,
} from '../support/training';
import { createUser, getDemoUser } from '../support/users';

test('progress and editor', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page } = device;
  await expect(page.getByRole('heading', { name: 'to go this week' })).toBeVisible();
  await capture('feed-headline');

  await openTrainingPane(device, 'Goals');
  await expect(getButton(page, 'Edit targets')).toBeVisible();
  await capture('progress');

  await page
    .getByRole('img', { name: /^Week of/ })
    .last()
    .scrollIntoViewIfNeeded();
  await capture('recent-weeks');

  await getButton(page, 'Edit targets').click();
  await capture('editor');
});

test('from loading to celebration', async ({ openApp, capture }) => {
  const user = await createUser({ units: 'mi' });
  let restoreEndpoint;
  let releaseRequests;
  const device = await openApp({
    user,
    async beforeLaunch(newDevice) {
      await setClockToWednesday(newDevice);
      restoreEndpoint = await newDevice.failEndpoint('GET /goals/*');
      releaseRequests = await newDevice.holdEndpoint('GET /goals/*');
    },
  });
  const { page } = device;
  await openTrainingPane(device, 'Goals');
  await capture('loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('error');

  restoreEndpoint();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Set targets')).toBeVisible();
  await capture('empty');

  await setTargets(user, { distanceTargetM: 16_093.4, paceTargetSPerKm: 317 });
  await expect(page.getByText('No runs yet')).toBeVisible();
  await capture('no-sessions');

  await uploadSession(user, { distanceM: 13_000, paceSPerKm: 335, startedAt: MONDAY });
  await recordSession(device, { distanceM: 3500, paceSPerKm: 330 });
  await expect(getCelebration(page)).toBeVisible();
  await capture('celebration');

  await getButton(page, 'Keep it going').click();
  const goalCard = page.getByRole('button', { name: /of your weekly goal/ });
  await goalCard.scrollIntoViewIfNeeded();
  await capture('session-summary');

  await goalCard.click();
  await device.fakes.network.setOnline(false);
  await capture('met-offline');
});
