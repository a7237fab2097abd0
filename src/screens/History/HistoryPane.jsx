import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/page/PagedList';
import { SessionRow } from '../../components/session/SessionRow';
import { SPORT_ICONS } from '../../components/SportPicker';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { useSessionHistory } from '../../data/hooks/sessions';
import { HistoryHeader } from './HistoryHeader';
import { insertWeekHeaders } from './insertWeekHeaders';
import { WeekHeader } from './WeekHeader';

const NO_FILTER = {};

function EmptyHistory({ filter, onClearFilter }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFiltered = Boolean(filter.sport || filter.month);
  const keyPrefix = isFiltered ? 'history.noMatch' : 'history.empty';
  return (
    <EmptyState
      icon={SPORT_ICONS[filter.sport ?? 'run']}
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`)}
      action={{
        title: t(`${keyPrefix}.action`),
        onPress: isFiltered ? onClearFilter : () => navigation.navigate('Record'),
      }}
      minorAction={
        !isFiltered && {
          title: t('files.import.fromHistory'),
          onPress: () => navigation.navigate('ImportExport'),
        }
      }
    />
  );
}

function renderItem({ item }) {
  return item.isWeek ? <WeekHeader week={item} /> : <SessionRow session={item} />;
}

export function HistoryPane() {
  const [filter, setFilter] = useState(NO_FILTER);
  const history = useSessionHistory(filter);
  const { sessions, query } = history;
  const isComplete = query.data !== undefined && !query.hasNextPage;
  const items = useMemo(() => insertWeekHeaders(sessions, { isComplete }), [sessions, isComplete]);

  return (
    <PagedList
      query={query}
      items={items}
      getItemType={(item) => (item.isWeek ? 'week' : 'session')}
      renderItem={renderItem}
      onRefresh={history.refresh}
      header={<HistoryHeader history={history} filter={filter} onFilterChange={setFilter} />}
      skeleton={<RowSkeleton leading="thumbnail" count={6} />}
      empty={<EmptyHistory filter={filter} onClearFilter={() => setFilter(NO_FILTER)} />}
    />
  );
}
