import { getButton } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openSummary, UPLOAD_REJECTION } from '../support/history';
import { finishRecording, openRecord, startRecording } from '../support/recording';
import { uploadSession } from '../support/sessions';
import { createUser, getDemoUser } from '../support/users';

async function scrollToCenter(locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('a personal best', async ({ openApp, capture }) => {
  const user = await getDemoUser();
  const device = await openApp({ user });
  const { page } = device;
  await openSummary(device, (await user.api.get('/sessions')).items[0]);
  await expect(page.getByRole('list', { name: 'Splits' })).toBeVisible();
  await capture('top');

  await getButton(page, 'Expand the map').click();
  await capture('map');
  await getButton(page, 'Done').click();

  await getButton(page, 'Edit title').click();
  await capture('rename');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();

  await scrollToCenter(page.getByRole('heading', { name: 'Elevation' }));
  await capture('splits');

  await scrollToCenter(getButton(page, 'Discard session'));
  await capture('actions');

  await getButton(page, 'Discard session').click();
  await capture('discard');
});

test('upload states and corrections', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser() });
  const { page, fakes } = device;
  await fakes.network.setOnline(false);
  await openRecord(device);
  await startRecording(device);
  await fakes.location.travel({ distanceM: 6200, paceSPerKm: 320 });
  await fakes.location.travel({ distanceM: 3000, paceSPerKm: 70 });
  await finishRecording(device);
  await capture('offline');

  const restoreEndpoint = await device.failEndpoint('PUT /sessions/*', UPLOAD_REJECTION);
  await fakes.network.setOnline(true);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('rejected');

  restoreEndpoint();
  await getButton(page, 'Retry').click();
  await expect(getButton(page, 'Trim')).toBeVisible();
  await capture('unranked');

  await getButton(page, 'Trim').click();
  await capture('trim');
  await getButton(page, 'Cancel').click();

  await page.getByRole('button', { name: 'Change sport' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Ride' }).click();
  await capture('sport');
});

test('loading and long values', async ({ openApp, capture }) => {
  const user = await createUser({ units: 'mi' });
  const ride = { mode: 'ride', routeName: 'Summit Circuit', intervalS: 10 };
  await uploadSession(user, {
    ...ride,
    distanceM: 22_000,
    paceSPerKm: 120,
    startedAt: new Date(2025, 4, 1),
  });
  await uploadSession(user, {
    ...ride,
    distanceM: 43_000,
    paceSPerKm: 170,
    startedAt: new Date(2025, 4, 2),
  });
  const session = await uploadSession(user, {
    ...ride,
    distanceM: 310_000,
    durationS: 45_296,
    title: 'Eleven laps of the summit for the hospice',
  });
  const device = await openApp({ user });
  const releaseRequests = await device.holdEndpoint('GET /sessions/*');
  await openSummary(device, session);
  await capture('loading');

  releaseRequests();
  await expect(device.page.getByRole('list', { name: 'Splits' })).toBeVisible();
  await capture('long-ride');

  await scrollToCenter(device.page.getByRole('heading', { name: 'Best efforts' }));
  await capture('efforts');
});
