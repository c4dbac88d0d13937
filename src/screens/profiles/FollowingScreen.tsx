import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { FollowList } from '../../components/users/FollowList';
import type { ScreenProps } from '../../navigation/types';

export function FollowingScreen({ route }: ScreenProps<'Following'>) {
  return (
    <Screen>
      <ScreenHeader title="Following" />
      <FollowList
        path={`/users/${route.params.userId}/following`}
        emptyTitle="Not following anyone yet"
        emptyMessage="Following a runner or a club brings their posts and new runs to the Feed."
      />
    </Screen>
  );
}
