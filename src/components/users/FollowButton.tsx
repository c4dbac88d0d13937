import type { StyleProp, ViewStyle } from 'react-native';
import {
  useFollowOrganisationMutation,
  useFollowUserMutation,
  useUnfollowOrganisationMutation,
  useUnfollowUserMutation,
} from '../../api/generated';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { Button } from '../common/Button';

interface FollowButtonProps {
  target: { userId: string } | { organisationId: string };
  name: string;
  isFollowed: boolean;
  style?: StyleProp<ViewStyle>;
}

export function FollowButton({
  target,
  name,
  isFollowed,
  style,
}: FollowButtonProps) {
  const awaitWithFeedback = useRequestFeedback();
  const [followUser, followUserState] = useFollowUserMutation();
  const [unfollowUser, unfollowUserState] = useUnfollowUserMutation();
  const [followOrganisation, followOrganisationState] =
    useFollowOrganisationMutation();
  const [unfollowOrganisation, unfollowOrganisationState] =
    useUnfollowOrganisationMutation();
  const isBusy = [
    followUserState,
    unfollowUserState,
    followOrganisationState,
    unfollowOrganisationState,
  ].some(state => state.isLoading);

  function handlePress(): void {
    if ('userId' in target) {
      awaitWithFeedback(isFollowed ? unfollowUser(target) : followUser(target));
    } else {
      awaitWithFeedback(
        isFollowed ? unfollowOrganisation(target) : followOrganisation(target),
      );
    }
  }

  return (
    <Button
      isCompact
      label={isFollowed ? 'Following' : 'Follow'}
      accessibilityLabel={isFollowed ? `Following ${name}` : `Follow ${name}`}
      icon={isFollowed ? 'check' : undefined}
      variant={isFollowed ? 'secondary' : 'primary'}
      isBusy={isBusy}
      onPress={handlePress}
      style={style}
    />
  );
}
