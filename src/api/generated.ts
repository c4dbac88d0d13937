// Generated from server/openapi.json by npm run generate:api. Do not edit.
import { baseApi as api } from './baseApi';
export const addTagTypes = [
  'runs',
  'groups',
  'sessions',
  'identityProviders',
  'accounts',
  'users',
  'discover',
  'classifieds',
  'messages',
  'comments',
  'feed',
  'follows',
  'geodata',
  'health',
  'conversations',
  'notifications',
  'unreadNotifications',
  'notificationPreferences',
  'pushDevices',
  'organisations',
  'routes',
  'reports',
  'verifications',
  'blocks',
  'subscriptions',
  'towns',
] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: build => ({
      listRuns: build.query<ListRunsApiResponse, ListRunsApiArg>({
        query: queryArg => ({
          url: `/runs`,
          params: {
            datePreset: queryArg.datePreset,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            weekdays: queryArg.weekdays,
            timesOfDay: queryArg.timesOfDay,
            activities: queryArg.activities,
            levels: queryArg.levels,
            types: queryArg.types,
            minPaceSecPerKm: queryArg.minPaceSecPerKm,
            maxPaceSecPerKm: queryArg.maxPaceSecPerKm,
            minDistanceM: queryArg.minDistanceM,
            maxDistanceM: queryArg.maxDistanceM,
            hasRemainingCapacity: queryArg.hasRemainingCapacity,
            isFromOwnGroups: queryArg.isFromOwnGroups,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['runs', 'groups'],
      }),
      createRun: build.mutation<CreateRunApiResponse, CreateRunApiArg>({
        query: queryArg => ({
          url: `/runs`,
          method: 'POST',
          body: queryArg.runCreation,
        }),
        invalidatesTags: ['runs', 'groups'],
      }),
      countRuns: build.query<CountRunsApiResponse, CountRunsApiArg>({
        query: queryArg => ({
          url: `/run-count`,
          params: {
            datePreset: queryArg.datePreset,
            fromDate: queryArg.fromDate,
            toDate: queryArg.toDate,
            weekdays: queryArg.weekdays,
            timesOfDay: queryArg.timesOfDay,
            activities: queryArg.activities,
            levels: queryArg.levels,
            types: queryArg.types,
            minPaceSecPerKm: queryArg.minPaceSecPerKm,
            maxPaceSecPerKm: queryArg.maxPaceSecPerKm,
            minDistanceM: queryArg.minDistanceM,
            maxDistanceM: queryArg.maxDistanceM,
            hasRemainingCapacity: queryArg.hasRemainingCapacity,
            isFromOwnGroups: queryArg.isFromOwnGroups,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
          },
        }),
        providesTags: ['runs', 'groups'],
      }),
      searchNames: build.query<SearchNamesApiResponse, SearchNamesApiArg>({
        query: queryArg => ({
          url: `/name-search`,
          params: {
            query: queryArg.query,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
          },
        }),
        providesTags: ['runs', 'groups'],
      }),
      signUp: build.mutation<SignUpApiResponse, SignUpApiArg>({
        query: queryArg => ({
          url: `/accounts`,
          method: 'POST',
          body: queryArg.signUpInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      signIn: build.mutation<SignInApiResponse, SignInApiArg>({
        query: queryArg => ({
          url: `/sessions`,
          method: 'POST',
          body: queryArg.signInInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      signOutEverywhere: build.mutation<
        SignOutEverywhereApiResponse,
        SignOutEverywhereApiArg
      >({
        query: () => ({ url: `/sessions`, method: 'DELETE' }),
        invalidatesTags: ['sessions'],
      }),
      requestCode: build.mutation<RequestCodeApiResponse, RequestCodeApiArg>({
        query: queryArg => ({
          url: `/codes`,
          method: 'POST',
          body: queryArg.codeRequestInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      signInWithCode: build.mutation<
        SignInWithCodeApiResponse,
        SignInWithCodeApiArg
      >({
        query: queryArg => ({
          url: `/sessions/code`,
          method: 'POST',
          body: queryArg.codeSignInInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      resetPassword: build.mutation<
        ResetPasswordApiResponse,
        ResetPasswordApiArg
      >({
        query: queryArg => ({
          url: `/password-resets`,
          method: 'POST',
          body: queryArg.passwordResetInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      listIdentityProviders: build.query<
        ListIdentityProvidersApiResponse,
        ListIdentityProvidersApiArg
      >({
        query: () => ({ url: `/identity-providers` }),
        providesTags: ['identityProviders'],
      }),
      signInWithProvider: build.mutation<
        SignInWithProviderApiResponse,
        SignInWithProviderApiArg
      >({
        query: queryArg => ({
          url: `/sessions/provider`,
          method: 'POST',
          body: queryArg.providerSignInInput,
        }),
        invalidatesTags: ['sessions'],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/sessions/current`, method: 'DELETE' }),
        invalidatesTags: ['sessions'],
      }),
      getOwnAccount: build.query<GetOwnAccountApiResponse, GetOwnAccountApiArg>(
        {
          query: () => ({ url: `/me/account` }),
          providesTags: ['accounts'],
        },
      ),
      deleteOwnAccount: build.mutation<
        DeleteOwnAccountApiResponse,
        DeleteOwnAccountApiArg
      >({
        query: () => ({ url: `/me/account`, method: 'DELETE' }),
        invalidatesTags: ['sessions'],
      }),
      requestEmailCode: build.mutation<
        RequestEmailCodeApiResponse,
        RequestEmailCodeApiArg
      >({
        query: queryArg => ({
          url: `/me/email-codes`,
          method: 'POST',
          body: queryArg.emailCodeRequestInput,
        }),
        invalidatesTags: ['accounts'],
      }),
      confirmEmail: build.mutation<ConfirmEmailApiResponse, ConfirmEmailApiArg>(
        {
          query: queryArg => ({
            url: `/me/email`,
            method: 'PUT',
            body: queryArg.codeInput,
          }),
          invalidatesTags: ['accounts'],
        },
      ),
      changePassword: build.mutation<
        ChangePasswordApiResponse,
        ChangePasswordApiArg
      >({
        query: queryArg => ({
          url: `/me/password`,
          method: 'PUT',
          body: queryArg.passwordChangeInput,
        }),
        invalidatesTags: ['accounts'],
      }),
      setDiscoverability: build.mutation<
        SetDiscoverabilityApiResponse,
        SetDiscoverabilityApiArg
      >({
        query: queryArg => ({
          url: `/me/discoverability`,
          method: 'PUT',
          body: queryArg.discoverabilityInput,
        }),
        invalidatesTags: ['users', 'discover'],
      }),
      listClassifiedAds: build.query<
        ListClassifiedAdsApiResponse,
        ListClassifiedAdsApiArg
      >({
        query: queryArg => ({
          url: `/classifieds`,
          params: {
            category: queryArg.category,
            query: queryArg.query,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['classifieds'],
      }),
      createClassifiedAd: build.mutation<
        CreateClassifiedAdApiResponse,
        CreateClassifiedAdApiArg
      >({
        query: queryArg => ({
          url: `/classifieds`,
          method: 'POST',
          body: queryArg.classifiedAdCreation,
        }),
        invalidatesTags: ['classifieds'],
      }),
      listOwnClassifiedAds: build.query<
        ListOwnClassifiedAdsApiResponse,
        ListOwnClassifiedAdsApiArg
      >({
        query: queryArg => ({
          url: `/me/classifieds`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['classifieds'],
      }),
      getClassifiedAd: build.query<
        GetClassifiedAdApiResponse,
        GetClassifiedAdApiArg
      >({
        query: queryArg => ({
          url: `/classifieds/${encodeURIComponent(String(queryArg.adId))}`,
        }),
        providesTags: ['classifieds'],
      }),
      updateClassifiedAd: build.mutation<
        UpdateClassifiedAdApiResponse,
        UpdateClassifiedAdApiArg
      >({
        query: queryArg => ({
          url: `/classifieds/${encodeURIComponent(String(queryArg.adId))}`,
          method: 'PUT',
          body: queryArg.classifiedAdInput,
        }),
        invalidatesTags: ['classifieds'],
      }),
      deleteClassifiedAd: build.mutation<
        DeleteClassifiedAdApiResponse,
        DeleteClassifiedAdApiArg
      >({
        query: queryArg => ({
          url: `/classifieds/${encodeURIComponent(String(queryArg.adId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['classifieds'],
      }),
      setClassifiedAdSold: build.mutation<
        SetClassifiedAdSoldApiResponse,
        SetClassifiedAdSoldApiArg
      >({
        query: queryArg => ({
          url: `/classifieds/${encodeURIComponent(String(queryArg.adId))}/sold`,
          method: 'PUT',
          body: queryArg.soldStateInput,
        }),
        invalidatesTags: ['classifieds', 'messages'],
      }),
      listComments: build.query<ListCommentsApiResponse, ListCommentsApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/comments`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['comments'],
      }),
      createComment: build.mutation<
        CreateCommentApiResponse,
        CreateCommentApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/comments`,
          method: 'POST',
          body: queryArg.commentInput,
        }),
        invalidatesTags: ['comments'],
      }),
      deleteComment: build.mutation<
        DeleteCommentApiResponse,
        DeleteCommentApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/comments/${encodeURIComponent(String(queryArg.commentId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['comments'],
      }),
      listDiscoverResults: build.query<
        ListDiscoverResultsApiResponse,
        ListDiscoverResultsApiArg
      >({
        query: queryArg => ({
          url: `/discover`,
          params: {
            pinLat: queryArg.pinLat,
            pinLng: queryArg.pinLng,
            segment: queryArg.segment,
            activities: queryArg.activities,
            levels: queryArg.levels,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['discover'],
      }),
      listDiscoverPins: build.query<
        ListDiscoverPinsApiResponse,
        ListDiscoverPinsApiArg
      >({
        query: queryArg => ({
          url: `/discover/pins`,
          params: {
            segment: queryArg.segment,
            activities: queryArg.activities,
            levels: queryArg.levels,
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
          },
        }),
        providesTags: ['discover'],
      }),
      listFeedItems: build.query<ListFeedItemsApiResponse, ListFeedItemsApiArg>(
        {
          query: queryArg => ({
            url: `/feed`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['feed', 'follows', 'runs'],
        },
      ),
      listFollowSuggestions: build.query<
        ListFollowSuggestionsApiResponse,
        ListFollowSuggestionsApiArg
      >({
        query: () => ({ url: `/feed/suggestions` }),
        providesTags: ['feed', 'follows'],
      }),
      createPost: build.mutation<CreatePostApiResponse, CreatePostApiArg>({
        query: queryArg => ({
          url: `/posts`,
          method: 'POST',
          body: queryArg.postInput,
        }),
        invalidatesTags: ['feed'],
      }),
      deletePost: build.mutation<DeletePostApiResponse, DeletePostApiArg>({
        query: queryArg => ({
          url: `/posts/${encodeURIComponent(String(queryArg.postId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['feed'],
      }),
      followUser: build.mutation<FollowUserApiResponse, FollowUserApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: ['follows'],
      }),
      unfollowUser: build.mutation<UnfollowUserApiResponse, UnfollowUserApiArg>(
        {
          query: queryArg => ({
            url: `/users/${encodeURIComponent(String(queryArg.userId))}/follow`,
            method: 'DELETE',
          }),
          invalidatesTags: ['follows'],
        },
      ),
      listUserFollowers: build.query<
        ListUserFollowersApiResponse,
        ListUserFollowersApiArg
      >({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/followers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      listFollowedProfiles: build.query<
        ListFollowedProfilesApiResponse,
        ListFollowedProfilesApiArg
      >({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/following`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      followOrganisation: build.mutation<
        FollowOrganisationApiResponse,
        FollowOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/follow`,
          method: 'PUT',
        }),
        invalidatesTags: ['follows'],
      }),
      unfollowOrganisation: build.mutation<
        UnfollowOrganisationApiResponse,
        UnfollowOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/follow`,
          method: 'DELETE',
        }),
        invalidatesTags: ['follows'],
      }),
      listOrganisationFollowers: build.query<
        ListOrganisationFollowersApiResponse,
        ListOrganisationFollowersApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/followers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['follows'],
      }),
      snapLeg: build.mutation<SnapLegApiResponse, SnapLegApiArg>({
        query: queryArg => ({
          url: `/geodata/legs`,
          method: 'POST',
          body: queryArg.legRequest,
        }),
        invalidatesTags: ['geodata'],
      }),
      lookUpElevations: build.mutation<
        LookUpElevationsApiResponse,
        LookUpElevationsApiArg
      >({
        query: queryArg => ({
          url: `/geodata/elevations`,
          method: 'POST',
          body: queryArg.elevationRequest,
        }),
        invalidatesTags: ['geodata'],
      }),
      joinGroup: build.mutation<JoinGroupApiResponse, JoinGroupApiArg>({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
          method: 'PUT',
          body: queryArg.membershipInput,
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      leaveGroup: build.mutation<LeaveGroupApiResponse, LeaveGroupApiArg>({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership`,
          method: 'DELETE',
          params: {
            successorId: queryArg.successorId,
          },
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      setGroupMuted: build.mutation<
        SetGroupMutedApiResponse,
        SetGroupMutedApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/membership/mute`,
          method: 'PUT',
          body: queryArg.muteInput,
        }),
        invalidatesTags: ['groups'],
      }),
      listMembershipRequests: build.query<
        ListMembershipRequestsApiResponse,
        ListMembershipRequestsApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/requests`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['groups'],
      }),
      decideMembershipRequests: build.mutation<
        DecideMembershipRequestsApiResponse,
        DecideMembershipRequestsApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/decisions`,
          method: 'POST',
          body: queryArg.decisionInput,
        }),
        invalidatesTags: ['groups'],
      }),
      listGroupMembers: build.query<
        ListGroupMembersApiResponse,
        ListGroupMembersApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['groups'],
      }),
      removeGroupMember: build.mutation<
        RemoveGroupMemberApiResponse,
        RemoveGroupMemberApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/members/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      grantGroupAdmin: build.mutation<
        GrantGroupAdminApiResponse,
        GrantGroupAdminApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/admins/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['groups'],
      }),
      revokeGroupAdmin: build.mutation<
        RevokeGroupAdminApiResponse,
        RevokeGroupAdminApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/admins/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      listGroupBans: build.query<ListGroupBansApiResponse, ListGroupBansApiArg>(
        {
          query: queryArg => ({
            url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bans`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['groups'],
        },
      ),
      banFromGroup: build.mutation<BanFromGroupApiResponse, BanFromGroupApiArg>(
        {
          query: queryArg => ({
            url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bans/${encodeURIComponent(String(queryArg.userId))}`,
            method: 'PUT',
          }),
          invalidatesTags: ['groups', 'runs'],
        },
      ),
      unbanFromGroup: build.mutation<
        UnbanFromGroupApiResponse,
        UnbanFromGroupApiArg
      >({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/bans/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups'],
      }),
      listOwnGroups: build.query<ListOwnGroupsApiResponse, ListOwnGroupsApiArg>(
        {
          query: queryArg => ({
            url: `/me/groups`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['groups'],
        },
      ),
      listAdminGroups: build.query<
        ListAdminGroupsApiResponse,
        ListAdminGroupsApiArg
      >({
        query: () => ({ url: `/me/admin-groups` }),
        providesTags: ['groups'],
      }),
      createGroup: build.mutation<CreateGroupApiResponse, CreateGroupApiArg>({
        query: queryArg => ({
          url: `/groups`,
          method: 'POST',
          body: queryArg.groupInput,
        }),
        invalidatesTags: ['groups'],
      }),
      getGroup: build.query<GetGroupApiResponse, GetGroupApiArg>({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
        }),
        providesTags: ['groups'],
      }),
      updateGroup: build.mutation<UpdateGroupApiResponse, UpdateGroupApiArg>({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'PUT',
          body: queryArg.groupUpdate,
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      deleteGroup: build.mutation<DeleteGroupApiResponse, DeleteGroupApiArg>({
        query: queryArg => ({
          url: `/groups/${encodeURIComponent(String(queryArg.groupId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['groups', 'runs'],
      }),
      listGroupRuns: build.query<ListGroupRunsApiResponse, ListGroupRunsApiArg>(
        {
          query: queryArg => ({
            url: `/groups/${encodeURIComponent(String(queryArg.groupId))}/runs`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['groups', 'runs'],
        },
      ),
      checkHealth: build.query<CheckHealthApiResponse, CheckHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ['health'],
      }),
      checkReadiness: build.query<
        CheckReadinessApiResponse,
        CheckReadinessApiArg
      >({
        query: () => ({ url: `/ready` }),
        providesTags: ['health'],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: queryArg => ({
          url: `/media`,
          method: 'POST',
          body: queryArg.bodyUploadMedia,
        }),
        invalidatesTags: [],
      }),
      downloadPhoto: build.query<DownloadPhotoApiResponse, DownloadPhotoApiArg>(
        {
          query: queryArg => ({
            url: `/media/photos/${encodeURIComponent(String(queryArg.mediaId))}/${encodeURIComponent(String(queryArg.size))}`,
          }),
          providesTags: [],
        },
      ),
      downloadOriginalTrack: build.query<
        DownloadOriginalTrackApiResponse,
        DownloadOriginalTrackApiArg
      >({
        query: queryArg => ({
          url: `/media/tracks/${encodeURIComponent(String(queryArg.mediaId))}`,
        }),
        providesTags: [],
      }),
      listConversations: build.query<
        ListConversationsApiResponse,
        ListConversationsApiArg
      >({
        query: queryArg => ({
          url: `/conversations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['conversations'],
      }),
      countUnreadMessages: build.query<
        CountUnreadMessagesApiResponse,
        CountUnreadMessagesApiArg
      >({
        query: () => ({ url: `/conversations/unread-count` }),
        providesTags: ['conversations'],
      }),
      listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.userId))}/messages`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['messages'],
      }),
      markMessagesRead: build.mutation<
        MarkMessagesReadApiResponse,
        MarkMessagesReadApiArg
      >({
        query: queryArg => ({
          url: `/conversations/${encodeURIComponent(String(queryArg.userId))}/read-marker`,
          method: 'PUT',
          body: queryArg.readMarkerInput,
        }),
        invalidatesTags: ['conversations'],
      }),
      describeSocket: build.query<
        DescribeSocketApiResponse,
        DescribeSocketApiArg
      >({
        query: () => ({ url: `/socket` }),
        providesTags: ['messages'],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: queryArg => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['notifications'],
      }),
      countUnreadNotifications: build.query<
        CountUnreadNotificationsApiResponse,
        CountUnreadNotificationsApiArg
      >({
        query: () => ({ url: `/notifications/unread-count` }),
        providesTags: ['notifications', 'unreadNotifications'],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: queryArg => ({
          url: `/notifications/read`,
          method: 'POST',
          body: queryArg.notificationReadInput,
        }),
        invalidatesTags: ['unreadNotifications'],
      }),
      getNotification: build.query<
        GetNotificationApiResponse,
        GetNotificationApiArg
      >({
        query: queryArg => ({
          url: `/notifications/${encodeURIComponent(String(queryArg.notificationId))}`,
        }),
        providesTags: ['notifications'],
      }),
      getNotificationPreferences: build.query<
        GetNotificationPreferencesApiResponse,
        GetNotificationPreferencesApiArg
      >({
        query: () => ({ url: `/me/notification-preferences` }),
        providesTags: ['notificationPreferences'],
      }),
      setNotificationPreference: build.mutation<
        SetNotificationPreferenceApiResponse,
        SetNotificationPreferenceApiArg
      >({
        query: queryArg => ({
          url: `/me/notification-preferences/${encodeURIComponent(String(queryArg.kind))}`,
          method: 'PUT',
          body: queryArg.notificationPreferenceInput,
        }),
        invalidatesTags: ['notificationPreferences'],
      }),
      registerPushDevice: build.mutation<
        RegisterPushDeviceApiResponse,
        RegisterPushDeviceApiArg
      >({
        query: queryArg => ({
          url: `/me/push-device`,
          method: 'PUT',
          body: queryArg.pushDeviceInput,
        }),
        invalidatesTags: ['pushDevices'],
      }),
      listOwnOrganisations: build.query<
        ListOwnOrganisationsApiResponse,
        ListOwnOrganisationsApiArg
      >({
        query: queryArg => ({
          url: `/me/organisations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['organisations'],
      }),
      createOrganisation: build.mutation<
        CreateOrganisationApiResponse,
        CreateOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations`,
          method: 'POST',
          body: queryArg.organisationCreation,
        }),
        invalidatesTags: ['organisations', 'discover'],
      }),
      getOrganisation: build.query<
        GetOrganisationApiResponse,
        GetOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}`,
        }),
        providesTags: ['organisations', 'follows'],
      }),
      updateOrganisation: build.mutation<
        UpdateOrganisationApiResponse,
        UpdateOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}`,
          method: 'PUT',
          body: queryArg.organisationInput,
        }),
        invalidatesTags: ['organisations', 'runs', 'discover', 'follows'],
      }),
      deleteOrganisation: build.mutation<
        DeleteOrganisationApiResponse,
        DeleteOrganisationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['organisations', 'runs', 'discover', 'follows'],
      }),
      requestVerification: build.mutation<
        RequestVerificationApiResponse,
        RequestVerificationApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/verification-request`,
          method: 'PUT',
          body: queryArg.verificationInput,
        }),
        invalidatesTags: ['organisations'],
      }),
      listManagers: build.query<ListManagersApiResponse, ListManagersApiArg>({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/managers`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['organisations'],
      }),
      listManagerCandidates: build.query<
        ListManagerCandidatesApiResponse,
        ListManagerCandidatesApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/manager-candidates`,
          params: {
            query: queryArg.query,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['organisations'],
      }),
      addManager: build.mutation<AddManagerApiResponse, AddManagerApiArg>({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/managers/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: ['organisations'],
      }),
      removeManager: build.mutation<
        RemoveManagerApiResponse,
        RemoveManagerApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/managers/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['organisations', 'runs'],
      }),
      listOrganisationEvents: build.query<
        ListOrganisationEventsApiResponse,
        ListOrganisationEventsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/events`,
          params: {
            period: queryArg.period,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['runs'],
      }),
      createEvent: build.mutation<CreateEventApiResponse, CreateEventApiArg>({
        query: queryArg => ({
          url: `/events`,
          method: 'POST',
          body: queryArg.eventCreation,
        }),
        invalidatesTags: ['runs'],
      }),
      updateEvent: build.mutation<UpdateEventApiResponse, UpdateEventApiArg>({
        query: queryArg => ({
          url: `/events/${encodeURIComponent(String(queryArg.runId))}`,
          method: 'PUT',
          body: queryArg.eventInput,
        }),
        invalidatesTags: ['runs'],
      }),
      listEventPromotions: build.query<
        ListEventPromotionsApiResponse,
        ListEventPromotionsApiArg
      >({
        query: queryArg => ({
          url: `/organisations/${encodeURIComponent(String(queryArg.organisationId))}/promotions`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['runs'],
      }),
      promoteEvent: build.mutation<PromoteEventApiResponse, PromoteEventApiArg>(
        {
          query: queryArg => ({
            url: `/events/${encodeURIComponent(String(queryArg.runId))}/promotion`,
            method: 'PUT',
            body: queryArg.promotionInput,
          }),
          invalidatesTags: ['runs'],
        },
      ),
      endPromotion: build.mutation<EndPromotionApiResponse, EndPromotionApiArg>(
        {
          query: queryArg => ({
            url: `/events/${encodeURIComponent(String(queryArg.runId))}/promotion`,
            method: 'DELETE',
          }),
          invalidatesTags: ['runs'],
        },
      ),
      listLibraryRoutes: build.query<
        ListLibraryRoutesApiResponse,
        ListLibraryRoutesApiArg
      >({
        query: queryArg => ({
          url: `/routes`,
          params: {
            townId: queryArg.townId,
            isAroundMe: queryArg.isAroundMe,
            radiusKm: queryArg.radiusKm,
            query: queryArg.query,
            activities: queryArg.activities,
            minDistanceM: queryArg.minDistanceM,
            maxDistanceM: queryArg.maxDistanceM,
            minGainM: queryArg.minGainM,
            maxGainM: queryArg.maxGainM,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['routes'],
      }),
      createRoute: build.mutation<CreateRouteApiResponse, CreateRouteApiArg>({
        query: queryArg => ({
          url: `/routes`,
          method: 'POST',
          body: queryArg.routeInput,
        }),
        invalidatesTags: ['routes'],
      }),
      listOwnRoutes: build.query<ListOwnRoutesApiResponse, ListOwnRoutesApiArg>(
        {
          query: queryArg => ({
            url: `/me/routes`,
            params: {
              query: queryArg.query,
              activities: queryArg.activities,
              minDistanceM: queryArg.minDistanceM,
              maxDistanceM: queryArg.maxDistanceM,
              minGainM: queryArg.minGainM,
              maxGainM: queryArg.maxGainM,
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ['routes'],
        },
      ),
      getLibraryQuota: build.query<
        GetLibraryQuotaApiResponse,
        GetLibraryQuotaApiArg
      >({
        query: () => ({ url: `/me/library-quota` }),
        providesTags: ['routes'],
      }),
      getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
        query: queryArg => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
        }),
        providesTags: ['routes'],
      }),
      updateRoute: build.mutation<UpdateRouteApiResponse, UpdateRouteApiArg>({
        query: queryArg => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: 'PATCH',
          body: queryArg.routeUpdate,
        }),
        invalidatesTags: ['routes'],
      }),
      deleteRoute: build.mutation<DeleteRouteApiResponse, DeleteRouteApiArg>({
        query: queryArg => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['routes'],
      }),
      unlockRoute: build.mutation<UnlockRouteApiResponse, UnlockRouteApiArg>({
        query: queryArg => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/unlock`,
          method: 'PUT',
        }),
        invalidatesTags: ['routes'],
      }),
      exportRouteGpx: build.query<
        ExportRouteGpxApiResponse,
        ExportRouteGpxApiArg
      >({
        query: queryArg => ({
          url: `/routes/${encodeURIComponent(String(queryArg.routeId))}/gpx`,
        }),
        providesTags: ['routes'],
      }),
      listOwnRuns: build.query<ListOwnRunsApiResponse, ListOwnRunsApiArg>({
        query: queryArg => ({
          url: `/me/runs`,
          params: {
            category: queryArg.category,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['runs'],
      }),
      getRun: build.query<GetRunApiResponse, GetRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}`,
        }),
        providesTags: ['runs'],
      }),
      updateRun: build.mutation<UpdateRunApiResponse, UpdateRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}`,
          method: 'PUT',
          body: queryArg.runUpdate,
        }),
        invalidatesTags: ['runs', 'groups'],
      }),
      cancelRun: build.mutation<CancelRunApiResponse, CancelRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/cancellation`,
          method: 'POST',
          body: queryArg.runCancellation,
        }),
        invalidatesTags: ['runs', 'groups'],
      }),
      takeOverRun: build.mutation<TakeOverRunApiResponse, TakeOverRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/organiser`,
          method: 'PUT',
          body: queryArg.runTakeover,
        }),
        invalidatesTags: ['runs'],
      }),
      getRunCalendarFile: build.query<
        GetRunCalendarFileApiResponse,
        GetRunCalendarFileApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/calendar-file`,
        }),
        providesTags: ['runs'],
      }),
      listParticipants: build.query<
        ListParticipantsApiResponse,
        ListParticipantsApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/participants`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['runs'],
      }),
      joinRun: build.mutation<JoinRunApiResponse, JoinRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/participation`,
          method: 'PUT',
        }),
        invalidatesTags: ['runs'],
      }),
      leaveRun: build.mutation<LeaveRunApiResponse, LeaveRunApiArg>({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/participation`,
          method: 'DELETE',
        }),
        invalidatesTags: ['runs'],
      }),
      joinWaitlist: build.mutation<JoinWaitlistApiResponse, JoinWaitlistApiArg>(
        {
          query: queryArg => ({
            url: `/runs/${encodeURIComponent(String(queryArg.runId))}/waitlist-entry`,
            method: 'PUT',
          }),
          invalidatesTags: ['runs'],
        },
      ),
      leaveWaitlist: build.mutation<
        LeaveWaitlistApiResponse,
        LeaveWaitlistApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/waitlist-entry`,
          method: 'DELETE',
        }),
        invalidatesTags: ['runs'],
      }),
      removeParticipant: build.mutation<
        RemoveParticipantApiResponse,
        RemoveParticipantApiArg
      >({
        query: queryArg => ({
          url: `/runs/${encodeURIComponent(String(queryArg.runId))}/participants/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: ['runs'],
      }),
      listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
        query: queryArg => ({
          url: `/moderation/reports`,
          params: {
            isDecided: queryArg.isDecided,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['reports'],
      }),
      decideReport: build.mutation<DecideReportApiResponse, DecideReportApiArg>(
        {
          query: queryArg => ({
            url: `/moderation/reports/${encodeURIComponent(String(queryArg.reportId))}/decision`,
            method: 'POST',
            body: queryArg.reportDecisionInput,
          }),
          invalidatesTags: [
            'reports',
            'classifieds',
            'comments',
            'conversations',
            'discover',
            'feed',
            'follows',
            'groups',
            'messages',
            'notifications',
            'organisations',
            'routes',
            'runs',
            'unreadNotifications',
            'users',
          ],
        },
      ),
      listVerificationRequests: build.query<
        ListVerificationRequestsApiResponse,
        ListVerificationRequestsApiArg
      >({
        query: queryArg => ({
          url: `/moderation/verifications`,
          params: {
            isDecided: queryArg.isDecided,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['verifications'],
      }),
      decideVerification: build.mutation<
        DecideVerificationApiResponse,
        DecideVerificationApiArg
      >({
        query: queryArg => ({
          url: `/moderation/verifications/${encodeURIComponent(String(queryArg.requestId))}/decision`,
          method: 'POST',
          body: queryArg.verificationDecisionInput,
        }),
        invalidatesTags: ['verifications', 'organisations'],
      }),
      listBlockedUsers: build.query<
        ListBlockedUsersApiResponse,
        ListBlockedUsersApiArg
      >({
        query: queryArg => ({
          url: `/me/blocks`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['blocks'],
      }),
      blockUser: build.mutation<BlockUserApiResponse, BlockUserApiArg>({
        query: queryArg => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'PUT',
        }),
        invalidatesTags: [
          'blocks',
          'classifieds',
          'comments',
          'conversations',
          'discover',
          'feed',
          'follows',
          'groups',
          'messages',
          'notifications',
          'organisations',
          'routes',
          'runs',
          'unreadNotifications',
          'users',
        ],
      }),
      unblockUser: build.mutation<UnblockUserApiResponse, UnblockUserApiArg>({
        query: queryArg => ({
          url: `/me/blocks/${encodeURIComponent(String(queryArg.userId))}`,
          method: 'DELETE',
        }),
        invalidatesTags: [
          'blocks',
          'classifieds',
          'comments',
          'conversations',
          'discover',
          'feed',
          'follows',
          'groups',
          'messages',
          'notifications',
          'organisations',
          'routes',
          'runs',
          'unreadNotifications',
          'users',
        ],
      }),
      createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>(
        {
          query: queryArg => ({
            url: `/reports`,
            method: 'POST',
            body: queryArg.reportInput,
          }),
          invalidatesTags: ['reports'],
        },
      ),
      getSubscriptionOverview: build.query<
        GetSubscriptionOverviewApiResponse,
        GetSubscriptionOverviewApiArg
      >({
        query: () => ({ url: `/me/subscriptions` }),
        providesTags: ['subscriptions', 'routes', 'organisations'],
      }),
      submitReceipt: build.mutation<
        SubmitReceiptApiResponse,
        SubmitReceiptApiArg
      >({
        query: queryArg => ({
          url: `/me/receipts`,
          method: 'POST',
          body: queryArg.receiptInput,
        }),
        invalidatesTags: ['subscriptions', 'routes', 'organisations'],
      }),
      searchTowns: build.query<SearchTownsApiResponse, SearchTownsApiArg>({
        query: queryArg => ({
          url: `/towns`,
          params: {
            query: queryArg.query,
          },
        }),
        providesTags: ['towns'],
      }),
      findNearestTown: build.mutation<
        FindNearestTownApiResponse,
        FindNearestTownApiArg
      >({
        query: queryArg => ({
          url: `/towns/nearest`,
          method: 'POST',
          body: queryArg.coordinates,
        }),
        invalidatesTags: ['towns'],
      }),
      getOwnProfile: build.query<GetOwnProfileApiResponse, GetOwnProfileApiArg>(
        {
          query: () => ({ url: `/me/profile` }),
          providesTags: ['users'],
        },
      ),
      saveOwnProfile: build.mutation<
        SaveOwnProfileApiResponse,
        SaveOwnProfileApiArg
      >({
        query: queryArg => ({
          url: `/me/profile`,
          method: 'PUT',
          body: queryArg.profileInput,
        }),
        invalidatesTags: ['users', 'runs', 'discover'],
      }),
      getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}`,
        }),
        providesTags: ['users', 'follows'],
      }),
      listProfileRuns: build.query<
        ListProfileRunsApiResponse,
        ListProfileRunsApiArg
      >({
        query: queryArg => ({
          url: `/users/${encodeURIComponent(String(queryArg.userId))}/runs`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ['users', 'runs'],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type ListRunsApiResponse =
  /** status 200 Successful Response */ RunSearchPage;
export type ListRunsApiArg = {
  datePreset?: DatePreset | null;
  fromDate?: string | null;
  toDate?: string | null;
  weekdays?: number[] | null;
  timesOfDay?: TimeOfDay[] | null;
  activities?: Activity[] | null;
  levels?: number[] | null;
  types?: RunType[] | null;
  minPaceSecPerKm?: number | null;
  maxPaceSecPerKm?: number | null;
  minDistanceM?: number | null;
  maxDistanceM?: number | null;
  hasRemainingCapacity?: boolean;
  isFromOwnGroups?: boolean;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
  cursor?: string | null;
  limit?: number;
};
export type CreateRunApiResponse =
  /** status 201 Successful Response */ RunDetail;
export type CreateRunApiArg = {
  runCreation: RunCreation;
};
export type CountRunsApiResponse =
  /** status 200 Successful Response */ RunCount;
export type CountRunsApiArg = {
  datePreset?: DatePreset | null;
  fromDate?: string | null;
  toDate?: string | null;
  weekdays?: number[] | null;
  timesOfDay?: TimeOfDay[] | null;
  activities?: Activity[] | null;
  levels?: number[] | null;
  types?: RunType[] | null;
  minPaceSecPerKm?: number | null;
  maxPaceSecPerKm?: number | null;
  minDistanceM?: number | null;
  maxDistanceM?: number | null;
  hasRemainingCapacity?: boolean;
  isFromOwnGroups?: boolean;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
};
export type SearchNamesApiResponse =
  /** status 200 Successful Response */ NameSearchResult;
export type SearchNamesApiArg = {
  query: string;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
};
export type SignUpApiResponse =
  /** status 201 Successful Response */ SessionGrant;
export type SignUpApiArg = {
  signUpInput: SignUpInput;
};
export type SignInApiResponse =
  /** status 201 Successful Response */ SessionGrant;
export type SignInApiArg = {
  signInInput: SignInInput;
};
export type SignOutEverywhereApiResponse = unknown;
export type SignOutEverywhereApiArg = void;
export type RequestCodeApiResponse = unknown;
export type RequestCodeApiArg = {
  codeRequestInput: CodeRequestInput;
};
export type SignInWithCodeApiResponse =
  /** status 201 Successful Response */ SessionGrant;
export type SignInWithCodeApiArg = {
  codeSignInInput: CodeSignInInput;
};
export type ResetPasswordApiResponse =
  /** status 201 Successful Response */ SessionGrant;
export type ResetPasswordApiArg = {
  passwordResetInput: PasswordResetInput;
};
export type ListIdentityProvidersApiResponse =
  /** status 200 Successful Response */ IdentityProvider[];
export type ListIdentityProvidersApiArg = void;
export type SignInWithProviderApiResponse =
  /** status 201 Successful Response */ SessionGrant;
export type SignInWithProviderApiArg = {
  providerSignInInput: ProviderSignInInput;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetOwnAccountApiResponse =
  /** status 200 Successful Response */ OwnAccount;
export type GetOwnAccountApiArg = void;
export type DeleteOwnAccountApiResponse = unknown;
export type DeleteOwnAccountApiArg = void;
export type RequestEmailCodeApiResponse = unknown;
export type RequestEmailCodeApiArg = {
  emailCodeRequestInput: EmailCodeRequestInput;
};
export type ConfirmEmailApiResponse = unknown;
export type ConfirmEmailApiArg = {
  codeInput: CodeInput;
};
export type ChangePasswordApiResponse = unknown;
export type ChangePasswordApiArg = {
  passwordChangeInput: PasswordChangeInput;
};
export type SetDiscoverabilityApiResponse = unknown;
export type SetDiscoverabilityApiArg = {
  discoverabilityInput: DiscoverabilityInput;
};
export type ListClassifiedAdsApiResponse =
  /** status 200 Successful Response */ ClassifiedAdPage;
export type ListClassifiedAdsApiArg = {
  category?: ClassifiedCategory | null;
  query?: string | null;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
  cursor?: string | null;
  limit?: number;
};
export type CreateClassifiedAdApiResponse =
  /** status 201 Successful Response */ ClassifiedAdDetail;
export type CreateClassifiedAdApiArg = {
  classifiedAdCreation: ClassifiedAdCreation;
};
export type ListOwnClassifiedAdsApiResponse =
  /** status 200 Successful Response */ ClassifiedAdPage;
export type ListOwnClassifiedAdsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetClassifiedAdApiResponse =
  /** status 200 Successful Response */ ClassifiedAdDetail;
export type GetClassifiedAdApiArg = {
  adId: string;
};
export type UpdateClassifiedAdApiResponse =
  /** status 200 Successful Response */ ClassifiedAdDetail;
export type UpdateClassifiedAdApiArg = {
  adId: string;
  classifiedAdInput: ClassifiedAdInput;
};
export type DeleteClassifiedAdApiResponse = unknown;
export type DeleteClassifiedAdApiArg = {
  adId: string;
};
export type SetClassifiedAdSoldApiResponse = unknown;
export type SetClassifiedAdSoldApiArg = {
  adId: string;
  soldStateInput: SoldStateInput;
};
export type ListCommentsApiResponse =
  /** status 200 Successful Response */ CommentPage;
export type ListCommentsApiArg = {
  runId: string;
  cursor?: string | null;
  limit?: number;
};
export type CreateCommentApiResponse =
  /** status 201 Successful Response */ RunComment;
export type CreateCommentApiArg = {
  runId: string;
  commentInput: CommentInput;
};
export type DeleteCommentApiResponse = unknown;
export type DeleteCommentApiArg = {
  runId: string;
  commentId: string;
};
export type ListDiscoverResultsApiResponse =
  /** status 200 Successful Response */ DiscoverPage;
export type ListDiscoverResultsApiArg = {
  pinLat?: number | null;
  pinLng?: number | null;
  segment: DiscoverSegment;
  activities?: Activity[] | null;
  levels?: number[] | null;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
  cursor?: string | null;
  limit?: number;
};
export type ListDiscoverPinsApiResponse =
  /** status 200 Successful Response */ DiscoverPin[];
export type ListDiscoverPinsApiArg = {
  segment: DiscoverSegment;
  activities?: Activity[] | null;
  levels?: number[] | null;
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
};
export type ListFeedItemsApiResponse =
  /** status 200 Successful Response */ FeedPage;
export type ListFeedItemsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListFollowSuggestionsApiResponse =
  /** status 200 Successful Response */ FollowSuggestions;
export type ListFollowSuggestionsApiArg = void;
export type CreatePostApiResponse =
  /** status 201 Successful Response */ FeedPost;
export type CreatePostApiArg = {
  postInput: PostInput;
};
export type DeletePostApiResponse = unknown;
export type DeletePostApiArg = {
  postId: string;
};
export type FollowUserApiResponse = unknown;
export type FollowUserApiArg = {
  userId: string;
};
export type UnfollowUserApiResponse = unknown;
export type UnfollowUserApiArg = {
  userId: string;
};
export type ListUserFollowersApiResponse =
  /** status 200 Successful Response */ FollowPage;
export type ListUserFollowersApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListFollowedProfilesApiResponse =
  /** status 200 Successful Response */ FollowPage;
export type ListFollowedProfilesApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type FollowOrganisationApiResponse = unknown;
export type FollowOrganisationApiArg = {
  organisationId: string;
};
export type UnfollowOrganisationApiResponse = unknown;
export type UnfollowOrganisationApiArg = {
  organisationId: string;
};
export type ListOrganisationFollowersApiResponse =
  /** status 200 Successful Response */ FollowPage;
export type ListOrganisationFollowersApiArg = {
  organisationId: string;
  cursor?: string | null;
  limit?: number;
};
export type SnapLegApiResponse = /** status 200 Successful Response */ Leg;
export type SnapLegApiArg = {
  legRequest: LegRequest;
};
export type LookUpElevationsApiResponse =
  /** status 200 Successful Response */ ElevationResponse;
export type LookUpElevationsApiArg = {
  elevationRequest: ElevationRequest;
};
export type JoinGroupApiResponse =
  /** status 200 Successful Response */ JoinResult;
export type JoinGroupApiArg = {
  groupId: string;
  membershipInput: MembershipInput;
};
export type LeaveGroupApiResponse = unknown;
export type LeaveGroupApiArg = {
  groupId: string;
  successorId?: string | null;
};
export type SetGroupMutedApiResponse = unknown;
export type SetGroupMutedApiArg = {
  groupId: string;
  muteInput: MuteInput;
};
export type ListMembershipRequestsApiResponse =
  /** status 200 Successful Response */ MembershipRequestPage;
export type ListMembershipRequestsApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
};
export type DecideMembershipRequestsApiResponse =
  /** status 200 Successful Response */ DecisionResult;
export type DecideMembershipRequestsApiArg = {
  groupId: string;
  decisionInput: DecisionInput;
};
export type ListGroupMembersApiResponse =
  /** status 200 Successful Response */ GroupMemberPage;
export type ListGroupMembersApiArg = {
  groupId: string;
  query?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type RemoveGroupMemberApiResponse = unknown;
export type RemoveGroupMemberApiArg = {
  groupId: string;
  userId: string;
};
export type GrantGroupAdminApiResponse = unknown;
export type GrantGroupAdminApiArg = {
  groupId: string;
  userId: string;
};
export type RevokeGroupAdminApiResponse = unknown;
export type RevokeGroupAdminApiArg = {
  groupId: string;
  userId: string;
};
export type ListGroupBansApiResponse =
  /** status 200 Successful Response */ GroupMemberPage;
export type ListGroupBansApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
};
export type BanFromGroupApiResponse = unknown;
export type BanFromGroupApiArg = {
  groupId: string;
  userId: string;
};
export type UnbanFromGroupApiResponse = unknown;
export type UnbanFromGroupApiArg = {
  groupId: string;
  userId: string;
};
export type ListOwnGroupsApiResponse =
  /** status 200 Successful Response */ GroupPage;
export type ListOwnGroupsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListAdminGroupsApiResponse =
  /** status 200 Successful Response */ GroupReference[];
export type ListAdminGroupsApiArg = void;
export type CreateGroupApiResponse =
  /** status 201 Successful Response */ GroupReference;
export type CreateGroupApiArg = {
  groupInput: GroupInput;
};
export type GetGroupApiResponse =
  /** status 200 Successful Response */ GroupDetail;
export type GetGroupApiArg = {
  groupId: string;
};
export type UpdateGroupApiResponse = unknown;
export type UpdateGroupApiArg = {
  groupId: string;
  groupUpdate: GroupUpdate;
};
export type DeleteGroupApiResponse = unknown;
export type DeleteGroupApiArg = {
  groupId: string;
};
export type ListGroupRunsApiResponse =
  /** status 200 Successful Response */ RunPage;
export type ListGroupRunsApiArg = {
  groupId: string;
  cursor?: string | null;
  limit?: number;
};
export type CheckHealthApiResponse = unknown;
export type CheckHealthApiArg = void;
export type CheckReadinessApiResponse = unknown;
export type CheckReadinessApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ UploadedMedia;
export type UploadMediaApiArg = {
  bodyUploadMedia: BodyUploadMedia;
};
export type DownloadPhotoApiResponse = unknown;
export type DownloadPhotoApiArg = {
  mediaId: string;
  size: PhotoSize;
};
export type DownloadOriginalTrackApiResponse = unknown;
export type DownloadOriginalTrackApiArg = {
  mediaId: string;
};
export type ListConversationsApiResponse =
  /** status 200 Successful Response */ ConversationPage;
export type ListConversationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadMessagesApiResponse =
  /** status 200 Successful Response */ UnreadMessageCount;
export type CountUnreadMessagesApiArg = void;
export type ListMessagesApiResponse =
  /** status 200 Successful Response */ MessagePage;
export type ListMessagesApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type MarkMessagesReadApiResponse = unknown;
export type MarkMessagesReadApiArg = {
  userId: string;
  readMarkerInput: ReadMarkerInput;
};
export type DescribeSocketApiResponse =
  /** status 200 Successful Response */ SocketFrames;
export type DescribeSocketApiArg = void;
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CountUnreadNotificationsApiResponse =
  /** status 200 Successful Response */ UnreadNotificationCount;
export type CountUnreadNotificationsApiArg = void;
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  notificationReadInput: NotificationReadInput;
};
export type GetNotificationApiResponse =
  /** status 200 Successful Response */ NotificationSummary;
export type GetNotificationApiArg = {
  notificationId: string;
};
export type GetNotificationPreferencesApiResponse =
  /** status 200 Successful Response */ NotificationPreferences;
export type GetNotificationPreferencesApiArg = void;
export type SetNotificationPreferenceApiResponse = unknown;
export type SetNotificationPreferenceApiArg = {
  kind: NotificationKind;
  notificationPreferenceInput: NotificationPreferenceInput;
};
export type RegisterPushDeviceApiResponse = unknown;
export type RegisterPushDeviceApiArg = {
  pushDeviceInput: PushDeviceInput;
};
export type ListOwnOrganisationsApiResponse =
  /** status 200 Successful Response */ OwnOrganisationPage;
export type ListOwnOrganisationsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateOrganisationApiResponse =
  /** status 201 Successful Response */ OrganisationDetail;
export type CreateOrganisationApiArg = {
  organisationCreation: OrganisationCreation;
};
export type GetOrganisationApiResponse =
  /** status 200 Successful Response */ OrganisationDetail;
export type GetOrganisationApiArg = {
  organisationId: string;
};
export type UpdateOrganisationApiResponse = unknown;
export type UpdateOrganisationApiArg = {
  organisationId: string;
  organisationInput: OrganisationInput;
};
export type DeleteOrganisationApiResponse = unknown;
export type DeleteOrganisationApiArg = {
  organisationId: string;
};
export type RequestVerificationApiResponse = unknown;
export type RequestVerificationApiArg = {
  organisationId: string;
  verificationInput: VerificationInput;
};
export type ListManagersApiResponse =
  /** status 200 Successful Response */ ManagerPage;
export type ListManagersApiArg = {
  organisationId: string;
  cursor?: string | null;
  limit?: number;
};
export type ListManagerCandidatesApiResponse =
  /** status 200 Successful Response */ ManagerPage;
export type ListManagerCandidatesApiArg = {
  organisationId: string;
  query?: string | null;
  cursor?: string | null;
  limit?: number;
};
export type AddManagerApiResponse = unknown;
export type AddManagerApiArg = {
  organisationId: string;
  userId: string;
};
export type RemoveManagerApiResponse = unknown;
export type RemoveManagerApiArg = {
  organisationId: string;
  userId: string;
};
export type ListOrganisationEventsApiResponse =
  /** status 200 Successful Response */ RunPage;
export type ListOrganisationEventsApiArg = {
  organisationId: string;
  period?: EventPeriod;
  cursor?: string | null;
  limit?: number;
};
export type CreateEventApiResponse =
  /** status 201 Successful Response */ RunDetail;
export type CreateEventApiArg = {
  eventCreation: EventCreation;
};
export type UpdateEventApiResponse = unknown;
export type UpdateEventApiArg = {
  runId: string;
  eventInput: EventInput;
};
export type ListEventPromotionsApiResponse =
  /** status 200 Successful Response */ EventPromotionPage;
export type ListEventPromotionsApiArg = {
  organisationId: string;
  cursor?: string | null;
  limit?: number;
};
export type PromoteEventApiResponse = unknown;
export type PromoteEventApiArg = {
  runId: string;
  promotionInput: PromotionInput;
};
export type EndPromotionApiResponse = unknown;
export type EndPromotionApiArg = {
  runId: string;
};
export type ListLibraryRoutesApiResponse =
  /** status 200 Successful Response */ RoutePage;
export type ListLibraryRoutesApiArg = {
  townId?: number | null;
  isAroundMe?: boolean;
  radiusKm?: RadiusKm;
  query?: string | null;
  activities?: Activity[];
  minDistanceM?: number | null;
  maxDistanceM?: number | null;
  minGainM?: number | null;
  maxGainM?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type CreateRouteApiResponse =
  /** status 201 Successful Response */ RouteDetail;
export type CreateRouteApiArg = {
  routeInput: RouteInput;
};
export type ListOwnRoutesApiResponse =
  /** status 200 Successful Response */ RoutePage;
export type ListOwnRoutesApiArg = {
  query?: string | null;
  activities?: Activity[];
  minDistanceM?: number | null;
  maxDistanceM?: number | null;
  minGainM?: number | null;
  maxGainM?: number | null;
  cursor?: string | null;
  limit?: number;
};
export type GetLibraryQuotaApiResponse =
  /** status 200 Successful Response */ LibraryQuota;
export type GetLibraryQuotaApiArg = void;
export type GetRouteApiResponse =
  /** status 200 Successful Response */ RouteDetail;
export type GetRouteApiArg = {
  routeId: string;
};
export type UpdateRouteApiResponse = unknown;
export type UpdateRouteApiArg = {
  routeId: string;
  routeUpdate: RouteUpdate;
};
export type DeleteRouteApiResponse = unknown;
export type DeleteRouteApiArg = {
  routeId: string;
};
export type UnlockRouteApiResponse =
  /** status 200 Successful Response */ LibraryQuota;
export type UnlockRouteApiArg = {
  routeId: string;
};
export type ExportRouteGpxApiResponse = unknown;
export type ExportRouteGpxApiArg = {
  routeId: string;
};
export type ListOwnRunsApiResponse =
  /** status 200 Successful Response */ RunPage;
export type ListOwnRunsApiArg = {
  category: OwnRunCategory;
  cursor?: string | null;
  limit?: number;
};
export type GetRunApiResponse = /** status 200 Successful Response */ RunDetail;
export type GetRunApiArg = {
  runId: string;
};
export type UpdateRunApiResponse = unknown;
export type UpdateRunApiArg = {
  runId: string;
  runUpdate: RunUpdate;
};
export type CancelRunApiResponse = unknown;
export type CancelRunApiArg = {
  runId: string;
  runCancellation: RunCancellation;
};
export type TakeOverRunApiResponse = unknown;
export type TakeOverRunApiArg = {
  runId: string;
  runTakeover: RunTakeover;
};
export type GetRunCalendarFileApiResponse =
  /** status 200 Successful Response */ CalendarFile;
export type GetRunCalendarFileApiArg = {
  runId: string;
};
export type ListParticipantsApiResponse =
  /** status 200 Successful Response */ ParticipantPage;
export type ListParticipantsApiArg = {
  runId: string;
  cursor?: string | null;
  limit?: number;
};
export type JoinRunApiResponse = unknown;
export type JoinRunApiArg = {
  runId: string;
};
export type LeaveRunApiResponse = unknown;
export type LeaveRunApiArg = {
  runId: string;
};
export type JoinWaitlistApiResponse = unknown;
export type JoinWaitlistApiArg = {
  runId: string;
};
export type LeaveWaitlistApiResponse = unknown;
export type LeaveWaitlistApiArg = {
  runId: string;
};
export type RemoveParticipantApiResponse = unknown;
export type RemoveParticipantApiArg = {
  runId: string;
  userId: string;
};
export type ListReportsApiResponse =
  /** status 200 Successful Response */ ReportPage;
export type ListReportsApiArg = {
  isDecided?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type DecideReportApiResponse = unknown;
export type DecideReportApiArg = {
  reportId: string;
  reportDecisionInput: ReportDecisionInput;
};
export type ListVerificationRequestsApiResponse =
  /** status 200 Successful Response */ VerificationReviewPage;
export type ListVerificationRequestsApiArg = {
  isDecided?: boolean;
  cursor?: string | null;
  limit?: number;
};
export type DecideVerificationApiResponse = unknown;
export type DecideVerificationApiArg = {
  requestId: string;
  verificationDecisionInput: VerificationDecisionInput;
};
export type ListBlockedUsersApiResponse =
  /** status 200 Successful Response */ BlockedUserPage;
export type ListBlockedUsersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type BlockUserApiResponse = unknown;
export type BlockUserApiArg = {
  userId: string;
};
export type UnblockUserApiResponse = unknown;
export type UnblockUserApiArg = {
  userId: string;
};
export type CreateReportApiResponse = unknown;
export type CreateReportApiArg = {
  reportInput: ReportInput;
};
export type GetSubscriptionOverviewApiResponse =
  /** status 200 Successful Response */ SubscriptionOverview;
export type GetSubscriptionOverviewApiArg = void;
export type SubmitReceiptApiResponse = unknown;
export type SubmitReceiptApiArg = {
  receiptInput: ReceiptInput;
};
export type SearchTownsApiResponse =
  /** status 200 Successful Response */ TownSummary[];
export type SearchTownsApiArg = {
  query: string;
};
export type FindNearestTownApiResponse =
  /** status 200 Successful Response */ TownSummary;
export type FindNearestTownApiArg = {
  coordinates: Coordinates;
};
export type GetOwnProfileApiResponse =
  /** status 200 Successful Response */ OwnProfile;
export type GetOwnProfileApiArg = void;
export type SaveOwnProfileApiResponse =
  /** status 200 Successful Response */ OwnProfile;
export type SaveOwnProfileApiArg = {
  profileInput: ProfileInput;
};
export type GetProfileApiResponse =
  /** status 200 Successful Response */ Profile;
export type GetProfileApiArg = {
  userId: string;
};
export type ListProfileRunsApiResponse =
  /** status 200 Successful Response */ RunPage;
export type ListProfileRunsApiArg = {
  userId: string;
  cursor?: string | null;
  limit?: number;
};
export type RunType = 'group_run' | 'race' | 'event';
export type RunStatus = 'scheduled' | 'full' | 'cancelled' | 'past';
export type Activity =
  'road' | 'trail' | 'nordic_walking' | 'hiking' | 'track' | 'other';
export type RunHost = {
  id: string;
  name: string;
};
export type Photo = {
  id: string;
  url: string;
  thumbnailUrl: string;
};
export type UserReference = {
  id: string;
  displayName: string;
  photo: Photo | null;
};
export type ViewerRunStatus =
  'none' | 'participant' | 'waitlisted' | 'organiser';
export type RunSummary = {
  id: string;
  type: RunType;
  status: RunStatus;
  title: string;
  activity: Activity;
  level: number;
  startsAt: string;
  meetingLabel: string;
  townName: string;
  distanceFromOriginM: number;
  distanceM: number | null;
  gainM: number | null;
  paceSecPerKm: number | null;
  routeOutline: string | null;
  isMembersOnly: boolean;
  group: RunHost | null;
  organisation: RunHost | null;
  participantCount: number;
  remainingCapacity: number | null;
  participantPreview: UserReference[];
  viewerStatus: ViewerRunStatus;
};
export type RadiusKm = 5 | 10 | 25 | 50;
export type RunFilterName =
  | 'dates'
  | 'weekdays'
  | 'times_of_day'
  | 'activities'
  | 'levels'
  | 'types'
  | 'pace'
  | 'distance'
  | 'remaining_capacity'
  | 'own_groups';
export type RunCount = {
  count: number;
  isCapped: boolean;
};
export type SearchSuggestion = {
  radiusKm: RadiusKm;
  removedFilters: RunFilterName[];
  runCount: RunCount;
};
export type RunSearchPage = {
  items: RunSummary[];
  nextCursor: string | null;
  promotedItems: RunSummary[];
  suggestion: SearchSuggestion | null;
};
export type ErrorCode =
  | 'invalid_request'
  | 'unauthenticated'
  | 'forbidden'
  | 'not_found'
  | 'payload_too_large'
  | 'rate_limited'
  | 'service_unavailable'
  | 'email_taken'
  | 'invalid_credentials'
  | 'too_many_attempts'
  | 'profile_required'
  | 'account_suspended'
  | 'invalid_code'
  | 'password_required'
  | 'incorrect_password'
  | 'invalid_identity_token'
  | 'provider_not_configured'
  | 'run_full'
  | 'run_cancelled'
  | 'run_past'
  | 'run_started'
  | 'removed_from_run'
  | 'organiser_cannot_leave'
  | 'start_in_past'
  | 'nonexistent_local_time'
  | 'capacity_below_participant_count'
  | 'confirmation_required'
  | 'not_group_admin'
  | 'membership_banned'
  | 'membership_cooldown'
  | 'last_admin'
  | 'not_group_member'
  | 'no_path_data'
  | 'no_path_found'
  | 'leg_too_long'
  | 'route_locked'
  | 'library_quota_exceeded'
  | 'invalid_image'
  | 'image_too_large'
  | 'invalid_media'
  | 'invalid_frame'
  | 'recipient_unavailable'
  | 'not_organisation_manager'
  | 'last_manager'
  | 'kind_not_in_plan'
  | 'not_follower'
  | 'subscription_required'
  | 'verification_not_allowed'
  | 'invalid_promotion_end'
  | 'invalid_receipt'
  | 'receipt_already_used'
  | 'already_decided';
export type ErrorResponse = {
  code: ErrorCode;
  detail: string;
};
export type DatePreset = 'today' | 'this_week' | 'weekend';
export type TimeOfDay = 'morning' | 'afternoon' | 'evening';
export type UserSummary = {
  id: string;
  displayName: string;
  photo: Photo | null;
  homeTownName: string;
  level: number;
  activities: Activity[];
};
export type OrganisationKind =
  'club' | 'coach' | 'shop' | 'organiser' | 'association';
export type OrganisationReference = {
  id: string;
  kind: OrganisationKind;
  name: string;
  logo: Photo | null;
  townName: string;
};
export type RouteSnapshot = {
  name: string;
  distanceM: number;
  gainM: number | null;
  lossM: number | null;
  /** A polyline of (x, y) in 0..100, precision 0. */
  outline: string;
  /** A polyline of (lat, lng), precision 5. */
  line: string;
  /** Elevations in metres, evenly spaced by distance. */
  profile: number[] | null;
};
export type RunDetail = {
  id: string;
  type: RunType;
  status: RunStatus;
  title: string;
  activity: Activity;
  level: number;
  startsAt: string;
  meetingLabel: string;
  townName: string;
  distanceFromOriginM: number;
  distanceM: number | null;
  gainM: number | null;
  paceSecPerKm: number | null;
  routeOutline: string | null;
  isMembersOnly: boolean;
  group: RunHost | null;
  organisation: RunHost | null;
  participantCount: number;
  remainingCapacity: number | null;
  participantPreview: UserReference[];
  viewerStatus: ViewerRunStatus;
  description: string;
  lat: number;
  lng: number;
  timeZone: string;
  capacity: number | null;
  organiser: UserSummary | null;
  hostOrganisation: OrganisationReference | null;
  registrationUrl: string | null;
  route: RouteSnapshot | null;
  seriesWeekday: number | null;
  isSeriesActive: boolean;
  cancellationReason: string | null;
  waitlistCount: number;
  waitlistPosition: number | null;
  isViewerRemoved: boolean;
  canManage: boolean;
  canTakeOver: boolean;
};
export type RunCreation = {
  title: string;
  description?: string;
  activity: Activity;
  level: number;
  meetingLabel: string;
  lat: number;
  lng: number;
  localStartsAt: string;
  paceSecPerKm?: number | null;
  distanceM?: number | null;
  routeId?: string | null;
  routeSourceRunId?: string | null;
  capacity: number;
  groupId?: string | null;
  isMembersOnly?: boolean;
  idempotencyKey: string;
  isWeekly?: boolean;
};
export type ViewerGroupStatus =
  'none' | 'pending' | 'member' | 'admin' | 'rejected' | 'banned';
export type NextGroupRun = {
  id: string;
  title: string;
  startsAt: string;
  isMembersOnly: boolean;
};
export type GroupSummary = {
  id: string;
  name: string;
  activity: Activity;
  level: number;
  description: string;
  townName: string;
  lat: number;
  lng: number;
  distanceFromOriginM: number;
  requiresApproval: boolean;
  memberCount: number;
  viewerStatus: ViewerGroupStatus;
  pendingRequestCount: number;
  nextRun: NextGroupRun | null;
};
export type OrganisationSummary = {
  id: string;
  kind: OrganisationKind;
  name: string;
  logo: Photo | null;
  townName: string;
  description: string;
  activities: Activity[];
  distanceFromOriginM: number;
};
export type NameSearchResult = {
  events: RunSummary[];
  groupRuns: RunSummary[];
  groups: GroupSummary[];
  organisations: OrganisationSummary[];
};
export type SessionGrant = {
  token: string;
  userId: string;
  hasProfile: boolean;
};
export type SignUpInput = {
  email: string;
  password: string;
};
export type SignInInput = {
  email: string;
  password: string;
};
export type CodeRequestInput = {
  email: string;
  purpose: 'sign_in' | 'reset_password';
};
export type CodeSignInInput = {
  email: string;
  code: string;
  password?: string | null;
};
export type PasswordResetInput = {
  email: string;
  code: string;
  newPassword: string;
};
export type IdentityProvider = 'apple' | 'google';
export type ProviderSignInInput = {
  provider: IdentityProvider;
  idToken: string;
  nonce: string;
  password?: string | null;
};
export type OwnAccount = {
  email: string;
  isEmailConfirmed: boolean;
  hasPassword: boolean;
  providers: IdentityProvider[];
  isModerator: boolean;
};
export type EmailCodeRequestInput = {
  email: string;
  password?: string | null;
};
export type CodeInput = {
  email: string;
  code: string;
};
export type PasswordChangeInput = {
  currentPassword?: string | null;
  newPassword: string;
};
export type DiscoverabilityInput = {
  isDiscoverable: boolean;
};
export type ClassifiedCategory =
  | 'shoes'
  | 'clothing'
  | 'electronics'
  | 'packs'
  | 'accessories'
  | 'race_entries'
  | 'other';
export type Currency =
  | 'EUR'
  | 'SEK'
  | 'NOK'
  | 'DKK'
  | 'GBP'
  | 'CHF'
  | 'PLN'
  | 'CZK'
  | 'USD'
  | 'CAD'
  | 'AUD'
  | 'NZD';
export type ClassifiedAdSummary = {
  id: string;
  title: string;
  category: ClassifiedCategory;
  priceCents: number;
  currency: Currency;
  photos: Photo[];
  townName: string;
  isSold: boolean;
  createdAt: string;
};
export type ClassifiedAdPage = {
  items: ClassifiedAdSummary[];
  nextCursor: string | null;
};
export type ClassifiedAdDetail = {
  id: string;
  title: string;
  category: ClassifiedCategory;
  priceCents: number;
  currency: Currency;
  photos: Photo[];
  townName: string;
  isSold: boolean;
  createdAt: string;
  description: string;
  townId: number;
  seller: UserSummary;
  isOwn: boolean;
};
export type ClassifiedAdCreation = {
  idempotencyKey?: string | null;
  title: string;
  category: ClassifiedCategory;
  description: string;
  priceCents: number;
  currency: Currency;
  photoIds: string[];
  townId: number;
};
export type ClassifiedAdInput = {
  title: string;
  category: ClassifiedCategory;
  description: string;
  priceCents: number;
  currency: Currency;
  photoIds: string[];
  townId: number;
};
export type SoldStateInput = {
  isSold: boolean;
};
export type RunComment = {
  id: string;
  clientId: string;
  text: string;
  createdAt: string;
  author: UserReference | null;
  isByOrganiser: boolean;
  canDelete: boolean;
};
export type CommentPage = {
  items: RunComment[];
  nextCursor: string | null;
  totalCount: number;
};
export type CommentInput = {
  clientId: string;
  text: string;
};
export type NearbyRunner = {
  id: string;
  displayName: string;
  photo: Photo | null;
  homeTownName: string;
  level: number;
  activities: Activity[];
  bio: string;
};
export type DiscoverItem = {
  id: string;
  runner?: NearbyRunner | null;
  group?: GroupSummary | null;
  organisation?: OrganisationSummary | null;
};
export type DiscoverPage = {
  items: DiscoverItem[];
  nextCursor: string | null;
};
export type DiscoverSegment =
  'runners' | 'groups' | 'clubs' | 'coaches' | 'shops';
export type DiscoverPin = {
  lat: number;
  lng: number;
  resultCount: number;
};
export type GroupReference = {
  id: string;
  name: string;
  activity: Activity;
  level: number;
};
export type FeedAuthor = {
  user?: UserReference | null;
  organisation?: OrganisationReference | null;
  group?: GroupReference | null;
};
export type FeedPost = {
  id: string;
  text: string;
  photo: Photo | null;
  canDelete: boolean;
};
export type FeedItem = {
  id: string;
  createdAt: string;
  author: FeedAuthor;
  post: FeedPost | null;
  run: RunSummary | null;
  isWeekly: boolean;
};
export type FeedPage = {
  items: FeedItem[];
  nextCursor: string | null;
};
export type SuggestedRunner = {
  user: UserSummary;
  isFollowed: boolean;
};
export type SuggestedClub = {
  organisation: OrganisationReference;
  isFollowed: boolean;
};
export type FollowSuggestions = {
  runners: SuggestedRunner[];
  clubs: SuggestedClub[];
};
export type PostInput = {
  idempotencyKey?: string | null;
  text: string;
  photoId?: string | null;
  organisationId?: string | null;
};
export type FollowListItem = {
  id: string;
  user: UserSummary | null;
  organisation: OrganisationReference | null;
};
export type FollowPage = {
  items: FollowListItem[];
  nextCursor: string | null;
};
export type TrackPoint = {
  lat: number;
  lng: number;
  elevationM: number | null;
};
export type Leg = {
  points: TrackPoint[];
};
export type Coordinates = {
  lat: number;
  lng: number;
};
export type LegRequest = {
  start: Coordinates;
  end: Coordinates;
  isStraight?: boolean;
};
export type ElevationResponse = {
  elevationsM: (number | null)[];
};
export type ElevationRequest = {
  points: Coordinates[];
};
export type JoinResult = {
  isPending: boolean;
};
export type MembershipInput = {
  answer?: string;
};
export type MuteInput = {
  isMuted: boolean;
};
export type MembershipRequest = {
  id: string;
  user: UserSummary;
  answer: string;
  requestedAt: string;
};
export type MembershipRequestPage = {
  items: MembershipRequest[];
  nextCursor: string | null;
};
export type MembershipStatus = 'pending' | 'member' | 'rejected' | 'banned';
export type DecisionConflict = {
  requestId: string;
  status: MembershipStatus | null;
  decidedByName: string | null;
};
export type DecisionResult = {
  decidedCount: number;
  conflicts: DecisionConflict[];
};
export type RequestDecision = 'approve' | 'reject' | 'ban';
export type DecisionInput = {
  requestIds: string[];
  decision: RequestDecision;
};
export type GroupMember = {
  id: string;
  displayName: string;
  photo: Photo | null;
  homeTownName: string;
  level: number;
  activities: Activity[];
  isAdmin: boolean;
};
export type GroupMemberPage = {
  items: GroupMember[];
  nextCursor: string | null;
};
export type GroupPage = {
  items: GroupSummary[];
  nextCursor: string | null;
};
export type GroupInput = {
  idempotencyKey?: string | null;
  name: string;
  description?: string;
  activity: Activity;
  level: number;
  townId: number;
  requiresApproval: boolean;
  joinQuestion?: string;
};
export type GroupDetail = {
  id: string;
  name: string;
  activity: Activity;
  level: number;
  description: string;
  townName: string;
  lat: number;
  lng: number;
  distanceFromOriginM: number;
  requiresApproval: boolean;
  memberCount: number;
  viewerStatus: ViewerGroupStatus;
  pendingRequestCount: number;
  nextRun: NextGroupRun | null;
  townId: number;
  joinQuestion: string;
  admins: UserSummary[];
  isMemberListVisible: boolean;
  isMuted: boolean;
  isLastAdmin: boolean;
  requestedAt: string | null;
  cooldownEndsAt: string | null;
};
export type GroupUpdate = {
  name: string;
  description?: string;
  activity: Activity;
  level: number;
  townId: number;
  requiresApproval: boolean;
  joinQuestion?: string;
  isAdmissionConfirmed?: boolean;
};
export type RunPage = {
  items: RunSummary[];
  nextCursor: string | null;
};
export type UploadedMedia = {
  id: string;
  url: string;
};
export type MediaKind = 'photo' | 'track';
export type BodyUploadMedia = {
  kind: MediaKind;
  file: Blob;
};
export type PhotoSize = 'display' | 'thumbnail';
export type RunSubject = {
  kind: 'run';
  id: string;
  title: string;
  activity: Activity;
  status: RunStatus;
  startsAt: string;
};
export type ClassifiedAdSubject = {
  id: string;
  title: string;
  category: ClassifiedCategory;
  priceCents: number;
  currency: Currency;
  photos: Photo[];
  townName: string;
  isSold: boolean;
  createdAt: string;
  kind: 'classified_ad';
};
export type ChatMessage = {
  id: string;
  clientId: string;
  senderId: string;
  recipientId: string;
  text: string;
  createdAt: string;
  subject: RunSubject | ClassifiedAdSubject | null;
};
export type ConversationSummary = {
  id: string;
  peer: UserSummary;
  lastMessage: ChatMessage;
  unreadCount: number;
};
export type ConversationPage = {
  items: ConversationSummary[];
  nextCursor: string | null;
};
export type UnreadMessageCount = {
  count: number;
};
export type MessagePage = {
  items: ChatMessage[];
  nextCursor: string | null;
  peer: UserSummary;
};
export type ReadMarkerInput = {
  messageId: string;
};
export type SubjectReference = {
  kind: 'run' | 'classified_ad';
  id: string;
};
export type MessageSendEvent = {
  type: 'message.send';
  clientId: string;
  recipientId: string;
  text: string;
  subject: SubjectReference | null;
};
export type MessageAckEvent = {
  type: 'message.ack';
  message: ChatMessage;
};
export type MessageNewEvent = {
  type: 'message.new';
  message: ChatMessage;
};
export type NotificationNewEvent = {
  type: 'notification.new';
  notificationId: string;
};
export type SocketErrorEvent = {
  type: 'error';
  clientId: string | null;
  code: ErrorCode;
  detail: string;
};
export type SocketFrames = {
  client: MessageSendEvent;
  server:
    MessageAckEvent | MessageNewEvent | NotificationNewEvent | SocketErrorEvent;
};
export type NotificationKind =
  | 'run_cancelled'
  | 'run_changed'
  | 'run_reminder'
  | 'run_joined'
  | 'run_comment'
  | 'waitlist_promoted'
  | 'removed_from_run'
  | 'organiser_assigned'
  | 'organiser_replaced'
  | 'group_run_planned'
  | 'membership_requested'
  | 'membership_approved'
  | 'membership_rejected'
  | 'removed_from_group'
  | 'admin_granted'
  | 'group_deleted'
  | 'new_follower'
  | 'message_received'
  | 'manager_added'
  | 'verification_approved'
  | 'verification_rejected'
  | 'content_removed';
export type NotificationSummary = {
  id: string;
  kind: NotificationKind;
  title: string;
  body: string;
  /** The subject's deep-link path, if the viewer can open it */
  path: string | null;
  actor: UserReference | null;
  isRead: boolean;
  createdAt: string;
};
export type NotificationPage = {
  items: NotificationSummary[];
  nextCursor: string | null;
};
export type UnreadNotificationCount = {
  count: number;
};
export type NotificationReadInput = {
  latestNotificationId: string;
};
export type NotificationPreferences = {
  disabledKinds: NotificationKind[];
};
export type NotificationPreferenceInput = {
  isEnabled: boolean;
};
export type PushDeviceInput = {
  token: string;
};
export type SubscriptionStatus = 'none' | 'active' | 'expired';
export type OwnOrganisation = {
  id: string;
  kind: OrganisationKind;
  name: string;
  logo: Photo | null;
  townName: string;
  isVerified: boolean;
  subscriptionStatus: SubscriptionStatus;
};
export type OwnOrganisationPage = {
  items: OwnOrganisation[];
  nextCursor: string | null;
};
export type TownSummary = {
  id: number;
  name: string;
  region: string | null;
  country: string;
  lat: number;
  lng: number;
  timeZone: string;
};
export type OrganisationPosition = {
  lat: number;
  lng: number;
  label: string;
};
export type VerificationStatus = 'pending' | 'approved' | 'rejected';
export type VerificationState = {
  status: VerificationStatus;
  registrationNumber: string;
  reason: string | null;
};
export type OrganisationManagement = {
  subscriptionStatus: SubscriptionStatus;
  subscriptionExpiresAt: string | null;
  verification: VerificationState | null;
  canPublish: boolean;
};
export type OrganisationDetail = {
  followerCount: number;
  isFollowed: boolean;
  id: string;
  kind: OrganisationKind;
  name: string;
  logo: Photo | null;
  townName: string;
  description: string;
  activities: Activity[];
  town: TownSummary;
  position: OrganisationPosition | null;
  websiteUrl: string | null;
  isVerified: boolean;
  management: OrganisationManagement | null;
};
export type OrganisationCreation = {
  idempotencyKey?: string | null;
  kind: OrganisationKind;
  name: string;
  description?: string;
  activities: Activity[];
  logoId?: string | null;
  townId: number;
  position?: OrganisationPosition | null;
  websiteUrl?: string | null;
};
export type OrganisationInput = {
  kind: OrganisationKind;
  name: string;
  description?: string;
  activities: Activity[];
  logoId?: string | null;
  townId: number;
  position?: OrganisationPosition | null;
  websiteUrl?: string | null;
};
export type VerificationInput = {
  registrationNumber: string;
};
export type ManagerPage = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type EventPeriod = 'upcoming' | 'past';
export type EventCreation = {
  title: string;
  description?: string;
  activity: Activity;
  level: number;
  meetingLabel: string;
  lat: number;
  lng: number;
  localStartsAt: string;
  paceSecPerKm?: number | null;
  distanceM?: number | null;
  routeId?: string | null;
  routeSourceRunId?: string | null;
  type: 'race' | 'event';
  capacity?: number | null;
  registrationUrl?: string | null;
  organisationId: string;
  idempotencyKey: string;
};
export type EventInput = {
  title: string;
  description?: string;
  activity: Activity;
  level: number;
  meetingLabel: string;
  lat: number;
  lng: number;
  localStartsAt: string;
  paceSecPerKm?: number | null;
  distanceM?: number | null;
  routeId?: string | null;
  routeSourceRunId?: string | null;
  type: 'race' | 'event';
  capacity?: number | null;
  registrationUrl?: string | null;
};
export type EventPromotion = {
  id: string;
  title: string;
  townName: string;
  startsAt: string;
  promotedUntil: string | null;
};
export type EventPromotionPage = {
  items: EventPromotion[];
  nextCursor: string | null;
};
export type PromotionInput = {
  lastDate: string;
};
export type RouteAccess = 'own' | 'unlocked' | 'unlimited' | 'locked';
export type RouteSummary = {
  name: string;
  distanceM: number;
  gainM: number | null;
  lossM: number | null;
  /** A polyline of (x, y) in 0..100, precision 0. */
  outline: string;
  id: string;
  activity: Activity;
  startTownName: string;
  isShared: boolean;
  coarseProfile: number[] | null;
  access: RouteAccess;
};
export type RoutePage = {
  items: RouteSummary[];
  nextCursor: string | null;
};
export type RouteDetail = {
  lat: number;
  lng: number;
  name: string;
  distanceM: number;
  gainM: number | null;
  lossM: number | null;
  /** A polyline of (x, y) in 0..100, precision 0. */
  outline: string;
  /** A polyline of (lat, lng), precision 5. */
  line: string;
  /** Elevations in metres, evenly spaced by distance. */
  profile: number[] | null;
  id: string;
  activity: Activity;
  startTownName: string;
  isShared: boolean;
  coarseProfile: number[] | null;
  access: RouteAccess;
  owner: UserReference;
};
export type RouteInput = {
  idempotencyKey?: string | null;
  name: string;
  activity: Activity;
  isShared?: boolean;
  points: TrackPoint[];
  originalFileId?: string | null;
};
export type LibraryQuota = {
  usedCount: number;
  freeCount: number;
  hasUnlimitedAccess: boolean;
};
export type RouteUpdate = {
  name?: string | null;
  activity?: Activity | null;
  isShared?: boolean | null;
};
export type OwnRunCategory = 'going' | 'waitlisted' | 'organising' | 'past';
export type SeriesScope = 'this' | 'this_and_following';
export type RunUpdate = {
  title: string;
  description?: string;
  activity: Activity;
  level: number;
  meetingLabel: string;
  lat: number;
  lng: number;
  localStartsAt: string;
  paceSecPerKm?: number | null;
  distanceM?: number | null;
  routeId?: string | null;
  routeSourceRunId?: string | null;
  capacity: number;
  groupId?: string | null;
  isMembersOnly?: boolean;
  scope?: SeriesScope;
  isRemovalConfirmed?: boolean;
  isWeekly?: boolean | null;
};
export type RunCancellation = {
  reason: string;
  scope?: SeriesScope;
};
export type RunTakeover = {
  scope?: SeriesScope;
};
export type CalendarFile = {
  fileName: string;
  content: string;
};
export type ParticipantPage = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type ReportTargetType =
  | 'user'
  | 'organisation'
  | 'group'
  | 'run'
  | 'route'
  | 'comment'
  | 'post'
  | 'message'
  | 'classified_ad';
export type ReportReason =
  | 'spam'
  | 'harassment'
  | 'inappropriate'
  | 'unsafe'
  | 'impersonation'
  | 'other';
export type ReportDecision = 'dismiss' | 'remove_content' | 'suspend_user';
export type ReportSummary = {
  id: string;
  createdAt: string;
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details: string;
  reporter: UserReference | null;
  author: UserReference | null;
  contentTitle: string;
  contentText: string;
  photos: Photo[];
  decision: ReportDecision | null;
  decidedAt: string | null;
  decidedBy: UserReference | null;
};
export type ReportPage = {
  items: ReportSummary[];
  nextCursor: string | null;
};
export type ReportDecisionInput = {
  decision: ReportDecision;
};
export type ReviewedAssociation = {
  id: string;
  kind: OrganisationKind;
  name: string;
  logo: Photo | null;
  townName: string;
  description: string;
  websiteUrl: string | null;
};
export type VerificationReview = {
  id: string;
  createdAt: string;
  organisation: ReviewedAssociation;
  registrationNumber: string;
  status: VerificationStatus;
  reason: string | null;
  decidedAt: string | null;
  decidedBy: UserReference | null;
};
export type VerificationReviewPage = {
  items: VerificationReview[];
  nextCursor: string | null;
};
export type VerificationDecisionInput = {
  isApproved: boolean;
  reason?: string | null;
};
export type BlockedUser = {
  id: string;
  displayName: string;
  photo: Photo | null;
  blockedAt: string;
};
export type BlockedUserPage = {
  items: BlockedUser[];
  nextCursor: string | null;
};
export type ReportInput = {
  targetType: ReportTargetType;
  targetId: string;
  reason: ReportReason;
  details?: string;
};
export type Plan = 'unlimited_library' | 'club' | 'coach' | 'organisation';
export type Subscription = {
  plan: Plan;
  organisation: OrganisationReference | null;
  expiresAt: string;
  isActive: boolean;
};
export type SubscriptionOverview = {
  quota: LibraryQuota;
  subscriptions: Subscription[];
  managedOrganisations: OrganisationReference[];
};
export type ReceiptInput = {
  receipt: string;
};
export type OwnProfile = {
  id: string;
  displayName: string;
  photo: Photo | null;
  homeTownName: string;
  level: number;
  activities: Activity[];
  bio: string;
  homeTown: TownSummary;
  isDiscoverable: boolean;
};
export type ProfileInput = {
  displayName: string;
  bio?: string;
  photoId?: string | null;
  homeTownId: number;
  activities: Activity[];
  level: number;
  isDiscoverable: boolean;
};
export type Profile = {
  followerCount: number;
  isFollowed: boolean;
  id: string;
  displayName: string;
  photo: Photo | null;
  homeTownName: string;
  level: number;
  activities: Activity[];
  bio: string;
  followedCount: number;
};
export const {
  useListRunsQuery,
  useLazyListRunsQuery,
  useCreateRunMutation,
  useCountRunsQuery,
  useLazyCountRunsQuery,
  useSearchNamesQuery,
  useLazySearchNamesQuery,
  useSignUpMutation,
  useSignInMutation,
  useSignOutEverywhereMutation,
  useRequestCodeMutation,
  useSignInWithCodeMutation,
  useResetPasswordMutation,
  useListIdentityProvidersQuery,
  useLazyListIdentityProvidersQuery,
  useSignInWithProviderMutation,
  useSignOutMutation,
  useGetOwnAccountQuery,
  useLazyGetOwnAccountQuery,
  useDeleteOwnAccountMutation,
  useRequestEmailCodeMutation,
  useConfirmEmailMutation,
  useChangePasswordMutation,
  useSetDiscoverabilityMutation,
  useListClassifiedAdsQuery,
  useLazyListClassifiedAdsQuery,
  useCreateClassifiedAdMutation,
  useListOwnClassifiedAdsQuery,
  useLazyListOwnClassifiedAdsQuery,
  useGetClassifiedAdQuery,
  useLazyGetClassifiedAdQuery,
  useUpdateClassifiedAdMutation,
  useDeleteClassifiedAdMutation,
  useSetClassifiedAdSoldMutation,
  useListCommentsQuery,
  useLazyListCommentsQuery,
  useCreateCommentMutation,
  useDeleteCommentMutation,
  useListDiscoverResultsQuery,
  useLazyListDiscoverResultsQuery,
  useListDiscoverPinsQuery,
  useLazyListDiscoverPinsQuery,
  useListFeedItemsQuery,
  useLazyListFeedItemsQuery,
  useListFollowSuggestionsQuery,
  useLazyListFollowSuggestionsQuery,
  useCreatePostMutation,
  useDeletePostMutation,
  useFollowUserMutation,
  useUnfollowUserMutation,
  useListUserFollowersQuery,
  useLazyListUserFollowersQuery,
  useListFollowedProfilesQuery,
  useLazyListFollowedProfilesQuery,
  useFollowOrganisationMutation,
  useUnfollowOrganisationMutation,
  useListOrganisationFollowersQuery,
  useLazyListOrganisationFollowersQuery,
  useSnapLegMutation,
  useLookUpElevationsMutation,
  useJoinGroupMutation,
  useLeaveGroupMutation,
  useSetGroupMutedMutation,
  useListMembershipRequestsQuery,
  useLazyListMembershipRequestsQuery,
  useDecideMembershipRequestsMutation,
  useListGroupMembersQuery,
  useLazyListGroupMembersQuery,
  useRemoveGroupMemberMutation,
  useGrantGroupAdminMutation,
  useRevokeGroupAdminMutation,
  useListGroupBansQuery,
  useLazyListGroupBansQuery,
  useBanFromGroupMutation,
  useUnbanFromGroupMutation,
  useListOwnGroupsQuery,
  useLazyListOwnGroupsQuery,
  useListAdminGroupsQuery,
  useLazyListAdminGroupsQuery,
  useCreateGroupMutation,
  useGetGroupQuery,
  useLazyGetGroupQuery,
  useUpdateGroupMutation,
  useDeleteGroupMutation,
  useListGroupRunsQuery,
  useLazyListGroupRunsQuery,
  useCheckHealthQuery,
  useLazyCheckHealthQuery,
  useCheckReadinessQuery,
  useLazyCheckReadinessQuery,
  useUploadMediaMutation,
  useDownloadPhotoQuery,
  useLazyDownloadPhotoQuery,
  useDownloadOriginalTrackQuery,
  useLazyDownloadOriginalTrackQuery,
  useListConversationsQuery,
  useLazyListConversationsQuery,
  useCountUnreadMessagesQuery,
  useLazyCountUnreadMessagesQuery,
  useListMessagesQuery,
  useLazyListMessagesQuery,
  useMarkMessagesReadMutation,
  useDescribeSocketQuery,
  useLazyDescribeSocketQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useCountUnreadNotificationsQuery,
  useLazyCountUnreadNotificationsQuery,
  useMarkNotificationsReadMutation,
  useGetNotificationQuery,
  useLazyGetNotificationQuery,
  useGetNotificationPreferencesQuery,
  useLazyGetNotificationPreferencesQuery,
  useSetNotificationPreferenceMutation,
  useRegisterPushDeviceMutation,
  useListOwnOrganisationsQuery,
  useLazyListOwnOrganisationsQuery,
  useCreateOrganisationMutation,
  useGetOrganisationQuery,
  useLazyGetOrganisationQuery,
  useUpdateOrganisationMutation,
  useDeleteOrganisationMutation,
  useRequestVerificationMutation,
  useListManagersQuery,
  useLazyListManagersQuery,
  useListManagerCandidatesQuery,
  useLazyListManagerCandidatesQuery,
  useAddManagerMutation,
  useRemoveManagerMutation,
  useListOrganisationEventsQuery,
  useLazyListOrganisationEventsQuery,
  useCreateEventMutation,
  useUpdateEventMutation,
  useListEventPromotionsQuery,
  useLazyListEventPromotionsQuery,
  usePromoteEventMutation,
  useEndPromotionMutation,
  useListLibraryRoutesQuery,
  useLazyListLibraryRoutesQuery,
  useCreateRouteMutation,
  useListOwnRoutesQuery,
  useLazyListOwnRoutesQuery,
  useGetLibraryQuotaQuery,
  useLazyGetLibraryQuotaQuery,
  useGetRouteQuery,
  useLazyGetRouteQuery,
  useUpdateRouteMutation,
  useDeleteRouteMutation,
  useUnlockRouteMutation,
  useExportRouteGpxQuery,
  useLazyExportRouteGpxQuery,
  useListOwnRunsQuery,
  useLazyListOwnRunsQuery,
  useGetRunQuery,
  useLazyGetRunQuery,
  useUpdateRunMutation,
  useCancelRunMutation,
  useTakeOverRunMutation,
  useGetRunCalendarFileQuery,
  useLazyGetRunCalendarFileQuery,
  useListParticipantsQuery,
  useLazyListParticipantsQuery,
  useJoinRunMutation,
  useLeaveRunMutation,
  useJoinWaitlistMutation,
  useLeaveWaitlistMutation,
  useRemoveParticipantMutation,
  useListReportsQuery,
  useLazyListReportsQuery,
  useDecideReportMutation,
  useListVerificationRequestsQuery,
  useLazyListVerificationRequestsQuery,
  useDecideVerificationMutation,
  useListBlockedUsersQuery,
  useLazyListBlockedUsersQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateReportMutation,
  useGetSubscriptionOverviewQuery,
  useLazyGetSubscriptionOverviewQuery,
  useSubmitReceiptMutation,
  useSearchTownsQuery,
  useLazySearchTownsQuery,
  useFindNearestTownMutation,
  useGetOwnProfileQuery,
  useLazyGetOwnProfileQuery,
  useSaveOwnProfileMutation,
  useGetProfileQuery,
  useLazyGetProfileQuery,
  useListProfileRunsQuery,
  useLazyListProfileRunsQuery,
} = injectedRtkApi;
