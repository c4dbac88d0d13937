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
      // A group's card shows the viewer's status and the next run that the viewer can see.
      providesTags: (_result, _error, { segment }) =>
        segment === 'groups' ? ['discover', 'groups'] : ['discover'],
    }),
  }),
});
