import { QueryClient } from '@tanstack/react-query';
import { queryKeys } from '../queries/queryKeys';
import { getQueryKey } from '../queries/useApiQuery';
import { cacheSession } from './sessionCache';
import { listMonthTotals } from './sessionTotals';

const TOTALS_KEY = getQueryKey(queryKeys.sessions, '/session-totals');
const FILTERS = [{}, { sport: 'run' }, { sport: 'ride' }, { month: '2026-04' }];
const RUN = {
  id: 'a',
  sport: 'run',
  startedAt: '2026-05-01T07:00:00Z',
  localDate: '2026-05-01',
  distanceM: 5000,
  movingTimeS: 1500,
  elevGainM: 20,
};

function createEmptyCache() {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const listKeys = FILTERS.map((filter) => getQueryKey(queryKeys.sessions, '/sessions', filter));
  listKeys.forEach((key) => queryClient.setQueryData(key, { pages: [{ items: [] }] }));
  queryClient.setQueryData(TOTALS_KEY, { items: [] });
  return {
    queryClient,
    countItems: () => listKeys.map((key) => queryClient.getQueryData(key).pages[0].items.length),
    listMonths: () => listMonthTotals(queryClient.getQueryData(TOTALS_KEY).items),
  };
}

test('adds a session to the lists whose filter it matches', () => {
  const { queryClient, countItems } = createEmptyCache();

  cacheSession(queryClient, RUN.id, RUN);

  expect(countItems()).toEqual([1, 1, 0, 0]);
});

test('counts a changed session once in the totals', () => {
  const { queryClient, listMonths } = createEmptyCache();
  cacheSession(queryClient, RUN.id, RUN);

  cacheSession(queryClient, RUN.id, { ...RUN, distanceM: 3000 });

  expect(listMonths()).toMatchObject([{ month: '2026-05', sessionCount: 1, distanceM: 3000 }]);
});

test('removes a deleted session from lists and totals', () => {
  const { queryClient, countItems, listMonths } = createEmptyCache();
  cacheSession(queryClient, RUN.id, RUN);

  cacheSession(queryClient, RUN.id, null);

  expect(countItems()).toEqual([0, 0, 0, 0]);
  expect(listMonths()).toEqual([]);
});
