import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from '../../data/hooks/notifications';

/** Opens the inbox, and carries a dot while something in it is unread. */
export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon={Bell}
      label={count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title')}
      hasBadge={count > 0}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
