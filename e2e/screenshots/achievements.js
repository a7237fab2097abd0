import { getButton, pressProfileItem } from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openSummary } from '../support/history';
import { captureQueryStates } from '../support/queryStates';
import { uploadSession } from '../support/sessions';
import { createUser, getDemoUser } from '../support/users';

test('grid and sheets', async ({ openApp, capture }) => {
  const { page } = await openApp({ user: await getDemoUser() });
  await pressProfileItem({ page }, 'Achievements');
  await expect(page.getByRole('heading', { name: 'badges' })).toBeVisible();
  await capture('grid');

  await page.getByRole('button', { name: 'Fastest 5K' }).click();
  await capture('earned');
  await page.keyboard.press('Escape');

  await page.getByRole('button', { name: 'Century ride' }).click();
  await capture('locked');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await capture('grid-end');

  await getButton(page, 'Back').click();
  await capture('profile');
});

test('new badges on a summary', async ({ openApp, capture }) => {
  const user = await createUser();
  const session = await uploadSession(user, { distanceM: 6000, durationS: 1900 });
  const device = await openApp({ user });
  await openSummary(device, session);
  await device.page.getByRole('button', { name: 'Off the mark' }).scrollIntoViewIfNeeded();
  await capture('summary');
});

test('loading, error and empty', async ({ openApp, capture }) => {
  await captureQueryStates(
    { openApp, capture },
    {
      user: await createUser(),
      endpoint: 'GET /badges',
      openScreen: (device) => pressProfileItem(device, 'Achievements'),
      emptyText: 'Your first badge',
    },
  );
});
