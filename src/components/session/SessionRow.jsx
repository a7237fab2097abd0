import { useNavigation } from '@react-navigation/native';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDay, formatTime } from '../../format/dates';
import { formatDuration, formatNumber, formatOrdinal } from '../../format/numbers';
import { getDistanceFractionDigits, getLocalStart, getSessionTitle } from '../../format/sessions';
import { joinShortDetails } from '../../format/text';
import { useUnitFormat } from '../../format/useUnitFormat';
import { radii } from '../../theme/metrics';
import { Card } from '../Card';
import { TrackThumbnail } from '../map/TrackThumbnail';
import { Row } from '../Row';
import { Tag } from '../Tag';
import { Text } from '../Text';
import { BestTag } from './BestTag';

function SessionStatus({ session }) {
  const { t } = useTranslation();
  const { rank } = session;
  const currentBests = session.bestEfforts.filter(({ isCurrentBest }) => isCurrentBest);

  if (session.syncError)
    return <Tag title={t('history.status.rejected')} icon={CloudAlert} color="danger" />;
  if (session.isLocal)
    return <Tag title={t('history.status.local')} icon={CloudOff} color="warning" />;
  if (!session.isPlausible) return <Tag title={t('history.status.unranked')} />;
  if (currentBests.length > 0) return <BestTag efforts={currentBests} />;
  if (!rank || rank.sessionCount === 1) return null;
  return (
    <Text variant="caption" color="muted" isDense>
      {t('history.rank', {
        position: formatOrdinal(rank.position),
        total: formatNumber(rank.sessionCount),
      })}
    </Text>
  );
}

export function SessionRow({ session, routeName = 'SessionSummary' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unitFormat = useUnitFormat();
  const start = getLocalStart(session);

  return (
    <Card
      onPress={() => navigation.navigate(routeName, { sessionId: session.id })}
      style={styles.card}
    >
      <TrackThumbnail polylines={session.polylines} sport={session.sport} />
      <View style={styles.texts}>
        <Row style={styles.titleRow}>
          <Text variant="row" numberOfLines={1} style={styles.title}>
            {getSessionTitle(session)}
          </Text>
          <SessionStatus session={session} />
        </Row>
        <Text variant="caption" color="muted">
          {joinShortDetails(
            t(`common.sports.${session.sport}`),
            `${formatDay(start)}, ${formatTime(start)}`,
          )}
        </Text>
        <Text variant="label">
          {joinShortDetails(
            unitFormat.formatDistanceWithUnit(
              session.distanceM,
              getDistanceFractionDigits(session),
            ),
            formatDuration(session.movingTimeS),
            unitFormat.formatPaceWithUnit(session.avgPaceSPerKm, session.sport),
          )}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 10,
    paddingRight: 12,
    borderRadius: radii.row,
  },
  texts: { flex: 1, gap: 1 },
  titleRow: { flexWrap: 'wrap', alignContent: 'center', minHeight: 24, rowGap: 2 },
  // On a narrow phone the status wraps before the title becomes unreadable.
  title: { flexGrow: 1, flexBasis: 120 },
});
