import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Headline } from '../Headline';
import { Text } from '../Text';

const MIN_LARGE_HEADLINE_WIDTH = 375;

/** `topic` is a key of `premium.headings`. */
export function PremiumHeading({ topic }) {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  return (
    <View style={styles.heading}>
      <Text variant="overline" color="accent">
        {t('premium.name')}
      </Text>
      <Headline
        i18nKey={`premium.headings.${topic}.headline`}
        variant={width >= MIN_LARGE_HEADLINE_WIDTH ? 'statLarge' : 'headline'}
      />
      <Text color="muted">{t(`premium.headings.${topic}.message`)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: 6 } });
