import { getButton, pressProfileItem } from './support/controls';
import { expect, test } from './support/fixtures';
import { createReceipt, subscribeUser } from './support/premium';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

async function openPaywall(openApp, outcome = 'success') {
  const user = await createUser();
  const device = await openApp({ user });
  await device.fakes.billing.setOutcome(outcome);
  await pressProfileItem(device, 'Subscription');
  return { ...device, user };
}

async function fetchIsPremium(user) {
  return (await user.api.get('/me')).premium;
}

test('buying from the Analysis preview opens the user’s own analysis', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 5000, durationS: 1200 });
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Analysis');

  await getButton(page, 'Unlock with Premium').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await expect(page.getByText('Renews at $4.99 a month until you cancel.')).toBeVisible();
  await getButton(page, 'Go Premium').click();

  await expect(page.getByRole('button', { name: /^10K/ })).toContainText('41:42');
  expect(await user.api.get('/subscription')).toMatchObject({ productId: 'premium_monthly' });
});

test('a canceled purchase leaves the user free', async ({ openApp }) => {
  const { page, user } = await openPaywall(openApp, 'cancel');

  await getButton(page, 'Go Premium').click();
  await getButton(page, 'Close').click();

  await expect(getButton(page, 'Subscription Free')).toBeVisible();
  expect(await page.getByText('didn’t go through').count()).toBe(0);
  expect(await fetchIsPremium(user)).toBe(false);
});

test('a failed purchase shows a toast', async ({ openApp }) => {
  const { page, user } = await openPaywall(openApp, 'failure');

  await getButton(page, 'Go Premium').click();

  await expect(page.getByText('The purchase didn’t go through.')).toBeVisible();
  expect(await fetchIsPremium(user)).toBe(false);
});

test('a store without products offers no purchase', async ({ openApp }) => {
  const { page } = await openPaywall(openApp, 'unavailable');

  await expect(page.getByText('Purchases are unavailable')).toBeVisible();
  await expect(getButton(page, 'Go Premium')).toBeHidden();
});

test('a paid receipt outlasts an unreachable server and a relaunch', async ({ openApp }) => {
  const { page, user, failEndpoint, relaunchApp } = await openPaywall(openApp);
  const restoreEndpoint = await failEndpoint('POST /subscription/receipts', { status: 503 });
  await getButton(page, 'Go Premium').click();
  await expect(page.getByText('Your purchase is saved')).toBeVisible();
  await expect(getButton(page, 'Go Premium')).toBeHidden();

  await relaunchApp();
  restoreEndpoint();

  await expect.poll(() => fetchIsPremium(user)).toBe(true);
});

test('a purchase of another account is not restored', async ({ openApp }) => {
  const receipt = createReceipt();
  await subscribeUser(await createUser(), receipt);
  const user = await createUser();
  const { page, fakes } = await openApp({ user });
  await fakes.billing.setEntitlement({ premium: true, receipt });

  await pressProfileItem({ page }, 'Restore purchases');

  await expect(page.getByText('belongs to another Paceflock account')).toBeVisible();
  expect(await fetchIsPremium(user)).toBe(false);
});

test('Restore applies a purchase that the app never saw', async ({ openApp }) => {
  const user = await createUser();
  const { page } = await openApp({
    user,
    beforeLaunch: ({ fakes }) =>
      fakes.billing.setEntitlement({ premium: true, receipt: createReceipt() }),
  });
  await pressProfileItem({ page }, 'Subscription');

  await getButton(page, 'Restore').click();

  await expect(page.getByRole('heading', { name: 'You’re Premium' })).toBeVisible();
});

test('an entitlement from the store reaches a second device', async ({ openApp }) => {
  const user = await createUser();
  const { fakes } = await openApp({ user });
  const { page } = await openApp({ user });
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(getButton(page, 'Subscription Free')).toBeVisible();

  await fakes.billing.setEntitlement({ premium: true, receipt: createReceipt() });

  await expect(getButton(page, 'Subscription Premium')).toBeVisible();
});
