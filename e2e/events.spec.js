import { getButton } from './support/controls';
import { createCrew } from './support/crews';
import { attendEvent, createEvent, openEventsPane } from './support/events';
import { expect, test } from './support/fixtures';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

test('the second user to tap Going on an event for one sees "Event full" @acceptance', async ({
  openApp,
}) => {
  const event = await createEvent(await createUser(), { maxAttendees: 1 });
  const first = await openApp({ user: await createUser({ displayName: 'Ana Lind' }) });
  const second = await openApp({ user: await createUser() });
  await first.openLink(`paceflock://events/${event.id}`);
  await second.openLink(`paceflock://events/${event.id}`);
  await expect(second.page.getByText('1 spot left')).toBeVisible();

  await getButton(first.page, 'Going').click();
  await expect(first.page.getByText('You’re going')).toBeVisible();
  await getButton(second.page, 'Going').click();

  await expect(second.page.getByRole('alert')).toHaveText('Event full');
  await expect(second.page.getByText('No spots left')).toBeVisible();
  await expect(getButton(second.page, 'Ana Lind')).toBeVisible();
});

test('a hosted event is found on the map by an athlete nearby', async ({ openApp }) => {
  const beforeLaunch = ({ fakes }) => fakes.location.setPosition({ lat: 52.5, lng: 13.4 });
  const { page } = await openApp({
    user: await createUser({ displayName: 'Ana Lind' }),
    beforeLaunch,
  });
  await openEventsPane(page);
  await getButton(page, 'Host an event').first().click();
  await page.getByLabel('Title').fill('Canal 10K');
  await page.getByLabel('Target distance').fill('10');
  await getButton(page, 'Create event').click();
  await expect(page.getByRole('alert')).toHaveText('Drop a pin where everyone should meet.');
  await getButton(page, 'Choose on the map').click();
  await page.getByRole('dialog').getByTestId('map-view').click();
  await getButton(page, 'Meet here').click();
  await page.getByLabel('Name of the spot').fill('Lock bridge');
  await getButton(page, 'Create event').click();
  await expect(page.getByText('Hosted by you')).toBeVisible();

  const guest = await openApp({ user: await createUser({ units: 'mi' }), beforeLaunch });
  await openEventsPane(guest.page);
  await expect(guest.page.getByRole('heading', { name: '1 event near you' })).toBeVisible();
  await getButton(guest.page, 'Pin of Canal 10K').click();
  await expect(guest.page.getByRole('button', { name: /^Canal 10K/ })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await getButton(guest.page, 'Open Canal 10K').click();

  await expect(guest.page.getByText('Hosted by Ana Lind')).toBeVisible();
  await expect(guest.page.getByText('Lock bridge')).toBeVisible();
  await expect(guest.page.getByLabel('Distance, mi: 6.2')).toBeVisible();
});

test('an attendee sees a cancellation at once, and finds it in the inbox', async ({ openApp }) => {
  const [hostUser, attendeeUser] = [await createUser(), await createUser()];
  const event = await createEvent(hostUser);
  await attendEvent(attendeeUser, event);
  const host = await openApp({ user: hostUser });
  const { page, openLink } = await openApp({ user: attendeeUser });
  await openLink(`paceflock://events/${event.id}`);
  await expect(page.getByText('You’re going')).toBeVisible();

  await host.openLink(`paceflock://events/${event.id}`);
  await getButton(host.page, 'More options').click();
  await getButton(host.page, 'Cancel event').click();
  await getButton(host.page, 'Yes, cancel').click();

  await expect(page.getByText('This event was canceled.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Notifications, 1 unread').click();
  await page.getByRole('button', { name: 'Canceled: Social 5K' }).click();
  await expect(page.getByText('This event was canceled.')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();
});

test('a new time reaches an attendee as a push that opens the event', async ({ openApp, page }) => {
  const [hostUser, attendeeUser] = [await createUser(), await createUser()];
  const event = await createEvent(hostUser);
  await attendEvent(attendeeUser, event);
  const [{ fakes }] = await Promise.all([
    openApp({ user: attendeeUser }),
    page.waitForResponse('**/me/push-token', { timeout: 0 }),
  ]);
  const host = await openApp({ user: hostUser });

  await host.openLink(`paceflock://events/${event.id}`);
  await getButton(host.page, 'More options').click();
  await getButton(host.page, 'Edit event').click();
  await host.page.getByRole('button', { name: /^Time:/ }).click();
  await host.page.getByTestId('date-time-picker').clear();
  await host.page.getByTestId('date-time-picker').fill('10:45');
  await getButton(host.page, 'Save changes').click();

  await expect
    .poll(() => fakes.notifications.listDisplayed())
    .toMatchObject([{ title: 'New time: Social 5K' }]);
  const [push] = await fakes.notifications.listDisplayed();
  await fakes.notifications.openNotification(push.id);
  await expect(page.getByText(/Public\srun .* 10:45/)).toBeVisible();
});

test('with location denied, Events links to Settings and loads on return', async ({ openApp }) => {
  const { page, fakes } = await openApp({
    user: await createUser(),
    beforeLaunch: (device) => device.fakes.location.setPermission({ foreground: 'denied' }),
  });
  await openEventsPane(page);

  await getButton(page, 'Open Settings').click();
  expect(await fakes.location.getSettingsOpenCount()).toBe(1);
  await fakes.location.setPermission({ foreground: 'granted' });
  await fakes.appState.returnFromBackground();

  await expect(page.getByText('Two Bridges social 5K')).toBeVisible();
});

test('with location denied, Events searches around the last session', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, { distanceM: 1000, durationS: 300 });
  const { page } = await openApp({
    user,
    beforeLaunch: ({ fakes }) => fakes.location.setPermission({ foreground: 'denied' }),
  });

  await openEventsPane(page);

  await expect(page.getByText('Showing the area of your last session.')).toBeVisible();
  await expect(page.getByText('Two Bridges social 5K')).toBeVisible();
});

test('a weekly group run is scheduled from Crew Detail', async ({ openApp }) => {
  const user = await createUser();
  const crew = await createCrew(user);
  const { page, openLink } = await openApp({ user });
  await openLink(`paceflock://crews/${crew.id}`);

  await getButton(page, 'Schedule').click();
  await page.getByLabel('Title').fill('Long run');
  await page.getByLabel('Target distance').fill('16');
  await page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await getButton(page, 'Choose on the map').click();
  await getButton(page, 'Put the pin at my location').click();
  await getButton(page, 'Meet here').click();
  await getButton(page, 'Create event').click();

  await expect(page.getByText('Members only')).toBeVisible();
  await getButton(page, 'Back').click();
  await getButton(page, 'Show more').click();
  await expect(page.getByRole('button', { name: /^Long run/ })).toHaveCount(4);
});
