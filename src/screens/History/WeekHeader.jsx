import { addDays } from 'date-fns/addDays';
import { differenceInCalendarISOWeeks } from 'date-fns/differenceInCalendarISOWeeks';
import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';

const RECENT_WEEK_KEYS = ['history.thisWeek', 'history.lastWeek'];

export function WeekHeader({ week }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const monday = parseISO(week.weekStart);
  const sunday = addDays(monday, 6);
  const titleKey =
    RECENT_WEEK_KEYS[differenceInCalendarISOWeeks(new Date(), monday)] ?? 'history.weekRange';

  return (
    <Row isSpread style={styles.header}>
      <Text role="heading" variant="overline" color="muted">
        {t(titleKey, {
          start: formatDate(monday, isSameMonth(monday, sunday) ? 'd' : 'd MMM'),
          end: formatDate(sunday, isThisYear(sunday) ? 'd MMM' : 'd MMM yyyy'),
        })}
      </Text>
      {week.distanceM !== null && (
        <Text variant="tag" color="muted">
          {unitFormat.formatDistanceWithUnit(week.distanceM, 1)}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ header: { flexWrap: 'wrap', paddingTop: spacing.sm } });
