import { buildUserSummary, VIEWER_ID } from './users';

export const PEER = buildUserSummary({ id: 'peer-id' });

export function buildMessage(overrides = {}) {
  return {
    id: 'message-id',
    clientId: 'client-id',
    senderId: PEER.id,
    recipientId: VIEWER_ID,
    text: 'We wait at each bridge.',
    createdAt: new Date().toISOString(),
    subject: null,
    ...overrides,
  };
}

/** Returns the message that the server stores for a message.send event. */
export function buildStoredMessage({ clientId, text, recipientId }) {
  return buildMessage({
    id: `stored-${clientId}`,
    senderId: VIEWER_ID,
    clientId,
    text,
    recipientId,
  });
}

export function buildMessagePage(items = [], overrides = {}) {
  return { items, nextCursor: null, peer: PEER, ...overrides };
}

export function buildComment(overrides = {}) {
  return {
    id: 'comment-id',
    clientId: 'client-id',
    text: 'Is there somewhere to leave a jacket?',
    createdAt: new Date().toISOString(),
    author: PEER,
    isByOrganiser: false,
    canDelete: false,
    ...overrides,
  };
}

export function buildCommentPage(items = []) {
  return { items, nextCursor: null, totalCount: items.length };
}
