import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openRecord, startRecording } from '../support/recording';
import { createUser, getDemoUser } from '../support/users';

test('before the start', async ({ openApp, capture }) => {
  const { page, fakes } = await openApp({ user: await getDemoUser() });

  async function setPermission(permission) {
    await fakes.location.setPermission(permission);
    await fakes.appState.returnFromBackground();
  }

  await setPermission({ foreground: 'undetermined', background: 'undetermined' });
  await openRecord({ page });
  await capture('location-request');
  await setPermission({ foreground: 'denied' });
  await capture('location-denied');

  await fakes.location.setSignal(false);
  await setPermission({ foreground: 'granted' });
  await capture('finding-gps');
  await fakes.location.setSignal(true);
  await expect(page.getByText('GPS ready')).toBeVisible();
  await capture('ready');

  await getButton(page, 'Start run').click();
  await capture('background-explanation');
  await page.keyboard.press('Escape');
  await setPermission({ background: 'denied' });
  await fakes.location.setAccuracy(60);
  await fakes.network.setOnline(false);
  await expect(page.getByText('Weak GPS')).toBeVisible();
  await capture('ready-with-warnings');

  await page.clock.setFixedTime(Date.now());
  await fakes.location.setSignal(false);
  await getButton(page, 'Start run').click();
  await fakes.clock.advanceTime(1000);
  await capture('countdown');
});

test('during a run', async ({ openApp, capture }) => {
  const device = await openApp({ user: await getDemoUser() });
  const { page, fakes } = device;
  await openRecord(device);
  await startRecording(device);
  await getButton(page, 'Finish').click();
  await capture('finish-empty');
  await getButton(page, 'Keep going').click();

  await fakes.location.travel({ distanceM: 5600 });
  await fakes.location.setMoving(true);
  await capture('active');
  await getButton(page, 'Minimize').click();
  await capture('minimized');
  await openRecord(device);

  await fakes.location.setMoving(false);
  await fakes.location.standStill({ durationS: 20 });
  await capture('auto-paused');
  await getButton(page, 'Pause').click();
  await getButton(page, 'Center on my position').click();
  await capture('paused');
  await getButton(page, 'Finish').click();
  await capture('finish');

  await device.relaunchApp();
  await expect(getButton(page, 'Discard')).toBeVisible();
  await capture('recovery');
  await getButton(page, 'Discard').click();
  await expect(getButton(page, 'Discard run')).toBeVisible();
  await capture('recovery-discard');
});

test('a long ride in miles, with full storage', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser({ units: 'mi' }) });
  const { page, fakes } = device;
  await fakes.location.setRoute('Summit Circuit');
  await openRecord(device);
  await page.getByRole('radio', { name: 'Ride' }).click();
  await startRecording(device);
  await fakes.location.travel({ distanceM: 180_000, paceSPerKm: 130 });
  await fakes.location.setPace(130);
  await fakes.location.setMoving(true);
  await capture('long-ride');

  await page.evaluate(() => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function rejectPointLog(key, value) {
      if (key.startsWith('pointLog/')) throw new Error('database or disk is full');
      setItem.call(this, key, value);
    };
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('write-error');
});
