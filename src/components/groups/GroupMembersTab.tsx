import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import type { GroupMember } from '../../api/generated';
import { useMemberMenu } from '../../hooks/useMemberMenu';
import { useMemberSearch } from '../../hooks/useMemberSearch';
import { useOwnProfile } from '../../hooks/useOwnProfile';
import { layout } from '../../styles/layout';
import { joinDetails } from '../../utils/text';
import { IconButton } from '../common/IconButton';
import { Notice } from '../common/Notice';
import { SearchField } from '../common/SearchField';
import { RowSkeleton } from '../common/Skeleton';
import { TextButton } from '../common/TextButton';
import { UserRow } from '../users/UserRow';
import { GroupTabList, type GroupTabProps } from './GroupTabList';
import { NoMatchingMembers } from './NoMatchingMembers';

export function GroupMembersTab({
  group,
  header,
  refetchGroup,
}: GroupTabProps) {
  const viewerId = useOwnProfile()?.id;
  const { searchText, setSearchText, query } = useMemberSearch(group.id);
  const openMemberMenu = useMemberMenu(group.id);
  // While searching, the header gives its space to the results above the keyboard.
  const [isSearching, setIsSearching] = useState(false);

  function handleCancelSearch(): void {
    Keyboard.dismiss();
    setSearchText('');
    setIsSearching(false);
  }

  function renderMember(member: GroupMember): ReactElement {
    const isViewer = member.id === viewerId;
    return (
      <UserRow
        user={member}
        detail={joinDetails(isViewer && 'You', member.isAdmin && 'Admin')}
        action={
          group.viewerStatus === 'admin' &&
          !isViewer && (
            <IconButton
              icon="dots-horizontal"
              label={`Manage ${member.displayName}`}
              onPress={() => openMemberMenu(member)}
            />
          )
        }
      />
    );
  }

  return (
    <GroupTabList
      query={query}
      refetchGroup={refetchGroup}
      renderItem={renderMember}
      itemSpacing={0}
      ItemSkeleton={RowSkeleton}
      emptyView={searchText ? <NoMatchingMembers /> : <View />}
    >
      {!(isSearching && group.isMemberListVisible) && header}
      {group.isMemberListVisible ? (
        <View style={layout.wideRow}>
          <SearchField
            placeholder="Search members"
            value={searchText}
            onChangeText={setSearchText}
            onFocus={() => setIsSearching(true)}
            style={layout.fill}
          />
          {isSearching && (
            <TextButton label="Done" onPress={handleCancelSearch} />
          )}
        </View>
      ) : (
        <Notice icon="lock-outline" message="Only members see the full list." />
      )}
    </GroupTabList>
  );
}
