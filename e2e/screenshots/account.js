import { randomUUID } from 'node:crypto';
import { getButton } from '../support/controls';
import { test } from '../support/fixtures';
import { createUser } from '../support/users';

test('platform sign-in', async ({ openApp, capture }) => {
  const { email } = await createUser();
  const { page, fakes } = await openApp({
    beforeLaunch: (device) => device.fakes.identity.setProvider('google'),
  });
  const googleButton = page.getByRole('button', { name: 'Continue with Google' });
  await fakes.identity.setOutcome('failure');
  await googleButton.click();
  await capture('google-failed');

  await fakes.identity.setOutcome('success');
  await fakes.identity.setUser({ email });
  await googleButton.click();
  await page.getByRole('textbox', { name: 'Paceflock password' }).waitFor();
  await capture('link-account');

  await page.keyboard.press('Escape');
  await fakes.identity.setUser({ email: `new-${email}`, displayName: 'Noor Haddad' });
  await googleButton.click();
  await getButton(page, 'Continue').click();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Set a password' }).click();
  await capture('set-password');
});

test('password reset', async ({ openApp, capture }) => {
  const { page, fakes } = await openApp({});
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill('noor@paceflock.test');
  await capture('forgot-password');

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: '8-digit code' }).fill('48203906');
  await capture('reset-password');

  await fakes.clock.advanceTime(60_000);
  await page.getByRole('textbox', { name: 'New password' }).fill('a new password');
  await page.getByRole('button', { name: 'Save password' }).click();
  await page.getByRole('alert').waitFor();
  await page.getByRole('button', { name: 'Resend' }).waitFor();
  await capture('reset-refused');
});

test('password change and deletion', async ({ openApp, capture }) => {
  const user = await createUser();
  await user.api.post('/subscription/receipts', {
    receipt: `dev-receipt:premium_yearly:${randomUUID()}`,
  });
  const { page } = await openApp({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await capture('rows');

  await page.getByRole('button', { name: 'Change password' }).click();
  await capture('change-password');

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await capture('delete-account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await capture('delete-confirm');
  await page.getByRole('button', { name: 'Delete for good' }).click();
  await page.getByText('Your account is deleted.').waitFor();
  await capture('deleted');
});
