import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { CrewEmblem } from '../../components/CrewEmblem';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatMemberCount } from '../../format/crews';
import { radii, spacing } from '../../theme/metrics';

export function SharedCrews({ crews }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (crews.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('privacy.athlete.sharedCrews')} />
      <ChipRow>
        {crews.map((crew) => (
          <Card
            key={crew.id}
            onPress={() => navigation.navigate('CrewDetail', { crewId: crew.id })}
            style={styles.card}
          >
            <CrewEmblem crew={crew} size={40} />
            <View>
              <Text variant="label">{crew.name}</Text>
              <Text variant="caption" color="muted">
                {formatMemberCount(crew)}
              </Text>
            </View>
          </Card>
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginTop: spacing.sm },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: spacing.lg,
    borderRadius: radii.row,
  },
});
