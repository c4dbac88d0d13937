import dayjs from 'dayjs';
import type { ChatMessage } from '../../api/generated';
import type { QueuedMessage } from '../../offline/sendQueueSlice';
import type { MessageSubject } from './subjects';

const MAX_GROUP_GAP_MIN = 5;

interface ThreadEntry {
  key: string;
  text: string;
  createdAt: string;
  isOwn: boolean;
  subject: MessageSubject | null;
  queuedItem: QueuedMessage | null;
}

export interface ThreadRow extends ThreadEntry {
  isFirstOfDay: boolean;
  /** Whether the row is the last of consecutive messages from one user, and so shows the time. */
  isLastOfGroup: boolean;
}

function isSameGroup(older: ThreadEntry, newer: ThreadEntry): boolean {
  return (
    older.isOwn === newer.isOwn &&
    newer.queuedItem === null &&
    dayjs(newer.createdAt).isSame(older.createdAt, 'day') &&
    dayjs(newer.createdAt).diff(older.createdAt, 'minute') < MAX_GROUP_GAP_MIN
  );
}

/** Returns the thread newest first. A queued message that the server has stored appears once. */
export function buildThreadRows(
  peerId: string,
  messages: ChatMessage[],
  queuedMessages: QueuedMessage[],
): ThreadRow[] {
  const storedEntries = messages.map(message => {
    const isOwn = message.recipientId === peerId;
    return {
      key: isOwn ? message.clientId : message.id,
      text: message.text,
      createdAt: message.createdAt,
      isOwn,
      subject: message.subject,
      queuedItem: null,
    };
  });
  const queuedEntries = queuedMessages
    .filter(item => item.recipient.id === peerId)
    .filter(item => !storedEntries.some(({ key }) => key === item.clientId))
    .reverse()
    .map(item => ({
      key: item.clientId,
      text: item.text,
      // It has not been sent, so it belongs under today's separator.
      createdAt: new Date().toISOString(),
      isOwn: true,
      subject: null,
      queuedItem: item,
    }));

  const entries: ThreadEntry[] = [...queuedEntries, ...storedEntries];
  return entries.map((entry, index) => ({
    ...entry,
    isFirstOfDay:
      index === entries.length - 1 ||
      !dayjs(entry.createdAt).isSame(entries[index + 1].createdAt, 'day'),
    isLastOfGroup: index === 0 || !isSameGroup(entry, entries[index - 1]),
  }));
}
