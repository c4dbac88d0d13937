import { StyleSheet, View } from 'react-native';
import { useGetProfileQuery } from '../../api/generated';
import { useProfileRunPagesInfiniteQuery } from '../../api/profilePages';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { PaginatedList } from '../../components/common/PaginatedList';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { RunListItem } from '../../components/runList/RunListItem';
import { ProfileMenuButton } from '../../components/safety/ProfileMenuButton';
import { FollowButton } from '../../components/users/FollowButton';
import { ProfileSummary } from '../../components/users/ProfileSummary';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function ProfileScreen({ route, navigation }: ScreenProps<'Profile'>) {
  const { userId } = route.params;
  const isOwnProfile = useSession().userId === userId;
  const profileQuery = useGetProfileQuery({ userId });
  const runsQuery = useProfileRunPagesInfiniteQuery({ userId });
  const loadedProfile = getVisibleData(profileQuery);

  return (
    <Screen>
      <ScreenHeader>
        {loadedProfile && !isOwnProfile && (
          <ProfileMenuButton
            user={loadedProfile}
            onBlocked={navigation.goBack}
          />
        )}
      </ScreenHeader>
      <QueryView
        query={profileQuery}
        notFoundTitle="This profile isn’t available"
      >
        {profile => (
          <PaginatedList
            query={runsQuery}
            renderItem={run => <RunListItem run={run} hasDate />}
            header={
              <View
                style={[layout.screenPadding, layout.wideStack, styles.header]}
              >
                <ProfileSummary profile={profile} />
                {isOwnProfile ? (
                  <Button
                    isCompact
                    variant="secondary"
                    label="Edit profile"
                    onPress={() => navigation.navigate('EditProfile')}
                  />
                ) : (
                  <View style={layout.row}>
                    <FollowButton
                      target={{ userId }}
                      name={profile.displayName}
                      isFollowed={profile.isFollowed}
                      style={layout.fill}
                    />
                    <Button
                      isCompact
                      variant="secondary"
                      label="Message"
                      onPress={() => navigation.navigate('Thread', { userId })}
                      style={layout.fill}
                    />
                  </View>
                )}
                <SectionHeader title="Upcoming runs" />
              </View>
            }
            emptyView={
              <AppText color="onSurfaceVariant" style={layout.screenPadding}>
                {isOwnProfile
                  ? 'Public runs that you organise appear here.'
                  : 'No public runs planned. Follow to see the next one in your Feed.'}
              </AppText>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.sm } });
