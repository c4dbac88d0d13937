import { useEffect } from 'react';
import type { ChatConnection } from '../api/chatSocket';
import { useQueuedMessages } from './useSendQueue';

export const ACK_TIMEOUT_MS = 10_000;

/** Sends the first pending message. The server's reply settles it, which sends the next. */
export function useMessageDelivery(connection: ChatConnection | null): void {
  const message = useQueuedMessages().find(({ refusal }) => refusal === null);

  useEffect(() => {
    if (!connection || !message) {
      return undefined;
    }
    connection.send({
      type: 'message.send',
      clientId: message.clientId,
      recipientId: message.recipient.id,
      text: message.text,
      subject: message.subject,
    });
    // No reply means a dead connection. The next connection sends the message again.
    const timer = setTimeout(connection.reconnect, ACK_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [connection, message]);
}
