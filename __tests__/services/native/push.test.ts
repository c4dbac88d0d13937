import notifee, { EventType } from '@notifee/react-native';
import { Linking } from 'react-native';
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

async function emitNotificationEvent(subscription, type) {
  await createNativePush().showLocalNotification(MESSAGE);
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [handleEvent] = notifee[subscription].mock.lastCall;
  await handleEvent({ type, detail: { notification } });
}

beforeEach(() => jest.clearAllMocks());

it.each(['onForegroundEvent', 'onBackgroundEvent'])(
  'opens the deep link of a press from %s',
  async subscription => {
    await emitNotificationEvent(subscription, EventType.PRESS);
    expect(Linking.openURL).toHaveBeenCalledWith('pacefolk://runs/1');
  },
);

it('opens nothing when the notification is dismissed', async () => {
  await emitNotificationEvent('onForegroundEvent', EventType.DISMISSED);
  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('requests the permission and returns no device token', async () => {
  expect(await createNativePush().registerDevice()).toBeNull();
  expect(notifee.requestPermission).toHaveBeenCalled();
});
