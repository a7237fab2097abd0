/**
 * The release has no store integration, so it offers no product and restores no purchase.
 *
 * @type {import('./types').Billing}
 */
export const unavailableBilling = {
  getProducts: async () => [],
  async purchase(productId) {
    throw new Error(`Cannot purchase product "${productId}": this build has no billing provider`);
  },
  restore: async () => ({ premium: false }),
  onEntitlementChange: () => () => {},
};
