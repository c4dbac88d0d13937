import { createAction } from '@reduxjs/toolkit';

/** Dispatched for each notification.new event of the socket. */
export const notificationReceived = createAction<{ notificationId: string }>(
  'socket/notificationReceived',
);
