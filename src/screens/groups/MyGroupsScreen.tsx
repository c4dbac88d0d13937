import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { GroupSummary } from '../../api/generated';
import { useOwnGroupPagesInfiniteQuery } from '../../api/groupPages';
import { Button } from '../../components/common/Button';
import { EmptyView } from '../../components/common/EmptyView';
import { IconButton } from '../../components/common/IconButton';
import { PaginatedList } from '../../components/common/PaginatedList';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionHeader } from '../../components/common/SectionHeader';
import { OpenDiscoverButton } from '../../components/discover/OpenDiscoverButton';
import { GroupListItem } from '../../components/groups/GroupListItem';
import { SummaryCardSkeleton } from '../../components/users/SummaryCardSkeleton';
import type { ScreenProps } from '../../navigation/types';
import { layout } from '../../styles/layout';

function renderGroup(
  group: GroupSummary,
  previousGroup: GroupSummary | undefined,
): ReactElement {
  const isFirstRequest =
    group.viewerStatus === 'pending' &&
    previousGroup?.viewerStatus !== 'pending';
  return (
    <View style={layout.stack}>
      {isFirstRequest && <SectionHeader title="Waiting for approval" />}
      <GroupListItem group={group} />
    </View>
  );
}

export function MyGroupsScreen({ navigation }: ScreenProps<'MyGroups'>) {
  const query = useOwnGroupPagesInfiniteQuery();
  const openCreateGroup = () => navigation.navigate('CreateGroup');
  return (
    <Screen>
      <ScreenHeader title="My groups">
        <IconButton
          icon="plus"
          label="Create group"
          onPress={openCreateGroup}
        />
      </ScreenHeader>
      <PaginatedList
        query={query}
        renderItem={renderGroup}
        ItemSkeleton={SummaryCardSkeleton}
        emptyView={
          <EmptyView
            icon="account-group-outline"
            title="No groups yet"
            message="Join a group to run with the same people every week, or start one of your own."
          >
            <OpenDiscoverButton segment="groups" label="Find groups" />
            <Button
              variant="secondary"
              label="Start a group"
              onPress={openCreateGroup}
            />
          </EmptyView>
        }
      />
    </Screen>
  );
}
