import { pressButton } from '../support/controls';
import { attendEvent, createEvent, openEventsPane } from '../support/events';
import { expect, test } from '../support/fixtures';
import { createUser, getDemoUser } from '../support/users';

test('nearby events and their detail', async ({ openApp, capture }) => {
  const { page, fakes } = await openApp({ user: await getDemoUser() });
  await openEventsPane(page);
  await expect(page.getByText('Two Bridges social 5K')).toBeVisible();
  await capture('nearby');
  await pressButton(page, 'Pin of Two Bridges social 5K');
  await capture('nearby-selected');
  await pressButton(page, 'Open Two Bridges social 5K');
  await expect(page.getByRole('button', { name: 'Show more' })).toBeVisible();
  await capture('detail');
  await page.getByRole('button', { name: 'Show more' }).scrollIntoViewIfNeeded();
  await capture('detail-attendees');
  await pressButton(page, 'Back');
  await page.getByRole('button', { name: /^Summit no-drop ride/ }).click();
  await pressButton(page, 'Going');
  await expect(page.getByText('Event full')).toBeVisible();
  await capture('detail-full');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Your events' }).click();
  await fakes.network.setOnline(false);
  await capture('own-offline');
});

test('states of the list', async ({ openApp, capture }) => {
  const { page, fakes, holdEndpoint, failEndpoint } = await openApp({ user: await createUser() });
  await fakes.location.setPosition({ lat: -30, lng: 20 });
  await fakes.location.setPermission({ foreground: 'denied' });
  await openEventsPane(page);
  await expect(page.getByText('Location is off')).toBeVisible();
  await capture('location-denied');

  const restoreEndpoint = await failEndpoint('GET /events');
  const releaseRequests = await holdEndpoint('GET /events');
  await fakes.location.setPermission({ foreground: 'granted' });
  await fakes.appState.returnFromBackground();
  await capture('loading');
  releaseRequests();
  await expect(page.getByText('Couldn’t load this')).toBeVisible();
  await capture('error');
  restoreEndpoint();
  await pressButton(page, 'Retry');
  await expect(page.getByText('Nothing planned here yet')).toBeVisible();
  await capture('empty');
});

test('editor', async ({ openApp, capture }) => {
  const { page } = await openApp({ user: await getDemoUser() });
  await openEventsPane(page);
  await pressButton(page, 'Host an event');
  await capture('editor');
  await pressButton(page, 'Create event');
  await capture('editor-errors');
  await page.getByLabel('Title').fill('Sunday long run');
  await page.getByLabel('Target distance').fill('16');
  await pressButton(page, 'Choose on the map');
  await page.getByRole('dialog').getByTestId('map-view').click();
  await capture('editor-pin');
  await pressButton(page, 'Meet here');
  await page.getByLabel('Description').fill('Chatting pace. Bring water.');
  await capture('editor-audience');
});

test('a host with long texts cancels', async ({ openApp, capture }) => {
  const user = await createUser({ units: 'mi' });
  const event = await createEvent(user, {
    title: 'The midwinter coast-to-coast charity ride for the lifeboat station',
    meetLabel: 'The second bench behind the old boathouse on the north bank',
    sport: 'ride',
    meetLat: 39.752,
    meetLng: -104.99,
    targetDistanceM: 999_000,
    targetPaceSPerKm: 150,
    maxAttendees: 200,
    timeZone: 'UTC',
    repeatsWeekly: true,
  });
  await attendEvent(user, event);
  await attendEvent(
    await createUser({ displayName: 'Maximiliana Wolfeschlegelsteinhausenberg' }),
    event,
  );
  const { page, openLink } = await openApp({ user });
  await openLink(`paceflock://events/${event.id}`);
  await expect(page.getByText('You’re going')).toBeVisible();
  await capture('detail-long');
  await pressButton(page, 'More options');
  await capture('detail-menu');
  await pressButton(page, 'Cancel this and all later weeks');
  await pressButton(page, 'Yes, cancel');
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('detail-cancelled');
});

test('inbox', async ({ openApp, capture }) => {
  const { page } = await openApp({ user: await getDemoUser() });
  await page.getByRole('button', { name: 'Notifications' }).click();
  await expect(page.getByText('Canceled: Sunrise hill repeats')).toBeAttached();
  await capture('notifications');

  const newcomer = await openApp({ user: await createUser() });
  await pressButton(newcomer.page, 'Notifications');
  await expect(newcomer.page.getByText('You’re all caught up')).toBeVisible();
  await capture('notifications-empty', { page: newcomer.page });
});
