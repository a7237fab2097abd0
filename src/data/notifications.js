import { QueryObserver } from '@tanstack/react-query';
import { queryKeys } from './queries/queryKeys';

/** Registers the push token once per launch. As a query, it is retried on focus and reconnect. */
export function startPushRegistration({ api, platform, queryClient }) {
  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.pushToken,
    staleTime: Infinity,
    meta: { isPersisted: false },
    async queryFn() {
      const token = await platform.push.getToken();
      if (token) await api.put('/me/push-token', { token });
      return token;
    },
  });
  return observer.subscribe(() => {});
}

export function startPushDisplay({ platform }) {
  return platform.push.onMessage((content) => {
    platform.notifications.display(content).catch(console.warn);
  });
}

export function startInboxSync({ realtime, queryClient }) {
  return realtime.subscribe('notification.added', () =>
    queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  );
}
