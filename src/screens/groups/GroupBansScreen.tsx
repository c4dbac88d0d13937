import {
  useUnbanFromGroupMutation,
  type GroupMember,
} from '../../api/generated';
import { useGroupBanPagesInfiniteQuery } from '../../api/groupPages';
import { Button } from '../../components/common/Button';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RowSkeleton } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { UserRow } from '../../components/users/UserRow';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import type { ScreenProps } from '../../navigation/types';

export function GroupBansScreen({
  navigation,
  route,
}: ScreenProps<'GroupBans'>) {
  const { groupId } = route.params;
  const query = useGroupBanPagesInfiniteQuery({ groupId });
  const [unbanFromGroup] = useUnbanFromGroupMutation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();

  async function handleUnban(user: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unban ${user.displayName}?`,
      message: 'They can join again in the same way as anyone else.',
      confirmLabel: 'Unban',
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        unbanFromGroup({ groupId, userId: user.id }),
        'Ban lifted',
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Banned runners" />
      <PaginatedList
        query={query}
        itemSpacing={0}
        ItemSkeleton={RowSkeleton}
        renderItem={user => (
          <UserRow
            user={user}
            action={
              <TextButton
                label="Unban"
                accessibilityLabel={`Unban ${user.displayName}`}
                onPress={() => handleUnban(user)}
              />
            }
          />
        )}
        emptyView={
          <EmptyView
            icon="shield-check-outline"
            title="Nobody is banned"
            message="Runners you ban from the Members or Pending list appear here."
          >
            <Button
              variant="secondary"
              label="Back to the group"
              onPress={navigation.goBack}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}
