import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createUser } from './support/users';

async function openProfile(openApp) {
  const user = await createUser();
  const device = await openApp({ user });
  await device.page.getByRole('tab', { name: 'Profile' }).click();
  return { ...device, user };
}

async function typeName(page, name) {
  await page.getByRole('button', { name: 'Edit profile' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).fill(name);
}

test('a name changed offline reaches the server after a relaunch', async ({ openApp }) => {
  const { page, fakes, relaunchApp, user } = await openProfile(openApp);
  await fakes.network.setOnline(false);
  await typeName(page, 'Alex Moreno');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Alex Moreno' }).waitFor();

  await relaunchApp();
  await fakes.network.setOnline(true);

  await expect.poll(() => user.api.get('/me')).toMatchObject({ displayName: 'Alex Moreno' });
});

test('closing the editor asks before it drops a typed name', async ({ openApp }) => {
  const { page } = await openProfile(openApp);
  await typeName(page, 'Alex Moreno');

  await page.getByRole('button', { name: 'Close' }).click();
  await page.getByRole('button', { name: 'Discard changes' }).click();

  await expect(page.getByRole('heading', { name: 'Alex Rivera' })).toBeVisible();
});

test('a rejected change is kept and can be retried', async ({ openApp }) => {
  const { page, failEndpoint, user } = await openProfile(openApp);
  const restoreEndpoint = await failEndpoint('PATCH /me', { status: 422, code: 'refused' });
  await page.getByRole('radio', { name: 'mi' }).click();
  await page.getByRole('button', { name: 'Review' }).click();

  restoreEndpoint();
  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(page.getByRole('heading', { name: 'All caught up' })).toBeVisible();
  expect(await user.api.get('/me')).toMatchObject({ units: 'mi' });
});

test('signing out warns about an unsent session and keeps it', async ({ openApp }) => {
  const { page, fakes, user } = await openProfile(openApp);
  await fakes.network.setOnline(false);
  await fakes.watch.recordSession({ distanceM: 1000 });

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByText('1 session hasn’t uploaded yet')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(user.email);
  await page.getByRole('textbox', { name: 'Password' }).fill(user.password);
  await fakes.network.setOnline(true);
  await getButton(page, 'Sign in').click();

  await expect.poll(async () => (await user.api.get('/sessions')).items).toHaveLength(1);
});
