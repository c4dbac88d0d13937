import { useUnblockUserMutation, type BlockedUser } from '../../api/generated';
import { useBlockedUserPagesInfiniteQuery } from '../../api/safetyPages';
import { Avatar } from '../../components/common/Avatar';
import { useDialogs } from '../../components/common/DialogProvider';
import { EmptyView } from '../../components/common/EmptyView';
import { ListRow } from '../../components/common/ListRow';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { RowSkeleton } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import { formatElapsedTime } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

export function BlockedUsersScreen() {
  const query = useBlockedUserPagesInfiniteQuery();
  const [unblockUser] = useUnblockUserMutation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();

  async function handleUnblockPress(user: BlockedUser): Promise<void> {
    const isConfirmed = await confirm({
      title: `Unblock ${user.displayName}?`,
      message:
        'You can see and message each other again. Follows and places on runs don’t come back.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) {
      await awaitWithFeedback(
        unblockUser({ userId: user.id }),
        `${user.displayName} is unblocked`,
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Blocked users" />
      <PaginatedList
        query={query}
        itemSpacing={0}
        ItemSkeleton={RowSkeleton}
        renderItem={user => (
          <ListRow
            leading={<Avatar user={user} size={40} />}
            title={user.displayName}
            subtitle={joinDetails('Blocked', formatElapsedTime(user.blockedAt))}
            action={
              <TextButton
                label="Unblock"
                accessibilityLabel={`Unblock ${user.displayName}`}
                onPress={() => handleUnblockPress(user)}
              />
            }
          />
        )}
        emptyView={
          <EmptyView
            icon="account-cancel-outline"
            title="You haven’t blocked anyone"
            message="To block someone, open the menu on their profile. You then can’t see or message each other."
          />
        }
      />
    </Screen>
  );
}
