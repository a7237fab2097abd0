import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useMarkNotificationsRead } from '../../data/hooks/notifications';

/**
 * Marks `notifications` as read once they are on screen, and returns the IDs of those that were
 * unread, so that they keep their mark until the user leaves.
 */
export function useUnreadIds(notifications = []) {
  const isFocused = useIsFocused();
  const { mutate: markRead } = useMarkNotificationsRead();
  const [unreadIds, setUnreadIds] = useState([]);
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const newestUnreadAt = unreadNotifications[0]?.createdAt;

  useEffect(() => {
    if (isFocused && newestUnreadAt) markRead(newestUnreadAt);
  }, [isFocused, markRead, newestUnreadAt]);

  const addedIds = unreadNotifications.map(({ id }) => id).filter((id) => !unreadIds.includes(id));
  if (addedIds.length > 0) setUnreadIds([...unreadIds, ...addedIds]);
  return unreadIds;
}
