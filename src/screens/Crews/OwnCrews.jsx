import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { ErrorNotice } from '../../components/state/Notice';
import { Skeleton } from '../../components/state/Skeleton';
import { Text } from '../../components/Text';
import { useOwnCrews } from '../../data/hooks/crews';
import { useActiveCrewmates } from '../../data/hooks/presence';
import { palettes } from '../../theme/colors';
import { crewGradients } from '../../theme/crewGradients';
import { radii, spacing } from '../../theme/metrics';
import { useNextGroupRunLabel } from '../Events/useNextGroupRunLabel';
import { CrewCard } from './CrewCard';

const CARD_HEIGHT = 188;

function OwnCrewCard({ crew }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { length: count } = useActiveCrewmates(crew.id);
  const groupRunLabel = useNextGroupRunLabel(crew.id);
  const activeTag = {
    title: t('crews.presence.count', { count }),
    dotColor: palettes.dark.success,
  };
  return (
    <CrewCard
      crew={crew}
      tag={count > 0 ? activeTag : groupRunLabel && { title: groupRunLabel }}
      onPress={() => navigation.navigate('CrewDetail', { crewId: crew.id })}
      style={styles.cell}
    />
  );
}

/** The user's crews, narrowed to those whose name contains `search`. */
export function OwnCrews({ search }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useOwnCrews();
  const crews = query.data?.filter(({ name }) => name.toLowerCase().includes(search.toLowerCase()));
  const createAction = {
    icon: Plus,
    title: t('crews.create'),
    onPress: () => navigation.navigate('CrewEditor'),
  };

  if (search && !crews?.length) return null;
  if (!crews && query.isPaused) return null;
  if (crews?.length === 0) {
    return (
      <Card tone="dark" gradient={crewGradients.cobalt} style={styles.firstCrew}>
        <Text role="heading" variant="title">
          {t('crews.first.title')}
        </Text>
        <Text>{t('crews.first.message')}</Text>
        <Button variant="contrast" {...createAction} />
      </Card>
    );
  }
  return (
    <View style={styles.section}>
      <SectionHeader title={t('crews.own')} action={createAction} />
      <ErrorNotice
        error={crews ? null : query.error}
        action={{ title: t('common.retry'), onPress: () => query.refetch() }}
      />
      <View style={styles.grid}>
        {query.isLoading && (
          <Skeleton count={2} height={CARD_HEIGHT} radius={radii.card} style={styles.cell} />
        )}
        {crews?.map((crew) => (
          <OwnCrewCard key={crew.id} crew={crew} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, flexBasis: '40%', minHeight: CARD_HEIGHT },
  firstCrew: { marginTop: spacing.xs, padding: spacing.xl },
});
