import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Medal } from '../../components/Medal';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { formatDuration } from '../../format/numbers';
import { joinDetails } from '../../format/text';

/** The session's fastest standard distances that were not personal bests. */
export function EffortsCard({ efforts }) {
  const { t } = useTranslation();
  const otherEfforts = efforts.filter(({ isNewBest }) => !isNewBest);
  if (otherEfforts.length === 0) return null;
  return (
    <Card style={styles.card}>
      <SectionHeader title={t('summary.efforts.title')} />
      {otherEfforts.map(({ sport, distanceKey, timeS, previousTimeS }) => (
        <ListRow
          key={`${sport}-${distanceKey}`}
          accessible
          leading={
            <Medal text={t(`sessions.shortDistances.${distanceKey}`)} metal="graphite" size={48} />
          }
          title={joinDetails(t(`sessions.distances.${distanceKey}`), t(`common.sports.${sport}`))}
          subtitle={t('summary.efforts.gap', {
            gap: formatDuration(Math.round(timeS) - Math.round(previousTimeS)),
          })}
          trailing={<Text variant="section">{formatDuration(timeS)}</Text>}
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: 8 } });
