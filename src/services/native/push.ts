import notifee, {
  AndroidImportance,
  EventType,
  type Event,
} from '@notifee/react-native';
import { Linking } from 'react-native';
import { LINK_PREFIX } from '../../config/links';
import { lightPalette } from '../../styles/colors';
import type { Push } from '../push';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Runs, groups and messages',
  importance: AndroidImportance.HIGH,
};

async function openPressedNotification({ type, detail }: Event): Promise<void> {
  const path = detail.notification?.data?.path;
  if (type === EventType.PRESS && typeof path === 'string') {
    await Linking.openURL(LINK_PREFIX + path);
  }
}

/** Local notifications only. Without a push vendor there is no device token or remote message. */
export function createNativePush(): Push {
  notifee.onForegroundEvent(openPressedNotification);
  notifee.onBackgroundEvent(openPressedNotification);
  return {
    async registerDevice() {
      await notifee.requestPermission();
      return null;
    },
    onMessage: () => () => {},
    async showLocalNotification({ id, title, body, path }) {
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { path },
        android: {
          channelId: await notifee.createChannel(ANDROID_CHANNEL),
          smallIcon: 'ic_notification',
          color: lightPalette.accentForeground,
          pressAction: { id: 'default' },
        },
      });
    },
  };
}
