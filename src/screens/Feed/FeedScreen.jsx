import { StyleSheet } from 'react-native';
import { Headline } from '../../components/Headline';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { useMe } from '../../data/hooks/profile';
import { getFirstName } from '../../format/text';
import { NotificationBell } from '../Notifications/NotificationBell';
import { EmptyFeedCard } from './EmptyFeedCard';

export function FeedScreen() {
  const me = useMe();
  return (
    <Screen>
      <ScrollContent>
        <Row style={styles.header}>
          <Headline
            i18nKey="feed.welcome"
            values={{ name: getFirstName(me.displayName) }}
            style={styles.headline}
          />
          <NotificationBell />
        </Row>
        <EmptyFeedCard />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { alignItems: 'flex-start' }, headline: { flex: 1 } });
