import {
  generatedApi,
  type BlockedUserPage,
  type ReportPage,
  type VerificationReviewPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export interface QueueFilter {
  /** Lists the past decisions instead of the open items. */
  isDecided: boolean;
}

export const {
  useBlockedUserPagesInfiniteQuery,
  useReportPagesInfiniteQuery,
  useVerificationPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    blockedUserPages: build.infiniteQuery<BlockedUserPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/me/blocks',
        params: { cursor: pageParam },
      }),
      providesTags: ['blocks'],
    }),
    reportPages: build.infiniteQuery<ReportPage, QueueFilter, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/moderation/reports',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['reports'],
    }),
    verificationPages: build.infiniteQuery<
      VerificationReviewPage,
      QueueFilter,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: '/moderation/verifications',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['verifications'],
    }),
  }),
});
