import { randomUUID } from 'node:crypto';
import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { createUser, logIn } from './support/users';

async function submitCredentials(page, { email, password }, buttonName) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('textbox', { name: 'Password' }).fill(password);
  await getButton(page, buttonName).click();
}

test('a new user signs up and sets a name, units and a photo', async ({ openApp }) => {
  const login = { email: `${randomUUID()}@paceflock.test`, password: 'a long password' };
  const { page, pickFiles } = await openApp({});

  await page.getByRole('button', { name: 'Create an account' }).click();
  await submitCredentials(page, login, 'Create account');
  await page.getByRole('textbox', { name: 'Your name' }).fill('Noor Haddad');
  await page.getByRole('radio', { name: 'Miles' }).click();
  await pickFiles(page.getByRole('button', { name: 'Add a photo' }), [
    { name: 'photo.png', mimeType: 'image/png', buffer: await page.screenshot() },
  ]);
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByRole('heading', { name: 'Welcome, Noor' })).toBeVisible();
  await expect
    .poll(async () => (await logIn(login)).user)
    .toMatchObject({ displayName: 'Noor Haddad', units: 'mi', avatarUrl: expect.any(String) });
});

test('a wrong password is refused inline and keeps the email', async ({ openApp }) => {
  const { email } = await createUser();
  const { page } = await openApp({});

  await submitCredentials(page, { email, password: 'not my password' }, 'Sign in');

  await expect(page.getByRole('alert')).toHaveText('That email and password don’t match.');
  await expect(page.getByRole('textbox', { name: 'Email' })).toHaveValue(email);
});

test('an offline launch opens signed in', async ({ openApp }) => {
  const user = await createUser();
  const { page, fakes, relaunchApp } = await openApp({});
  await submitCredentials(page, user, 'Sign in');
  await page.getByRole('tab', { name: 'Profile' }).waitFor();

  await fakes.network.setOnline(false);
  await relaunchApp();

  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();
});
