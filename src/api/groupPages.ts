import {
  generatedApi,
  type GroupMemberPage,
  type GroupPage,
  type ListGroupBansApiArg,
  type ListGroupMembersApiArg,
  type ListGroupRunsApiArg,
  type ListMembershipRequestsApiArg,
  type MembershipRequestPage,
  type RunPage,
} from './generated';
import { CURSOR_PAGINATION, type Cursor } from './pagination';

function buildGroupUrl(groupId: string, collection: string): string {
  return `/groups/${encodeURIComponent(groupId)}/${collection}`;
}

export const {
  useOwnGroupPagesInfiniteQuery,
  useGroupRunPagesInfiniteQuery,
  useGroupMemberPagesInfiniteQuery,
  useGroupBanPagesInfiniteQuery,
  useMembershipRequestPagesInfiniteQuery,
} = generatedApi.injectEndpoints({
  endpoints: build => ({
    ownGroupPages: build.infiniteQuery<GroupPage, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ pageParam }) => ({
        url: '/me/groups',
        params: { cursor: pageParam },
      }),
      providesTags: ['groups'],
    }),
    groupRunPages: build.infiniteQuery<RunPage, ListGroupRunsApiArg, Cursor>({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildGroupUrl(queryArg.groupId, 'runs'),
        params: { cursor: pageParam },
      }),
      providesTags: ['groups', 'runs'],
    }),
    groupMemberPages: build.infiniteQuery<
      GroupMemberPage,
      ListGroupMembersApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildGroupUrl(queryArg.groupId, 'members'),
        params: { query: queryArg.query, cursor: pageParam },
      }),
      providesTags: ['groups'],
    }),
    groupBanPages: build.infiniteQuery<
      GroupMemberPage,
      ListGroupBansApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildGroupUrl(queryArg.groupId, 'bans'),
        params: { cursor: pageParam },
      }),
      providesTags: ['groups'],
    }),
    membershipRequestPages: build.infiniteQuery<
      MembershipRequestPage,
      ListMembershipRequestsApiArg,
      Cursor
    >({
      infiniteQueryOptions: CURSOR_PAGINATION,
      query: ({ queryArg, pageParam }) => ({
        url: buildGroupUrl(queryArg.groupId, 'requests'),
        params: { cursor: pageParam },
      }),
      providesTags: ['groups'],
    }),
  }),
});
