import { getButton, pressInSheet } from './support/controls';
import { chooseCrewAction, createCrew, openCrew, openCrewsPane } from './support/crews';
import { expect, test } from './support/fixtures';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

async function createCrewOfTwo(fields) {
  const ana = await createUser({ displayName: 'Ana Silva' });
  const ben = await createUser({ displayName: 'Ben Ito' });
  return { ana, ben, crew: await createCrew(ana, [ben], fields) };
}

test('an owner creates a crew, and a friend joins from the shared link', async ({ openApp }) => {
  const owner = await openApp({ user: await createUser() });
  await openCrewsPane(owner);
  await getButton(owner.page, 'Create crew').click();
  await owner.page.getByRole('textbox', { name: 'Name' }).fill('Hill Chasers');
  await getButton(owner.page, 'Create crew').click();
  await getButton(owner.page, 'Invite people').click();
  await getButton(owner.page, 'Share invite').click();
  await expect.poll(() => owner.fakes.share.getLastShare()).not.toBeNull();
  const { message } = await owner.fakes.share.getLastShare();

  const { page, openLink } = await openApp({ user: await createUser() });
  await openLink(message.match(/paceflock:\S+/)[0]);
  await getButton(page, 'Join crew').click();

  await expect(page.getByText('Private crew · 2 members')).toBeVisible();
});

test('the editor explains a short name and a missing connection', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page, fakes } = device;
  const nameField = page.getByRole('textbox', { name: 'Name' });
  await openCrewsPane(device);
  await getButton(page, 'Create crew').click();

  await nameField.fill('Hi');
  await getButton(page, 'Create crew').click();
  await expect(page.getByText('Use at least 3 characters.')).toBeVisible();

  await nameField.fill('Hill Chasers');
  await fakes.network.setOnline(false);
  await getButton(page, 'Create crew').click();
  await expect(page.getByText('This needs a connection.')).toBeVisible();
  await expect(nameField).toHaveValue('Hill Chasers');
});

test('a typed code joins its crew, and a replaced code does not', async ({ openApp }) => {
  const { ana, crew } = await createCrewOfTwo();
  const { inviteCode } = await ana.api.post(`/crews/${crew.id}/invite-code`);
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  async function enterCode(code) {
    await page.getByRole('textbox', { name: 'Search crews' }).fill(code.toLowerCase());
    await page.getByRole('button', { name: 'Join with code' }).click();
  }
  await openCrewsPane(device);

  await enterCode(crew.inviteCode);
  await expect(page.getByText('No crew has that code.')).toBeVisible();

  await getButton(page, 'Find a crew').click();
  await enterCode(inviteCode);
  await getButton(page, 'Join crew').click();
  await expect(page.getByText('Private crew · 3 members')).toBeVisible();
});

test('a public crew is found by search, and gets a position only by choice', async ({
  openApp,
}) => {
  const user = await createUser();
  const name = `Open Club ${user.id.slice(0, 8)}`;
  const { crew } = await createCrewOfTwo({ name, isPublic: true });
  const device = await openApp({ user });
  const { page } = device;
  await openCrewsPane(device);

  await page.getByRole('textbox', { name: 'Search crews' }).fill(name);
  await expect(getButton(page, 'Join Slow Sundays')).toBeHidden();
  await getButton(page, `Join ${name}`).click();
  await page.getByRole('button', { name: `${name} 3 members` }).click();

  const positionSwitch = page.getByRole('switch', { name: 'Show me on this crew’s map' });
  await expect(positionSwitch).not.toBeChecked();
  await positionSwitch.click();
  await expect.poll(() => user.api.get(`/crews/${crew.id}`)).toHaveProperty('sharesPosition', true);
});

test('the comparison ranks this week and opens earlier ones', async ({ openApp, page }) => {
  const { ana, ben, crew } = await createCrewOfTwo();
  const now = new Date(2026, 5, 11, 12);
  for (const [user, day, distanceM, paceSPerKm] of [
    [ana, 9, 5000, 330],
    [ben, 10, 8000, 300],
    [ana, 3, 4000, 360],
  ]) {
    const startedAt = new Date(2026, 5, day, 12);
    await uploadSession(user, { startedAt, distanceM, paceSPerKm, visibility: 'crew' });
  }
  await page.clock.install({ time: now });
  await openCrew(await openApp({ user: ana }), crew);

  await expect(getButton(page, '1st, Ben Ito, 8.0 km, best 5:00 /km')).toBeVisible();
  await expect(getButton(page, '2nd, You, 5.0 km, best 5:30 /km')).toBeVisible();

  await getButton(page, 'Everyone, and earlier weeks').click();
  await getButton(page, 'Previous week').click();
  await expect(getButton(page, '1st, You, 4.0 km, best 6:00 /km')).toBeVisible();
  await expect(getButton(page, 'Ben Ito, no sessions')).toBeVisible();
});

test('a removed member loses the open crew until the owner allows them back', async ({
  openApp,
}) => {
  const { ana, ben, crew } = await createCrewOfTwo();
  const owner = await openApp({ user: ana });
  const member = await openApp({ user: ben });
  await openCrew(owner, crew);
  await openCrew(member, crew);
  await expect(getButton(member.page, 'Invite')).toBeVisible();

  await chooseCrewAction(owner.page, crew, 'Members');
  await getButton(owner.page, 'Manage Ben Ito').click();
  await getButton(owner.page, 'Remove from crew').click();
  await getButton(owner.page, 'Remove member').click();
  await expect(member.page.getByText('This crew isn’t available')).toBeVisible();

  await getButton(owner.page, 'Removed members').click();
  await getButton(owner.page, 'Allow Ben Ito back').click();
  await expect(owner.page.getByText('Nobody is removed')).toBeVisible();
  await member.openLink(`paceflock://join/${crew.inviteCode}`);
  await getButton(member.page, 'Join crew').click();
  await expect(getButton(member.page, 'Invite')).toBeVisible();
});

test('an owner hands the crew over before leaving', async ({ openApp, page }) => {
  const { ana, ben, crew } = await createCrewOfTwo();
  await openCrew(await openApp({ user: ana }), crew);

  await chooseCrewAction(page, crew, 'Leave crew');
  await getButton(page, 'Choose a new owner').click();
  await page.getByRole('button', { name: 'Ben Ito Joined' }).click();
  await getButton(page, 'Transfer ownership').click();
  await chooseCrewAction(page, crew, 'Leave crew');
  await pressInSheet(page, 'Leave Hill Chasers?', 'Leave crew');

  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  expect(await ben.api.get(`/crews/${crew.id}`)).toMatchObject({ role: 'owner', memberCount: 1 });
});

test('an owner replaces the code, edits the crew and deletes it', async ({ openApp, page }) => {
  const { ana, ben, crew } = await createCrewOfTwo();
  await openCrew(await openApp({ user: ana }), crew);

  await chooseCrewAction(page, crew, 'Get a new invite code');
  await getButton(page, 'Get new code').click();
  await expect
    .poll(() => ben.api.get(`/crews/${crew.id}`))
    .not.toHaveProperty('inviteCode', crew.inviteCode);

  await chooseCrewAction(page, crew, 'Edit crew');
  await page.getByRole('radio', { name: 'Public' }).click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Public crew · 2 members')).toBeVisible();

  await chooseCrewAction(page, crew, 'Delete crew');
  await pressInSheet(page, 'Delete Hill Chasers?', 'Delete crew');
  await expect(page.getByRole('tab', { name: 'Explore' })).toBeVisible();
  expect((await ben.api.get('/crews')).items).toEqual([]);
});
