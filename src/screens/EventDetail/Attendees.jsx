import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, AvatarStack } from '../../components/Avatar';
import { ExpandingList } from '../../components/ExpandingList';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Row } from '../../components/Row';
import { Skeleton } from '../../components/state/Skeleton';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { useAccount } from '../../data/accountContext';
import { getEventPhase, getRemainingCapacity } from '../../data/events';
import { useAttendees } from '../../data/hooks/events';

const STACKED_AVATAR_COUNT = 3;
const ROW_HEIGHT = 50;

/** How many are going, the spots left, and the RSVP list. */
export function Attendees({ event }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const query = useAttendees(event.id);
  const { goingCount, maxAttendees } = event;
  const isLimitShown = maxAttendees !== null && getEventPhase(event) === 'scheduled';

  return (
    <>
      <Row style={styles.summary}>
        {query.data?.length > 0 && (
          <AvatarStack users={query.data.slice(0, STACKED_AVATAR_COUNT)} surface="page" />
        )}
        <Text role="heading" variant="row" style={styles.count}>
          {goingCount > 0
            ? t('events.goingCount', { count: goingCount })
            : t('events.detail.nobodyGoing')}
        </Text>
        {isLimitShown && (
          <Text variant="caption" color="muted">
            {t('events.detail.spotsLeft', { count: getRemainingCapacity(event) })}
          </Text>
        )}
      </Row>
      {isLimitShown && <ProgressBar fraction={goingCount / maxAttendees} />}
      {goingCount > 0 && (
        <View>
          <ExpandingList
            query={query}
            initialCount={8}
            skeleton={<Skeleton height={ROW_HEIGHT} />}
            renderItem={(user) => (
              <ListRow
                key={user.id}
                leading={<Avatar user={user} size={34} />}
                title={user.id === userId ? t('common.you') : user.displayName}
                trailing={
                  user.id === event.hostId && (
                    <Tag title={t('events.detail.hostTag')} color="accent" />
                  )
                }
                onPress={() => navigation.navigate('Athlete', { userId: user.id })}
                style={styles.attendee}
              />
            )}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: 34 },
  count: { flex: 1 },
  attendee: { minHeight: ROW_HEIGHT },
});
