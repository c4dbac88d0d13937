import {
  generatedApi,
  type ListParticipantsApiArg,
  type ParticipantPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const { useParticipantPagesInfiniteQuery } =
  generatedApi.injectEndpoints({
    endpoints: build => ({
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
