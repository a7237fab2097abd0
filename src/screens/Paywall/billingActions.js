import { showErrorToast, showToast } from '../../components/state/toast';
import { ApiError } from '../../data/api/ApiError';
import { useBillingMutation } from '../../data/hooks/subscription';
import { i18n } from '../../i18n/i18n';

/** A store's own errors have no code that we translate, so they get the text of `storeErrorKey`. */
function showBillingError(error, storeErrorKey) {
  if (error instanceof ApiError) showErrorToast(error);
  else showToast(i18n.t(storeErrorKey), 'error');
}

/** `mutate` takes a product ID. A canceled purchase shows nothing. */
export function usePurchase() {
  return useBillingMutation((billing, productId) => billing.purchase(productId), {
    onSuccess(outcome) {
      if (outcome === 'expired') showToast(i18n.t('premium.outcomes.expired'), 'error');
    },
    onError: (error) => showBillingError(error, 'premium.purchaseFailed'),
  });
}

export function useRestore() {
  return useBillingMutation((billing) => billing.restore(), {
    onSuccess(outcome) {
      const isFound = outcome === 'active' || outcome === 'pending';
      showToast(i18n.t(`premium.outcomes.${outcome}`), isFound ? 'success' : 'error');
    },
    onError: (error) => showBillingError(error, 'premium.restoreFailed'),
  });
}
