import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ValueSlider } from '../../components/form/ValueSlider';
import { Headline } from '../../components/Headline';
import { useContentInsets } from '../../components/page/Screen';
import { Text } from '../../components/Text';
import fieldLimits from '../../data/api/fieldLimits.json';
import { useUnitFormat } from '../../format/useUnitFormat';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const RADIUS_STEP_M = 50;

/** Introduces the zone until it `hasCenter`, and then sets its radius. `children` are its actions. */
export function ZonePanel({ hasCenter, radiusM, onRadiusChange, children }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { bottom } = useContentInsets();
  return (
    <View style={[styles.panel, { paddingBottom: Math.max(bottom, spacing.md) }]}>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        {hasCenter ? (
          <View>
            <Text role="heading" variant="overline" color="muted" align="center">
              {t('privacy.zone.title')}
            </Text>
            <ValueSlider
              label={t('privacy.zone.radius')}
              value={radiusM}
              valueText={unitFormat.formatElevation(radiusM)}
              unit={unitFormat.elevationUnit}
              step={RADIUS_STEP_M}
              onChange={onRadiusChange}
              {...fieldLimits.PrivacyZone.radiusM}
            />
            <Text variant="caption" color="muted" align="center">
              {t('privacy.zone.explanation')}
            </Text>
          </View>
        ) : (
          <>
            <Headline i18nKey="privacy.zone.headline" />
            <Text color="muted">{t('privacy.zone.introduction')}</Text>
          </>
        )}
      </ScrollView>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxHeight: '62%',
    marginTop: -radii.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.charcoal,
    overflow: 'hidden',
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.xl },
});
