import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FollowList } from '../../components/users/FollowList';
import type { ScreenProps } from '../../navigation/types';

export function FollowersScreen({
  route: { params },
}: ScreenProps<'Followers'>) {
  return (
    <Screen>
      <ScreenHeader title="Followers" />
      <FollowList
        path={
          'userId' in params
            ? `/users/${params.userId}/followers`
            : `/organisations/${params.organisationId}/followers`
        }
        emptyTitle="No followers yet"
        emptyMessage="Followers see this profile’s posts and new runs in their Feed."
      />
    </Screen>
  );
}
