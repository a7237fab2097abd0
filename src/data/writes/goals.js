import { i18n } from '../../i18n/i18n';
import { getGoalEndpoint, getGoalKey } from '../goals/goalCache';
import { queryKeys } from '../queries/queryKeys';

export const goalWrites = {
  setGoalTargets: {
    getTitle: () => i18n.t('goals.editor.title'),
    merge: (_queued, next) => next,
    async send({ weekStart, targets }, { api, queryClient }) {
      const goal = await api.put(getGoalEndpoint(weekStart), targets);
      queryClient.setQueryData(getGoalKey(weekStart), goal);
      // The targets carry into later weeks, one of which may have begun since the edit.
      queryClient.invalidateQueries({ queryKey: queryKeys.goals });
    },
  },
};
