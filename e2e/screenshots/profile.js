import { test } from '../support/fixtures';
import { createUser, getDemoUser } from '../support/users';

test('profile and settings', async ({ openApp, capture }) => {
  const { page } = await openApp({ user: await getDemoUser() });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByText(/^5K in/).waitFor();
  await capture('profile');

  await page.getByRole('button', { name: 'Edit profile' }).click();
  await capture('edit');
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capture('settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await capture('sign-out');
});

test('unsent changes', async ({ openApp, capture }) => {
  const user = await createUser({ displayName: 'Maximiliana Featherstonehaugh-Worthingto' });
  const { page, fakes, failEndpoint } = await openApp({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await failEndpoint('PATCH /me', { status: 404, code: 'not_found' });
  await page.getByRole('radio', { name: 'mi' }).click();
  await page.getByRole('button', { name: 'Review' }).waitFor();
  await fakes.network.setOnline(false);
  await fakes.watch.recordSession({ distanceM: 1000 });
  await capture('profile-offline');

  await page.getByRole('button', { name: 'Review' }).click();
  await capture('unsent-changes');
});
