import { endOfISOWeek } from 'date-fns/endOfISOWeek';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { subWeeks } from 'date-fns/subWeeks';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatDate } from '../../format/dates';

const TITLE_KEYS = { 0: 'crews.comparison.thisWeek', 1: 'crews.comparison.lastWeek' };

export function WeekPicker({ weeksAgo, onChange }) {
  const { t } = useTranslation();
  const day = subWeeks(new Date(), weeksAgo);
  const range = t('crews.comparison.range', {
    start: formatDate(startOfISOWeek(day), 'd MMM'),
    end: formatDate(endOfISOWeek(day), 'd MMM yyyy'),
  });
  return (
    <Row>
      <View aria-live="polite" style={styles.texts}>
        <Text role="heading" variant="title">
          {t(TITLE_KEYS[weeksAgo] ?? 'crews.comparison.weeksAgo', { count: weeksAgo })}
        </Text>
        <Text variant="caption" color="muted">
          {range}
        </Text>
      </View>
      <IconButton
        icon={ChevronLeft}
        label={t('crews.comparison.previous')}
        onPress={() => onChange(weeksAgo + 1)}
      />
      <IconButton
        icon={ChevronRight}
        label={t('crews.comparison.next')}
        isDisabled={weeksAgo === 0}
        onPress={() => onChange(weeksAgo - 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
