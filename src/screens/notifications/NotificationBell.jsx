import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../components';
import {useUnreadNotificationCount} from '../../hooks/useNotifications';

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
