import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/Chip';
import { Headline } from '../../components/Headline';
import { SportChips } from '../../components/SportFilters';
import { StatsSkeleton } from '../../components/state/contentSkeletons';
import { ErrorNotice } from '../../components/state/Notice';
import { StatRow } from '../../components/StatRow';
import { formatDate } from '../../format/dates';
import { formatNumber } from '../../format/numbers';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { MonthChip } from './MonthChip';

function DistanceHeadline({ distanceM, month }) {
  const distance = useUnitFormat().formatDistanceWithUnit(distanceM, 1);
  if (!month) return <Headline i18nKey="history.allTimeHeadline" values={{ distance }} />;
  const monthName = formatDate(month, isThisYear(parseISO(month)) ? 'MMMM' : 'MMM yyyy');
  return <Headline i18nKey="history.monthHeadline" values={{ distance, month: monthName }} />;
}

function Filters({ filter, months, onChange }) {
  return (
    <ChipRow>
      <MonthChip
        months={months}
        value={filter.month}
        onChange={(month) => onChange({ ...filter, month })}
      />
      <SportChips value={filter.sport} onChange={(sport) => onChange({ ...filter, sport })} />
    </ChipRow>
  );
}

export function HistoryHeader({ history, filter, onFilterChange }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const { totals, months, sessions, query } = history;
  const hasContent = totals?.sessionCount > 0 || Boolean(filter.sport || filter.month);
  const shownTotals = hasContent ? totals : undefined;
  // An empty list and a failed next page show their errors themselves.
  const isErrorShown = sessions.length > 0 && !query.isFetchNextPageError;

  return (
    <View style={styles.header}>
      {shownTotals ? (
        <DistanceHeadline distanceM={shownTotals.distanceM} month={filter.month} />
      ) : (
        <Headline i18nKey="history.headline" />
      )}
      {hasContent && <Filters filter={filter} months={months} onChange={onFilterChange} />}
      {!totals && query.isLoading && <StatsSkeleton />}
      {shownTotals && (
        <StatRow
          fontSize={24}
          stats={[
            { label: t('history.sessionCount'), value: formatNumber(shownTotals.sessionCount) },
            unitFormat.getTimeStat(shownTotals.movingTimeS),
            unitFormat.getElevationStat(shownTotals.elevGainM),
          ]}
        />
      )}
      {isErrorShown && (
        <ErrorNotice
          error={history.error}
          action={{ title: t('common.retry'), onPress: history.refresh }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ header: { gap: 10, marginBottom: spacing.sm } });
