import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { usePalette } from '../../theme/tone';

export function ProductCard({ product, savingPercent, isSelected, onPress }) {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.card,
        savingPercent > 0 && styles.taggedCard,
        isSelected && { borderColor: palette.accentGraphic },
      ]}
    >
      <Row isSpread gap={2} style={styles.header}>
        <Text variant="overline" color="muted">
          {t(`premium.periods.${product.period}.name`)}
        </Text>
        {savingPercent > 0 && (
          <Tag title={t('premium.saving', { percent: savingPercent })} color="success" />
        )}
      </Row>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {product.formattedPrice}
      </Text>
      <Row isSpread gap={0}>
        <Text variant="caption" color="muted">
          {t(`premium.periods.${product.period}.unit`)}
        </Text>
        {isSelected && <CircleCheck size={18} color={palette.accent} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, gap: 4, padding: 14, borderWidth: 2 },
  taggedCard: { minWidth: 168 },
  header: { flexWrap: 'wrap', alignContent: 'center', minHeight: 24 },
});
