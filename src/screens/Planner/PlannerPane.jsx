import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ScrollContent } from '../../components/page/ScrollContent';
import { Row } from '../../components/Row';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { ErrorNotice } from '../../components/state/Notice';
import { QueryView } from '../../components/state/QueryView';
import { useNow } from '../../data/hooks/clock';
import { usePlans } from '../../data/hooks/plans';
import { formatIsoDate, getWeekStart } from '../../format/dates';
import { colors } from '../../theme/colors';
import { shadows, spacing } from '../../theme/metrics';
import { EVENT_ROW_HEIGHT } from '../Events/EventRow';
import { Agenda } from './Agenda';
import { buildAgenda } from './agendaEntries';
import { useEventsThroughWeek } from './useEventsThroughWeek';
import { WeekStrip } from './WeekStrip';

const FLOATING_AREA_HEIGHT = 88;
/** From the top of the selected day's first row to the bottom of the list's viewport. */
const MIN_VISIBLE_HEIGHT = 2.5 * EVENT_ROW_HEIGHT + FLOATING_AREA_HEIGHT;

/** Scrolls the list no further than it takes to show the row at the offset given to `setRowOffset`. */
function useScrollToRow() {
  const ref = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [rowOffset, setRowOffset] = useState(0);

  useEffect(() => {
    ref.current.scrollTo({
      y: Math.max(0, rowOffset - Math.max(0, viewportHeight - MIN_VISIBLE_HEIGHT)),
    });
  }, [rowOffset, viewportHeight]);

  const onLayout = ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height);
  return { scrollProps: { ref, onLayout }, setRowOffset };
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

  const { scrollProps, setRowOffset } = useScrollToRow();
  const createAction = {
    title: t('plans.create'),
    icon: Plus,
    onPress: () => navigation.navigate('PlanEditor', { date: formatIsoDate(selectedDate) }),
  };
  // An empty week offers the action itself.
  const isWeekEmpty = plansQuery.data !== undefined && agenda.weekEntries.length === 0;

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
        {...scrollProps}
      >
        <QueryView query={plansQuery} skeleton={<RowSkeleton leading="tile" count={4} />}>
          {() => (
            <>
              <ErrorNotice
                error={eventsQuery.error}
                message={t('plans.eventsError')}
                action={{ title: t('common.retry'), onPress: () => eventsQuery.refetch() }}
              />
              <Agenda
                {...agenda}
                selectedDate={selectedDate}
                now={now}
                emptyAction={createAction}
                onSelectedRowLayout={setRowOffset}
              />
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
        {!isWeekEmpty && (
          <Button {...createAction} variant="contrast" style={styles.floatingButton} />
        )}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1 },
  content: { paddingBottom: FLOATING_AREA_HEIGHT },
  actions: { position: 'absolute', right: spacing.page, bottom: spacing.lg },
  floatingButton: { paddingHorizontal: spacing.xxl, ...shadows.floating },
  todayButton: { backgroundColor: colors.white },
});
