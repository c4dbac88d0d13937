import { StyleSheet, View } from 'react-native';
import { useLeaveGroupMutation, type GroupMember } from '../../api/generated';
import { AppText } from '../../components/common/AppText';
import { useDialogs } from '../../components/common/DialogProvider';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SearchField } from '../../components/common/SearchField';
import { RowSkeleton } from '../../components/common/Skeleton';
import { TextButton } from '../../components/common/TextButton';
import { NoMatchingMembers } from '../../components/groups/NoMatchingMembers';
import { UserRow } from '../../components/users/UserRow';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { useRequestFeedback } from '../../hooks/useRequestFeedback';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';

export function ChooseSuccessorScreen({
  navigation,
  route,
}: ScreenProps<'ChooseSuccessor'>) {
  const { groupId } = route.params;
  const viewerId = useOwnProfile()?.id;
  const { searchText, setSearchText, query } = useMemberSearch(groupId);
  const [leaveGroup, { isLoading }] = useLeaveGroupMutation();
  const { confirm } = useDialogs();
  const awaitWithFeedback = useRequestFeedback();

  async function handleChoose(successor: GroupMember): Promise<void> {
    const isConfirmed = await confirm({
      title: `Hand over to ${successor.displayName}?`,
      message:
        'They become the admin and the organiser of your upcoming runs in this group, and you leave.',
      confirmLabel: 'Hand over and leave',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const request = leaveGroup({ groupId, successorId: successor.id });
    if (await awaitWithFeedback(request, 'You left the group')) {
      navigation.goBack();
    }
  }

  return (
    <Screen>
      <ScreenHeader title="Choose a new admin" isModal />
      <View style={[layout.screenPadding, styles.introduction]}>
        <AppText color="onSurfaceVariant">
          You’re the only admin. Choose who takes over before you leave.
        </AppText>
        <SearchField
          placeholder="Search members"
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <PaginatedList
        query={query}
        itemSpacing={0}
        ItemSkeleton={RowSkeleton}
        emptyView={<NoMatchingMembers />}
        renderItem={member =>
          member.id === viewerId ? (
            <UserRow user={member} detail="You" />
          ) : (
            <UserRow
              user={member}
              action={
                <TextButton
                  label="Choose"
                  accessibilityLabel={`Choose ${member.displayName}`}
                  isDisabled={isLoading}
                  onPress={() => handleChoose(member)}
                />
              }
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.md, paddingBottom: spacing.sm },
});
