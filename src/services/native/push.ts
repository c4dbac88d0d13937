import notifee, {
  AndroidImportance,
  EventType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { lightPalette } from '../../styles/colors';
import type { Push } from '../push';

const ANDROID_CHANNEL = {
  id: 'activity',
  name: 'Runs, groups and messages',
  importance: AndroidImportance.HIGH,
};

/** Local notifications only. Without a push vendor there is no device token or remote message. */
export function createNativePush(): Push {
  let pressListener: ((path: string) => void) | null = null;
  let pendingPath: string | null = null;

  function reportPress(notification: Notification | undefined): void {
    const path = notification?.data?.path;
    if (typeof path !== 'string') {
      return;
    }
    if (pressListener) {
      pressListener(path);
    } else {
      pendingPath = path;
    }
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS queues the press that launched the app as an event. Android can drop that event.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(launch => reportPress(launch?.notification));
  }

  return {
    async registerDevice() {
      await notifee.requestPermission();
      return null;
    },
    onMessage: () => () => {},
    onPress(listener) {
      pressListener = listener;
      if (pendingPath !== null) {
        listener(pendingPath);
        pendingPath = null;
      }
      return () => {
        pressListener = null;
      };
    },
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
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
