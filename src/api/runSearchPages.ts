import {
  generatedApi,
  type ListRunsApiArg,
  type RunSearchPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useRunPagesInfiniteQuery } = generatedApi.injectEndpoints({
  endpoints: build => ({
    runPages: build.infiniteQuery<RunSearchPage, ListRunsApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/runs',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['runs', 'groups'],
    }),
  }),
});
