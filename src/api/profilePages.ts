import {
  generatedApi,
  type FollowPage,
  type ListProfileRunsApiArg,
  type RunPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

/** The three lists of follows. Each value is the list's URL path. */
export type FollowListPath =
  | `/users/${string}/${'followers' | 'following'}`
  | `/organisations/${string}/followers`;

export const { useProfileRunPagesInfiniteQuery, useFollowPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      profileRunPages: build.infiniteQuery<
        RunPage,
        ListProfileRunsApiArg,
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/users/${queryArg.userId}/runs`,
          params: { cursor: pageParam },
        }),
        providesTags: ['runs'],
      }),
      followPages: build.infiniteQuery<FollowPage, FollowListPath, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: queryArg,
          params: { cursor: pageParam },
        }),
        providesTags: ['follows'],
      }),
    }),
  });
