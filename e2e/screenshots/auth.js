import { randomUUID } from 'node:crypto';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';

test('sign in, sign up and first launch', async ({ openApp, capture }) => {
  const { page } = await openApp({});
  const email = page.getByRole('textbox', { name: 'Email' });
  const password = page.getByRole('textbox', { name: 'Password' });
  await email.waitFor();
  await capture('sign-in');

  await email.fill('noor@paceflock.test');
  await password.fill('not my password');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await capture('sign-in-refused');

  await page.getByRole('button', { name: 'Create an account' }).click();
  await capture('sign-up');
  await page.getByRole('button', { name: 'Create account' }).click();
  await capture('sign-up-invalid');

  await email.fill(`${randomUUID()}@paceflock.test`);
  await password.fill('a long password');
  await page.getByRole('button', { name: 'Create account' }).click();
  await page.getByRole('textbox', { name: 'Your name' }).waitFor();
  await capture('first-launch');
});
