import { skipToken } from '@reduxjs/toolkit/query';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetOwnAccountQuery, useGetProfileQuery } from '../../api/generated';
import { EmailConfirmationPrompt } from '../../components/accounts/EmailConfirmationPrompt';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ProfileSkeleton } from '../../components/users/ProfileSkeleton';
import { ProfileSummary } from '../../components/users/ProfileSummary';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function OwnProfileScreen({ navigation }: ScreenProps<'OwnProfile'>) {
  const insets = useSafeAreaInsets();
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
      <ScrollView
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      >
        <QueryView query={query} skeleton={<ProfileSkeleton />}>
          {profile => (
            <View style={[layout.screenPadding, styles.summary]}>
              <ProfileSummary profile={profile} />
            </View>
          )}
        </QueryView>
        <View style={[layout.screenPadding, layout.stack]}>
          <EmailConfirmationPrompt />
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
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { paddingTop: spacing.sm, paddingBottom: spacing.md },
});
