import { StyleSheet, View } from 'react-native';
import { useGetProfileQuery, type Profile } from '../../api/generated';
import { useProfileRunPagesInfiniteQuery } from '../../api/profilePages';
import { Notice } from '../../components/common/Notice';
import { PaginatedList } from '../../components/common/PaginatedList';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RunListItem } from '../../components/runList/RunListItem';
import { ProfileMenuButton } from '../../components/safety/ProfileMenuButton';
import { ProfileActions } from '../../components/users/ProfileActions';
import { ProfileSkeleton } from '../../components/users/ProfileSkeleton';
import { ProfileSummary } from '../../components/users/ProfileSummary';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

function getEmptyMessage(profile: Profile, isOwnProfile: boolean): string {
  if (isOwnProfile) {
    return 'Public runs that you organise appear here. Runs that you only join don’t.';
  }
  return profile.isFollowed
    ? 'Not organising a public run right now. The next one will be in your Feed.'
    : 'Not organising a public run right now. Follow to see the next one in your Feed.';
}

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { userId } = route.params;
  const isOwnProfile = useSession().userId === userId;
  const profileQuery = useGetProfileQuery({ userId });
  const runsQuery = useProfileRunPagesInfiniteQuery({ userId });
  const profile = getVisibleData(profileQuery);

  // The list shows the offline banner, so QueryView renders only the states without data.
  return (
    <Screen>
      <ScreenHeader>
        {profile && !isOwnProfile && (
          <ProfileMenuButton user={profile} onBlocked={navigation.goBack} />
        )}
      </ScreenHeader>
      {profile ? (
        <PaginatedList
          query={{
            ...runsQuery,
            refetch: () =>
              Promise.all([profileQuery.refetch(), runsQuery.refetch()]),
          }}
          renderItem={run => <RunListItem run={run} hasDate />}
          header={
            <View style={[layout.screenPadding, styles.header]}>
              <ProfileSummary profile={profile} />
              <ProfileActions profile={profile} isOwnProfile={isOwnProfile} />
              <SectionHeader title="Upcoming runs" />
            </View>
          }
          emptyView={
            <View style={layout.screenPadding}>
              <Notice
                icon="calendar-blank-outline"
                message={getEmptyMessage(profile, isOwnProfile)}
              />
            </View>
          }
        />
      ) : (
        <QueryView
          query={profileQuery}
          notFoundTitle="This profile isn’t available"
          skeleton={<ProfileSkeleton />}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
