import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/Notice';
import { QueryView } from '../../components/QueryView';
import { Row } from '../../components/Row';
import { ScrollContent } from '../../components/ScrollContent';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useNow } from '../../data/hooks/clock';
import { usePlans } from '../../data/hooks/plans';
import { formatIsoDate, getWeekStart } from '../../format/dates';
import { colors } from '../../theme/colors';
import { shadows, spacing } from '../../theme/metrics';
import { EVENT_ROW_HEIGHT } from '../Events/EventRow';
import { buildAgenda } from './agendaEntries';
import { AgendaEntry } from './AgendaEntry';
import { useEventsThroughWeek } from './useEventsThroughWeek';
import { WeekStrip } from './WeekStrip';

function Agenda({ weekEntries, laterEntries, selectedDate, now }) {
  const { t } = useTranslation();
  const isPastWeek = getWeekStart(selectedDate) < getWeekStart(now);

  function renderEntry(entry) {
    return (
      <AgendaEntry
        key={entry.id}
        entry={entry}
        now={now}
        isSelected={isSameDay(entry.startAt, selectedDate)}
      />
    );
  }

  return (
    <>
      {weekEntries.map(renderEntry)}
      {weekEntries.length === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={t(isPastWeek ? 'plans.empty.pastTitle' : 'plans.empty.title')}
          message={t(isPastWeek ? 'plans.empty.pastMessage' : 'plans.empty.message')}
        />
      )}
      {!isPastWeek && laterEntries.length > 0 && (
        <>
          <Text role="heading" variant="overline" color="muted" style={styles.laterHeading}>
            {t('plans.later')}
          </Text>
          {laterEntries.map(renderEntry)}
        </>
      )}
    </>
  );
}

export function PlannerPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [pickedDate, setPickedDate] = useState(null);
  const selectedDate = pickedDate ?? now;
  const weekStart = getWeekStart(selectedDate);
  const plansQuery = usePlans(weekStart);
  const eventsQuery = useEventsThroughWeek(weekStart);
  const agenda = buildAgenda({
    plans: plansQuery.data ?? [],
    events: eventsQuery.data ?? [],
    weekStart,
  });

  return (
    <View style={styles.pane}>
      <WeekStrip
        selectedDate={selectedDate}
        now={now}
        entries={agenda.weekEntries}
        onSelect={setPickedDate}
      />
      <ScrollContent
        key={weekStart}
        gap={spacing.sm}
        onRefresh={() => Promise.all([plansQuery.refetch(), eventsQuery.refetch()])}
        contentStyle={styles.content}
      >
        <QueryView query={plansQuery} skeleton={<Skeleton height={EVENT_ROW_HEIGHT} count={4} />}>
          {() => (
            <>
              <ErrorNotice
                error={eventsQuery.error}
                message={t('plans.eventsError')}
                action={{ title: t('common.retry'), onPress: () => eventsQuery.refetch() }}
              />
              <Agenda {...agenda} selectedDate={selectedDate} now={now} />
            </>
          )}
        </QueryView>
      </ScrollContent>
      <Row style={styles.actions}>
        {weekStart !== getWeekStart(now) && (
          <Button
            title={t('common.dates.today')}
            variant="secondary"
            onPress={() => setPickedDate(null)}
            style={[styles.floatingButton, styles.todayButton]}
          />
        )}
        <Button
          title={t('plans.create')}
          icon={Plus}
          variant="contrast"
          onPress={() => navigation.navigate('PlanEditor', { date: formatIsoDate(selectedDate) })}
          style={styles.floatingButton}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  // The last row scrolls clear of the floating buttons.
  content: { paddingBottom: 88 },
  laterHeading: { marginTop: spacing.sm },
  actions: { position: 'absolute', right: spacing.page, bottom: spacing.lg },
  floatingButton: { paddingHorizontal: spacing.xxl, ...shadows.floating },
  todayButton: { backgroundColor: colors.white },
});
