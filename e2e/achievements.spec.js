import { getButton, pressProfileItem } from './support/controls';
import { expect, test } from './support/fixtures';
import { finishRecording, openRecord, startRecording } from './support/recording';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

test('the summary of a first session shows its new badge', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  await openRecord(device);
  await startRecording(device);
  await device.fakes.location.travel({ distanceM: 600, paceSPerKm: 330 });

  await finishRecording(device);

  await expect(device.page.getByRole('heading', { name: 'New badge' })).toBeVisible();
  await expect(device.page.getByRole('button', { name: 'Off the mark' })).toBeVisible();
});

test('the sheet of a locked badge shows its criteria and progress', async ({ openApp }) => {
  const user = await createUser({ units: 'mi' });
  await uploadSession(user, { distanceM: 5000, durationS: 1800 });
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Achievements');

  await getButton(page, 'First 10K, locked, 50%').click();

  await expect(page.getByRole('dialog')).toContainText(
    /Run a 10K in one session.*3\.1 mi.*6\.2 mi/,
  );
});

test('discarding the session of a badge locks it again', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, {
    distanceM: 10_000,
    durationS: 3600,
    startedAt: new Date(2025, 7, 3, 9),
  });
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Achievements');
  await page.getByRole('button', { name: 'First 10K, earned' }).click();
  await expect(page.getByText('Earned 3 August 2025')).toBeVisible();

  await getButton(page, 'View the session').click();
  await getButton(page, 'Discard session').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();

  await expect(getButton(page, 'First 10K, locked, 0%')).toBeVisible();
});
