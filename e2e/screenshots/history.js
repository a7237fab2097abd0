import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { getSessionRows, openHistory } from '../support/history';
import { recordSession } from '../support/recording';
import { createUser, getDemoUser } from '../support/users';

test('list and filters', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page } = device;
  await openHistory(device);
  await expect(getSessionRows(page).first()).toBeVisible();
  await capture('list');

  await getButton(page, 'Month: All time').click();
  await capture('months');
  await page
    .getByRole('button', { name: /\d sessions? · / })
    .nth(1)
    .click();
  await expect(page.getByRole('heading', { name: ' km in ' })).toBeVisible();
  await capture('month');

  await page.getByRole('button', { name: 'Month:' }).click();
  await getButton(page, 'All time').click();
  // The phone stays offline, so this session never reaches the shared demo account.
  await device.fakes.network.setOnline(false);
  await recordSession(device, { distanceM: 4200, paceSPerKm: 330 });
  await getButton(page, 'Back').click();
  await expect(page.getByText('On this phone', { exact: true })).toBeVisible();
  await capture('offline');
});

test('loading, error and empty', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  const restoreEndpoint = await device.failEndpoint('GET /sessions');
  const releaseRequests = await device.holdEndpoint('GET /session*');
  await openHistory(device);
  await capture('loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('error');

  restoreEndpoint();
  await getButton(page, 'Retry').click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
  await capture('empty');
});
