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
import { EmptyView } from '../common/EmptyView';
import { SectionHeader } from '../common/SectionHeader';
import { RowSkeleton, Skeleton, SkeletonBlock } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { FollowButton } from '../users/FollowButton';
import { UserRow } from '../users/UserRow';
import { FeedAuthorRow } from './FeedAuthorRow';

const TITLE = 'Fill your Feed';
const MESSAGE =
  'Follow runners and clubs to see their posts and new runs here.';

/** Suggests whom to follow. Without suggestions, it offers Discover and a first post. */
export function EmptyFeed() {
  const styles = useStyles();
  const navigation = useNavigation();
  const { data, isLoading } = useListFollowSuggestionsQuery();
  const { runners = [], clubs = [] } = data ?? {};

  function openDiscover(): void {
    navigation.navigate('Tabs', {
      screen: 'Discover',
      params: { segment: 'runners' },
    });
  }

  function openPostForm(): void {
    navigation.navigate('CreatePost');
  }

  if (isLoading) {
    return (
      <Skeleton>
        <SkeletonBlock height={132} radius={radii.card} />
        <RowSkeleton />
        <RowSkeleton />
        <RowSkeleton />
      </Skeleton>
    );
  }
  if (runners.length === 0 && clubs.length === 0) {
    return (
      <EmptyView
        icon="newspaper-variant-outline"
        title={TITLE}
        message={MESSAGE}
      >
        <Button label="Find people" onPress={openDiscover} />
        <Button variant="secondary" label="New post" onPress={openPostForm} />
      </EmptyView>
    );
  }
  return (
    <View style={[layout.screenPadding, layout.wideStack]}>
      <View style={styles.introduction}>
        <AppText variant="figure" role="heading">
          {TITLE}
        </AppText>
        <AppText color="onSurfaceVariant">{MESSAGE}</AppText>
        <View style={[layout.wrappingRow, styles.actions]}>
          <TextButton label="Find people" onPress={openDiscover} />
          <TextButton label="New post" onPress={openPostForm} />
        </View>
      </View>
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
    </View>
  );
}

const useStyles = defineStyles(colors => ({
  introduction: {
    padding: spacing.lg,
    paddingBottom: spacing.xs,
    gap: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primaryContainer,
  },
  actions: { columnGap: spacing.xl },
}));
