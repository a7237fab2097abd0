import { pressProfileItem } from '../support/controls';
import { test } from '../support/fixtures';
import { subscribeUser } from '../support/premium';
import { captureQueryStates } from '../support/queryStates';
import { uploadSession } from '../support/sessions';
import { createUser } from '../support/users';

const DAY_MS = 24 * 60 * 60 * 1000;

async function createSubscriber() {
  const user = await createUser();
  await subscribeUser(user);
  return user;
}

function scrollToHeading(page, name) {
  return page.getByRole('heading', { name, exact: true }).evaluate((heading) => {
    heading.style.scrollMarginTop = '24px';
    heading.scrollIntoView();
  });
}

test('a year of runs', async ({ openApp, capture }) => {
  const user = await createSubscriber();
  for (let daysAgo = 341; daysAgo > 0; daysAgo -= 5) {
    await uploadSession(user, {
      startedAt: Date.now() - daysAgo * DAY_MS,
      distanceM: 9500 - 13 * daysAgo + 1500 * Math.sin(daysAgo),
      paceSPerKm: 300 + daysAgo / 6 + 9 * Math.sin(daysAgo ** 2),
    });
  }
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Analysis');
  await page.getByRole('slider', { name: 'Volume' }).waitFor();
  await capture('volume');

  await scrollToHeading(page, 'Race predictions');
  await capture('predictions');

  await scrollToHeading(page, 'Bests over time');
  await capture('progression');
});

test('a single run', async ({ openApp, capture }) => {
  const user = await createSubscriber();
  await uploadSession(user, { distanceM: 5200 });
  const { page } = await openApp({ user });
  await pressProfileItem({ page }, 'Analysis');
  await scrollToHeading(page, 'Bests over time');
  await capture('single-run');
});

test('the preview for a free user', async ({ openApp, capture }) => {
  const { page } = await openApp({ user: await createUser() });
  await pressProfileItem({ page }, 'Analysis');
  await capture('preview');

  await scrollToHeading(page, 'Bests over time');
  await capture('preview-end');
});

test('loading, error and empty', async ({ openApp, capture }) => {
  await captureQueryStates(
    { openApp, capture },
    {
      user: await createSubscriber(),
      endpoint: 'GET /analysis',
      openScreen: (device) => pressProfileItem(device, 'Analysis'),
      emptyText: 'No runs in the past year',
    },
  );
});
