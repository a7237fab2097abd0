import { randomUUID } from 'node:crypto';

export function createReceipt() {
  return `dev-receipt:premium_yearly:${randomUUID()}`;
}

export function subscribeUser(user, receipt = createReceipt()) {
  return user.api.post('/subscription/receipts', { receipt });
}
