import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSessionRows, openHistory, UPLOAD_REJECTION } from './support/history';
import { recordSession } from './support/recording';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

test('a new account has an empty Feed and History @acceptance', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await expect(page.getByText('Join a crew or record a session')).toBeVisible();

  await openHistory(device);

  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a session recorded offline reaches a second device @acceptance', async ({ openApp }) => {
  const user = await createUser();
  const device = await openApp({ user });
  await device.fakes.network.setOnline(false);
  await recordSession(device, { distanceM: 2000, paceSPerKm: 300 });
  await expect(device.page.getByText('Saved on this phone. Your rank')).toBeVisible();
  await device.relaunchApp();
  await openHistory(device);
  await expect(getSessionRows(device.page)).toHaveText([/On this phone/]);
  const figures = await getSessionRows(device.page).getByText('/km').textContent();

  await device.fakes.network.setOnline(true);

  await expect(getSessionRows(device.page)).not.toContainText('On this phone');
  const secondDevice = await openApp({ user });
  await openHistory(secondDevice);
  await expect(getSessionRows(secondDevice.page)).toContainText(figures);
});

test('a rejected upload stays on the phone until Retry succeeds', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  const restoreEndpoint = await device.failEndpoint('PUT /sessions/*', UPLOAD_REJECTION);
  await recordSession(device, { distanceM: 1000, paceSPerKm: 300 });
  await getButton(page, 'Back').click();
  await openHistory(device);
  await getSessionRows(page).filter({ hasText: 'Upload failed' }).click();

  restoreEndpoint();
  await getButton(page, 'Retry').click();

  await expect(page.getByText('run of this length')).toBeVisible();
});

test('sport and month filters narrow the list and its totals', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 3000, startedAt: new Date(2025, 2, 10) });
  await uploadSession(user, { distanceM: 2000, startedAt: new Date(2025, 3, 10) });
  await uploadSession(user, { distanceM: 4000, startedAt: new Date(2025, 3, 11), mode: 'ride' });
  const device = await openApp({ user });
  const { page } = device;
  await openHistory(device);
  await expect(page.getByRole('heading', { name: '9.0 km so far' })).toBeVisible();

  await page.getByRole('radio', { name: 'Run' }).click();
  await expect(page.getByRole('heading', { name: '5.0 km so far' })).toBeVisible();
  await getButton(page, 'Month: All time').click();
  await page.getByRole('button', { name: 'April 2025' }).click();

  await expect(page.getByRole('heading', { name: '2.0 km in Apr 2025' })).toBeVisible();
  await expect(getSessionRows(page)).toHaveText([/2\.00\skm/]);
});

test('scrolling loads older sessions', async ({ openApp }) => {
  const user = await createUser();
  for (let day = 1; day <= 24; day += 1) {
    await uploadSession(user, {
      distanceM: 300,
      startedAt: new Date(2025, 2, day),
      title: `Day ${day}.`,
    });
  }
  const device = await openApp({ user });
  const { page } = device;
  await openHistory(device);
  await page.getByText('Day 24.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('Day 1.')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
});

test('a filter that was never loaded works offline', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 2000 });
  await uploadSession(user, { distanceM: 4000, mode: 'ride' });
  const device = await openApp({ user });
  await openHistory(device);
  await expect(getSessionRows(device.page)).toHaveCount(2);
  await device.fakes.network.setOnline(false);

  await device.page.getByRole('radio', { name: 'Ride' }).click();

  await expect(getSessionRows(device.page)).toHaveText([/4\.00\skm/]);
});
