import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { LegalLinks } from '../../components/LegalLinks';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';

export function PurchaseFooter({ product, isLoading, onPurchase }) {
  const { t } = useTranslation();
  return (
    <>
      <Button title={t('premium.purchase')} isLoading={isLoading} onPress={onPurchase} />
      <Text variant="caption" color="muted" align="center">
        {t(`premium.periods.${product.period}.terms`, { price: product.formattedPrice })}
      </Text>
      <LegalLinks names={['termsUrl', 'privacyUrl']} style={styles.links} />
    </>
  );
}

// The links' touch targets are taller than their text, and need no further spacing.
const styles = StyleSheet.create({ links: { marginTop: -spacing.lg, marginBottom: -spacing.md } });
