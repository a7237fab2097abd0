import { expect, test } from '../support/fixtures';
import { openPersonalBests } from '../support/history';
import { captureQueryStates } from '../support/queryStates';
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
  await captureQueryStates(
    { openApp, capture },
    {
      user: await createUser(),
      endpoint: 'GET /best-efforts',
      openScreen: openPersonalBests,
      emptyText: 'No bests yet',
    },
  );
});
