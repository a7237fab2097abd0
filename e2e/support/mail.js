import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';

async function readResetCode(email) {
  const log = await readFile(process.env.E2E_SERVER_LOG_PATH, 'utf8');
  const [, ...mails] = log.split(`Email to ${email}: Your Paceflock reset code`);
  return mails.at(-1)?.match(/^\d{8}$/m)?.[0];
}

/** Resolves to the latest reset code for `email`, from the mail that the dev server prints. */
export async function waitForResetCode(email) {
  await expect.poll(() => readResetCode(email)).toBeDefined();
  return readResetCode(email);
}
