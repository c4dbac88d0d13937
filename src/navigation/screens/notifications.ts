import { NotificationSettingsScreen } from '../../screens/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/notifications/NotificationsScreen';
import type { ScreenDefinitions } from '../screenDefinition';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinitions<NotificationParamList> = {
  Notifications: { component: NotificationsScreen, path: 'notifications' },
  NotificationSettings: {
    component: NotificationSettingsScreen,
    path: 'settings/notifications',
  },
};
