import {
  generatedApi,
  type ListLibraryRoutesApiArg,
  type ListOwnRoutesApiArg,
  type RoutePage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const {
  useLibraryRoutePagesInfiniteQuery,
  useOwnRoutePagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    libraryRoutePages: build.infiniteQuery<
      RoutePage,
      ListLibraryRoutesApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/routes',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['routes'],
    }),
    ownRoutePages: build.infiniteQuery<RoutePage, ListOwnRoutesApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/me/routes',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['routes'],
    }),
  }),
});
