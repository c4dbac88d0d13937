import { createAction } from '@reduxjs/toolkit';
import type { ChatMessage } from './generated';

/** Dispatched for each notification.new event of the socket. */
export const notificationReceived = createAction<{ notificationId: string }>(
  'socket/notificationReceived',
);

/** Dispatched for each message from another user. */
export const messageReceived = createAction<ChatMessage>(
  'socket/messageReceived',
);
