import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createNativePush } from '../../../src/services/native/push';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const MESSAGE = {
  id: '1',
  title: 'Run cancelled',
  body: 'Riverside easy 8',
  path: 'runs/1',
};

async function emitNotificationEvent(push, subscription, type) {
  await push.showLocalNotification(MESSAGE);
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [handleEvent] = notifee[subscription].mock.lastCall;
  await handleEvent({ type, detail: { notification } });
}

function recordPresses(push) {
  const paths = [];
  push.onPress(path => paths.push(path));
  return paths;
}

beforeEach(() => jest.clearAllMocks());

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'reports the path of a press from %s',
  async subscription => {
    const push = createNativePush();
    const paths = recordPresses(push);
    await emitNotificationEvent(push, subscription, EventType.PRESS);
    expect(paths).toEqual(['runs/1']);
  },
);

it('reports nothing when the notification is dismissed', async () => {
  const push = createNativePush();
  const paths = recordPresses(push);
  await emitNotificationEvent(push, 'onForegroundEvent', EventType.DISMISSED);
  expect(paths).toEqual([]);
});

it('reports an earlier press to the first listener only', async () => {
  const push = createNativePush();
  await emitNotificationEvent(push, 'onForegroundEvent', EventType.PRESS);
  expect(recordPresses(push)).toEqual(['runs/1']);
  expect(recordPresses(push)).toEqual([]);
});

it('reports the press that launched the app on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: { data: { path: 'runs/1' } },
  });
  const paths = recordPresses(createNativePush());
  platform.restore();
  await jest.runAllTimersAsync();
  expect(paths).toEqual(['runs/1']);
});

it('requests the permission and returns no device token', async () => {
  expect(await createNativePush().registerDevice()).toBeNull();
  expect(notifee.requestPermission).toHaveBeenCalled();
});
