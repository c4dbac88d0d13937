import {
  generatedApi,
  type ListNearbyRunnersApiArg,
  type NearbyRunnerPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useNearbyRunnerPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      nearbyRunnerPages: build.infiniteQuery<
        NearbyRunnerPage,
        ListNearbyRunnersApiArg,
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/discover/runners',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['discover'],
      }),
    }),
  });
