import {
  generatedApi,
  type ListOwnRunsApiArg,
  type ListParticipantsApiArg,
  type ParticipantPage,
  type RunPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useOwnRunPagesInfiniteQuery, useParticipantPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
      ownRunPages: build.infiniteQuery<RunPage, ListOwnRunsApiArg, Cursor>({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: '/me/runs',
          params: { ...queryArg, cursor: pageParam },
        }),
        providesTags: ['runs'],
      }),
      participantPages: build.infiniteQuery<
        ParticipantPage,
        ListParticipantsApiArg,
        Cursor
      >({
        infiniteQueryOptions: CURSOR_PAGINATION,
        query: ({ queryArg, pageParam }) => ({
          url: `/runs/${queryArg.runId}/participants`,
          params: { cursor: pageParam },
        }),
        providesTags: ['runs'],
      }),
    }),
  });
