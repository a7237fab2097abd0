import { expect, test } from '../support/fixtures';
import { openPersonalBests } from '../support/history';
import { getButton } from '../support/recording';
import { createUser, getDemoUser } from '../support/users';

test('run and ride', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  await openPersonalBests(device);
  await expect(device.page.getByText('to set this one')).toBeVisible();
  await capture('run');

  await device.page.getByRole('radio', { name: 'Ride' }).click();
  await capture('ride');
});

test('loading, error and empty', async ({ openApp, capture }) => {
  let restoreEndpoint;
  let releaseRequests;
  const device = await openApp({
    user: await createUser(),
    async beforeLaunch({ failEndpoint, holdEndpoint }) {
      restoreEndpoint = await failEndpoint('GET /best-efforts');
      releaseRequests = await holdEndpoint('GET /best-efforts');
    },
  });
  await openPersonalBests(device);
  await capture('loading');

  releaseRequests();
  await expect(getButton(device.page, 'Retry')).toBeVisible();
  await capture('error');

  restoreEndpoint();
  await getButton(device.page, 'Retry').click();
  await expect(device.page.getByText('No bests yet')).toBeVisible();
  await capture('empty');
});
