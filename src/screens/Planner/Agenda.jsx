import { isSameDay } from 'date-fns/isSameDay';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/state/EmptyState';
import { Text } from '../../components/Text';
import { formatIsoDate, getWeekStart } from '../../format/dates';
import { spacing } from '../../theme/metrics';
import { AgendaEntry } from './AgendaEntry';

/** `onSelectedRowLayout` gets the offset of the first row on or after `selectedDate`. */
export function Agenda({
  weekEntries,
  laterEntries,
  selectedDate,
  now,
  emptyAction,
  onSelectedRowLayout,
}) {
  const { t } = useTranslation();
  const isPastWeek = getWeekStart(selectedDate) < getWeekStart(now);
  const measuredEntry = weekEntries.find(
    ({ startAt }) => formatIsoDate(startAt) >= formatIsoDate(selectedDate),
  );

  function renderEntry(entry) {
    const row = (
      <AgendaEntry
        key={entry.id}
        entry={entry}
        now={now}
        isSelected={isSameDay(entry.startAt, selectedDate)}
      />
    );
    if (entry !== measuredEntry) return row;
    return (
      <View
        key={entry.id}
        onLayout={({ nativeEvent }) => onSelectedRowLayout(nativeEvent.layout.y)}
      >
        {row}
      </View>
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
          action={!isPastWeek && emptyAction}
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

const styles = StyleSheet.create({ laterHeading: { marginTop: spacing.sm } });
