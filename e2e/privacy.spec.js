import { pressLastButton, pressProfileItem } from './support/controls';
import { expect, test } from './support/fixtures';
import { openSummary } from './support/history';
import { getHomeZone, startFirstShare } from './support/privacy';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

const RUN = { distanceM: 6120, durationS: 1850, title: 'From my door' };

async function publishRun(profile) {
  const owner = await createUser({ displayName: 'Ana Ruiz', ...profile });
  return { owner, session: await uploadSession(owner, { ...RUN, visibility: 'public' }) };
}

function getStat(page, name) {
  return page.getByRole('group', { name });
}

test('a zone set after sharing rounds what another user sees', async ({ openApp }) => {
  const { owner, session } = await publishRun();
  const { page } = await openApp({ user: owner });

  await pressProfileItem({ page }, 'Privacy zone');
  await pressLastButton(page, 'Use my location');
  await pressLastButton(page, 'Increase Radius');
  await pressLastButton(page, 'Save privacy zone');

  await expect(page.getByRole('button', { name: 'Privacy zone 450 m' })).toBeVisible();
  const viewer = await openApp({ user: await createUser() });
  await openSummary(viewer, session);
  await expect(viewer.page.getByText('Part of this session is hidden')).toBeVisible();
  await expect(getStat(viewer.page, 'Distance, km: 6.0')).toBeVisible();
  await expect(getStat(viewer.page, 'Time: 30:00')).toBeVisible();
});

test('the first share offers a zone and continues once it is saved', async ({ openApp }) => {
  const page = await startFirstShare(openApp, RUN);

  await pressLastButton(page, 'Set a privacy zone');
  await pressLastButton(page, 'Use my location');
  await pressLastButton(page, 'Save privacy zone');

  await expect(page.getByRole('radio', { name: 'Public' })).toBeChecked();
  await pressLastButton(page, 'See what others see');
  await expect(getStat(page, 'Distance, km: 6.0')).toBeVisible();
});

test('backing out of the offered zone shares nothing', async ({ openApp }) => {
  const page = await startFirstShare(openApp, RUN);
  await pressLastButton(page, 'Set a privacy zone');
  await expect(page.getByText('Tap your home')).toBeVisible();

  await pressLastButton(page, 'Back');

  await pressLastButton(page, 'See what others see');
  await expect(page.getByText('This session is private.')).toBeVisible();
});

test('a declined zone is not offered again', async ({ openApp }) => {
  const page = await startFirstShare(openApp, RUN);
  await pressLastButton(page, 'Share without a zone');
  await expect(page.getByRole('radio', { name: 'Public' })).toBeChecked();
  await page.getByRole('radio', { name: 'Private' }).click();
  await expect(page.getByRole('radio', { name: 'Private' })).toBeChecked();

  await page.getByRole('radio', { name: 'Crew' }).click();

  await expect(page.getByRole('radio', { name: 'Crew' })).toBeChecked();
});

test('with location denied, a tap on the map places the zone', async ({ openApp }) => {
  const { owner } = await publishRun();
  const { page, fakes } = await openApp({ user: owner });
  await fakes.location.setPermission({ foreground: 'denied', background: 'denied' });
  await pressProfileItem({ page }, 'Privacy zone');

  await pressLastButton(page, 'Use my location');
  await expect(page.getByText('Location is off. Tap the map instead.')).toBeVisible();
  await page.getByTestId('map-view').last().click();
  await pressLastButton(page, 'Save privacy zone');

  await expect(page.getByText('Privacy zone saved')).toBeVisible();
  const { privacyZone } = await owner.api.get('/me');
  expect(privacyZone.lat).toBeCloseTo(getHomeZone().lat, 2);
});

test('offline, saving a zone says that it needs a connection', async ({ openApp }) => {
  const { page, fakes } = await openApp({ user: await createUser() });
  await pressProfileItem({ page }, 'Privacy zone');
  await pressLastButton(page, 'Use my location');
  await fakes.network.setOnline(false);

  await pressLastButton(page, 'Save privacy zone');

  await expect(page.getByText('This needs a connection')).toBeVisible();
});

test('a zone is removed after a confirmation', async ({ openApp }) => {
  const { page } = await openApp({ user: await createUser({ privacyZone: getHomeZone() }) });
  await pressProfileItem({ page }, 'Privacy zone');

  await pressLastButton(page, 'Remove privacy zone');
  await pressLastButton(page, 'Remove zone');
  await pressLastButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Privacy zone Not set' })).toBeVisible();
});

test('a session that was made private disappears from another phone', async ({ openApp }) => {
  const { owner, session } = await publishRun();
  const viewer = await openApp({ user: await createUser() });
  await openSummary(viewer, session);
  await pressLastButton(viewer.page, 'Ana Ruiz');
  await expect(getStat(viewer.page, 'Sessions: 1')).toBeVisible();

  await owner.api.patch(`/sessions/${session.id}`, { visibility: 'private' });
  await pressLastButton(viewer.page, RUN.title);

  await expect(viewer.page.getByRole('heading', { name: 'isn’t available' })).toBeVisible();
});

test('an athlete is blocked from their session and unblocked from Profile', async ({ openApp }) => {
  const { session } = await publishRun();
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await openSummary(device, session);

  await pressLastButton(page, 'More options');
  await pressLastButton(page, 'Block Ana Ruiz');
  await pressLastButton(page, /^Block$/);
  await pressProfileItem({ page }, 'Blocked users');
  await pressLastButton(page, 'Unblock Ana Ruiz');
  await pressLastButton(page, /^Unblock$/);

  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await openSummary(device, session);
  await expect(page.getByRole('heading', { name: RUN.title })).toBeVisible();
});

test('a report keeps its text through a failure and is then sent', async ({ openApp }) => {
  const { owner, session } = await publishRun();
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  await openSummary(device, session);
  await pressLastButton(page, 'More options');
  await pressLastButton(page, 'Report profile');
  await pressLastButton(page, 'Spam or scam');
  await page.getByRole('textbox', { name: 'Anything to add?' }).fill('Sells shoes');
  const restoreEndpoint = await device.failEndpoint('POST /reports');
  await pressLastButton(page, 'Send report');
  await expect(page.getByText('Something went wrong on our side')).toBeVisible();
  await restoreEndpoint();

  const request = page.waitForRequest('**/reports');
  await pressLastButton(page, 'Send report');

  await expect(page.getByText('We’ll review your report')).toBeVisible();
  expect((await request).postDataJSON()).toEqual({
    subjectType: 'user',
    subjectId: owner.id,
    reason: 'spam',
    details: 'Sells shoes',
  });
});
