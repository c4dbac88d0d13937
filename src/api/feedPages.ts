import { generatedApi, type FeedPage } from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useFeedPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    feedPages: build.infiniteQuery<FeedPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/feed',
        params: { cursor: pageParam },
      }),
      providesTags: ['feed', 'follows', 'runs'],
    }),
  }),
});
