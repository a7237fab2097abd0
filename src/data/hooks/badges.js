import { queryKeys } from '../queries/queryKeys';
import { useApiQuery } from '../queries/useApiQuery';

/** @typedef {import('../api/schema').components['schemas']['Badge']} Badge */

export function useBadges() {
  return useApiQuery(queryKeys.badges, '/badges');
}
