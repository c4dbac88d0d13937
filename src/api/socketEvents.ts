import { itemRefused, itemRemoved } from '../offline/sendQueueSlice';
import { TRANSIENT_ERROR_CODES } from '../offline/transientErrors';
import type { AppThunk } from '../store/createAppStore';
import type { ChatConnection } from './chatSocket';
import { ERROR_MESSAGES } from './errorMessages';
import {
  addTagTypes,
  generatedApi,
  type ChatMessage,
  type SocketFrames,
} from './generated';
import { addMessageToThread } from './messagePages';
import { messageReceived, notificationReceived } from './socketActions';

const { invalidateTags } = generatedApi.util;

function storeMessage(message: ChatMessage): AppThunk {
  return (dispatch, getState) => {
    const isOwn = message.senderId === getState().session.grant?.userId;
    const peerId = isOwn ? message.recipientId : message.senderId;
    dispatch(addMessageToThread(peerId, message));
    if (isOwn) {
      dispatch(itemRemoved(message.clientId));
    } else {
      dispatch(messageReceived(message));
    }
    dispatch(invalidateTags(['conversations']));
  };
}

export function handleSocketEvent(event: SocketFrames['server']): AppThunk {
  return dispatch => {
    switch (event.type) {
      case 'message.ack':
      case 'message.new':
        dispatch(storeMessage(event.message));
        break;
      case 'notification.new':
        dispatch(
          notificationReceived({ notificationId: event.notificationId }),
        );
        // A notification reports a change to one of these.
        dispatch(
          invalidateTags(['notifications', 'groups', 'runs', 'comments']),
        );
        break;
      case 'error':
        // After a transient error, the acknowledgement timeout sends the message again.
        if (
          event.clientId !== null &&
          !TRANSIENT_ERROR_CODES.includes(event.code)
        ) {
          const refusal = ERROR_MESSAGES[event.code];
          dispatch(itemRefused({ clientId: event.clientId, refusal }));
        }
        break;
    }
  };
}

/**
 * Refetches what the socket would have reported before connection opened. After a failure it
 * refetches every query in use, because their requests can have failed in the same outage.
 */
export function refetchMissedData(connection: ChatConnection) {
  return invalidateTags(
    connection.isAfterFailure
      ? [...addTagTypes]
      : ['conversations', 'messages', 'notifications'],
  );
}
