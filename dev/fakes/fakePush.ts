import { nanoid } from '@reduxjs/toolkit';
import type { Push, PushMessage } from '../../src/services/push';
import { defineFakeAction } from './controls';

/** Adds a device token and test messages to localPush, which displays the notifications. */
export function createFakePush(localPush: Omit<Push, 'onMessage'>): Push {
  const deviceToken = `fake-${nanoid()}`;
  const listeners = new Set<(message: PushMessage) => void>();

  defineFakeAction('Send a test notification', () => {
    const message = {
      id: nanoid(),
      title: 'Test notification',
      body: 'Press it to open Runs & Events.',
      path: 'runs',
    };
    listeners.forEach(listener => listener(message));
  });

  return {
    ...localPush,
    async registerDevice() {
      await localPush.registerDevice();
      return deviceToken;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
