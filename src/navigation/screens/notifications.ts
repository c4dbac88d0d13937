import type { ScreenDefinitions } from '../screenDefinition';

export type NotificationParamList = {
  Notifications: undefined;
  NotificationSettings: undefined;
};

export const notificationScreens: ScreenDefinitions<NotificationParamList> = {};
