import { getButton } from './controls';
import { expect } from './fixtures';

/** Returns the number shown under a label such as `Distance, km`. */
export async function readStat(page, label) {
  const name = await page.getByRole('group', { name: `${label}: ` }).getAttribute('aria-label');
  return Number(name.slice(label.length + 2));
}

export async function openRecord({ page }) {
  await page.getByRole('tab', { name: 'Record' }).click();
}

/** Presses Start on the open Record screen, and skips the countdown. */
export async function startRecording({ page, fakes }) {
  await page.getByRole('button', { name: /^Start (run|walk|ride)$/ }).click();
  await expect.poll(() => fakes.backgroundTask.getContent()).not.toBeNull();
  await fakes.clock.advanceTime(3000);
  await expect(getButton(page, 'Pause')).toBeVisible();
}

/** Finishes on the open Record screen, which leads to Session Summary. */
export async function finishRecording({ page, fakes }) {
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish and save').click();
  await expect.poll(() => fakes.backgroundTask.getContent()).toBeNull();
}

/** Records a whole session from a tab. `effort` is the argument of the location fake's `travel`. */
export async function recordSession(device, effort) {
  await openRecord(device);
  await startRecording(device);
  await device.fakes.location.travel(effort);
  await finishRecording(device);
}
