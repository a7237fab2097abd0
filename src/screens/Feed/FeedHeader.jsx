import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Row';
import { spacing } from '../../theme/metrics';
import { ActiveCrewmates } from '../Crews/ActiveCrewmates';
import { NotificationBell } from '../Notifications/NotificationBell';
import { FeedHeadline } from './FeedHeadline';
import { UnsentShareRow } from './UnsentShareRow';

export function FeedHeader({ hasPosts, unsentShareIds }) {
  return (
    <View style={styles.header}>
      <View style={styles.greeting}>
        <Row style={styles.titleRow}>
          <View style={styles.headline}>
            <FeedHeadline hasPosts={hasPosts} />
          </View>
          <NotificationBell />
        </Row>
        <ActiveCrewmates />
      </View>
      {unsentShareIds.map((sessionId) => (
        <UnsentShareRow key={sessionId} sessionId={sessionId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  greeting: { paddingHorizontal: spacing.sm },
  titleRow: { alignItems: 'flex-start', paddingBottom: spacing.xs },
  headline: { flex: 1 },
});
