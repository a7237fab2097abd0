import { addWeeks } from 'date-fns/addWeeks';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Headline } from '../../components/Headline';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../format/dates';
import { modeColors } from '../../theme/colors';
import { radii, spacing } from '../../theme/metrics';
import { createStylesHook } from '../../theme/tone';

const MAX_DOT_COUNT = 3;
/** Below this width, "September 2027" does not fit beside the two buttons. */
const FULL_MONTH_MIN_WIDTH = 385;

function DayButton({ date, entries, isToday, isSelected, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const unselectedColor = isToday ? 'accent' : 'text';
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      label={t('plans.dayLabel', { day: formatDate(date, 'EEEE d MMMM'), count: entries.length })}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="tag" color="muted" isDense>
        {formatDate(date, 'EEEEE')}
      </Text>
      <View style={[styles.disc, isToday && styles.today, isSelected && styles.selected]}>
        <Text variant="button" color={isSelected ? 'inverse' : unselectedColor} isDense>
          {formatDate(date, 'd')}
        </Text>
      </View>
      <Row gap={3} style={styles.dots}>
        {entries.slice(0, MAX_DOT_COUNT).map(({ id, sport }) => (
          <View key={id} style={[styles.dot, { backgroundColor: modeColors[sport] }]} />
        ))}
      </Row>
    </Touchable>
  );
}

/** The month, and the days of the week of `selectedDate` with a dot for each of `entries`. */
export function WeekStrip({ selectedDate, now, entries, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const monthPattern = useWindowDimensions().width < FULL_MONTH_MIN_WIDTH ? 'MMM' : 'MMMM';
  const dates = eachDayOfInterval({
    start: startOfISOWeek(selectedDate),
    end: endOfISOWeek(selectedDate),
  });

  return (
    <View style={styles.strip}>
      <Row style={styles.header}>
        <Headline
          i18nKey="plans.month"
          values={{
            month: formatDate(selectedDate, monthPattern),
            year: formatDate(selectedDate, 'yyyy'),
          }}
          style={styles.month}
        />
        <IconButton
          icon={ChevronLeft}
          variant="fill"
          label={t('plans.previousWeek')}
          onPress={() => onSelect(addWeeks(selectedDate, -1))}
        />
        <IconButton
          icon={ChevronRight}
          variant="fill"
          label={t('plans.nextWeek')}
          onPress={() => onSelect(addWeeks(selectedDate, 1))}
        />
      </Row>
      <Row gap={0} role="radiogroup" style={styles.days}>
        {dates.map((date, index) => (
          <DayButton
            key={index}
            date={date}
            entries={entries.filter(({ startAt }) => isSameDay(startAt, date))}
            isToday={isSameDay(date, now)}
            isSelected={isSameDay(date, selectedDate)}
            onPress={() => onSelect(date)}
          />
        ))}
      </Row>
    </View>
  );
}

const useStyles = createStylesHook((palette) => ({
  strip: { gap: spacing.md, paddingVertical: spacing.xs },
  header: { paddingHorizontal: spacing.page },
  month: { flex: 1 },
  days: { paddingHorizontal: 6 },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 38,
    height: 38,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  today: { backgroundColor: palette.accentFill },
  selected: { backgroundColor: palette.text },
  dots: { height: 6 },
  dot: { width: 6, height: 6, borderRadius: radii.full },
}));
