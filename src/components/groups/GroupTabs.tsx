import type { GroupDetail } from '../../api/generated';
import { SegmentedControl } from '../common/SegmentedControl';
import { GroupMembersTab } from './GroupMembersTab';
import { GroupOverview } from './GroupOverview';
import { GroupRunsTab } from './GroupRunsTab';
import { PendingRequestsTab } from './PendingRequestsTab';

const TAB_COMPONENTS = {
  runs: GroupRunsTab,
  members: GroupMembersTab,
  pending: PendingRequestsTab,
};

export type GroupTab = keyof typeof TAB_COMPONENTS;

interface TabOption {
  value: GroupTab;
  label: string;
  badgeCount?: number;
}

function listTabOptions(group: GroupDetail): TabOption[] {
  const options: TabOption[] = [
    { value: 'runs', label: 'Runs' },
    { value: 'members', label: 'Members' },
  ];
  if (group.viewerStatus === 'admin' && group.requiresApproval) {
    options.push({
      value: 'pending',
      label: 'Pending',
      badgeCount: group.pendingRequestCount,
    });
  }
  return options;
}

interface GroupTabsProps {
  group: GroupDetail;
  /** Can come from a deep link. A tab that the viewer does not have falls back to runs. */
  requestedTab: GroupTab | undefined;
  onTabChange: (tab: GroupTab) => void;
  refetchGroup: () => unknown;
}

export function GroupTabs({
  group,
  requestedTab,
  onTabChange,
  refetchGroup,
}: GroupTabsProps) {
  const options = listTabOptions(group);
  const tab =
    options.find(option => option.value === requestedTab)?.value ?? 'runs';
  const TabComponent = TAB_COMPONENTS[tab];
  return (
    <TabComponent
      group={group}
      refetchGroup={refetchGroup}
      header={
        <>
          <GroupOverview group={group} />
          <SegmentedControl
            label="Group sections"
            options={options}
            value={tab}
            onChange={onTabChange}
          />
        </>
      }
    />
  );
}
