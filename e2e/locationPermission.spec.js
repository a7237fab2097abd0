import { getButton } from './support/controls';
import { expect, test } from './support/fixtures';
import { openRecord } from './support/recording';
import { createUser } from './support/users';

async function openRecordWithPermission(openApp, permission) {
  const device = await openApp({
    user: await createUser(),
    beforeLaunch: ({ fakes }) => fakes.location.setPermission(permission),
  });
  await openRecord(device);
  return device;
}

test('denied location disables Start and links to Settings @acceptance', async ({ openApp }) => {
  const { page, fakes } = await openRecordWithPermission(openApp, { foreground: 'denied' });

  await getButton(page, 'Open Settings').click();

  await expect(getButton(page, 'Start run')).toBeDisabled();
  expect(await fakes.location.getSettingsOpenCount()).toBe(1);
});

test('allowing location in Settings enables Start on return', async ({ openApp }) => {
  const { page, fakes } = await openRecordWithPermission(openApp, { foreground: 'denied' });
  await getButton(page, 'Open Settings').click();

  await fakes.location.setPermission({ foreground: 'granted' });
  await fakes.appState.returnFromBackground();

  await expect(getButton(page, 'Start run')).toBeEnabled();
});

test('the first visit asks for location, then finds the position', async ({ openApp }) => {
  const { page } = await openRecordWithPermission(openApp, { foreground: 'undetermined' });

  await getButton(page, 'Turn on location').click();

  await expect(page.getByRole('status')).toHaveText('GPS ready');
});

test('background location is explained before the system asks', async ({ openApp }) => {
  const { page, fakes } = await openRecordWithPermission(openApp, { background: 'undetermined' });

  await getButton(page, 'Start run').click();
  await expect(page.getByRole('heading', { name: 'Record while locked' })).toBeVisible();
  expect((await fakes.location.getPermission()).background).toBe('undetermined');

  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Pause')).toBeVisible();
  expect((await fakes.location.getPermission()).background).toBe('granted');
});

test('denied background location warns of gaps and still allows a start', async ({ openApp }) => {
  const { page } = await openRecordWithPermission(openApp, { background: 'denied' });

  await expect(page.getByText('your track may have gaps')).toBeVisible();
  await expect(getButton(page, 'Start run')).toBeEnabled();
});
