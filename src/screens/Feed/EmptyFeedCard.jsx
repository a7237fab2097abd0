import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, mapColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';

const TRACK_PATH = 'M-6 184C60 188 66 92 122 92s58 72 96 68S262 54 304 54';

export function EmptyFeedCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card tone="dark" style={styles.card}>
      <View aria-hidden style={styles.artwork}>
        <Svg width="100%" height="100%" viewBox="0 0 360 200">
          <Path d={TRACK_PATH} fill="none" stroke={mapColors.halo} strokeWidth={12} />
          <Path d={TRACK_PATH} fill="none" stroke={colors.white} strokeWidth={3.5} />
          <Circle cx={304} cy={54} r={24} fill={mapColors.halo} />
          <Circle
            cx={304}
            cy={54}
            r={9}
            fill={colors.cobalt}
            stroke={colors.white}
            strokeWidth={3}
          />
        </Svg>
      </View>
      <View style={styles.body}>
        <Text role="heading" variant="headline">
          {t('feed.empty.title')}
        </Text>
        <Text color="muted" style={styles.message}>
          {t('feed.empty.message')}
        </Text>
        <Button title={t('feed.empty.record')} onPress={() => navigation.navigate('Record')} />
        <Button
          title={t('feed.empty.findCrew')}
          variant="secondary"
          onPress={() => navigation.navigate('Explore', { pane: 'crews' })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderRadius: radii.map },
  artwork: { aspectRatio: 360 / 200 },
  body: { gap: spacing.sm, padding: spacing.xl },
  message: { marginBottom: spacing.sm },
});
