import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { finishRecording, openRecord, recordSession, startRecording } from './support/recording';
import { uploadSession } from './support/sessions';
import {
  expectDistancePercent,
  getCelebration,
  MONDAY,
  openTrainingPane,
  setClockToWednesday,
  setTargets,
  WEDNESDAY,
} from './support/training';
import { createUser } from './support/users';

/** A user with 9 km of a 10 km goal. */
async function createUserNearTarget() {
  const user = await createUser();
  await setTargets(user, { distanceTargetM: 10_000 });
  await uploadSession(user, { distanceM: 9000, startedAt: MONDAY });
  return user;
}

test.describe('with animations', () => {
  test.use({ contextOptions: { reducedMotion: 'no-preference' } });

  test('a met goal fills the bar and is celebrated once @acceptance', async ({ openApp }) => {
    const device = await openApp({
      user: await createUserNearTarget(),
      beforeLaunch: setClockToWednesday,
    });
    const { page } = device;

    await recordSession(device, { distanceM: 1500, paceSPerKm: 330 });

    await expect(getCelebration(page)).toContainText('Distance goal met!');
    await expect(page.getByTestId('confetti').locator('canvas')).toBeVisible();
    await getButton(page, 'Keep it going').click();
    await page.getByRole('button', { name: /of your weekly goal/ }).click();
    await expectDistancePercent(page, 100);
    await expect(getCelebration(page)).toBeHidden();

    await device.relaunchApp();
    await openTrainingPane(device, 'Goals');
    await expectDistancePercent(page, 100);
    await expect(getCelebration(page)).toBeHidden();
  });
});

test('one of two open devices celebrates', async ({ openApp }) => {
  const user = await createUserNearTarget();
  const options = { user, beforeLaunch: setClockToWednesday };
  const devices = [await openApp(options), await openApp(options)];
  async function listCelebrationCounts() {
    return (await Promise.all(devices.map(({ page }) => getCelebration(page).count()))).sort();
  }

  await uploadSession(user, { distanceM: 1500, startedAt: WEDNESDAY });

  await expect.poll(listCelebrationCounts).toEqual([0, 1]);
  for (const { page } of devices) {
    await expect(page.getByRole('heading', { name: 'Weekly goal met' })).toBeVisible();
  }
  expect(await listCelebrationCounts()).toEqual([0, 1]);
});

test('targets are set, shown on the Feed, carried into the next week and cleared', async ({
  openApp,
}) => {
  const user = await createUser({ units: 'mi' });
  await uploadSession(user, { distanceM: 9335, paceSPerKm: 348, startedAt: MONDAY });
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page, fakes } = device;
  await openTrainingPane(device, 'Goals');

  await getButton(page, 'Set targets').click();
  await page.getByRole('textbox', { name: 'Weekly distance' }).fill('10');
  await getButton(page, 'Running pace: No target').click();
  await getButton(page, 'Done').click();
  await getButton(page, 'Save targets').click();
  await expect(page.getByRole('heading', { name: '4.2 mi to go', exact: true })).toBeVisible();
  await expect(page.getByText('29 s /mi to go')).toBeVisible();

  await fakes.clock.setWallTime(new Date('2026-06-15T08:00').getTime());
  await device.relaunchApp();
  await page.getByRole('heading', { name: '10.0 mi to go this week, Alex' }).click();
  await expectDistancePercent(page, 0);

  await getButton(page, 'Edit targets').click();
  await getButton(page, 'Clear targets').click();
  await getButton(page, 'Clear').click();
  await expect(getButton(page, 'Set targets')).toBeVisible();
});

test('targets and progress work offline, and the celebration follows the upload', async ({
  openApp,
}) => {
  const device = await openApp({
    user: await createUserNearTarget(),
    beforeLaunch: setClockToWednesday,
  });
  const { page, fakes } = device;
  await openTrainingPane(device, 'Goals');
  await expectDistancePercent(page, 90);
  await fakes.network.setOnline(false);

  await getButton(page, 'Edit targets').click();
  await page.getByRole('textbox', { name: 'Weekly distance' }).fill('11');
  await getButton(page, 'Save targets').click();
  await expectDistancePercent(page, 81);

  await openRecord(device);
  await startRecording(device);
  await fakes.location.travel({ distanceM: 560, paceSPerKm: 330 });
  await expect(page.getByRole('group', { name: 'Weekly goal: 1.5 km to go' })).toBeVisible();
  await fakes.location.travel({ distanceM: 1600, paceSPerKm: 330 });
  await expect(page.getByRole('group', { name: 'Weekly goal: Goal met' })).toBeVisible();
  await finishRecording(device);
  await expect(page.getByRole('button', { name: /of 11 km.*Goal met/ })).toBeVisible();

  await fakes.network.setOnline(true);
  await expect(getCelebration(page)).toBeVisible();
});
