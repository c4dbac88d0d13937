import type { AppThunk } from '../store/createAppStore';
import {
  generatedApi,
  type ChatMessage,
  type ConversationPage,
  type MessagePage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

const THREAD_PAGE_SIZE = 40;

export const messagePagesApi = generatedApi.injectEndpoints({
  endpoints: build => ({
    conversationPages: build.infiniteQuery<ConversationPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/conversations',
        params: { cursor: pageParam },
      }),
      providesTags: ['conversations'],
    }),
    messagePages: build.infiniteQuery<MessagePage, { userId: string }, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `/conversations/${encodeURIComponent(queryArg.userId)}/messages`,
        params: { cursor: pageParam, limit: THREAD_PAGE_SIZE },
      }),
      providesTags: ['messages'],
    }),
  }),
});

export const {
  useConversationPagesInfiniteQuery,
  useMessagePagesInfiniteQuery,
} = messagePagesApi;

function insertMessage(userId: string, message: ChatMessage) {
  return messagePagesApi.util.updateQueryData(
    'messagePages',
    { userId },
    ({ pages }) => {
      if (!pages.some(page => page.items.some(({ id }) => id === message.id))) {
        pages[0].items.unshift(message);
        pages[0].items.sort(
          (first, second) =>
            Date.parse(second.createdAt) - Date.parse(first.createdAt),
        );
      }
    },
  );
}

/** Adds message to the thread with userId. An unloaded thread is fetched, for offline use. */
export function addMessageToThread(
  userId: string,
  message: ChatMessage,
): AppThunk<Promise<void>> {
  return async dispatch => {
    dispatch(insertMessage(userId, message));
    // This joins a running request, whose response can predate the message and would replace it.
    await dispatch(
      messagePagesApi.endpoints.messagePages.initiate(
        { userId },
        { subscribe: false },
      ),
    );
    dispatch(insertMessage(userId, message));
  };
}

/** Clears the cached unread count of the conversation that ends with lastMessageId. */
export function clearUnreadCount(lastMessageId: string): AppThunk {
  const { updateQueryData } = messagePagesApi.util;
  return dispatch => {
    let readCount = 0;
    dispatch(
      updateQueryData('conversationPages', undefined, ({ pages }) => {
        const conversation = pages
          .flatMap(page => page.items)
          .find(({ lastMessage }) => lastMessage.id === lastMessageId);
        if (conversation) {
          readCount = conversation.unreadCount;
          conversation.unreadCount = 0;
        }
      }),
    );
    dispatch(
      updateQueryData('countUnreadMessages', undefined, total => {
        total.count = Math.max(total.count - readCount, 0);
      }),
    );
  };
}
