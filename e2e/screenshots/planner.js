import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { startRecording } from '../support/recording';
import { openTrainingPane } from '../support/training';
import { createUser, getDemoUser } from '../support/users';

test('agenda, plan and Record', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page, fakes } = device;
  await openTrainingPane(device, 'Planner');
  const upcomingRow = page.getByRole('button', { name: /^Recovery jog/ });
  await expect(upcomingRow).toBeVisible();
  await capture('agenda');

  await upcomingRow.click();
  await capture('plan');

  await getButton(page, 'Edit plan').click();
  await capture('editor');

  await getButton(page, 'Close').click();
  await getButton(page, 'Start now').click();
  await expect(page.getByText('GPS ready')).toBeVisible();
  await capture('record-ready');

  await startRecording(device);
  await fakes.location.travel({ distanceM: 2600, paceSPerKm: 356 });
  await capture('record-active');
});

test('done plan', async ({ openApp, capture }) => {
  const user = await getDemoUser();
  const { items } = await user.api.get('/plans');
  const { page, openLink } = await openApp({ user });
  await openLink(`paceflock://plans/${items.findLast(({ status }) => status === 'done').id}`);
  await expect(page.getByRole('heading', { name: 'Result' })).toBeVisible();
  await capture('plan-done');
});

test('empty, loading, error and an invalid form', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser({ units: 'mi' }) });
  const { page } = device;
  await openTrainingPane(device, 'Planner');
  await expect(page.getByText('Nothing planned this week')).toBeVisible();
  await capture('empty');

  await device.failEndpoint('GET /plans');
  const releaseRequests = await device.holdEndpoint('GET /plans');
  await getButton(page, 'Previous week').click();
  await capture('loading');

  releaseRequests();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('error');

  await getButton(page, 'Plan a run').click();
  await getButton(page, 'Save plan').click();
  await capture('editor-invalid');
});
