import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { finishRecording, openRecord, readStat, startRecording } from './support/recording';
import { listSessions } from './support/sessions';
import { createUser } from './support/users';

async function startRun(openApp, profile) {
  const user = await createUser(profile);
  const device = await openApp({ user });
  await openRecord(device);
  await startRecording(device);
  return { ...device, user };
}

test('walking 1.2 mi shows one completed split, the distance within 3%, and a pace @acceptance', async ({
  openApp,
}) => {
  const { page, fakes } = await startRun(openApp, { units: 'mi' });

  await fakes.location.travel({ distanceM: 1.2 * 1609.34, paceSPerKm: 660 });

  await expect(page.getByRole('group', { name: /^Mile \d+ completed in/ })).toHaveCount(1);
  expect(Math.abs((await readStat(page, 'Distance, mi')) / 1.2 - 1)).toBeLessThan(0.03);
  await expect(page.getByRole('group', { name: /^Pace, \/mi: 1[78]:\d\d$/ })).toBeVisible();
});

test('switching to walk lists a run and a walk segment in the summary @acceptance', async ({
  openApp,
}) => {
  const device = await startRun(openApp);
  const { page, fakes } = device;
  await fakes.location.travel({ distanceM: 1000 });

  await page.getByRole('radio', { name: 'Walk' }).click();
  await fakes.location.travel({ distanceM: 400, paceSPerKm: 660 });
  await finishRecording(device);

  await expect(page.getByRole('list', { name: 'Segments' }).getByRole('listitem')).toHaveText([
    /^Run/,
    /^Walk/,
  ]);
});

test('movement during a pause adds no distance', async ({ openApp }) => {
  const { page, fakes } = await startRun(openApp);
  await fakes.location.travel({ distanceM: 500 });

  await getButton(page, 'Pause').click();
  await fakes.location.travel({ distanceM: 2000 });
  await getButton(page, 'Resume').click();
  await fakes.location.travel({ distanceM: 500 });

  await expect.poll(() => readStat(page, 'Distance, km')).toBeCloseTo(1, 1);
});

test('standing still auto-pauses until the athlete moves', async ({ openApp }) => {
  const { page, fakes } = await startRun(openApp);
  await fakes.location.travel({ distanceM: 200 });

  await fakes.location.standStill({ durationS: 20 });
  await expect(page.getByRole('status')).toHaveText('Auto-paused');

  await fakes.location.travel({ distanceM: 50 });
  await expect(page.getByRole('status')).toHaveText('Recording');
});

test('with auto-pause turned off, the time runs while standing', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  await openRecord(device);
  await device.page.getByRole('switch', { name: 'Auto-pause' }).click();
  await startRecording(device);

  await device.fakes.location.standStill({ durationS: 125 });

  await expect(device.page.getByRole('group', { name: /^Time: 2:\d\d$/ })).toBeVisible();
});

test('canceling the countdown records nothing', async ({ openApp }) => {
  const { page, fakes } = await openApp({ user: await createUser() });
  await openRecord({ page });
  await page.clock.setFixedTime(Date.now());
  await getButton(page, 'Start run').click();

  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Start run')).toBeVisible();
  expect(await fakes.backgroundTask.getContent()).toBeNull();
});

test('"Keep going" undoes a tap on Finish', async ({ openApp }) => {
  const { page, fakes } = await startRun(openApp);
  await fakes.location.travel({ distanceM: 200 });
  await getButton(page, 'Finish').click();

  await getButton(page, 'Keep going').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
});

test('a session without distance is offered for discard', async ({ openApp }) => {
  const { page } = await startRun(openApp);

  await getButton(page, 'Finish').click();
  await getButton(page, 'Discard run').click();

  await expect(getButton(page, 'Start run')).toBeVisible();
});

test('a minimized recording continues in a strip that reopens it', async ({ openApp }) => {
  const { page, fakes } = await startRun(openApp);

  await getButton(page, 'Minimize').click();
  await fakes.location.travel({ distanceM: 850 });
  await page.getByRole('button', { name: /^Open recording.*0\.8\d km$/ }).click();

  await expect.poll(() => readStat(page, 'Distance, km')).toBeCloseTo(0.85, 1);
});

test('a session recorded offline reaches the server after reconnecting', async ({ openApp }) => {
  const user = await createUser();
  const device = await openApp({
    user,
    beforeLaunch: ({ fakes }) => fakes.network.setOnline(false),
  });
  await openRecord(device);
  await expect(device.page.getByText('Offline. Recording still works.')).toBeVisible();
  await startRecording(device);
  await device.fakes.location.travel({ distanceM: 1500 });
  await finishRecording(device);
  expect(await listSessions(user)).toEqual([]);

  await device.fakes.network.setOnline(true);

  await expect
    .poll(() => listSessions(user))
    .toMatchObject([{ distanceM: expect.closeTo(1500, -2), visibility: 'private' }]);
});

test('a forced sign-out leaves the recording and its notification running', async ({ openApp }) => {
  const { page, fakes, failEndpoint, user } = await startRun(openApp);
  const restoreProfile = await failEndpoint('GET /me', { status: 401, code: 'unauthorized' });
  await failEndpoint('POST /auth/refresh', { status: 401, code: 'invalid_refresh_token' });
  // The profile is fetched again on a return to the app only once it is stale.
  await page.clock.setSystemTime(Date.now() + 120_000);
  await fakes.appState.returnFromBackground();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await fakes.location.travel({ distanceM: 850 });
  await expect
    .poll(async () => (await fakes.backgroundTask.getContent()).body)
    .toMatch(/0\.8\d km/);

  restoreProfile();
  await page.getByLabel('Email').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(user.password);
  await getButton(page, 'Sign in').click();
  await expect(page.getByRole('button', { name: /^Open recording.*0\.8\d km$/ })).toBeVisible();
});

test.describe('after a kill', () => {
  async function killDuringRun(openApp, beforeKill) {
    const device = await startRun(openApp);
    await device.fakes.location.travel({ distanceM: 1000 });
    await beforeKill?.(device.fakes);
    await device.relaunchApp();
    return device;
  }

  test('the session resumes with its distance', async ({ openApp }) => {
    const { page, fakes } = await killDuringRun(openApp);

    await getButton(page, 'Resume').click();
    await expect(getButton(page, 'Pause')).toBeVisible();
    await fakes.location.travel({ distanceM: 500 });

    await expect.poll(() => readStat(page, 'Distance, km')).toBeCloseTo(1.5, 1);
  });

  test('the session can be finished, and its summary opens', async ({ openApp }) => {
    const { page, user } = await killDuringRun(openApp);

    await getButton(page, 'Finish and save').click();

    await expect(page.getByRole('heading', { name: 'Splits' })).toBeVisible();
    await expect.poll(() => listSessions(user)).toHaveLength(1);
  });

  test('a discarded session is not offered again', async ({ openApp }) => {
    const { page, relaunchApp } = await killDuringRun(openApp);

    await getButton(page, 'Discard').click();
    await getButton(page, 'Discard run').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await relaunchApp();
    await openRecord({ page });

    await expect(getButton(page, 'Start run')).toBeEnabled();
  });

  test('a session older than 7 days is saved, and the limit is named', async ({ openApp }) => {
    const { page } = await killDuringRun(openApp, async (fakes) => {
      await fakes.location.setSignal(false);
      await fakes.network.setOnline(false);
      await fakes.clock.advanceTime(8 * 24 * 3_600_000);
    });

    await expect(
      page.getByText('Your session reached the limit of 7 days and was saved.'),
    ).toBeVisible();
  });
});
