import Bell from 'lucide-react-native/icons/bell';
import { useContext, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { PagedList } from '../../components/page/PagedList';
import { Screen } from '../../components/page/Screen';
import { ScreenHeader } from '../../components/page/ScreenHeader';
import { useOpenPane } from '../../components/page/useOpenPane';
import { RowSkeleton } from '../../components/state/contentSkeletons';
import { EmptyState } from '../../components/state/EmptyState';
import { useNotifications } from '../../data/hooks/notifications';
import { OpenLinkContext } from '../../openLinkContext';
import { usePlatform } from '../../platformContext';
import { NotificationRow } from './NotificationRow';
import { useUnreadIds } from './useUnreadIds';

export function NotificationsScreen() {
  const { t } = useTranslation();
  const openPane = useOpenPane();
  const platform = usePlatform();
  const openLink = useContext(OpenLinkContext);
  const query = useNotifications();
  const unreadIds = useUnreadIds(query.data);

  useEffect(() => {
    platform.notifications.requestPermission().catch(console.warn);
  }, [platform]);

  function openEvents() {
    openPane('Explore', 'events');
  }

  return (
    <Screen>
      <ScreenHeader title={t('notifications.title')} />
      <PagedList
        query={query}
        skeleton={<RowSkeleton count={6} />}
        empty={
          <EmptyState
            icon={Bell}
            title={t('notifications.emptyTitle')}
            message={t('notifications.emptyMessage')}
            action={{ title: t('notifications.emptyAction'), onPress: openEvents }}
          />
        }
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            isUnread={unreadIds.includes(item.id)}
            onPress={() => openLink(item.url)}
          />
        )}
      />
    </Screen>
  );
}
