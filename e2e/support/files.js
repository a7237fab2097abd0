import { sampleDemoRoute } from '../../dev/data/demoRoutes';
import { readFakeFile } from '../../dev/fakes/files';
import { addNoise } from '../../dev/testing/syntheticTrack';
import { getButton } from './controls';
import { expect } from './fixtures';

/** Noisy fixes from `startedAt`, an ISO 8601 time. `effort` takes the options of `sampleDemoRoute`. */
export function createRouteFixes(startedAt, effort) {
  const samples = sampleDemoRoute(effort);
  const fixes = samples.map((sample) => ({ ...sample, t: Date.parse(startedAt) + sample.t }));
  return addNoise(fixes, { seed: 1, noiseM: 1 });
}

/** A file for the document picker. `content` is text or bytes. */
export function createPickedFile(name, content) {
  return { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
}

export async function openImportExport({ page }) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Import and export' }).click();
}

export async function importFiles({ page, pickFiles }, files) {
  await pickFiles(getButton(page, 'Choose files'), files);
}

/** Waits until the import has ended and the server has all of its sessions. */
export async function waitForUploads(page) {
  await expect(page.getByText('Saved to your History')).toBeVisible();
}

/** Waits for the share sheet, and returns its file in the form of `createPickedFile`. */
export async function readSharedFile({ fakes }) {
  await expect.poll(() => fakes.share.getLastShare()).not.toBeNull();
  const { file } = await fakes.share.getLastShare();
  return createPickedFile(file.name, readFakeFile(file));
}
