import { getButton } from '../support/controls';
import { chooseCrewAction, createCrew, openCrew, openCrewsPane } from '../support/crews';
import { expect, test } from '../support/fixtures';
import { openRecord, startRecording } from '../support/recording';
import { uploadSession } from '../support/sessions';
import { createUser, getDemoUser } from '../support/users';

const LONG_NAME = 'Wilhelmina Featherstonehaugh-Cholmondley';

test('finding a crew', async ({ openApp, capture, page }) => {
  await openCrewsPane(await openApp({ user: await getDemoUser() }));
  await expect(page.getByText('2 active now')).toBeVisible();
  await capture('pane');

  await page.getByRole('button', { name: /^Heron Lake Striders/ }).click();
  await expect(getButton(page, 'Join crew')).toBeVisible();
  await capture('visitor');
  await getButton(page, 'Back').click();

  const searchField = page.getByRole('textbox', { name: 'Search crews' });
  await searchField.fill('swimming');
  await expect(page.getByText('No crews found')).toBeVisible();
  await capture('pane-no-match');
  await searchField.fill('nght-rn24');
  await capture('pane-code');
  await searchField.press('Enter');
  await expect(getButton(page, 'Join crew')).toBeVisible();
  await capture('invitation');
});

test('the demo crew', async ({ openApp, capture, page }) => {
  const device = await openApp({ user: await getDemoUser() });
  await expect(page.getByText('Jonas and Priya are out now')).toBeVisible();
  await capture('feed-row');

  await openCrewsPane(device);
  await page.getByRole('button', { name: /^Dawn Patrol/ }).click();
  await expect(page.getByRole('button', { name: /^1st/ })).toBeVisible();
  await capture('detail');

  await getButton(page, 'Live map').click();
  await capture('map');
  await getButton(page, 'Follow Jonas Olsen').click();
  await capture('map-following');
  await getButton(page, 'Back').click();

  await page.getByRole('switch').last().scrollIntoViewIfNeeded();
  await capture('detail-end');
  await getButton(page, 'Everyone, and earlier weeks').click();
  await capture('comparison');
  await getButton(page, 'Back').click();

  await getButton(page, 'Invite').click();
  await capture('invite');
  await page.keyboard.press('Escape');
  await getButton(page, 'More options').click();
  await capture('menu');
  await getButton(page, 'Members').click();
  await expect(getButton(page, 'Manage Amara Okafor')).toBeVisible();
  await capture('members');
  await getButton(page, 'Manage Amara Okafor').click();
  await getButton(page, 'Remove from crew').click();
  await expect(getButton(page, 'Remove member')).toBeVisible();
  await capture('member-removal');
});

test('a first crew', async ({ openApp, capture, page }) => {
  await openCrewsPane(await openApp({ user: await createUser() }));
  await expect(page.getByText('Better together')).toBeVisible();
  await capture('pane-empty');

  await getButton(page, 'Create crew').click();
  await capture('editor');
  await page.getByRole('textbox', { name: 'Name' }).fill('Hill Chasers');
  await page.getByRole('radio', { name: 'Ember' }).click();
  await page.getByRole('radio', { name: 'Flame' }).click();
  await capture('editor-appearance');
  await getButton(page, 'Create crew').click();
  await expect(getButton(page, 'You, no sessions')).toBeVisible();
  await capture('detail-new');
  await getButton(page, 'Everyone, and earlier weeks').click();
  await capture('comparison-empty');
});

test('long names in miles', async ({ openApp, capture, page }) => {
  const owner = await createUser({ units: 'mi' });
  const member = await createUser({ displayName: LONG_NAME, shareLiveLocation: true });
  const removed = await createUser({ displayName: LONG_NAME });
  const crew = await createCrew(owner, [member, removed], {
    name: 'Greater Port Alder Ultramarathon Society',
    color: 'forest',
    icon: 'mountain',
  });
  await owner.api.delete(`/crews/${crew.id}/members/${removed.id}`);
  await uploadSession(member, { distanceM: 21_000, paceSPerKm: 420, visibility: 'crew' });
  const device = await openApp({ user: owner });
  const runner = await openApp({ user: member });
  await openRecord(runner);
  await capture('record-note', { page: runner.page });
  await startRecording(runner);
  await runner.fakes.location.travel({ distanceM: 300, paceSPerKm: 300 });
  await getButton(runner.page, 'Pause').click();

  await openCrew(device, crew);
  await expect(getButton(page, 'Live map')).toBeVisible();
  await capture('long-detail');
  await getButton(page, 'Live map').click();
  await capture('map-no-position');
  await member.api.patch('/me', { shareLiveLocation: false });
  await expect(page.getByRole('heading', { name: 'Nobody is out right now' })).toBeVisible();
  await capture('map-empty');
  await getButton(page, 'Back').click();

  await chooseCrewAction(page, crew, 'Members');
  await getButton(page, 'Removed members').click();
  await expect(page.getByText('Allow back')).toBeVisible();
  await capture('removed-members');
});

test('loading, error and offline', async ({ openApp, capture, page }) => {
  const user = await createUser();
  const crew = await createCrew(user, [await createUser({ displayName: 'Ben Ito' })]);
  await createCrew(user, [], { name: 'Greater Port Alder Ultramarathon Society', color: 'berry' });
  let restoreEndpoints;
  let releaseRequests;
  const device = await openApp({
    user,
    async beforeLaunch({ failEndpoint, holdEndpoint }) {
      restoreEndpoints = await failEndpoint('GET /*rews');
      releaseRequests = await holdEndpoint('GET /*rews');
    },
  });
  await openCrewsPane(device);
  await capture('pane-loading');
  releaseRequests();
  await expect(getButton(page, 'Retry')).toHaveCount(2);
  await capture('pane-error');
  restoreEndpoints();

  const releaseCrew = await device.holdEndpoint('GET /crews/*');
  await openCrew(device, crew);
  await capture('detail-loading');
  releaseCrew();
  await expect(getButton(page, 'You, no sessions')).toBeVisible();
  await device.fakes.network.setOnline(false);
  await capture('detail-offline');
  await device.fakes.network.setOnline(true);
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /^Greater/ })).toBeVisible();
  await capture('long-pane');

  await device.openLink('paceflock://join/BBBBBBBB');
  await expect(getButton(page, 'Find a crew')).toBeVisible();
  await capture('invitation-refused');
});
