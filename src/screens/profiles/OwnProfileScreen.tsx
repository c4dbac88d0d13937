import { useGetOwnProfileQuery } from '../../api/generated';
import { ListRow } from '../../components/common/ListRow';
import { QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { ScrollContent } from '../../components/common/ScrollContent';
import { UserRow } from '../../components/users/UserRow';
import { useSession } from '../../hooks/useSession';

export function OwnProfileScreen() {
  const query = useGetOwnProfileQuery();
  const { signOut } = useSession();
  return (
    <Screen>
      <ScreenHeader title="Your profile" />
      <QueryView query={query}>
        {profile => (
          <ScrollContent>
            <UserRow user={profile} />
            <ListRow icon="logout" title="Sign out" onPress={signOut} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
