import {
  generatedApi,
  type DiscoverPage,
  type ListDiscoverResultsApiArg,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useDiscoverPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    discoverPages: build.infiniteQuery<
      DiscoverPage,
      ListDiscoverResultsApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/discover',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['discover'],
    }),
  }),
});
