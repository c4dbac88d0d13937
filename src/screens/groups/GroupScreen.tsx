import { useGetGroupQuery } from '../../api/generated';
import { getVisibleData, QueryView } from '../../components/common/QueryView';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { GroupActions } from '../../components/groups/GroupActions';
import { GroupSkeleton } from '../../components/groups/GroupSkeleton';
import { GroupTabs } from '../../components/groups/GroupTabs';
import { MembershipBar } from '../../components/groups/MembershipBar';
import type { ScreenProps } from '../../navigation/types';

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const query = useGetGroupQuery({ groupId: route.params.groupId });
  const group = getVisibleData(query);
  // The tab's list shows the offline banner, so QueryView renders only the states without data.
  return (
    <Screen>
      <ScreenHeader>{group && <GroupActions group={group} />}</ScreenHeader>
      {group ? (
        <>
          <GroupTabs
            group={group}
            requestedTab={route.params.tab}
            onTabChange={tab => navigation.setParams({ tab })}
            refetchGroup={query.refetch}
          />
          <MembershipBar key={group.id} group={group} />
        </>
      ) : (
        <QueryView
          query={query}
          notFoundTitle="This group isn’t available"
          skeleton={<GroupSkeleton />}
        >
          {() => null}
        </QueryView>
      )}
    </Screen>
  );
}
