import { skipToken } from '@reduxjs/toolkit/query';
import { View } from 'react-native';
import { useGetOwnAccountQuery, useGetProfileQuery } from '../../api/generated';
import { EmailConfirmationPrompt } from '../../components/accounts/EmailConfirmationPrompt';
import { Divider } from '../../components/common/Divider';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { RowSkeleton } from '../../components/common/Skeleton';
import { ProfileSummary } from '../../components/users/ProfileSummary';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';

export function OwnProfileScreen({ navigation }: ScreenProps<'OwnProfile'>) {
  const { userId } = useSession();
  const query = useGetProfileQuery(userId ? { userId } : skipToken);
  const { data: account } = useGetOwnAccountQuery();
  return (
    <Screen>
      <ScreenHeader title="Your profile">
        <IconButton
          icon="pencil-outline"
          label="Edit profile"
          onPress={() => navigation.navigate('EditProfile')}
        />
      </ScreenHeader>
      <ScrollContent>
        <QueryView query={query} skeleton={<RowSkeleton />}>
          {profile => <ProfileSummary profile={profile} />}
        </QueryView>
        <EmailConfirmationPrompt />
        <Divider />
        <View>
          {account?.isModerator && (
            <ListRow
              icon="shield-check-outline"
              title="Moderation"
              subtitle="Reports and association requests"
              onPress={() => navigation.navigate('Moderation')}
            />
          )}
          <ListRow
            icon="calendar-check-outline"
            title="My runs"
            onPress={() => navigation.navigate('MyRuns')}
          />
          <ListRow
            icon="account-group-outline"
            title="My groups"
            onPress={() => navigation.navigate('MyGroups')}
          />
          <ListRow
            icon="map-outline"
            title="My routes"
            onPress={() => navigation.navigate('MyRoutes')}
          />
          <ListRow
            icon="shield-star-outline"
            title="My organisations"
            onPress={() => navigation.navigate('MyOrganisations')}
          />
          <ListRow
            icon="tag-outline"
            title="Classifieds"
            onPress={() => navigation.navigate('Classifieds')}
          />
          <ListRow
            icon="star-outline"
            title="Subscriptions"
            onPress={() => navigation.navigate('Paywall')}
          />
          <ListRow
            icon="cog-outline"
            title="Settings"
            onPress={() => navigation.navigate('UserSettings')}
          />
        </View>
      </ScrollContent>
    </Screen>
  );
}
