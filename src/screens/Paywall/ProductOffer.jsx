import CloudOff from 'lucide-react-native/icons/cloud-off';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/state/Skeleton';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { radii } from '../../theme/metrics';
import { getSavingPercent } from './getSavingPercent';
import { ProductCard } from './ProductCard';
import { StatusCard } from './StatusCards';

/** The products of `query` to choose from, or why there are none. `onSelect` receives a period. */
export function ProductOffer({ query, selectedProduct, onSelect }) {
  const { t } = useTranslation();
  const products = query.data;

  if (products?.length > 0) {
    return (
      <Row role="radiogroup" aria-label={t('premium.plan')} style={styles.products}>
        {products.map((product) => (
          <ProductCard
            key={product.id}
            product={product}
            savingPercent={getSavingPercent(product, products)}
            isSelected={product === selectedProduct}
            onPress={() => onSelect(product.period)}
          />
        ))}
      </Row>
    );
  }
  if (products) return <StatusCard status="unavailable" icon={Store} color="warning" />;
  if (query.isPaused) return <StatusCard status="offline" icon={CloudOff} />;
  if (query.isError) {
    return (
      <StatusCard
        status="error"
        icon={TriangleAlert}
        color="warning"
        message={getErrorMessage(query.error)}
        action={{ title: t('common.retry'), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <Row accessible role="progressbar" aria-label={t('common.loading')}>
      <Skeleton count={2} width="auto" height={114} radius={radii.card} style={styles.skeleton} />
    </Row>
  );
}

const styles = StyleSheet.create({ products: { alignItems: 'stretch' }, skeleton: { flex: 1 } });
