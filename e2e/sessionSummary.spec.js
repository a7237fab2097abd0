import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { getSessionRows, openHistory, openPersonalBests, openSummary } from './support/history';
import { finishRecording, openRecord, readStat, startRecording } from './support/recording';
import { listSessions, uploadSession } from './support/sessions';
import { createUser } from './support/users';

const EARLIER_5K = { distanceM: 5000, durationS: 1500, startedAt: new Date(2025, 2, 10) };

async function recordLegs(device, legs) {
  await openRecord(device);
  await startRecording(device);
  for (const leg of legs) await device.fakes.location.travel(leg);
  await finishRecording(device);
}

async function recordRunAndDrive(device) {
  await recordLegs(device, [
    { distanceM: 2000, paceSPerKm: 300 },
    { distanceM: 3000, paceSPerKm: 70 },
  ]);
}

async function discardSession(page) {
  await getButton(page, 'Discard session').click();
  await getButton(page, 'Discard').click();
  await expect(page.getByText('Session discarded')).toBeVisible();
}

test('a 24:10 stretch replaces a 5K best of 25:00 @acceptance', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, EARLIER_5K);
  const device = await openApp({ user });
  const { page } = device;
  // A straight line has no corners for smoothing to cut, so the time is exact.
  const points = [0, 1].map((index) => ({
    t: index * 3_600_000,
    lat: 39.7 + index * 0.1,
    lng: -105,
    altM: 20,
  }));
  await device.fakes.location.setTrack({ name: 'Straight line', points });

  await recordLegs(device, [
    { distanceM: 500, paceSPerKm: 400 },
    { distanceM: 5100, paceSPerKm: 290 },
    { distanceM: 500, paceSPerKm: 400 },
  ]);

  await expect(
    page.getByRole('group', { name: 'New 5K best: 24:10, down from 25:00' }),
  ).toBeVisible();
  await getButton(page, 'Back').click();
  await openPersonalBests(device);
  await expect(page.getByRole('button', { name: /^5K −0:50 24:10/ })).toBeVisible();
});

test('discarding a best from its link restores the previous best', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, EARLIER_5K);
  await uploadSession(user, { distanceM: 5000, durationS: 1450 });
  const device = await openApp({ user });
  await openPersonalBests(device);
  await device.page.getByRole('button', { name: /^5K −0:50 24:10/ }).click();

  await discardSession(device.page);

  await expect(device.page.getByRole('button', { name: /^5K 25:00/ })).toBeVisible();
});

test('splits follow the units of the profile', async ({ openApp }) => {
  const user = await createUser({ units: 'mi' });
  const session = await uploadSession(user, { distanceM: 2500, durationS: 750 });
  const device = await openApp({ user });

  await openSummary(device, session);

  const splits = device.page.getByRole('list', { name: 'Splits' }).getByRole('listitem');
  await expect(splits.first()).toHaveAccessibleName(/^Mile 1: 8:03 \/mi/);
  await expect(splits.last()).toHaveAccessibleName(/^Last 0\.55 mi: 8:03 \/mi/);
});

test('dragging the elevation chart moves the marker on the map', async ({ openApp }) => {
  const user = await createUser();
  const device = await openApp({ user });
  const { page } = device;
  await openSummary(device, await uploadSession(user, { distanceM: 8000 }));
  const chart = page.getByRole('slider', { name: 'Elevation chart' });
  await chart.hover();
  const marker = page.getByTestId('track-position');
  const initialBox = await marker.boundingBox();
  const chartBox = await chart.boundingBox();

  await page.mouse.down();
  await page.mouse.move(chartBox.x + 1, chartBox.y + chartBox.height / 2, { steps: 5 });
  await page.mouse.up();

  await expect(chart).toHaveAttribute('aria-valuetext', /^0\.0 km/);
  expect(await marker.boundingBox()).not.toEqual(initialBox);
});

test('trimming the suggested drive makes a session ranked', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await recordRunAndDrive(device);

  await getButton(page, 'Trim').click();
  await page.getByRole('button', { name: 'Remove the last' }).click();

  await expect(page.getByText('run of this length')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readStat(page, 'Distance, km')).toBeCloseTo(2, 1);
});

test('a run changed to a ride offline shows its speed, and reaches the server', async ({
  openApp,
}) => {
  const user = await createUser();
  const device = await openApp({ user });
  const { page, fakes } = device;
  await fakes.network.setOnline(false);
  await recordLegs(device, [{ distanceM: 2000, paceSPerKm: 150 }]);

  await page.getByRole('button', { name: 'Change sport' }).click();
  await page.getByRole('dialog').getByRole('radio', { name: 'Ride' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await readStat(page, 'Speed, km/h')).toBeCloseTo(24, 0);

  await fakes.network.setOnline(true);
  await expect.poll(() => listSessions(user)).toMatchObject([{ sport: 'ride' }]);
});

test('a title, visibility and trim set offline reach the server', async ({ openApp }) => {
  const user = await createUser({ privacyZone: { lat: 39.8, lng: -105, radiusM: 400 } });
  const device = await openApp({ user });
  const { page, fakes } = device;
  await fakes.network.setOnline(false);
  await recordRunAndDrive(device);
  await getButton(page, 'Edit title').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Tunnel tempo');
  await getButton(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Tunnel tempo' })).toBeVisible();
  await page.getByRole('radio', { name: 'Crew' }).click();
  await expect(page.getByRole('radio', { name: 'Crew' })).toBeChecked();
  await page.getByRole('button', { name: 'Trim the end' }).click();
  await page.getByRole('button', { name: 'Remove the last' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await device.relaunchApp();
  await fakes.network.setOnline(true);

  await expect
    .poll(() => listSessions(user))
    .toMatchObject([
      { title: 'Tunnel tempo', visibility: 'crew', distanceM: expect.closeTo(2000, -2) },
    ]);
});

test('a session discarded offline leaves History at once, and the server later', async ({
  openApp,
}) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 2000 });
  const device = await openApp({ user });
  const { page, fakes } = device;
  await openHistory(device);
  await expect(getSessionRows(page)).toHaveCount(1);
  await fakes.network.setOnline(false);
  await getSessionRows(page).click();

  await discardSession(page);

  await expect(page.getByText('No sessions yet')).toBeVisible();
  await fakes.network.setOnline(true);
  await expect.poll(() => listSessions(user)).toEqual([]);
});

test('a link to a deleted session says that it is gone', async ({ openApp }) => {
  const user = await createUser();
  const session = await uploadSession(user, { distanceM: 1000 });
  await user.api.delete(`/sessions/${session.id}`);
  const device = await openApp({ user });

  await openSummary(device, session);

  await expect(device.page.getByText('This session is gone')).toBeVisible();
});
