import { useMutation } from '@tanstack/react-query';
import { useAccount } from '../accountContext';
import { queryKeys } from '../queries/queryKeys';
import { useApiQuery, usePagedQuery } from '../queries/useApiQuery';

export function useNotifications() {
  // The bell may have announced a notification that a fresh cached list does not have yet.
  return usePagedQuery(queryKeys.notifications, '/notifications', { staleTime: 0 });
}

export function useUnreadCount() {
  const { data } = useApiQuery(queryKeys.notifications, '/notifications/unread-count');
  return data?.unreadCount ?? 0;
}

/** The mutation takes the `createdAt` of the newest notification that the user has seen. */
export function useMarkNotificationsRead() {
  const { api, queryClient } = useAccount();
  return useMutation({
    networkMode: 'online',
    mutationFn: (until) => api.post('/notifications/read', { until }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}
