import { subWeeks } from 'date-fns/subWeeks';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/Chip';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { Row } from '../../components/Row';
import { SportChips } from '../../components/SportFilters';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { StatRow } from '../../components/StatRow';
import { Text } from '../../components/Text';
import { useCrewComparison } from '../../data/hooks/crews';
import { getWeekStart } from '../../format/dates';
import { useUnitFormat } from '../../format/useUnitFormat';
import { spacing } from '../../theme/metrics';
import { CrewLoader } from '../Crews/CrewLoader';
import { ComparisonRow } from './ComparisonRow';
import { WeekPicker } from './WeekPicker';
import { getWeekStats } from './weekStats';

const STAT_LABEL_KEYS = { distance: 'units.distanceLabel', best: 'crews.detail.best' };

function Comparison({ crew }) {
  const { t } = useTranslation();
  const unitFormat = useUnitFormat();
  const [weeksAgo, setWeeksAgo] = useState(0);
  const [sport, setSport] = useState();
  const weekStart = getWeekStart(subWeeks(new Date(), weeksAgo));
  const query = useCrewComparison(crew.id, { weekStart, sport });
  const rows = query.data?.totals.sessionCount > 0 ? query.data.items : [];
  const columnsKey = `crews.comparison.${sport === 'ride' ? 'speedColumns' : 'paceColumns'}`;

  const header = (
    <View style={styles.header}>
      <Card tone="dark" style={styles.summary}>
        <WeekPicker weeksAgo={weeksAgo} onChange={setWeeksAgo} />
        <StatRow
          stats={getWeekStats(query.data?.totals, {
            unitFormat,
            sport,
            labelKeys: STAT_LABEL_KEYS,
          })}
        />
        <Text variant="caption" color="muted">
          {t(sport ? 'crews.comparison.sportNote' : 'crews.comparison.note')}
        </Text>
      </Card>
      <ChipRow>
        <SportChips value={sport} onChange={setSport} />
      </ChipRow>
      {rows.length > 0 && (
        <Row isSpread>
          <Text variant="overline" color="muted" isDense>
            {t('crews.comparison.participation', {
              count: rows.filter((row) => row.rank !== null).length,
            })}
          </Text>
          <Text variant="caption" color="muted" align="right" isDense style={styles.columns}>
            {t(columnsKey, { unit: unitFormat.distanceUnit })}
          </Text>
        </Row>
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={crew.name} />
      <PagedList
        query={query}
        items={rows}
        header={header}
        keyExtractor={(row) => row.user.id}
        ItemSeparatorComponent={null}
        renderItem={({ item }) => <ComparisonRow row={item} topRow={rows[0]} sport={sport} />}
        skeleton={<RowSkeleton count={8} />}
        empty={
          <EmptyState
            icon={Trophy}
            title={t('crews.comparison.emptyTitle')}
            message={t('crews.comparison.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}

export function CrewComparisonScreen({ route }) {
  return (
    <CrewLoader crewId={route.params.crewId} isForMembers>
      {(crew) => <Comparison crew={crew} />}
    </CrewLoader>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  summary: { gap: spacing.lg },
  columns: { flexShrink: 1 },
});
