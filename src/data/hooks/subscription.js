import { onlineManager, useMutation, useQuery } from '@tanstack/react-query';
import { useAccount } from '../accountContext';
import { ApiError } from '../api/ApiError';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery } from '../queries/useApiQuery';
import { redeemEntitlement } from '../subscription';
import { useMe } from './profile';
import { useQueuedWrites } from './writes';

export function useSubscription() {
  return useApiQuery(queryKeys.subscription, '/subscription');
}

/** The store's products, or none when the server could not verify their receipts. */
export function useProducts() {
  const { api, platform } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.subscription, 'products'],
    meta: { isPersisted: false },
    async queryFn() {
      const { canPurchase } = await api.get('/subscription');
      return canPurchase ? platform.billing.getProducts() : [];
    },
  });
}

function isPendingReceipt(write) {
  return write.type === 'submitReceipt' && !write.error;
}

/** @returns {'active' | 'pending' | 'free'} `pending` while a paid receipt waits for the server. */
export function usePremiumState() {
  const { premium } = useMe();
  const pendingReceipts = useQueuedWrites(isPendingReceipt);
  if (premium) return 'active';
  return pendingReceipts.length > 0 ? 'pending' : 'free';
}

/**
 * A mutation that calls `requestEntitlement(billing, variables)` and resolves with the outcome of
 * `redeemEntitlement`. `options` go to `useMutation`.
 */
export function useBillingMutation(requestEntitlement, options) {
  const account = useAccount();
  return useMutation({
    async mutationFn(variables) {
      if (!onlineManager.isOnline()) {
        throw new ApiError({
          status: 0,
          code: 'network_unavailable',
          message: 'Device is offline',
        });
      }
      const entitlement = await requestEntitlement(account.platform.billing, variables);
      return redeemEntitlement(account, entitlement);
    },
    ...options,
  });
}
