import { i18n } from '../../i18n/i18n';
import { refreshSubscription, submitReceipt } from '../subscription';

export const subscriptionWrites = {
  submitReceipt: {
    getTitle: () => i18n.t('premium.writes.submitReceipt'),
    merge: (queued) => queued,
    async send({ receipt }, account) {
      try {
        await submitReceipt(account, receipt);
      } catch (error) {
        // The server already holds this receipt for another account, so nothing is lost.
        if (error.code !== 'receipt_in_use') throw error;
      }
    },
  },

  refreshSubscription: {
    getTitle: () => i18n.t('premium.writes.refreshSubscription'),
    merge: (queued) => queued,
    send: (_payload, account) => refreshSubscription(account),
  },
};
