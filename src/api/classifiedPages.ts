import {
  generatedApi,
  type ClassifiedAdPage,
  type ListClassifiedAdsApiArg,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const {
  useClassifiedAdPagesInfiniteQuery,
  useOwnClassifiedAdPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    classifiedAdPages: build.infiniteQuery<
      ClassifiedAdPage,
      ListClassifiedAdsApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/classifieds',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['classifieds'],
    }),
    ownClassifiedAdPages: build.infiniteQuery<ClassifiedAdPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/me/classifieds',
        params: { cursor: pageParam },
      }),
      providesTags: ['classifieds'],
    }),
  }),
});
