import { getButton } from './support/controls';
import { createCrew, openCrew } from './support/crews';
import { expect, test } from './support/fixtures';
import { finishRecording, openRecord, startRecording } from './support/recording';
import { createUser } from './support/users';

const MAX_DELIVERY_MS = 10_000;

/** Ben has the crew open on the test's `page`, and sees Ana start a run on another phone. */
async function startObservedRecording(openApp) {
  const ana = await createUser({ displayName: 'Ana Silva', shareLiveLocation: true });
  const ben = await createUser({ displayName: 'Ben Ito' });
  const crew = await createCrew(ana, [ben]);
  const viewer = await openApp({ user: ben });
  const runner = await openApp({ user: ana });
  await openCrew(viewer, crew);
  await expect(viewer.page.getByText('Nobody is out right now')).toBeVisible();

  await openRecord(runner);
  await expect(runner.page.getByText('Sharing live with Hill Chasers')).toBeVisible();
  await startRecording(runner);

  const indicator = viewer.page.getByRole('button', { name: /^Ana (Running|Paused)/ });
  await expect(indicator).toBeVisible({ timeout: MAX_DELIVERY_MS });
  return { runner, indicator };
}

test('a crewmate is active within 10 s of starting, until they finish @acceptance', async ({
  openApp,
}) => {
  const { runner, indicator } = await startObservedRecording(openApp);
  await runner.fakes.location.travel({ distanceM: 300, paceSPerKm: 300 });

  await finishRecording(runner);

  await expect(indicator).toBeHidden();
});

test('a crewmate is no longer active after 60 s of silence @acceptance', async ({
  openApp,
  page,
}) => {
  await page.clock.install();
  const { runner, indicator } = await startObservedRecording(openApp);

  await runner.page.close();
  await expect(indicator).toBeVisible();
  await page.clock.fastForward(60_000);

  await expect(indicator).toBeHidden();
});

test('the live map shows a crewmate, except during a pause', async ({ openApp, page }) => {
  const { runner } = await startObservedRecording(openApp);
  await runner.fakes.location.travel({ distanceM: 300, paceSPerKm: 300 });

  await getButton(page, 'Live map').click();
  await expect(getButton(page, 'Follow Ana Silva')).toBeVisible();

  await getButton(runner.page, 'Pause').click();
  await expect(page.getByText('No positions to show')).toBeVisible();
});
