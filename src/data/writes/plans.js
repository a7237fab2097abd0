import { getPlanTitle } from '../../format/plans';
import { i18n } from '../../i18n/i18n';
import { cachePlan, getPlanEndpoint } from '../plans/planCache';

export const planWrites = {
  savePlan: {
    getTitle: ({ fields }) => getPlanTitle(fields),
    merge: (_queued, next) => next,
    async send({ planId, fields }, { api, queryClient }) {
      cachePlan(queryClient, planId, await api.put(getPlanEndpoint(planId), fields));
    },
  },

  deletePlan: {
    getTitle: () => i18n.t('plans.delete.write'),
    async send({ planId }, { api, queryClient }) {
      await api.delete(getPlanEndpoint(planId));
      cachePlan(queryClient, planId, null);
    },
  },
};
