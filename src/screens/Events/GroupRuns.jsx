import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExpandingList } from '../../components/ExpandingList';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { useGroupRuns } from '../../data/hooks/events';
import { spacing } from '../../theme/metrics';
import { EventRow } from './EventRow';

/** The section of Crew Detail that lists the crew's upcoming group runs. */
export function GroupRuns({ crewId, canSchedule }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useGroupRuns(crewId);
  const scheduleAction = {
    title: t('events.groupRuns.schedule'),
    icon: Plus,
    onPress: () => navigation.navigate('EventEditor', { crewId }),
  };

  return (
    <View style={styles.section}>
      <SectionHeader title={t('events.groupRuns.title')} action={canSchedule && scheduleAction} />
      <ExpandingList
        query={query}
        initialCount={2}
        skeleton={<RowSkeleton leading="tile" />}
        empty={
          <ListRow
            icon={CalendarDays}
            title={t('events.groupRuns.emptyTitle')}
            subtitle={t(`events.groupRuns.${canSchedule ? 'emptyMessage' : 'emptyGuestMessage'}`)}
          />
        }
        renderItem={(event) => (
          <EventRow
            key={event.id}
            event={event}
            onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
          />
        )}
      />
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
