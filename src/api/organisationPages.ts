import {
  generatedApi,
  type EventPromotionPage,
  type ListManagerCandidatesApiArg,
  type ListOrganisationEventsApiArg,
  type ManagerPage,
  type OwnOrganisationPage,
  type RunPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

export const {
  useOwnOrganisationPagesInfiniteQuery,
  useOrganisationEventPagesInfiniteQuery,
  useEventPromotionPagesInfiniteQuery,
  useManagerPagesInfiniteQuery,
  useManagerCandidatePagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    ownOrganisationPages: build.infiniteQuery<
      OwnOrganisationPage,
      void,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/me/organisations',
        params: { cursor: pageParam },
      }),
      providesTags: ['organisations'],
    }),
    organisationEventPages: build.infiniteQuery<
      RunPage,
      ListOrganisationEventsApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `/organisations/${queryArg.organisationId}/events`,
        params: { period: queryArg.period, cursor: pageParam },
      }),
      providesTags: ['runs'],
    }),
    eventPromotionPages: build.infiniteQuery<
      EventPromotionPage,
      string,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organisationId, pageParam }) => ({
        url: `/organisations/${organisationId}/promotions`,
        params: { cursor: pageParam },
      }),
      providesTags: ['runs'],
    }),
    managerPages: build.infiniteQuery<ManagerPage, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg: organisationId, pageParam }) => ({
        url: `/organisations/${organisationId}/managers`,
        params: { cursor: pageParam },
      }),
      providesTags: ['organisations'],
    }),
    managerCandidatePages: build.infiniteQuery<
      ManagerPage,
      ListManagerCandidatesApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: `/organisations/${queryArg.organisationId}/manager-candidates`,
        params: { query: queryArg.query, cursor: pageParam },
      }),
      providesTags: ['organisations'],
    }),
  }),
});
