import { v4 as createUuid } from 'uuid';
import { createEmitter } from './emitter';
import { createFakeStore } from './fakeStore';

const PRODUCTS = [
  { id: 'premium_yearly', period: 'year', price: 39.99, formattedPrice: '$39.99' },
  { id: 'premium_monthly', period: 'month', price: 4.99, formattedPrice: '$4.99' },
];

export const BILLING_OUTCOMES = ['success', 'cancel', 'failure', 'unavailable'];

export function createFakeBilling({ storage } = {}) {
  const store = createFakeStore(
    { outcome: 'success', entitlement: { premium: false } },
    { name: 'billing', storage },
  );
  const entitlementChanges = createEmitter();

  function assertStoreResponds() {
    const { outcome } = store.getState();
    if (outcome === 'failure' || outcome === 'unavailable') {
      throw new Error(`Billing request failed: outcome is "${outcome}"`);
    }
  }

  function setEntitlement(entitlement) {
    store.setState({ entitlement });
    entitlementChanges.emit(entitlement);
  }

  return {
    getProducts: async () => (store.getState().outcome === 'unavailable' ? [] : PRODUCTS),
    async purchase(productId) {
      assertStoreResponds();
      if (store.getState().outcome === 'cancel') return { premium: false };
      setEntitlement({ premium: true, receipt: `dev-receipt:${productId}:${createUuid()}` });
      return store.getState().entitlement;
    },
    async restore() {
      assertStoreResponds();
      return store.getState().entitlement;
    },
    onEntitlementChange: entitlementChanges.subscribe,

    // Controls
    store,
    setEntitlement,
    setOutcome(outcome) {
      if (!BILLING_OUTCOMES.includes(outcome)) {
        throw new Error(`outcome "${outcome}" is not one of ${BILLING_OUTCOMES.join(', ')}`);
      }
      store.setState({ outcome });
    },
  };
}
