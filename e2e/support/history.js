export async function openHistory({ page }) {
  await page.getByRole('tab', { name: 'Training' }).click();
}

export async function openPersonalBests({ page }) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Personal Bests' }).click();
}

export async function openSummary({ openLink }, session) {
  await openLink(`paceflock://sessions/${session.id}`);
}

/** The rows of History, which are the buttons that show a distance, a time and a pace. */
export function getSessionRows(page) {
  return page.getByRole('button', { name: /\d\.\d\d (km|mi) · [\d:]+ · / });
}

export const UPLOAD_REJECTION = {
  status: 413,
  code: 'session_too_large',
  message: 'a session is limited to 200000 points in 400 batches',
};
