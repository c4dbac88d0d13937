import { generatedApi, type NotificationPage } from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useNotificationPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      notificationPages: build.infiniteQuery<NotificationPage, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ pageParam }) => ({
          url: '/notifications',
          params: { cursor: pageParam },
        }),
        providesTags: ['notifications'],
      }),
    }),
  });
