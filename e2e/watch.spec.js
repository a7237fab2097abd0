import { expect, test } from './support/fixtures';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

const EFFORT = { distanceM: 3000, durationS: 900 };
const LOCAL_STATUS = 'On this phone';

async function openHistory(page) {
  await page.getByRole('tab', { name: 'Training' }).click();
  return page.getByRole('button').filter({ hasText: /km · 15:00/ });
}

async function listServerSessionIds(user) {
  const { items } = await user.api.get('/sessions');
  return items.map(({ id }) => id);
}

test('a watch session delivered twice is in History once', async ({ openApp }) => {
  const user = await createUser({ units: 'km' });
  const { page, fakes } = await openApp({ user });

  const session = await fakes.watch.recordSession(EFFORT);
  await expect.poll(() => listServerSessionIds(user)).toEqual([session.id]);
  await fakes.watch.deliverSession(session);
  await expect.poll(() => fakes.watch.listUnconfirmedIds()).toEqual([]);

  await expect(await openHistory(page)).toHaveCount(1);
  expect(await listServerSessionIds(user)).toEqual([session.id]);
});

test('a watch session delivered offline survives a kill and uploads once', async ({ openApp }) => {
  const user = await createUser({ units: 'km' });
  const { page, fakes, relaunchApp } = await openApp({ user });
  await fakes.network.setOnline(false);

  const session = await fakes.watch.recordSession(EFFORT);
  await expect.poll(() => fakes.watch.listUnconfirmedIds()).toEqual([]);
  await relaunchApp();
  const rows = await openHistory(page);
  await expect(rows).toContainText(LOCAL_STATUS);

  await fakes.network.setOnline(true);

  await expect.poll(() => listServerSessionIds(user)).toEqual([session.id]);
  await expect(page.getByText(LOCAL_STATUS)).toBeHidden();
  await expect(rows).toHaveCount(1);
});

test('an effort recorded on both phone and watch counts once', async ({ openApp }) => {
  const user = await createUser({ units: 'km' });
  const phoneSession = await uploadSession(user, EFFORT);
  const { page, fakes } = await openApp({ user });
  const rows = await openHistory(page);
  await expect(rows).toHaveCount(1);

  const finishResponse = page.waitForResponse('**/sessions/*/finish');
  await fakes.watch.recordSession({ ...EFFORT, endedAt: Date.parse(phoneSession.endedAt) + 3000 });
  expect((await finishResponse).ok()).toBe(true);

  await expect(page.getByText(LOCAL_STATUS)).toBeHidden();
  await expect(rows).toHaveCount(1);
  expect(await listServerSessionIds(user)).toEqual([phoneSession.id]);
});

test('the watch receives the units of the account', async ({ openApp }) => {
  const { fakes } = await openApp({ user: await createUser({ units: 'mi' }) });

  await expect.poll(() => fakes.watch.getSettings()).toEqual({ units: 'mi' });
});
