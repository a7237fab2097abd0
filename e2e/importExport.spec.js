import { gzipSync } from 'fflate';
import { removeTimes, writeFit, writeGpx, writeTcx } from '../dev/testing/trackFiles';
import { getButton } from './support/controls';
import {
  createPickedFile,
  createRouteFixes,
  importFiles,
  openImportExport,
  readSharedFile,
  waitForUploads,
} from './support/files';
import { expect, test } from './support/fixtures';
import { getSessionRows } from './support/history';
import { uploadSession } from './support/sessions';
import { createUser } from './support/users';

const TWO_KILOMETERS = { distanceM: 2000 };

/** What must be equal after an export and an import. */
async function listSessionResults({ api }) {
  const { items } = await api.get('/sessions');
  return items.map(
    ({ title, startedAt, endedAt, distanceM, movingTimeS, elevGainM, segments, polylines }) => ({
      title,
      startedAt,
      endedAt,
      distanceM,
      movingTimeS,
      elevGainM,
      segments,
      polylines,
    }),
  );
}

test('imports several files, skips a duplicate and names a bad one', async ({ openApp }) => {
  const user = await createUser();
  await uploadSession(user, { startedAt: new Date('2021-05-04T12:00Z'), ...TWO_KILOMETERS });
  const [first, second, third, stored] = [1, 2, 3, 4].map((day) =>
    createRouteFixes(`2021-05-0${day}T12:00Z`, TWO_KILOMETERS),
  );
  const device = await openApp({ user });
  const { page } = device;
  await openImportExport(device);

  await importFiles(device, [
    createPickedFile('cut.gpx', writeGpx({ lines: [first] }).slice(0, 900)),
    createPickedFile('first.gpx', writeGpx({ lines: [first] })),
    createPickedFile('second.tcx', writeTcx({ laps: [[second]] })),
    createPickedFile('third.fit.gz', gzipSync(writeFit({ fixes: third }))),
    createPickedFile('stored.fit', writeFit({ fixes: stored })),
  ]);

  await waitForUploads(page);
  await expect(page.getByRole('heading', { name: '3 sessions imported' })).toBeVisible();
  await expect(page.getByText('cut.gpx')).toBeVisible();
  await expect(page.getByText('damaged or cut short')).toBeVisible();
  await page.getByRole('radio', { name: '1 skipped' }).click();
  await expect(page.getByRole('button', { name: 'stored.fit Already in History' })).toBeVisible();
  const { items } = await user.api.get('/sessions');
  expect(items).toMatchObject(
    [4, 3, 2, 1].map((day) => ({
      startedAt: expect.stringContaining(`2021-05-0${day}`),
      visibility: 'private',
    })),
  );
});

test('a file without times becomes a route, which exports as GPX', async ({ openApp }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  const line = removeTimes(createRouteFixes('2021-05-01T12:00Z', TWO_KILOMETERS));
  await openImportExport(device);
  await importFiles(device, [createPickedFile('Canal path.gpx', writeGpx({ lines: [line] }))]);

  await getButton(page, 'Save Canal path.gpx as a route').click();
  await page.getByRole('radio', { name: 'Ride' }).click();
  await getButton(page, 'Save route').click();
  await page.getByRole('button', { name: 'Saved to your routes' }).click();
  await page.getByRole('button', { name: 'Export as GPX' }).click();

  const { name, buffer } = await readSharedFile(device);
  expect(name).toBe('Canal path.gpx');
  expect(buffer.toString()).toContain('<type>cycling</type>');
});

test('an exported session imports again with the same totals and title', async ({ openApp }) => {
  const [owner, recipient] = [await createUser(), await createUser()];
  const fixes = createRouteFixes('2021-05-01T12:00Z', {
    routeName: 'Summit Circuit',
    distanceM: 4000,
  });
  const gpx = writeGpx(
    {
      name: 'Hills &lt;&amp;&quot;',
      type: 'running',
      lines: [fixes.slice(0, 200), fixes.slice(250, 400)],
    },
    { type: 'walking', lines: [fixes.slice(400)] },
  );
  const ownerDevice = await openApp({ user: owner });
  await openImportExport(ownerDevice);
  await importFiles(ownerDevice, [createPickedFile('hills.gpx', gpx)]);
  await waitForUploads(ownerDevice.page);
  await getSessionRows(ownerDevice.page).click();
  await ownerDevice.page.getByRole('button', { name: 'Export as GPX' }).click();
  const exportedFile = await readSharedFile(ownerDevice);

  const recipientDevice = await openApp({ user: recipient });
  await openImportExport(recipientDevice);
  await importFiles(recipientDevice, [exportedFile]);

  await waitForUploads(recipientDevice.page);
  const results = await listSessionResults(recipient);
  expect(results).toMatchObject([
    { title: 'Hills <&"', segments: [{ mode: 'run' }, { mode: 'walk' }] },
  ]);
  expect(results).toEqual(await listSessionResults(owner));
});

test('the account archive restores every session in another account', async ({ openApp }) => {
  const [owner, recipient] = [await createUser(), await createUser()];
  await uploadSession(owner, {
    startedAt: new Date('2021-05-01T12:00Z'),
    title: 'Tempo',
    ...TWO_KILOMETERS,
  });
  await uploadSession(owner, { mode: 'ride', paceSPerKm: 140, ...TWO_KILOMETERS });
  const ownerDevice = await openApp({ user: owner });
  await openImportExport(ownerDevice);
  await getButton(ownerDevice.page, 'Export my data').click();
  const archive = await readSharedFile(ownerDevice);

  const recipientDevice = await openApp({ user: recipient });
  await openImportExport(recipientDevice);
  await importFiles(recipientDevice, [archive]);

  await waitForUploads(recipientDevice.page);
  expect(await listSessionResults(recipient)).toEqual(await listSessionResults(owner));
});
