import { saveProfile } from './profile';
import { queryKeys } from './queries/queryKeys';
import { getQueryKey } from './queries/useApiQuery';

/** @typedef {import('./api/schema').components['schemas']['Subscription']} Subscription */

/** @param {Subscription} subscription The server's answer to a write. */
async function saveSubscription(account, subscription) {
  const { queryClient, userStore } = account;
  queryClient.setQueryData(getQueryKey(queryKeys.subscription, '/subscription'), subscription);
  if (userStore.getState().premium === subscription.premium) return;
  await saveProfile(account, { ...userStore.getState(), premium: subscription.premium });
}

/** @returns {Promise<Subscription>} */
export async function submitReceipt(account, receipt) {
  const subscription = await account.api.post('/subscription/receipts', { receipt });
  await saveSubscription(account, subscription);
  return subscription;
}

export async function refreshSubscription(account) {
  await saveSubscription(account, await account.api.post('/subscription/refresh'));
}

function enqueueReceipt({ writeQueue }, receipt) {
  // A subject for each receipt, so that a rejected one never blocks or replaces another.
  const subject = `receipt/${receipt}`;
  return writeQueue.enqueue({ type: 'submitReceipt', subject, payload: { receipt } });
}

/**
 * Has the server verify what the store returned. The receipt is queued first, so it outlasts an
 * unreachable server and a kill; the direct request is for the answer that the user waits for.
 *
 * @param {import('../platform/types').Entitlement} entitlement
 * @returns {Promise<'none' | 'active' | 'expired' | 'pending'>}
 */
export async function redeemEntitlement(account, { receipt }) {
  if (!receipt) return 'none';
  // Full storage must not keep a paid receipt from a server that can be reached.
  const [queueResult] = await Promise.allSettled([enqueueReceipt(account, receipt)]);
  try {
    const { premium } = await submitReceipt(account, receipt);
    return premium ? 'active' : 'expired';
  } catch (error) {
    if (error.isTransient && queueResult.status === 'fulfilled') return 'pending';
    throw error;
  }
}

/** Passes renewals and refunds from the store to the server, and follows other devices' changes. */
export function startEntitlementSync(account) {
  const { platform, queryClient, realtime, writeQueue } = account;

  function enqueueChange({ receipt }) {
    if (receipt) return enqueueReceipt(account, receipt);
    return writeQueue.enqueue({
      type: 'refreshSubscription',
      subject: 'subscription',
      payload: {},
    });
  }

  const unsubscribeFromStore = platform.billing.onEntitlementChange((entitlement) => {
    enqueueChange(entitlement).catch(console.warn);
  });
  const unsubscribeFromServer = realtime.subscribe('subscription.changed', () => {
    queryClient.invalidateQueries();
  });
  return function stop() {
    unsubscribeFromStore();
    unsubscribeFromServer();
  };
}
