import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { ScrollContent } from '../../components/page/ScrollContent';
import { useIsCompact } from '../../components/page/useIsCompact';
import { PremiumGlow } from '../../components/premium/PremiumGlow';
import { PremiumHeading } from '../../components/premium/PremiumHeading';
import { TrendArtwork } from '../../components/premium/TrendArtwork';
import { showToast } from '../../components/state/toast';
import { useRetainedValue } from '../../components/state/useRetainedValue';
import { TextButton } from '../../components/TextButton';
import { usePremiumState, useProducts } from '../../data/hooks/subscription';
import { usePlatform } from '../../platformContext';
import { BenefitList } from './BenefitList';
import { usePurchase, useRestore } from './billingActions';
import { ProductOffer } from './ProductOffer';
import { PurchaseFooter } from './PurchaseFooter';
import { RoutesArtwork } from './RoutesArtwork';
import { ActiveStatusCard, PendingStatusCard } from './StatusCards';

/** `reason` is `routeLimit` or `analysis` when the user came for that, and returns to it after. */
export function PaywallScreen({ navigation, route }) {
  const reason = route.params?.reason;
  const { t } = useTranslation();
  const { haptics } = usePlatform();
  const productsQuery = useProducts();
  const purchase = usePurchase();
  const restore = useRestore();
  const [period, setPeriod] = useState('year');
  const isBusy = purchase.isPending || restore.isPending;
  // Every purchase passes through the queue, which must not flash the pending state.
  const state = useRetainedValue(usePremiumState(), isBusy);
  const products = productsQuery.data ?? [];
  const product = products.find((item) => item.period === period) ?? products[0];
  // On a short screen the prices replace the artwork, so that they show without scrolling.
  const isCompact = useIsCompact();
  const artwork = reason === 'routeLimit' ? <RoutesArtwork /> : <TrendArtwork height={88} />;

  function handlePurchase(outcome) {
    if (outcome !== 'active') return;
    haptics.trigger('success');
    showToast(t('premium.welcome'));
    if (reason) navigation.goBack();
  }

  function renderStateCard() {
    if (state === 'active') return <ActiveStatusCard />;
    if (state === 'pending') return <PendingStatusCard />;
    return <ProductOffer query={productsQuery} selectedProduct={product} onSelect={setPeriod} />;
  }

  function renderFooter() {
    if (state !== 'free' || productsQuery.data?.length === 0) {
      return (
        <Button title={t('common.done')} variant="contrast" onPress={() => navigation.goBack()} />
      );
    }
    if (!product) return null;
    return (
      <PurchaseFooter
        product={product}
        isLoading={isBusy}
        onPurchase={() => purchase.mutate(product.id, { onSuccess: handlePurchase })}
      />
    );
  }

  return (
    <Screen tone="dark" backdrop={<PremiumGlow />} footer={renderFooter()}>
      <ScreenHeader isModal>
        {state === 'free' && (
          <TextButton
            title={t('premium.restore')}
            color="text"
            isDisabled={isBusy}
            onPress={() => restore.mutate()}
          />
        )}
      </ScreenHeader>
      <ScrollContent>
        <PremiumHeading topic={state === 'free' ? (reason ?? 'general') : state} />
        {isCompact ? renderStateCard() : artwork}
        <BenefitList />
        {!isCompact && renderStateCard()}
      </ScrollContent>
    </Screen>
  );
}
