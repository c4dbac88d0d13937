import { useNavigation } from '@react-navigation/native';
import { useCountUnreadNotificationsQuery } from '../../api/generated';
import { IconButton } from '../common/IconButton';

export function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useCountUnreadNotificationsQuery().data?.count ?? 0;
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? `Notifications, ${unreadCount} unread`
          : 'Notifications'
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
