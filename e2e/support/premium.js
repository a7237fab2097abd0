import { randomUUID } from 'node:crypto';

export function createReceipt() {
  return `dev-receipt:premium_yearly:${randomUUID()}`;
}

export function subscribeUser(user, receipt = createReceipt()) {
  return user.api.post('/subscription/receipts', { receipt });
}

/** Presses the tile or row of Profile whose name starts with `name`. */
export async function pressProfileItem({ page }, name) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}
