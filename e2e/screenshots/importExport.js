import { removeTimes, writeFit, writeGpx } from '../../dev/testing/trackFiles';
import { getButton } from '../support/controls';
import {
  createPickedFile,
  createRouteFixes,
  importFiles,
  openImportExport,
  waitForUploads,
} from '../support/files';
import { expect, test } from '../support/fixtures';
import { getSessionRows, openHistory } from '../support/history';
import { createUser } from '../support/users';

const ROUTE_NAMES = ['Heron Lake Loop', 'Two Bridges 5K', 'Riverside Out and Back'];

function createRunFile(day) {
  const routeName = ROUTE_NAMES[day % ROUTE_NAMES.length];
  const fixes = createRouteFixes(`2021-05-${day}T07:10Z`, {
    routeName,
    paceSPerKm: 280 + day,
    intervalS: 6,
  });
  return createPickedFile(`activity_67${day}.gpx`, writeGpx({ type: 'running', lines: [fixes] }));
}

test('start, guides and export', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser() });
  const { page, fakes } = device;
  await openHistory(device);
  await getButton(page, 'Import from another app').waitFor();
  await capture('empty-history');
  await getButton(page, 'Import from another app').click();
  await capture('start');

  await page.getByRole('button', { name: 'Where to find your files' }).click();
  await capture('guides');
  await getButton(page, 'Done').click();

  await device.holdEndpoint('GET /me/archive');
  await getButton(page, 'Export my data').click();
  await device.holdEndpoint('PUT /sessions/*');
  await fakes.watch.recordSession({ distanceM: 1000 });
  await page.getByText('hasn’t uploaded yet').waitFor();
  await getButton(page, 'Preparing your archive').scrollIntoViewIfNeeded();
  await capture('exporting');
});

test('results', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser() });
  const { page } = device;
  const ride = createRouteFixes('2021-05-16T09:30Z', {
    routeName: 'Summit Circuit',
    paceSPerKm: 140,
    intervalS: 6,
  });
  const route = removeTimes(
    createRouteFixes('2021-05-01', { routeName: 'Harbour Half', intervalS: 10 }),
  );
  await openImportExport(device);
  await importFiles(device, [
    createRunFile(10),
    createRunFile(10),
    createPickedFile('ride.fit', writeFit({ fixes: ride })),
    createPickedFile('half.gpx', writeGpx({ name: 'Harbour Half', lines: [route] })),
    createPickedFile(
      '2021-05-12-open-water-ELEMNT-297E-195-0.gpx',
      writeGpx({ type: 'swimming', lines: [ride] }),
    ),
  ]);
  await waitForUploads(page);
  await capture('finished');
  await getButton(page, 'Save Harbour Half as a route').click();
  await capture('save-route');
  await getButton(page, 'Save route').click();
  await page.getByText('Saved to your routes').waitFor();
  await page.getByRole('radio', { name: '1 skipped' }).click();
  await capture('skipped');
  await page.getByRole('button', { name: 'Already in History' }).click();
  await page.getByRole('button', { name: 'Trim' }).waitFor();
  await page.getByRole('button', { name: 'Export as GPX' }).scrollIntoViewIfNeeded();
  await capture('summary-row');
});

test('running, stopped and failed', async ({ openApp, capture }) => {
  const device = await openApp({ user: await createUser({ units: 'mi' }) });
  const { page, fakes } = device;
  await openImportExport(device);
  await importFiles(device, [
    createPickedFile('photo.jpg', 'JFIF'),
    createPickedFile('treadmill.gpx', '<gpx/>'),
  ]);
  await getButton(page, 'Done').waitFor();
  await capture('failed');
  await getButton(page, 'Done').click();

  await device.holdEndpoint('PUT /sessions/*');
  await importFiles(
    device,
    Array.from({ length: 16 }, (_, index) => createRunFile(10 + index)),
  );
  await expect(page.getByRole('group', { name: /^Sessions: 1\d/ })).toBeVisible();
  await expect(getSessionRows(page).first()).toBeVisible();
  await capture('running');
  await getButton(page, 'Stop importing').click();
  await getButton(page, 'Done').waitFor();
  await fakes.network.setOnline(false);
  await capture('stopped-offline');
});
