import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useListFollowSuggestionsQuery } from '../../api/generated';
import { ORGANISATION_KINDS } from '../../config/organisationKinds';
import { layout } from '../../styles/layout';
import { defineStyles } from '../../styles/theme';
import { radii, spacing } from '../../styles/tokens';
import { joinDetails } from '../../utils/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { RowSkeleton, Skeleton } from '../common/Skeleton';
import { SectionHeader } from '../common/SectionHeader';
import { FollowButton } from '../users/FollowButton';
import { UserRow } from '../users/UserRow';
import { FeedAuthorRow } from './FeedAuthorRow';

/** Suggests whom to follow. Without suggestions, the way to Discover remains. */
export function EmptyFeed() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, isLoading } = useListFollowSuggestionsQuery();
  const { runners = [], clubs = [] } = data ?? {};
  return (
    <View style={[layout.screenPadding, layout.wideStack]}>
      <View style={styles.introduction}>
        <AppText variant="figure" role="heading">
          Fill your Feed
        </AppText>
        <AppText color="onSurfaceVariant">
          Follow runners and clubs to see their posts and new runs here.
        </AppText>
      </View>
      {isLoading && (
        <Skeleton>
          <RowSkeleton />
          <RowSkeleton />
          <RowSkeleton />
        </Skeleton>
      )}
      {runners.length > 0 && (
        <View style={layout.stack}>
          <SectionHeader title="Runners near you" />
          {runners.map(({ user, isFollowed }) => (
            <UserRow
              key={user.id}
              user={user}
              action={
                <FollowButton
                  target={{ userId: user.id }}
                  name={user.displayName}
                  isFollowed={isFollowed}
                />
              }
            />
          ))}
        </View>
      )}
      {clubs.length > 0 && (
        <View style={layout.stack}>
          <SectionHeader title="Clubs near you" />
          {clubs.map(({ organisation, isFollowed }) => (
            <FeedAuthorRow
              key={organisation.id}
              author={{ organisation }}
              subtitle={joinDetails(
                ORGANISATION_KINDS[organisation.kind].label,
                organisation.townName,
              )}
              action={
                <FollowButton
                  target={{ organisationId: organisation.id }}
                  name={organisation.name}
                  isFollowed={isFollowed}
                />
              }
            />
          ))}
        </View>
      )}
      <Button
        variant="secondary"
        icon="compass-outline"
        label="Find people in Discover"
        onPress={() =>
          navigation.navigate('Tabs', {
            screen: 'Discover',
            params: { segment: 'runners' },
          })
        }
      />
      <Button
        variant="secondary"
        icon="pencil-outline"
        label="New post"
        onPress={() => navigation.navigate('CreatePost')}
      />
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  introduction: {
    padding: spacing.lg,
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
}));
