import { getButton } from './support/controls';
import { attendEvent, createEvent } from './support/events';
import { expect, test } from './support/fixtures';
import { finishRecording, openRecord, startRecording } from './support/recording';
import { uploadSession } from './support/sessions';
import { createPlan, MONDAY, openTrainingPane, setClockToWednesday } from './support/training';
import { createUser } from './support/users';

function expectReminderTimes({ fakes }, localTimes) {
  return expect
    .poll(async () => (await fakes.notifications.listScheduled()).map(({ atMs }) => new Date(atMs)))
    .toEqual(localTimes.map((localTime) => new Date(localTime)));
}

function getAgendaRow(page, title) {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

async function pickTime(page, time) {
  await page.getByRole('button', { name: /^Time:/ }).click();
  await page.getByTestId('date-time-picker').fill(time);
}

test('reminders on two devices follow a plan’s creation, edit and deletion', async ({
  openApp,
}) => {
  const options = { user: await createUser(), beforeLaunch: setClockToWednesday };
  const devices = [await openApp(options), await openApp(options)];
  const [{ page }] = devices;
  await openTrainingPane(devices[0], 'Planner');

  await page.getByRole('radio', { name: 'Friday 12 June' }).click();
  await getButton(page, 'Plan a run').click();
  await page.getByRole('textbox', { name: 'Target distance' }).fill('10');
  await page.getByRole('textbox', { name: 'Title' }).fill('Long run');
  await getButton(page, 'Save plan').click();
  for (const device of devices) await expectReminderTimes(device, ['2026-06-12T06:30']);

  await getAgendaRow(page, 'Long run').click();
  await getButton(page, 'Edit plan').click();
  await pickTime(page, '18:15');
  await getButton(page, 'Save plan').click();
  for (const device of devices) await expectReminderTimes(device, ['2026-06-12T17:45']);

  await getButton(page, 'Delete plan').click();
  await getButton(page, 'Delete').click();
  await expect(page.getByText('Nothing planned this week')).toBeVisible();
  for (const device of devices) await expectReminderTimes(device, []);
});

test('signing out cancels the reminders', async ({ openApp }) => {
  const user = await createUser();
  await createPlan(user);
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page } = device;
  await expectReminderTimes(device, ['2026-06-10T18:00']);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await getButton(page.getByRole('dialog'), 'Sign out').click();

  await expectReminderTimes(device, []);
});

test('a plan made offline survives a relaunch and is sent on reconnect', async ({ openApp }) => {
  const user = await createUser();
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page, fakes } = device;
  await fakes.network.setOnline(false);
  await openTrainingPane(device, 'Planner');

  await getButton(page, 'Plan a run').click();
  await page.getByRole('radio', { name: 'Ride' }).click();
  await page.getByRole('textbox', { name: 'Target distance' }).fill('28');
  await getButton(page, 'Save plan').click();
  await expectReminderTimes(device, ['2026-06-10T13:30']);
  await device.relaunchApp();
  await openTrainingPane(device, 'Planner');
  await expect(getAgendaRow(page, 'Planned ride')).toContainText('28 km');

  await fakes.network.setOnline(true);
  await expect
    .poll(async () => (await user.api.get('/plans')).items)
    .toMatchObject([{ sport: 'ride', targetDistanceM: 28_000 }]);
});

test('a reminder leads to Record, which shows the gap to the target pace', async ({ openApp }) => {
  const user = await createUser();
  const plan = await createPlan(user);
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page, fakes } = device;
  await expectReminderTimes(device, ['2026-06-10T18:00']);

  await fakes.clock.setWallTime(new Date('2026-06-10T18:01').getTime());
  await fakes.notifications.openNotification(`plan:${plan.id}`);
  await getButton(page, 'Start now').click();
  await startRecording(device);

  await fakes.location.travel({ distanceM: 1000, paceSPerKm: 272 });
  await expect(page.getByText(/^2\d s ahead$/)).toBeVisible();
  await fakes.location.travel({ distanceM: 1000, paceSPerKm: 360 });
  await expect(page.getByText(/^[34]\d s behind$/)).toBeVisible();

  await finishRecording(device);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'View session')).toBeVisible();
  await expect.poll(() => user.api.get(`/plans/${plan.id}`)).toMatchObject({ status: 'done' });
});

test('a plan takes its distance from its route, and loads the route into Record', async ({
  openApp,
}) => {
  const user = await createUser();
  const session = await uploadSession(user, { distanceM: 3000, startedAt: MONDAY });
  await user.api.post('/routes', { sessionId: session.id, name: 'Canal path', isPublic: false });
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page } = device;
  await openTrainingPane(device, 'Planner');

  await getButton(page, 'Plan a run').click();
  await page.getByRole('button', { name: /^Route/ }).click();
  await page.getByRole('button', { name: /^Canal path/ }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Save plan').click();
  await getButton(page, 'Start Planned run').click();

  await expect(page.getByRole('button', { name: /^Canal path/ })).toBeVisible();
  await expect(getAgendaRow(page, 'Planned run')).toContainText('Today · 3 km');
});

test('choosing a plan in Record sets its sport', async ({ openApp }) => {
  const user = await createUser();
  await createPlan(user, { title: 'Hills', sport: 'ride', targetPaceSPerKm: 144 });
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page } = device;
  await openRecord(device);

  await page.getByRole('button', { name: /^Follow a plan/ }).click();
  await getAgendaRow(page.getByRole('dialog'), 'Hills').click();

  await expect(getButton(page, 'Start ride')).toBeVisible();
  await expect(getAgendaRow(page, 'Hills')).toContainText('25.0 km/h');
});

test('the agenda marks plans as done, missed or ready to start', async ({ openApp }) => {
  const user = await createUser();
  await createPlan(user, { title: 'Last week', startAt: new Date('2026-06-07T09:00') });
  await createPlan(user, { title: 'Easy', startAt: MONDAY });
  await createPlan(user, { title: 'Hills', startAt: new Date('2026-06-09T18:00') });
  await createPlan(user);
  await uploadSession(user, { distanceM: 4800, startedAt: new Date('2026-06-08T19:00') });
  const device = await openApp({ user, beforeLaunch: setClockToWednesday });
  const { page } = device;

  await openTrainingPane(device, 'Planner');

  await expect(getAgendaRow(page, 'Easy')).toContainText('Done');
  await expect(getAgendaRow(page, 'Hills')).toContainText('Missed');
  await expect(getButton(page, 'Start Tempo 5K')).toBeVisible();
  await getButton(page, 'Previous week').click();
  await expect(getAgendaRow(page, 'Last week')).toContainText('Missed');
});

test('the agenda includes an event that the user is going to', async ({ openApp }) => {
  const user = await createUser();
  const event = await createEvent(await createUser(), { title: 'Social 5K' });
  await attendEvent(user, event);
  const device = await openApp({ user });
  await openTrainingPane(device, 'Planner');

  await getAgendaRow(device.page, 'Social 5K').click();

  await expect(device.page.getByRole('heading', { name: 'Social 5K' }).last()).toBeVisible();
});
