import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TrackThumbnail } from '../../components/map/TrackThumbnail';
import { useSession } from '../../data/hooks/sessions';
import { getSessionTitle } from '../../format/sessions';
import { spacing } from '../../theme/metrics';

/** A share in the write queue. It is not drawn as a post, because only the server can clip it. */
export function UnsentShareRow({ sessionId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: session } = useSession(sessionId);
  if (!session) return null;
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<TrackThumbnail polylines={session.polylines} sport={session.sport} size={48} />}
        title={getSessionTitle(session)}
        subtitle={t('feed.share.unsent')}
        onPress={() => navigation.navigate('SessionSummary', { sessionId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
});
