import { useQuery } from '@tanstack/react-query';
import { formatIsoDate } from '../../format/dates';
import { useAccount } from '../accountContext';
import { queryKeys } from '../queries/queryKeys';

/** `today` is not part of the key, so that yesterday's response still shows offline. */
export function useAnalysis(sport) {
  const { api } = useAccount();
  return useQuery({
    queryKey: [...queryKeys.analysis, sport],
    queryFn: () => api.get('/analysis', { params: { sport, today: formatIsoDate(new Date()) } }),
  });
}
